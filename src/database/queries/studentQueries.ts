import { combineLatest, map, of, switchMap, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { observeRecord, observeRecords } from '@/database/readRecords';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { Student } from '@/domain/entities/student';
import {
  groupEnrollments,
  type Enrollment,
  type StudentDirectory,
} from '@/domain/roster/studentDirectory';

import { observeClasses, observeClassRecords } from './classQueries';

/** Emits every student of every class. It reads no marks. */
function observeStudentDirectory(database: Database): Observable<StudentDirectory> {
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

/** Emits one list of enrollments per person. */
export function observeEnrollmentLists(database: Database): Observable<Enrollment[][]> {
  return observeStudentDirectory(database).pipe(
    map((directory) => [...groupEnrollments(directory).values()]),
  );
}

export interface LinkCandidates {
  student: Student;
  /** The number of classes in the student's own history, theirs included. */
  classCount: number;
  /** The enrollments of each person who is in none of those classes. */
  enrollmentLists: Enrollment[][];
}

export function observeLinkCandidates(
  database: Database,
  studentId: string,
): Observable<LinkCandidates | null> {
  return combineLatest([
    observeRecord(database, 'students', studentId),
    observeStudentDirectory(database).pipe(map(groupEnrollments)),
  ]).pipe(
    map(([student, enrollmentsByPersonId]) => {
      if (student === null) return null;
      const ownEnrollments = enrollmentsByPersonId.get(student.personId) ?? [];
      const classIds = new Set(ownEnrollments.map(({ schoolClass }) => schoolClass.id));
      const enrollmentLists = [...enrollmentsByPersonId.values()].filter((enrollments) =>
        enrollments.every(({ schoolClass }) => !classIds.has(schoolClass.id)),
      );
      return { student, classCount: classIds.size, enrollmentLists };
    }),
  );
}

export interface StudentProfile {
  student: Student;
  /** The other students of the class, archived ones included. */
  classmates: Student[];
  /** The same person's enrollments in other classes. */
  linkedEnrollments: Enrollment[];
}

export function observeStudentProfile(
  database: Database,
  studentId: string,
): Observable<StudentProfile | null> {
  return observeRecord(database, 'students', studentId).pipe(
    switchMap((student) => {
      if (student === null) return of(null);
      const { classId, personId } = student;
      return combineLatest([
        observeClasses(database),
        observeRecords(database, 'students', { classId }),
        observeRecords(database, 'students', { personId }),
      ]).pipe(
        map(([classes, classStudents, personStudents]) => {
          const students = personStudents.filter(({ id }) => id !== studentId);
          return {
            student,
            classmates: classStudents.filter(({ id }) => id !== studentId),
            linkedEnrollments: groupEnrollments({ classes, students }).get(personId) ?? [],
          };
        }),
      );
    }),
  );
}
