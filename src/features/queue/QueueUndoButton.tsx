import type { ReactElement } from 'react';

import { UndoButton } from '@/components/UndoButton';
import type { MarkAction } from '@/domain/marks/markAction';

import type { QueueActor } from './queueMachine';

interface QueueUndoButtonProps {
  actor: QueueActor;
  assignmentId: string;
  isHiddenWhenEmpty?: boolean;
  isStacked?: boolean;
}

/** Reverts the newest action and returns to its card. A batch has no card, so the queue stays. */
export function QueueUndoButton(props: QueueUndoButtonProps): ReactElement {
  const { actor, assignmentId, isHiddenWhenEmpty, isStacked } = props;

  function returnToCard({ edits }: MarkAction): void {
    const [edit, ...otherEdits] = edits;
    if (edit && otherEdits.length === 0) {
      actor.send({ type: 'goToStudent', studentId: edit.studentId });
    }
  }

  return (
    <UndoButton
      filter={{ assignmentId }}
      isHiddenWhenEmpty={isHiddenWhenEmpty}
      isStacked={isStacked}
      onUndo={returnToCard}
    />
  );
}
