import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFormatters } from '@/components/useFormatters';
import { Badge } from '@/ui/Badge';

/** Says that an entry is above `maxPoints`, and announces it, since iOS has no live regions. */
export function RejectionBadge({ maxPoints }: { maxPoints: number }): ReactElement {
  const message = `More than ${useFormatters().formatNumber(maxPoints)}. Not saved`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <Badge size="large" tone="danger" label={message} />;
}
