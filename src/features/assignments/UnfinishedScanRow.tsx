import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';

import { useQuery } from '@/components/useQuery';
import { observeScanPages } from '@/database/queries/scanQueries';
import { formatCount } from '@/domain/format/numbers';
import { useAppNavigation } from '@/navigation/routes';
import { IconAvatar } from '@/ui/Avatar';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

/** Opens the stored pages of a scan batch, also while AI is switched off. */
export function UnfinishedScanRow({ assignmentId }: { assignmentId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const pageCount = useQuery(observeScanPages, assignmentId).data?.length ?? 0;
  if (pageCount === 0) return null;
  return (
    <RowGroup>
      <ListRow
        title="Unfinished stack"
        subtitle={`${formatCount(pageCount, 'page')} to mark or delete`}
        leading={<IconAvatar icon={ScanLine} />}
        hasChevron
        onPress={() => navigation.navigate('BatchScan', { assignmentId })}
      />
    </RowGroup>
  );
}
