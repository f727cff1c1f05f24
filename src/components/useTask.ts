import { useRef, useState } from 'react';

import { UserFacingError } from '@/domain/UserFacingError';
import { useToast } from '@/ui/ToastProvider';

interface TaskRunner {
  /**
   * Runs `task` unless the previous one is still running. A `UserFacingError` displays its own
   * message; any other rejection displays `failureMessage` with Retry.
   */
  runTask: (task: () => Promise<unknown>, failureMessage: string) => void;
  isRunning: boolean;
}

export function useTask(): TaskRunner {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runTask(task: () => Promise<unknown>, failureMessage: string): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    showToast(null);
    task()
      .catch((error: unknown) => {
        if (error instanceof UserFacingError) {
          showToast({ message: error.message, isError: true });
          return;
        }
        const action = { label: 'Retry', onPress: () => runTask(task, failureMessage) };
        showToast({ message: failureMessage, action, isError: true });
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runTask, isRunning };
}
