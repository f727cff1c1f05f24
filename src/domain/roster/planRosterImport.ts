import type { Student } from '@/domain/entities/student';
import { groupByKey } from '@/domain/groupByKey';

import { assertClassSize } from './rosterLimits';
import type { RosterStudent } from './rosterTypes';
import {
  getExternalIdKey,
  getNameKey,
  hasConflictingId,
  isIdMatchPlausible,
} from './studentIdentity';

/** `rowIndex` is the row's index in the `rows` argument. */
type PlannedRow<Row = RosterStudent> = Row & { rowIndex: number };

export interface RosterImportPlan<Row> {
  /** `needsLabel` is set when another new row or an active student has the same name. */
  newRows: (PlannedRow<Row> & { needsLabel: boolean })[];
  /** Rows already in the class. `student` may be archived. */
  existingRows: (PlannedRow<Row> & { student: Student })[];
  /** Rows with the id and name of an earlier row, as in an export with one row per section. */
  repeatedRows: PlannedRow<Row>[];
}

function findRepeatedRows<Row extends RosterStudent>(rows: Row[]): Set<Row> {
  const groups = groupByKey(rows, (row) =>
    row.externalId === null ? null : `${getExternalIdKey(row)}\n${getNameKey(row)}`,
  );
  return new Set([...groups.values()].flatMap((group) => group.slice(1)));
}

/** Pairs rows with students one to one, on the strongest evidence first. */
function matchRows(rows: PlannedRow[], students: readonly Student[]): Map<PlannedRow, Student> {
  const matches = new Map<PlannedRow, Student>();
  const matchedStudents = new Set<Student>();

  function matchByKey(
    getKey: (record: RosterStudent) => string | null,
    isMatch: (row: RosterStudent, student: Student) => boolean,
  ): void {
    const studentsByKey = groupByKey(students, getKey);
    for (const row of rows.filter((candidate) => !matches.has(candidate))) {
      const student = studentsByKey
        .get(getKey(row))
        ?.find((candidate) => !matchedStudents.has(candidate) && isMatch(row, candidate));
      if (!student) continue;
      matches.set(row, student);
      matchedStudents.add(student);
    }
  }

  matchByKey(getNameKey, (row, student) => getExternalIdKey(row) === getExternalIdKey(student));
  matchByKey(getExternalIdKey, isIdMatchPlausible);
  matchByKey(getNameKey, (row, student) => !hasConflictingId(row, student));
  return matches;
}

/**
 * Sorts parsed rows into new, existing and repeated ones. Each student accounts for one row, so a
 * second Sam Lee is new. `classStudents` includes the archived students.
 * @throws UserFacingError if the new rows would take the class over its limit.
 */
export function planRosterImport<Row extends RosterStudent>(
  rows: readonly Row[],
  classStudents: readonly Student[],
): RosterImportPlan<Row> {
  const allRows = rows.map((row, rowIndex) => ({ ...row, rowIndex }));
  const repeatedRows = findRepeatedRows(allRows);
  const distinctRows = allRows.filter((row) => !repeatedRows.has(row));
  const matches = matchRows(distinctRows, classStudents);
  const newRows = distinctRows.filter((row) => !matches.has(row));

  assertClassSize(classStudents.length + newRows.length);

  const activeStudents = classStudents.filter((student) => !student.archived);
  const recordsByName = groupByKey([...activeStudents, ...newRows], getNameKey);
  return {
    newRows: newRows.map((row) => ({
      ...row,
      needsLabel: recordsByName.get(getNameKey(row))?.length !== 1,
    })),
    existingRows: distinctRows.flatMap((row) => {
      const student = matches.get(row);
      return student ? [{ ...row, student }] : [];
    }),
    repeatedRows: [...repeatedRows],
  };
}
