import { combineLatest, distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { observeRecord, observeRecords } from '@/database/readRecords';
import type { Student } from '@/domain/entities/student';
import type { StudentRecords } from '@/domain/history/buildGradeBreakdown';
import type { PersonRecords } from '@/domain/history/buildStudentHistory';

import { observeAssignments, observeCategories, observeClass } from './classQueries';
import { observeMarks } from './markQueries';

// These queries read no classmate's records, so their cost does not grow with the class's size.

function observeEnrollment(
  database: Database,
  student: Student,
): Observable<StudentRecords | null> {
  return combineLatest({
    schoolClass: observeClass(database, student.classId),
    categories: observeCategories(database, student.classId),
    assignments: observeAssignments(database, student.classId),
    marks: observeMarks(database, { studentId: student.id }),
  }).pipe(
    map(
      ({ schoolClass, ...lists }) => schoolClass && { schoolClass, students: [student], ...lists },
    ),
  );
}

export function observeStudentRecords(
  database: Database,
  studentId: string,
): Observable<StudentRecords | null> {
  return observeRecord(database, 'students', studentId).pipe(
    switchMap((student) => (student ? observeEnrollment(database, student) : of(null))),
  );
}

function observeLinkedRecords(database: Database, studentId: string): Observable<StudentRecords[]> {
  return observeRecord(database, 'students', studentId).pipe(
    map((student) => student?.personId),
    distinctUntilChanged(),
    switchMap((personId) =>
      personId ? observeRecords(database, 'students', { personId }) : of([]),
    ),
    switchMap((students) => {
      const enrollments = students
        .filter(({ id }) => id !== studentId)
        .map((student) => observeEnrollment(database, student));
      // `combineLatest` of no sources never emits.
      return enrollments.length === 0 ? of([]) : combineLatest(enrollments);
    }),
    map((linkedRecords) => linkedRecords.filter((records) => records !== null)),
  );
}

/** Emits the class of `studentId`, and those of the students that share its `personId`. */
export function observePersonRecords(
  database: Database,
  studentId: string,
): Observable<PersonRecords | null> {
  return combineLatest([
    observeStudentRecords(database, studentId),
    observeLinkedRecords(database, studentId),
  ]).pipe(
    map(
      ([selectedRecords, linkedRecords]) => selectedRecords && { selectedRecords, linkedRecords },
    ),
  );
}
