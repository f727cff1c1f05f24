import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { formatCount } from '@/domain/format/numbers';
import { countMissingDays, type MarkCell } from '@/domain/marks/markCell';
import { Button } from '@/ui/Button';

interface LateWorkOfferProps {
  cell: MarkCell;
  /** The accepted offer, or `undefined` while it is not accepted. */
  daysLate: number | undefined;
  onChange: (daysLate: number | undefined) => void;
}

/** For overdue missing work, offers to save the next score as late by the days since the due date. */
export function LateWorkOffer({
  cell,
  daysLate,
  onChange,
}: LateWorkOfferProps): ReactElement | null {
  const missingDayCount = countMissingDays(cell, useCurrentDate());
  if (missingDayCount === 0) return null;
  const isAccepted = daysLate !== undefined;
  return (
    <Button
      label={`${isAccepted ? 'Counting' : 'Count'} as ${formatCount(missingDayCount, 'day')} late`}
      icon={isAccepted ? Check : Clock}
      variant={isAccepted ? 'tinted' : 'muted'}
      shape="compact"
      onPress={() => onChange(isAccepted ? undefined : missingDayCount)}
    />
  );
}
