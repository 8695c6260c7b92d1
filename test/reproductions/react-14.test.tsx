import { act, fireEvent, render, screen } from '@testing-library/react';
import type { FC } from 'react';

import { loadModule, type Revision } from './load-module';
import { WrapperStub } from './stub-components';

type PhaseExports = { Phase: { Answering: number } };
type QuizExports = { Quiz: FC<{ quiz: { durationSeconds: number } }> };

jest.useFakeTimers();

function startQuiz(revision: Revision, durationSeconds: number) {
  const { Phase } = loadModule<PhaseExports>('react-14', revision, 'src/quiz/phase');
  const { Quiz } = loadModule<QuizExports>('react-14', revision, 'src/quiz/Quiz', {
    'src/time': { MS_PER_SECOND: 1000 },
    'src/ui': {
      Clock: ({ seconds }: { seconds: number }) => <p role="timer">{seconds}</p>,
      Page: WrapperStub,
    },
    'src/quiz/QuizBody': {
      QuizBody: ({ onPhaseChange }: { onPhaseChange: (phase: number) => void }) => (
        <button onClick={() => onPhaseChange(Phase.Answering)}>Start</button>
      ),
    },
  });
  render(<Quiz quiz={{ durationSeconds }} />);
  fireEvent.click(screen.getByText('Start'));
}

/** Uses one `act` per second, so that React renders between ticks as it does in a browser. */
function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second++) act(() => jest.advanceTimersByTime(1000));
}

describe('head', () => {
  it('stops counting down after the first second', () => {
    startQuiz('head', 60);

    advanceSeconds(5);

    expect(screen.getByRole('timer').textContent).toBe('59');
  });
});

describe('fixed', () => {
  it('counts down once per second', () => {
    startQuiz('fixed', 60);

    advanceSeconds(5);

    expect(screen.getByRole('timer').textContent).toBe('55');
  });
});
