// Backups, restores and deletions run one at a time.
import { Mutex } from 'async-mutex';

import { getSession } from '../../store/sessionStore';
import { CancelledError } from '../../utils/scheduling';

const backupMutex = new Mutex();
let queueController = new AbortController();

/** Queues a task that `runWithBackupStopped` can abort. */
export function queueBackupRun(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const { signal } = queueController;
  return backupMutex.runExclusive(() => task(signal));
}

/** Aborts the running and queued backups, and holds back new ones until `task` ends. */
export function runWithBackupStopped<Result>(task: () => Promise<Result>): Promise<Result> {
  queueController.abort();
  queueController = new AbortController();
  return backupMutex.runExclusive(task);
}

/** Gives `task` a signal that both `callerSignal` and the app's lock abort. */
export async function runUntilLocked<Result>(
  callerSignal: AbortSignal | undefined,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const lockSignal = getSession()?.abortController.signal;
  if (!lockSignal || callerSignal?.aborted) throw new CancelledError();
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  const signals = [lockSignal, callerSignal];
  for (const signal of signals) signal?.addEventListener('abort', abortTask);
  try {
    return await task(controller.signal);
  } finally {
    for (const signal of signals) signal?.removeEventListener('abort', abortTask);
  }
}
