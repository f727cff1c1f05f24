import type { ReactElement } from 'react';

import { useFormatters } from '@/components/useFormatters';
import { Badge } from '@/ui/Badge';
import { useAnnouncement } from '@/ui/useAnnouncement';

/** Displays and announces that an entry is above `maxPoints`. */
export function RejectionBadge({ maxPoints }: { maxPoints: number }): ReactElement {
  const message = `More than ${useFormatters().formatNumber(maxPoints)}. Not saved`;
  useAnnouncement(message);
  return <Badge size="large" tone="danger" label={message} />;
}
