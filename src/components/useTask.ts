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

/** Like `runTask`, but also runs while the previous task does, so that the last choice is saved. */
export function useConcurrentTask(): TaskRunner['runTask'] {
  const showToast = useToast();
  return function runTask(task, failureMessage) {
    // The Retry of an earlier failure would overwrite this choice.
    showToast(null);
    task().catch((error: unknown) => {
      showToast(createFailureToast(error, failureMessage, () => runTask(task, failureMessage)));
    });
  };
}

function createFailureToast(error: unknown, failureMessage: string, retryTask: () => void): Toast {
  if (error instanceof UserFacingError) return { message: error.message, isError: true };
  return { message: failureMessage, action: { label: 'Retry', onPress: retryTask }, isError: true };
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
        showToast(createFailureToast(error, failureMessage, () => runTask(task, failureMessage)));
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runTask, isRunning };
}
