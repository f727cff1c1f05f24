import { getClassRecords } from '@/database/queries/classQueries';
import { gradeClassRecords, type ClassGrades } from '@/domain/grading/gradeClassRecords';

import { useCurrentDate } from './CurrentDateProvider';
import { useDatabase } from './DatabaseContext';

/** Returns a function that grades a class from its saved marks, for an export or a printout. */
export function useSavedGrades(classId: string): () => Promise<ClassGrades> {
  const database = useDatabase();
  const currentDate = useCurrentDate();
  return async () => gradeClassRecords(await getClassRecords(database, classId), currentDate);
}
