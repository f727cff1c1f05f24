import { useMemo, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useQuery } from '@/components/useQuery';
import { observeClassRecords } from '@/database/queries/classQueries';
import type { Student } from '@/domain/entities/student';
import { NO_VALUE_TEXT } from '@/domain/format/numbers';
import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import { describeRank } from '@/domain/history/describeRank';
import { Text } from '@/ui/Text';

/** A rank needs the whole class's marks, so it has its own query, which the screen does not await. */
export function StudentRank({ student }: { student: Student }): ReactElement {
  const records = useQuery(observeClassRecords, student.classId).data;
  const currentDate = useCurrentDate();
  const rankText = useMemo(
    () =>
      records?.students.some(({ id }) => id === student.id)
        ? describeRank(gradeClassRecords(records, currentDate), student.id)
        : null,
    [records, currentDate, student.id],
  );
  return (
    <Text variant="caption" color="textSecondary">
      Standing:{' '}
      <Text variant="label" isTabular>
        {rankText ?? NO_VALUE_TEXT}
      </Text>
    </Text>
  );
}
