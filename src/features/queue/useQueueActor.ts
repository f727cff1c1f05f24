import { useActorRef, useSelector } from '@xstate/react';
import { useEffect, useLayoutEffect } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { updateMarkingState } from '@/database/commands/assignmentCommands';
import { submitMarkAction } from '@/database/commands/markCommands';
import { updateSettings } from '@/database/commands/settingsCommands';
import { findPaperIndex, findResumePaper, type QueuePaper } from '@/domain/queue/queuePapers';
import { useServices } from '@/services/ServicesContext';

import { queueMachine, type QueueActor } from './queueMachine';

/** Losing the resume position loses no mark, and an error message would cover the keypad. */
function ignoreWriteFailure(): void {}

/** Runs the queue machine on `papers`, and stores the position at which to resume. */
export function useQueueActor(assignmentId: string, papers: QueuePaper[]): QueueActor {
  const database = useDatabase();
  const { haptics } = useServices();
  const machine = queueMachine.provide({
    actions: {
      submitAction: (_, action) => void submitMarkAction(database, action),
      playFeedback: (_, kind) => haptics.playFeedback(kind),
    },
  });
  const actor = useActorRef(machine, { input: { papers } });
  useLayoutEffect(() => actor.send({ type: 'updatePapers', papers }), [actor, papers]);

  useEffect(() => {
    updateSettings(database, { lastQueueAssignmentId: assignmentId }).catch(ignoreWriteFailure);
  }, [database, assignmentId]);

  // Marking in order needs no write, because the stored position already leads to the current card.
  const studentId = useSelector(actor, ({ context }) => context.studentId);
  const paper = papers[findPaperIndex(papers, studentId)];
  const isPositionStale = paper?.isUnmarked === true && paper !== findResumePaper(papers);
  useEffect(() => {
    if (!isPositionStale) return;
    updateMarkingState(database, assignmentId, { queueStartStudentId: studentId }).catch(
      ignoreWriteFailure,
    );
  }, [database, assignmentId, studentId, isPositionStale]);

  return actor;
}
