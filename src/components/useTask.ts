import { useRef, useState } from 'react';

import { UserFacingError } from '@/domain/UserFacingError';
import { useScopedToast, useToast, type Toast } from '@/ui/ToastProvider';

interface TaskRunner {
  /**
   * Runs `task` unless the previous one is still running. A `UserFacingError` displays its own
   * message; any other rejection displays `failureMessage` with Retry.
   */
  runTask: (task: () => Promise<unknown>, failureMessage: string) => void;
  isRunning: boolean;
}

/** A failure outlives the screen, so a task may navigate away first. */
export function useTask(): TaskRunner {
  return useTaskRunner(useToast());
}

/** Retry ends with the form, so it cannot save values that the teacher has discarded. */
export function useFormTask(): TaskRunner {
  return useTaskRunner(useScopedToast());
}

function useTaskRunner(showToast: (toast: Toast | null) => void): TaskRunner {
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
