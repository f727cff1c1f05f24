import { useMemo } from 'react';

import type { ClassRecords } from '@/domain/entities/classRecords';
import { gradeClassRecords, type ClassGrades } from '@/domain/grading/gradeClassRecords';

import { useCurrentDate } from './CurrentDateProvider';

export function useClassGrades(records: ClassRecords): ClassGrades {
  const currentDate = useCurrentDate();
  return useMemo(() => gradeClassRecords(records, currentDate), [records, currentDate]);
}
