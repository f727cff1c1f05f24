import { max, sort } from 'd3-array';

import type { Database } from '@/database/Database';
import { getRecords, requireRecord } from '@/database/readRecords';
import type { Student } from '@/domain/entities/student';
import type { ExternalIdUpdate } from '@/domain/roster/buildImportDraft';
import { assertClassSize } from '@/domain/roster/rosterLimits';
import { UserFacingError } from '@/domain/UserFacingError';

import { createPerson, getPersonChangesAfterRemoval } from './personChanges';

export type StudentDetails = Pick<
  Student,
  'displayName' | 'label' | 'externalId' | 'externalIdType'
>;

/** `personId` links the student to an existing person; `null` creates one. */
export type NewStudent = StudentDetails & { personId: string | null };

/**
 * Appends `newStudents` to the roster and applies `idUpdates` to its existing students, all or
 * none. Resolves to the new students' ids.
 */
export function addStudents(
  database: Database,
  classId: string,
  newStudents: NewStudent[],
  idUpdates: ExternalIdUpdate[] = [],
): Promise<string[]> {
  return database.commands.run(async (commitChanges) => {
    await requireRecord(database, 'classes', classId);
    const classStudents = await getRecords(database, 'students', { classId });
    assertClassSize(classStudents.length + newStudents.length);
    const linkedPersonIds = newStudents.flatMap(({ personId }) => personId ?? []);
    await validateLinks(database, linkedPersonIds, classStudents);

    const firstIndex = (max(classStudents, ({ rosterIndex }) => rosterIndex) ?? -1) + 1;
    const students = newStudents.map((newStudent, index): Student => ({
      ...newStudent,
      id: database.generateId(),
      classId,
      personId: newStudent.personId ?? database.generateId(),
      rosterIndex: firstIndex + index,
      archived: false,
    }));
    const updatesById = new Map(idUpdates.map((update) => [update.id, update]));
    const updatedStudents = classStudents
      .filter(({ id }) => updatesById.has(id))
      .map((student) => ({ ...student, ...updatesById.get(student.id) }));
    await commitChanges({
      persons: { upserts: students.map(createPerson) },
      students: { upserts: [...students, ...updatedStudents] },
    });
    return students.map(({ id }) => id);
  });
}

/** Also renames the student's person. The person's students in other classes keep their names. */
export function updateStudent(
  database: Database,
  studentId: string,
  fields: Partial<StudentDetails & Pick<Student, 'archived'>>,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const storedStudent = await requireRecord(database, 'students', studentId);
    const student = { ...storedStudent, ...fields };
    const isRenamed = student.displayName !== storedStudent.displayName;
    await commitChanges({
      persons: { upserts: isRenamed ? [createPerson(student)] : [] },
      students: { upserts: [student] },
    });
  });
}

/**
 * Puts the roster in the order of `studentIds`, followed by the students that it omits. Ids that
 * are no longer in the class are ignored, so that an earlier order can always be restored.
 */
export function setRosterOrder(
  database: Database,
  classId: string,
  studentIds: string[],
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const indexesById = new Map(studentIds.map((id, index) => [id, index]));
    const orderedStudents = sort(
      await getRecords(database, 'students', { classId }),
      ({ id }) => indexesById.get(id) ?? studentIds.length,
      ({ rosterIndex }) => rosterIndex,
    );
    const movedStudents = orderedStudents.flatMap((student, rosterIndex) =>
      student.rosterIndex === rosterIndex ? [] : [{ ...student, rosterIndex }],
    );
    await commitChanges({ students: { upserts: movedStudents } });
  });
}

/** Moves a student to the existing person `personId`. */
export function linkStudent(
  database: Database,
  studentId: string,
  personId: string,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const student = await requireRecord(database, 'students', studentId);
    const classStudents = await getRecords(database, 'students', { classId: student.classId });
    await validateLinks(database, [personId], classStudents);
    await commitChanges({
      persons: await getPersonChangesAfterRemoval(database, [student]),
      students: { upserts: [{ ...student, personId }] },
    });
  });
}

/**
 * Moves every student of `sourcePersonId` to `targetPersonId`, and deletes the source person.
 * Resolves to the moved students' ids, with which `unlinkStudents` reverses the merge.
 */
export function mergePersons(
  database: Database,
  sourcePersonId: string,
  targetPersonId: string,
): Promise<string[]> {
  return database.commands.run(async (commitChanges) => {
    await requireRecord(database, 'persons', sourcePersonId);
    const students = await getRecords(database, 'students', { personId: sourcePersonId });
    for (const { classId } of students) {
      const classStudents = await getRecords(database, 'students', { classId });
      await validateLinks(database, [targetPersonId], classStudents);
    }
    await commitChanges({
      persons: { deletedIds: [sourcePersonId] },
      students: { upserts: students.map((student) => ({ ...student, personId: targetPersonId })) },
    });
    return students.map(({ id }) => id);
  });
}

/** Moves students of one person to one new person. The marks stay with their own student. */
export function unlinkStudents(database: Database, studentIds: string[]): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const students = await Promise.all(
      studentIds.map((studentId) => requireRecord(database, 'students', studentId)),
    );
    const personId = database.generateId();
    const unlinkedStudents = students.map((student) => ({ ...student, personId }));
    const newPersons = unlinkedStudents.slice(0, 1).map(createPerson);
    const { upserts, deletedIds } = await getPersonChangesAfterRemoval(database, students);
    await commitChanges({
      persons: { upserts: [...upserts, ...newPersons], deletedIds },
      students: { upserts: unlinkedStudents },
    });
  });
}

/** Rejects unless each of `personIds` exists and would have one student in the class. */
async function validateLinks(
  database: Database,
  personIds: string[],
  classStudents: Student[],
): Promise<void> {
  const enrolledPersonIds = new Set(classStudents.map(({ personId }) => personId));
  for (const personId of personIds) {
    await requireRecord(database, 'persons', personId);
    if (enrolledPersonIds.has(personId)) {
      throw new UserFacingError('That record is already linked to a student in this class.');
    }
    enrolledPersonIds.add(personId);
  }
}
