import type { Database } from '@/database/Database';
import { eraseDeletedData } from '@/database/erasure';
import { getRecords, requireRecord } from '@/database/readRecords';

import { getPersonChangesAfterRemoval } from './personChanges';

/** Deletes a class, its records, and each of its persons who is in no other class. */
export function deleteClass(database: Database, classId: string): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const filter = { classId };
    const students = await getRecords(database, 'students', filter);
    await commitChanges({
      classes: { deletedIds: [classId] },
      students: createDeletion(students),
      persons: await getPersonChangesAfterRemoval(database, students),
      categories: createDeletion(await getRecords(database, 'categories', filter)),
      assignments: createDeletion(await getRecords(database, 'assignments', filter)),
      marks: createDeletion(await getRecords(database, 'marks', filter)),
      aiResults: createDeletion(await getRecords(database, 'aiResults', filter)),
      reportComments: createDeletion(await getRecords(database, 'reportComments', filter)),
      scanPages: createDeletion(await getRecords(database, 'scanPages', filter)),
    });
    database.markActions.removeEdits((_edit, action) => action.classId === classId);
    await eraseDeletedData(database);
  });
}

export function deleteStudent(database: Database, studentId: string): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const filter = { studentId };
    const student = await requireRecord(database, 'students', studentId);
    const classPages = await getRecords(database, 'scanPages', { classId: student.classId });
    await commitChanges({
      students: { deletedIds: [studentId] },
      persons: await getPersonChangesAfterRemoval(database, [student]),
      marks: createDeletion(await getRecords(database, 'marks', filter)),
      aiResults: createDeletion(await getRecords(database, 'aiResults', filter)),
      reportComments: createDeletion(await getRecords(database, 'reportComments', filter)),
      scanPages: createDeletion(classPages.filter((page) => page.studentId === studentId)),
    });
    database.markActions.removeEdits((edit) => edit.studentId === studentId);
    await eraseDeletedData(database);
  });
}

export function deleteAssignment(database: Database, assignmentId: string): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const filter = { assignmentId };
    await commitChanges({
      assignments: { deletedIds: [assignmentId] },
      marks: createDeletion(await getRecords(database, 'marks', filter)),
      aiResults: createDeletion(await getRecords(database, 'aiResults', filter)),
      scanPages: createDeletion(await getRecords(database, 'scanPages', filter)),
    });
    database.markActions.removeEdits((edit) => edit.assignmentId === assignmentId);
    await eraseDeletedData(database);
  });
}

function createDeletion(records: { id: string }[]): { deletedIds: string[] } {
  return { deletedIds: records.map((record) => record.id) };
}
