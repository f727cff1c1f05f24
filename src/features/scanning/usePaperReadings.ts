import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { requestPageReading } from '@/ai/requestPageReading';
import { useAiRequest } from '@/components/ai/useAiRequest';
import type { Paper } from '@/domain/scanning/groupScanPages';
import { useServices } from '@/services/ServicesContext';

import { ReadingScheduler, type ReadingState } from './ReadingScheduler';
import type { ScanSession } from './useScanSession';

interface PaperReadings {
  getState: (paper: Paper) => ReadingState;
  retryPapers: (papers: Paper[]) => void;
  cancelPaper: (paper: Paper) => void;
}

/** Sends `papers` on mount, so mount it only after the teacher's tap. Unmounting cancels. */
export function usePaperReadings(session: ScanSession, papers: Paper[]): PaperReadings {
  const { assignment, nameIndex } = session;
  const { imageProcessor } = useServices();
  const sendRequest = useAiRequest(assignment.classId);
  const [scheduler] = useState(
    () =>
      new ReadingScheduler({
        imageProcessor,
        assignment,
        nameIndex,
        requestReading: (base64Images) =>
          sendRequest((context) => requestPageReading(context, { assignment, base64Images })),
      }),
  );
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = scheduler.states$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [scheduler],
  );
  const states = useSyncExternalStore(subscribe, () => scheduler.states$.value);

  useEffect(() => {
    scheduler.enqueuePapers(papers);
    return () => scheduler.dequeuePapers(papers);
  }, [scheduler, papers]);

  return {
    getState: (paper) => states[paper.id] ?? { status: 'queued' },
    retryPapers: (failedPapers) => scheduler.enqueuePapers(failedPapers),
    cancelPaper: (paper) => scheduler.dequeuePapers([paper]),
  };
}
