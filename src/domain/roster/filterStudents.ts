import { normalizeName } from './normalizeName';

interface SearchableStudent {
  displayName: string;
  label?: string;
  externalId?: string | null;
}

function normalizeSearchText(text: string): string {
  return normalizeName(text)
    .replace(/'/g, '')
    .replace(/[-,()]/g, ' ');
}

/**
 * Returns the students whose name, label or id contains every word of `query`, in any order and
 * regardless of case, accents and apostrophes. An empty query matches everyone.
 */
export function filterStudents<Item extends SearchableStudent>(
  students: readonly Item[],
  query: string,
): Item[] {
  const queryWords = normalizeSearchText(query).split(' ');
  return students.filter(({ displayName, label, externalId }) => {
    // The domain of an email address is common to the whole school.
    const idText = query.includes('@') ? externalId : externalId?.split('@')[0];
    const searchText = normalizeSearchText([displayName, label, idText].join(' '));
    return queryWords.every((word) => searchText.includes(word));
  });
}
