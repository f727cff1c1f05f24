import type { ChangeSet } from '@/database/collections';
import type { Database } from '@/database/Database';
import { getRecords } from '@/database/readRecords';
import type { Person, Student } from '@/domain/entities/student';

export function createPerson({ personId, displayName }: Student): Person {
  return { id: personId, displayName };
}

/**
 * Returns the changes to the persons of `removedStudents`, who are being deleted or relinked. Each
 * person is deleted, or takes a remaining student's name, so that it keeps no removed name.
 */
export async function getPersonChangesAfterRemoval(
  database: Database,
  removedStudents: Student[],
): Promise<Required<NonNullable<ChangeSet['persons']>>> {
  const removedIds = new Set(removedStudents.map(({ id }) => id));
  const upserts: Person[] = [];
  const deletedIds: string[] = [];
  for (const personId of new Set(removedStudents.map((student) => student.personId))) {
    const linkedStudents = await getRecords(database, 'students', { personId });
    const remainingStudent = linkedStudents.find(({ id }) => !removedIds.has(id));
    if (remainingStudent) upserts.push(createPerson(remainingStudent));
    else deletedIds.push(personId);
  }
  return { upserts, deletedIds };
}
