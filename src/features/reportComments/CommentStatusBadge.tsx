import type { ReactElement } from 'react';

import type { CommentStatus } from '@/domain/comments/commentEntries';
import { Badge } from '@/ui/Badge';

const BADGES = {
  unapproved: { label: 'to approve', tone: 'accent' },
  approved: { label: 'approved', tone: 'success' },
  outdated: { label: 'marks changed', tone: 'warning' },
} as const;

export function CommentStatusBadge({ status }: { status: CommentStatus }): ReactElement | null {
  return status === 'empty' ? null : <Badge {...BADGES[status]} />;
}
