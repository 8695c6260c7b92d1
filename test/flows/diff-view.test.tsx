import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../interactions';
import { renderApp } from '../render-app';
import { addFlag, getDiffRow } from '../review-steps';

const mockRecordRender = jest.fn();

/** Wraps the function inside a `memo` component, so that each real render is recorded. */
function mockCell(modulePath: string, exportName: string) {
  const cell = jest.requireActual(modulePath)[exportName];
  const renderCell = (props: { line: { lineId: string } }) => {
    mockRecordRender(props.line.lineId);
    return cell.type(props);
  };
  return { [exportName]: { ...cell, type: renderCell } };
}

jest.mock('@/components/code/code-cell', () => mockCell('@/components/code/code-cell', 'CodeCell'));
jest.mock('@/components/code/gutter-cell', () =>
  mockCell('@/components/code/gutter-cell', 'GutterCell'),
);

beforeEach(async () => {
  await renderApp();
  await pressButton('Start review');
  mockRecordRender.mockClear();
});

it('re-renders one row when a flag is set', async () => {
  await addFlag({ lineId: 'L7', category: 'security' });

  expect(new Set(mockRecordRender.mock.calls.flat())).toEqual(new Set(['L7']));
});

it('re-renders no row on a timer tick', async () => {
  await advanceTime(3000);

  expect(mockRecordRender).not.toHaveBeenCalled();
});

describe('in a narrow viewport', () => {
  beforeEach(() => {
    fireEvent(getDiffRow('L1'), 'layout', { nativeEvent: { layout: { width: 200 } } });
  });

  it('marks the lines that continue off screen', () => {
    expect(screen.getAllByTestId('overflow-cue').length).toBeGreaterThan(0);
  });

  it('removes the marks once the ends of the lines are scrolled into view', () => {
    fireEvent.scroll(screen.UNSAFE_getByProps({ horizontal: true }), {
      nativeEvent: { contentOffset: { x: 240 } },
    });

    expect(screen.queryByTestId('overflow-cue')).toBeNull();
  });
});
