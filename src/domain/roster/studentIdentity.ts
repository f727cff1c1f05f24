import { normalizeName } from './normalizeName';
import type { RosterStudent } from './rosterTypes';

/** Returns an id's comparison key. It ignores case, and the leading zeros that spreadsheets drop. */
export function getExternalIdKey({ externalId, externalIdType }: RosterStudent): string | null {
  if (externalId === null) return null;
  return `${externalIdType}:${externalId.toLowerCase().replace(/^0+(?=\d+$)/, '')}`;
}

export function getNameKey({ displayName }: { displayName: string }): string {
  return normalizeName(displayName);
}

/** Returns whether both have an id of the same type and the ids differ. */
export function hasConflictingId(left: RosterStudent, right: RosterStudent): boolean {
  return (
    left.externalIdType === right.externalIdType &&
    getExternalIdKey(left) !== getExternalIdKey(right)
  );
}

/**
 * Returns whether equal ids identify one student. A plain "ID" column may only number the rows of
 * its file, so that type also needs a word in common between the names.
 */
export function isIdMatchPlausible(left: RosterStudent, right: RosterStudent): boolean {
  if (left.externalIdType !== 'systemId') return true;
  const leftWords = getNameKey(left).split(' ');
  return getNameKey(right)
    .split(' ')
    .some((word) => leftWords.includes(word));
}
