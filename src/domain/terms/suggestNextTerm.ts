import type { SchoolClass } from '@/domain/entities/schoolClass';

interface TermTransition {
  /** Matches the part of a term name that `replacement` replaces. */
  pattern: RegExp;
  replacement: string;
  /** Which year advances: "2026" for `calendar`, "2026/27" for `school`. */
  newYears: ('calendar' | 'school')[];
}

const TERM_TRANSITIONS: TermTransition[] = [
  { pattern: /\b(autumn|fall)\b/i, replacement: 'Spring', newYears: ['calendar'] },
  { pattern: /\bwinter\b/i, replacement: 'Spring', newYears: [] },
  { pattern: /\bspring\b/i, replacement: 'Summer', newYears: [] },
  { pattern: /\bsummer\b/i, replacement: 'Autumn', newYears: ['school'] },
  { pattern: /\bmichaelmas\b/i, replacement: 'Lent', newYears: ['calendar'] },
  { pattern: /\blent\b/i, replacement: 'Summer', newYears: [] },
  // The last semester, trimester or quarter is followed by the first of the next school year.
  { pattern: /(?<=\b(semester|halbjahr|s) ?)2\b/i, replacement: '1', newYears: ['school'] },
  { pattern: /\b2(?=\. ?halbjahr)/i, replacement: '1', newYears: ['school'] },
  { pattern: /(?<=\btrimester ?)3\b/i, replacement: '1', newYears: ['school'] },
  { pattern: /(?<=\b(quarter|q) ?)4\b/i, replacement: '1', newYears: ['school'] },
];

/** Matches "2026", "2026/27", "2026–2027" and "26/27". */
const YEAR_PATTERN = /\b(?:(?:20)?\d\d[/–-](?:20)?\d\d|20\d\d)\b/;

/** Matches the 1 of "Term 1", "Q1" and "1. Halbjahr", but no digit of a year or of "1st". */
const TERM_NUMBER_PATTERN = /(^|\D)(\d)(?!\w)/;

function incrementYear(year: string): string {
  return year.replace(/\d+/g, (digits) => String(Number(digits) + 1));
}

/** Returns the name that follows `term`, or `null` if `term` has no known sequence. */
function incrementTerm(term: string): string | null {
  const transition = TERM_TRANSITIONS.find(({ pattern }) => pattern.test(term));
  if (transition) {
    return term
      .replace(transition.pattern, transition.replacement)
      .replace(YEAR_PATTERN, (year) => {
        const yearType = /\D/.test(year) ? 'school' : 'calendar';
        return transition.newYears.includes(yearType) ? incrementYear(year) : year;
      });
  }
  if (TERM_NUMBER_PATTERN.test(term)) {
    return term.replace(
      TERM_NUMBER_PATTERN,
      (_match, prefix: string, digit: string) => `${prefix}${Number(digit) + 1}`,
    );
  }
  return YEAR_PATTERN.test(term) ? term.replace(YEAR_PATTERN, incrementYear) : null;
}

/** Returns the term that begins nearest to `localDate`, in a three-term year. */
function getNearestTerm(localDate: string): string {
  const year = Number(localDate.slice(0, 4));
  const month = Number(localDate.slice(5, 7));
  if (month <= 2) return `Spring ${year}`;
  if (month <= 5) return `Summer ${year}`;
  return month <= 10 ? `Autumn ${year}` : `Spring ${year + 1}`;
}

/** Returns the term to which another class of `term` has moved, if one has. */
function findSuccessorTerm(term: string, classes: SchoolClass[]): string | undefined {
  const archivedClasses = classes.filter((other) => other.archived && other.term === term);
  const successors = classes.filter(
    (other) =>
      !other.archived &&
      other.term !== term &&
      archivedClasses.some(
        ({ name, createdAt }) => name === other.name && createdAt < other.createdAt,
      ),
  );
  return successors.at(-1)?.term;
}

/** Suggests the name of the term after `term`. `classes` are all classes, oldest first. */
export function suggestNextTerm(term: string, classes: SchoolClass[], currentDate: string): string {
  return findSuccessorTerm(term, classes) ?? incrementTerm(term) ?? getNearestTerm(currentDate);
}
