import type { ReactElement } from 'react';

import type { MarkStatus } from '@/domain/entities/mark';
import { Badge } from '@/ui/Badge';
import type { Tone } from '@/ui/theme';

export const STATUS_TONES = {
  missing: 'danger',
  excused: 'excused',
  incomplete: 'incomplete',
  late: 'warning',
} as const satisfies Partial<Record<MarkStatus, Tone>>;

interface StatusBadgeProps {
  status: MarkStatus;
  size?: 'regular' | 'large';
  maxFontSizeMultiplier?: number;
}

export function StatusBadge({ status, ...badgeProps }: StatusBadgeProps): ReactElement | null {
  return status === 'none' ? null : (
    <Badge label={status} tone={STATUS_TONES[status]} {...badgeProps} />
  );
}
