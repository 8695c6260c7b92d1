import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import { createNamePattern } from './accessible-names';

/** Longer than any animation, the double-tap guard and the delay of an announcement. */
const IDLE_DELAY_MS = 700;

const measuredSheets = new WeakSet<object>();

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Jest computes no layout, and the real bottom sheet moves only after it has been measured. */
function measureSheet() {
  const sheet = screen.UNSAFE_queryByProps({ enablePanDownToClose: true, accessible: false });
  if (!sheet || measuredSheets.has(sheet)) return;
  measuredSheets.add(sheet);

  const [container, ...otherViews] = sheet.findAll(
    (node) => String(node.type) === 'View' && node.props.onLayout,
  );
  act(() => {
    container?.props.onLayout({ nativeEvent: { layout: { height: 800 } } });
    for (const view of otherViews) view.props.onLayout({ nativeEvent: { layout: { height: 20 } } });
    sheet.findByType(ScrollView).props.onContentSizeChange(390, 400);
  });
}

export async function waitForIdle() {
  await advanceTime(0);
  measureSheet();
  await advanceTime(IDLE_DELAY_MS);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name: createNamePattern(name) });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name: createNamePattern(name) });
}

export async function pressElement(element: ReturnType<typeof getButton>) {
  fireEvent.press(element);
  await waitForIdle();
}

export async function pressButton(name: string | RegExp) {
  await pressElement(getButton(name));
}

/** Delivers both presses before React renders again. */
export async function doublePressButton(name: string | RegExp) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForIdle();
}

export async function selectOption(name: string) {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function openTab(name: string) {
  await pressElement(screen.getByRole(/^(tab|button)$/, { name }));
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForIdle();
}

/** Uses the screen reader's escape gesture, since Jest cannot drag a sheet or tap its backdrop. */
export async function dismissSheet() {
  fireEvent(screen.getAllByRole('heading')[0]!, 'accessibilityEscape');
  await waitForIdle();
}
