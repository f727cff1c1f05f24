import type { Student } from '@/domain/entities/student';
import { groupByKey } from '@/domain/groupByKey';

import type { RosterStudent } from './rosterTypes';
import {
  getExternalIdKey,
  getNameKey,
  hasConflictingId,
  isIdMatchPlausible,
} from './studentIdentity';

export interface PersonLinkProposal {
  /** The row's index in the `rows` argument. */
  rowIndex: number;
  matchedBy: 'externalId' | 'name';
  /** The only candidate, if no other row has it too; otherwise `null`, and the teacher chooses. */
  personId: string | null;
  /** The matching records of other classes, one per person. */
  candidates: Student[];
}

/**
 * Proposes existing persons for the rows being added to `classId`, by id, else by name. Rows with
 * no candidate are omitted. `allStudents` covers every class; a person already in `classId` is
 * never proposed.
 */
export function proposePersonLinks(
  rows: readonly RosterStudent[],
  allStudents: readonly Student[],
  classId: string,
): PersonLinkProposal[] {
  const enrolledPersonIds = new Set(
    allStudents.filter((student) => student.classId === classId).map(({ personId }) => personId),
  );
  const students = allStudents.filter(({ personId }) => !enrolledPersonIds.has(personId));
  const studentsById = groupByKey(students, getExternalIdKey);
  const studentsByName = groupByKey(students, getNameKey);
  const studentsByPerson = groupByKey(students, ({ personId }) => personId);

  const idMatchesByRow = rows.map((row) =>
    (studentsById.get(getExternalIdKey(row)) ?? []).filter((student) =>
      isIdMatchPlausible(row, student),
    ),
  );
  const idMatchedPersonIds = new Set(idMatchesByRow.flat().map(({ personId }) => personId));

  function findNameMatches(row: RosterStudent): Student[] {
    return (studentsByName.get(getNameKey(row)) ?? []).filter(
      ({ personId }) =>
        !idMatchedPersonIds.has(personId) &&
        !studentsByPerson.get(personId)?.some((record) => hasConflictingId(row, record)),
    );
  }

  const proposals = rows.map((row, rowIndex) => {
    const idMatches = idMatchesByRow[rowIndex] ?? [];
    const matchedBy = idMatches.length > 0 ? ('externalId' as const) : ('name' as const);
    const matches = matchedBy === 'externalId' ? idMatches : findNameMatches(row);
    const candidates = [...new Map(matches.map((student) => [student.personId, student])).values()];
    return { rowIndex, matchedBy, candidates };
  });
  const candidatesByPerson = groupByKey(
    proposals.flatMap(({ candidates }) => candidates),
    ({ personId }) => personId,
  );

  return proposals.flatMap((proposal) => {
    const [candidate, otherCandidate] = proposal.candidates;
    if (!candidate) return [];
    const isUnambiguous =
      !otherCandidate && candidatesByPerson.get(candidate.personId)?.length === 1;
    return [{ ...proposal, personId: isUnambiguous ? candidate.personId : null }];
  });
}
