import type { ReactElement } from 'react';

import { formatCount } from '@/domain/format/numbers';
import { LIMITS } from '@/domain/limits';
import type { MarkChange } from '@/domain/marks/markAction';
import { ListRow } from '@/ui/ListRow';
import { Stepper } from '@/ui/Stepper';

interface DaysLateRowProps {
  label: string;
  /** `null` for work that is on time. At 0 the work is late, with its penalty waived. */
  daysLate: number | null;
  onChange: (change: MarkChange) => void;
}

/** Steps through "On time", "0 days", "1 day" and so on. Work that becomes late starts at 1 day. */
export function DaysLateRow({ label, daysLate, onChange }: DaysLateRowProps): ReactElement {
  function selectStep(stepIndex: number): void {
    if (stepIndex === 0) onChange({ type: 'setStatus', status: 'none' });
    else onChange({ type: 'setLate', daysLate: daysLate === null ? 1 : stepIndex - 1 });
  }

  return (
    <ListRow
      title="Days late"
      trailing={
        <Stepper
          label={label}
          value={daysLate === null ? 0 : daysLate + 1}
          valueText={daysLate === null ? 'On time' : formatCount(daysLate, 'day')}
          maximum={LIMITS.daysLate + 1}
          onChange={selectStep}
        />
      }
    />
  );
}
