import { getFamilySortName } from './personNames';

export type NameSortKey = 'givenName' | 'familyName';

/** Returns a sorted copy, in the alphabet of `locale` (the device's by default). */
export function sortStudentsByName<Item extends { displayName: string }>(
  students: readonly Item[],
  sortKey: NameSortKey,
  locale?: string,
): Item[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  return students
    .map((student) => ({
      student,
      sortName:
        sortKey === 'familyName' ? getFamilySortName(student.displayName) : student.displayName,
    }))
    .sort(
      (left, right) =>
        collator.compare(left.sortName, right.sortName) ||
        collator.compare(left.student.displayName, right.student.displayName),
    )
    .map(({ student }) => student);
}
