import type { Database } from '@/database/Database';
import { getRecords } from '@/database/readRecords';
import { canIdentifyStudent } from '@/domain/privacy/createNameIndex';

/**
 * Returns the names that must not leave the device: those in every current class and in `classId`,
 * archived students included. A student's `label` counts, since it can be a nickname or middle name,
 * unless it is a number or an initial.
 */
export async function getProtectedNames(
  database: Database,
  classId: string | null,
): Promise<string[]> {
  const classes = await getRecords(database, 'classes');
  const rosters = await Promise.all(
    classes
      .filter(({ id, archived }) => !archived || id === classId)
      .map(({ id }) => getRecords(database, 'students', { classId: id })),
  );
  const names = rosters
    .flat()
    .flatMap(({ displayName, label }) =>
      canIdentifyStudent(label) ? [displayName, label] : [displayName],
    );
  return [...new Set(names)];
}
