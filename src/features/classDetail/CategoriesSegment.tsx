import type { ReactElement } from 'react';

import type { ClassRecords } from '@/domain/entities/classRecords';
import { Text } from '@/ui/Text';

export function CategoriesSegment({ records }: { records: ClassRecords }): ReactElement {
  return <Text>{records.schoolClass.term}</Text>;
}
