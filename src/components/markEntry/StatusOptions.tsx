import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { STATUS_TONES } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { formatCount } from '@/domain/format/numbers';
import { LIMITS } from '@/domain/limits';
import { getCurrentStatus, getLatestAttempt } from '@/domain/marks/attempts';
import type { MarkChange } from '@/domain/marks/markAction';
import { countMissingDays, previewPercent, type MarkCell } from '@/domain/marks/markCell';
import { IconAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Column, Row } from '@/ui/Stack';
import { Stepper } from '@/ui/Stepper';
import { SPACING } from '@/ui/theme';

interface StatusOptionsProps {
  cell: MarkCell;
  /** The valid, unsaved keypad entry, which Late saves too. */
  typedScore: number | null;
  onSelect: (change: MarkChange) => void;
}

/** The content of a status sheet. */
export function StatusOptions({ cell, typedScore, onSelect }: StatusOptionsProps): ReactElement {
  const { formatDate } = useFormatters();
  const { dueDate } = cell.assignment;
  const options = [
    {
      status: 'missing',
      title: 'Missing',
      subtitle: dueDate ? `Counts as 0 after ${formatDate(dueDate)}` : 'Counts as 0',
      icon: FileX,
    },
    { status: 'excused', title: 'Excused', subtitle: 'Left out of the average', icon: ShieldCheck },
    { status: 'incomplete', title: 'Incomplete', subtitle: 'Not counted yet', icon: CircleDashed },
  ] as const;

  return (
    <>
      <RowGroup>
        {options.map(({ status, title, subtitle, icon }) => (
          <ListRow
            key={status}
            title={title}
            subtitle={subtitle}
            leading={<IconAvatar icon={icon} tone={STATUS_TONES[status]} />}
            onPress={() => onSelect({ type: 'setStatus', status })}
          />
        ))}
        <LateOption cell={cell} typedScore={typedScore} onSelect={onSelect} />
      </RowGroup>
      <Button
        label="Clear status"
        variant="secondary"
        isDisabled={getCurrentStatus(cell.attempts) === 'none'}
        onPress={() => onSelect({ type: 'setStatus', status: 'none' })}
      />
    </>
  );
}

function LateOption({ cell, typedScore, onSelect }: StatusOptionsProps): ReactElement {
  const { formatPercent } = useFormatters();
  const currentDate = useCurrentDate();
  const latestAttempt = getLatestAttempt(cell.attempts);
  const [daysLate, setDaysLate] = useState(
    latestAttempt?.status === 'late'
      ? latestAttempt.daysLate
      : Math.max(countMissingDays(cell, currentDate), 1),
  );

  function describePenalty(): string {
    const score = typedScore ?? latestAttempt?.rawScore ?? null;
    if (daysLate === 0 || cell.schoolClass.latePenaltyPctPerDay === 0) return 'No penalty';
    if (score === null) return 'Penalty applies';
    const [fullPercent, latePercent] = [0, daysLate].map((dayCount) =>
      formatPercent(previewPercent(cell, score, dayCount, currentDate)),
    );
    return `${fullPercent} becomes ${latePercent}`;
  }

  const change: MarkChange =
    typedScore === null
      ? { type: 'setLate', daysLate }
      : { type: 'setScore', score: typedScore, daysLate };

  return (
    <Row isWrapping justify="flex-end" style={{ paddingRight: SPACING.sm }}>
      <Column style={{ flexGrow: 1, flexBasis: 200 }}>
        <ListRow
          title="Late"
          subtitle={describePenalty()}
          leading={<IconAvatar icon={Clock} tone={STATUS_TONES.late} />}
          onPress={() => onSelect(change)}
        />
      </Column>
      <Column style={{ paddingVertical: SPACING.sm }}>
        <Stepper
          label="days late"
          value={daysLate}
          valueText={formatCount(daysLate, 'day')}
          maximum={LIMITS.daysLate}
          onChange={setDaysLate}
        />
      </Column>
    </Row>
  );
}
