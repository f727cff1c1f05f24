import { sort } from 'd3-array';
import { combineLatest, firstValueFrom, map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { getRecords, observeRecord, observeRecords } from '@/database/readRecords';
import type { Assignment } from '@/domain/entities/assignment';
import type { Category } from '@/domain/entities/category';
import type { ClassRecords, ClassStructure } from '@/domain/entities/classRecords';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import type { Student } from '@/domain/entities/student';

import { observeMarks } from './markQueries';

// A query for one record emits `null` once that record is deleted.

/** Emits all classes, archived ones included, oldest first. */
export function observeClasses(database: Database): Observable<SchoolClass[]> {
  return observeRecords(database, 'classes').pipe(
    map((classes) => sort(classes, (schoolClass) => schoolClass.createdAt)),
  );
}

export function observeClass(database: Database, classId: string): Observable<SchoolClass | null> {
  return observeRecord(database, 'classes', classId);
}

export function observeStudents(database: Database, classId: string): Observable<Student[]> {
  return observeRecords(database, 'students', { classId }).pipe(
    map((students) => sort(students, (student) => student.rosterIndex)),
  );
}

export function observeCategories(database: Database, classId: string): Observable<Category[]> {
  return observeRecords(database, 'categories', { classId }).pipe(
    map((categories) => sort(categories, (category) => category.sortIndex)),
  );
}

export function observeAssignments(database: Database, classId: string): Observable<Assignment[]> {
  return observeRecords(database, 'assignments', { classId }).pipe(
    map((assignments) =>
      sort(
        assignments,
        (assignment) => assignment.dueDate ?? assignment.createdAt,
        (assignment) => assignment.createdAt,
      ),
    ),
  );
}

export function observeClassStructure(
  database: Database,
  classId: string,
): Observable<ClassStructure | null> {
  return combineLatest({
    schoolClass: observeClass(database, classId),
    students: observeStudents(database, classId),
    categories: observeCategories(database, classId),
    assignments: observeAssignments(database, classId),
  }).pipe(map(({ schoolClass, ...lists }) => schoolClass && { schoolClass, ...lists }));
}

export function observeClassRecords(
  database: Database,
  classId: string,
): Observable<ClassRecords | null> {
  return combineLatest([
    observeClassStructure(database, classId),
    observeMarks(database, { classId }),
  ]).pipe(map(([structure, marks]) => structure && { ...structure, marks }));
}

/** Reads a class after all queued writes, so that an export contains only saved marks. */
export function getClassRecords(database: Database, classId: string): Promise<ClassRecords> {
  return database.commands.run(async () => {
    const structure = await firstValueFrom(observeClassStructure(database, classId));
    if (structure === null) throw new Error(`classes has no record with id ${classId}.`);
    return { ...structure, marks: await getRecords(database, 'marks', { classId }) };
  });
}
