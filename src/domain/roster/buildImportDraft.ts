import { optionalNameSchema } from '@/domain/entities/fields';
import type { Student } from '@/domain/entities/student';
import { groupByKey } from '@/domain/groupByKey';

import { planRosterImport } from './planRosterImport';
import { proposePersonLinks } from './proposePersonLinks';
import { assertClassSize } from './rosterLimits';
import type { RosterStudent } from './rosterTypes';
import { getExternalIdKey, getNameKey } from './studentIdentity';
import { DUPLICATE_NAME_MESSAGE, getDefaultLabel, getLabelledNameKey } from './studentLabels';

/** What the teacher changed on one row of the preview. */
export interface RowChoice {
  label?: string;
  /** `null` declines the proposed link. */
  personId?: string | null;
  /** Adds the row although its name matches a student of the class. */
  isDifferentStudent?: boolean;
}

/** Choices by row `key`. */
export type RowChoices = Record<string, RowChoice>;

export interface KeyedRow extends RosterStudent {
  /** Stays the same when other lines of the input change. */
  key: string;
}

interface LabelFields {
  needsLabel: boolean;
  label: string;
  labelErrorMessage?: string;
}

interface LinkFields {
  personId: string | null;
  /** The matching records of other classes, without the persons that another row links to. */
  linkCandidates: Student[];
}

export type AddedRow = KeyedRow & LabelFields & LinkFields;

export interface MatchedRow extends KeyedRow {
  student: Student;
  /** False when the ids are equal, which leaves no doubt. */
  canBeDifferentStudent: boolean;
}

export type ExternalIdUpdate = Pick<Student, 'id' | 'externalId' | 'externalIdType'>;

export interface ImportDraft {
  /** The students to add, in input order. */
  addedRows: AddedRow[];
  /** Rows that match a student of the class. One chosen as a different student is also added. */
  matchedRows: MatchedRow[];
  /** Ids in the input for students of the class who have none. */
  missingIds: ExternalIdUpdate[];
  repeatedRowCount: number;
}

function assignRowKeys(rows: readonly RosterStudent[]): KeyedRow[] {
  const occurrenceCounts = new Map<string, number>();
  return rows.map((row) => {
    const nameKey = getNameKey(row);
    const occurrence = (occurrenceCounts.get(nameKey) ?? 0) + 1;
    occurrenceCounts.set(nameKey, occurrence);
    return { ...row, key: `${nameKey}\n${occurrence}` };
  });
}

function assignLabels(
  rows: (KeyedRow & { needsLabel: boolean })[],
  classStudents: Student[],
  choices: RowChoices,
): (KeyedRow & LabelFields)[] {
  const usedKeys = new Set(classStudents.map(getLabelledNameKey));
  return rows.map((row) => {
    const defaultLabel = getDefaultLabel(row.displayName, usedKeys);
    const needsLabel = row.needsLabel || defaultLabel !== '';
    const label = needsLabel ? (choices[row.key]?.label ?? defaultLabel) : '';
    const labelledNameKey = getLabelledNameKey({ ...row, label });
    const labelErrorMessage = usedKeys.has(labelledNameKey)
      ? DUPLICATE_NAME_MESSAGE
      : optionalNameSchema.safeParse(label).error?.issues[0]?.message;
    usedKeys.add(labelledNameKey);
    return { ...row, needsLabel, label, labelErrorMessage };
  });
}

function assignLinks<Row extends KeyedRow>(
  rows: Row[],
  allStudents: readonly Student[],
  classId: string,
  choices: RowChoices,
): (Row & LinkFields)[] {
  const proposals = proposePersonLinks(rows, allStudents, classId);
  const proposalsByRowIndex = new Map(proposals.map((proposal) => [proposal.rowIndex, proposal]));
  const linkedPersonIds = new Set<string>();

  const linkedRows = rows.map((row, rowIndex) => {
    const proposal = proposalsByRowIndex.get(rowIndex);
    const linkCandidates = proposal?.candidates ?? [];
    const { personId: chosenPersonId = proposal?.personId } = choices[row.key] ?? {};
    const candidate = linkCandidates.find(
      ({ personId }) => personId === chosenPersonId && !linkedPersonIds.has(personId),
    );
    if (candidate) linkedPersonIds.add(candidate.personId);
    return { ...row, linkCandidates, personId: candidate?.personId ?? null };
  });
  return linkedRows.map((row) => ({
    ...row,
    linkCandidates: row.linkCandidates.filter(
      ({ personId }) => personId === row.personId || !linkedPersonIds.has(personId),
    ),
  }));
}

/** Omits a name that several of `allRecords` share, because its id could be either student's. */
function findMissingIds(
  matchedRows: MatchedRow[],
  allRecords: RosterStudent[],
): ExternalIdUpdate[] {
  const recordsByName = groupByKey(allRecords, getNameKey);
  return matchedRows
    .filter((row) => row.externalId !== null && row.student.externalId === null)
    .filter((row) => recordsByName.get(getNameKey(row))?.length === 1)
    .map(({ student, externalId, externalIdType }) => ({
      id: student.id,
      externalId,
      externalIdType,
    }));
}

/**
 * Applies the teacher's `choices` to the import plan of `rows`. `allStudents` covers every class.
 * @throws UserFacingError if the added rows would take the class over its limit.
 */
export function buildImportDraft(
  rows: readonly RosterStudent[],
  allStudents: readonly Student[],
  classId: string,
  choices: RowChoices,
): ImportDraft {
  const classStudents = allStudents.filter((student) => student.classId === classId);
  const plan = planRosterImport(assignRowKeys(rows), classStudents);
  const matchedRows = plan.existingRows.map((row) => ({
    ...row,
    canBeDifferentStudent:
      row.externalId === null || getExternalIdKey(row) !== getExternalIdKey(row.student),
  }));
  const differentStudentRows = matchedRows
    .filter((row) => row.canBeDifferentStudent && choices[row.key]?.isDifferentStudent)
    .map((row) => ({ ...row, needsLabel: true }));
  const newRows = [...plan.newRows, ...differentStudentRows].sort(
    (left, right) => left.rowIndex - right.rowIndex,
  );
  assertClassSize(classStudents.length + newRows.length);

  const labelledRows = assignLabels(newRows, classStudents, choices);
  return {
    addedRows: assignLinks(labelledRows, allStudents, classId, choices),
    matchedRows,
    missingIds: findMissingIds(matchedRows, [...classStudents, ...newRows]),
    repeatedRowCount: plan.repeatedRows.length,
  };
}
