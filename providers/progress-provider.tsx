import { createContext, startTransition, useState, type ReactNode } from 'react';

import type { Database, TransactionRunner } from '@/data/database/database';
import { readProgress } from '@/data/database/progress-reader';
import {
  deleteProgress,
  insertAttempt,
  insertWordingAttempt,
  updateBookmark,
  type Submission,
} from '@/data/database/progress-writer';
import type { Progress } from '@/domain/progress';
import type { Tone } from '@/domain/taxonomy';

import { useRequiredContext } from './use-required-context';

/** An action that rejects has changed nothing, so it is safe to retry. */
interface ProgressActions {
  recordAttempt: (submission: Submission) => Promise<void>;
  recordWordingAttempt: (itemId: string, chosenTone: Tone) => Promise<void>;
  setBookmark: (problemId: string, bookmarked: boolean) => Promise<void>;
  resetProgress: () => Promise<void>;
}

const ProgressContext = createContext<Progress | null>(null);
const ProgressActionsContext = createContext<ProgressActions | null>(null);

interface ProgressProviderProps {
  initialProgress: Progress;
  runTransaction: TransactionRunner;
  children: ReactNode;
}

export function ProgressProvider({
  initialProgress,
  runTransaction,
  children,
}: ProgressProviderProps): ReactNode {
  const [progress, setProgress] = useState(initialProgress);

  async function writeAndReload(write: (database: Database) => Promise<void>): Promise<void> {
    const nextProgress = await runTransaction(async (database) => {
      await write(database);
      return readProgress(database);
    });
    // A transition, so that updating the covered screens does not delay the visible one.
    startTransition(() => setProgress(nextProgress));
  }

  const actions: ProgressActions = {
    recordAttempt: (submission) =>
      writeAndReload((database) => insertAttempt(database, submission)),
    recordWordingAttempt: (itemId, chosenTone) =>
      writeAndReload((database) => insertWordingAttempt(database, itemId, chosenTone)),
    setBookmark: (problemId, bookmarked) =>
      writeAndReload((database) => updateBookmark(database, problemId, bookmarked)),
    resetProgress: () => writeAndReload(deleteProgress),
  };

  return (
    <ProgressActionsContext value={actions}>
      <ProgressContext value={progress}>{children}</ProgressContext>
    </ProgressActionsContext>
  );
}

export function useProgress(): Progress {
  return useRequiredContext(ProgressContext, 'ProgressProvider');
}

export function useProgressActions(): ProgressActions {
  return useRequiredContext(ProgressActionsContext, 'ProgressProvider');
}
