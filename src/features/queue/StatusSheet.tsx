import { useSelector } from '@xstate/react';
import type { ReactElement } from 'react';

import { StatusOptions } from '@/components/markEntry/StatusOptions';
import { useSettings } from '@/components/SettingsProvider';
import { formatStudentName } from '@/domain/entities/student';
import type { MarkChange } from '@/domain/marks/markAction';
import { getEntryScore } from '@/domain/marks/scoreEntry';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { Sheet } from '@/ui/Sheet';

import type { QueueActor } from './queueMachine';
import { useRubricDraft } from './useRubricDraft';

export function StatusSheet(props: { actor: QueueActor; paper: QueuePaper }): ReactElement {
  const { actor, paper } = props;
  const { keypadHand } = useSettings();
  const entry = useSelector(actor, ({ context }) => context.draft.entry);
  const { criterionScores, isEdited, remainingCount, score } = useRubricDraft(actor, paper);
  const hasRubricTotal = isEdited && remainingCount === 0;

  function saveChange(change: MarkChange): void {
    const hasLevels = hasRubricTotal && change.type === 'setScore';
    actor.send({
      type: 'saveChange',
      studentId: paper.student.id,
      change: hasLevels ? { ...change, criterionScores } : change,
    });
  }

  return (
    <Sheet
      title={formatStudentName(paper.student)}
      alignment={keypadHand}
      onClose={() => actor.send({ type: 'closeSheet' })}
    >
      <StatusOptions
        cell={paper}
        typedScore={hasRubricTotal ? score : getEntryScore(entry)}
        onSelect={saveChange}
      />
    </Sheet>
  );
}
