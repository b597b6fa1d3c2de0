import { useRef, useState } from 'react';

import { useFailureReporter, type TaskKind } from './useFailureReporter';

interface TaskRunner {
  /** The kind of the task in progress, for showing progress on its control. */
  runningKind: TaskKind | null;
  /** Ignored while another task runs, so a double tap saves once and opens one share sheet. */
  runTask(kind: TaskKind, task: () => Promise<unknown>): void;
}

export function useTaskRunner(): TaskRunner {
  const reportFailure = useFailureReporter();
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [runningKind, setRunningKind] = useState<TaskKind | null>(null);

  async function runExclusively(kind: TaskKind, task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningKind(kind);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setRunningKind(null);
    }
  }

  return { runningKind, runTask: (kind, task) => reportFailure(runExclusively(kind, task), kind) };
}
