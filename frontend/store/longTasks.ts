import type { ProgressCallback } from '../domain/backup/backupFormat';
import type { AppStore } from './AppStore';

const MAX_BLOCKING_MS = 12;

export type ProgressListener = (fraction: number) => void;

/** Runs `task` after the restores, exports, snapshots and purges that started earlier. */
export function runExclusively<T>(store: AppStore, task: () => Promise<T>): Promise<T> {
  const result = store.runtime.lastExclusiveTask.then(task, task);
  store.runtime.lastExclusiveTask = Promise.allSettled([result]);
  return result;
}

/** Returns a callback that, about once a frame, tells `listener` the progress and yields to the event loop. */
export function createProgressCallback(listener?: ProgressListener): ProgressCallback {
  let resumedAt = performance.now();
  return async (fraction) => {
    if (performance.now() - resumedAt < MAX_BLOCKING_MS) return;
    listener?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    resumedAt = performance.now();
  };
}
