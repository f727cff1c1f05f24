import { combineLatest, map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { getRecords, observeRecords } from '@/database/readRecords';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { Student } from '@/domain/entities/student';
import type { StudentDirectory } from '@/domain/roster/studentDirectory';

import { observeClasses, observeClassRecords } from './classQueries';

/** Emits every student of every class. It reads no marks. */
export function observeStudentDirectory(database: Database): Observable<StudentDirectory> {
  return combineLatest({
    classes: observeClasses(database),
    students: observeRecords(database, 'students'),
  });
}

export function observeClassWithDirectory(
  database: Database,
  classId: string,
): Observable<{ records: ClassRecords; directory: StudentDirectory } | null> {
  return combineLatest([
    observeClassRecords(database, classId),
    observeStudentDirectory(database),
  ]).pipe(map(([records, directory]) => records && { records, directory }));
}

/** Counts the records that deleting `student` would delete. */
export async function countStudentRecords(
  database: Database,
  { id: studentId, classId }: Student,
): Promise<{ markCount: number; commentCount: number; pageCount: number }> {
  const marks = await getRecords(database, 'marks', { studentId });
  const comments = await getRecords(database, 'reportComments', { studentId });
  const classPages = await getRecords(database, 'scanPages', { classId });
  return {
    markCount: marks.length,
    commentCount: comments.length,
    pageCount: classPages.filter((page) => page.studentId === studentId).length,
  };
}
