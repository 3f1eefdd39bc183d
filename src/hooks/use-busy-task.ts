import { useRef, useState } from 'react';

/**
 * Returns whether a task is running, and a function that runs one at a time. The task starts after the next
 * frame, so the busy state shows before its synchronous work blocks the thread.
 */
export function useBusyTask(): [isBusy: boolean, runTask: (task: () => Promise<unknown>) => Promise<void>] {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      await task();
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return [isBusy, runTask];
}
