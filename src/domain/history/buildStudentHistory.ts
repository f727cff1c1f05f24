import { sort } from 'd3-array';
import { differenceInDays } from 'date-fns/differenceInDays';

import type { SchoolClass } from '@/domain/entities/schoolClass';
import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import { listOutstandingWork, type OutstandingWorkItem } from '@/domain/statistics/outstandingWork';

import {
  buildGradeBreakdown,
  type GradeBreakdown,
  type StudentRecords,
} from './buildGradeBreakdown';
import { computeGradeTrend, type TrendPoint } from './computeGradeTrend';

/** A term name that is reused after this many days, such as "Autumn", is another year's term. */
const TERM_NAME_REUSE_DAY_COUNT = 300;
const MAXIMUM_TREND_TERM_COUNT = 4;

/** The records of one person: the class being viewed, and every other class linked to them. */
export interface PersonRecords {
  selectedRecords: StudentRecords;
  linkedRecords: StudentRecords[];
}

/** The person's membership of one class. */
export interface GradedEnrollment {
  records: StudentRecords;
  overallPct: number | null;
}

export interface TermTrend {
  schoolClass: SchoolClass;
  overallPct: number | null;
  /** Never empty. */
  points: TrendPoint[];
}

export interface StudentHistory {
  breakdown: GradeBreakdown;
  termCount: number;
  /** The three lists omit the selected class, and are newest first. */
  earlierEnrollments: GradedEnrollment[];
  concurrentEnrollments: GradedEnrollment[];
  laterEnrollments: GradedEnrollment[];
  /** One class for each graded term up to the selected one, oldest first. */
  trend: TermTrend[];
  /** In percentage points, since the last earlier term that has a grade. */
  change: { points: number; previousClass: SchoolClass } | null;
  /** From the selected class and from linked classes that are not archived. */
  outstandingWork: OutstandingWorkItem[];
}

function isSameTerm(earlierClass: SchoolClass, laterClass: SchoolClass): boolean {
  return (
    earlierClass.term === laterClass.term &&
    differenceInDays(laterClass.createdAt, earlierClass.createdAt) < TERM_NAME_REUSE_DAY_COUNT
  );
}

/** Returns the terms, oldest first by the creation of their first class. */
function groupByTerm(enrollments: GradedEnrollment[]): GradedEnrollment[][] {
  const terms: [GradedEnrollment, ...GradedEnrollment[]][] = [];
  for (const enrollment of sort(enrollments, ({ records }) => records.schoolClass.createdAt)) {
    const term = terms.find(([first]) =>
      isSameTerm(first.records.schoolClass, enrollment.records.schoolClass),
    );
    if (term) term.push(enrollment);
    else terms.push([enrollment]);
  }
  return terms;
}

/** Returns the graded class of `term` that is named `className`, or else its newest graded class. */
function findComparableEnrollment(
  term: GradedEnrollment[],
  className: string,
): GradedEnrollment | undefined {
  const graded = term.filter(({ overallPct }) => overallPct !== null);
  return graded.find(({ records }) => records.schoolClass.name === className) ?? graded.at(-1);
}

function computeChange(
  overallPct: number | null,
  previous: GradedEnrollment | undefined,
): StudentHistory['change'] {
  if (overallPct === null || previous === undefined || previous.overallPct === null) return null;
  const points = Math.round((overallPct - previous.overallPct) * 10) / 10;
  return { points, previousClass: previous.records.schoolClass };
}

function gradeEnrollment(records: StudentRecords, currentDate: string): GradedEnrollment {
  const grades = gradeClassRecords(records, currentDate);
  return { records, overallPct: grades.getStudentGrade(records.students[0].id).overallPct };
}

export function buildStudentHistory(
  { selectedRecords, linkedRecords }: PersonRecords,
  currentDate: string,
): StudentHistory {
  const breakdown = buildGradeBreakdown(selectedRecords, currentDate);
  const selected = { records: selectedRecords, overallPct: breakdown.overallPct };
  const terms = groupByTerm([
    selected,
    ...linkedRecords.map((records) => gradeEnrollment(records, currentDate)),
  ]);
  const termIndex = terms.findIndex((term) => term.includes(selected));
  const earlierTerms = terms.slice(0, termIndex);
  const comparableEnrollments = earlierTerms.flatMap(
    (term) => findComparableEnrollment(term, selectedRecords.schoolClass.name) ?? [],
  );
  const activeRecords = linkedRecords.filter(({ schoolClass }) => !schoolClass.archived);

  return {
    breakdown,
    termCount: terms.length,
    earlierEnrollments: earlierTerms.flat().reverse(),
    concurrentEnrollments: (terms[termIndex] ?? []).filter((other) => other !== selected).reverse(),
    laterEnrollments: terms
      .slice(termIndex + 1)
      .flat()
      .reverse(),
    trend: [...comparableEnrollments, selected]
      .filter(({ overallPct }) => overallPct !== null)
      .slice(-MAXIMUM_TREND_TERM_COUNT)
      .map(({ records, overallPct }) => ({
        schoolClass: records.schoolClass,
        overallPct,
        points: computeGradeTrend(records, currentDate),
      })),
    change: computeChange(breakdown.overallPct, comparableEnrollments.at(-1)),
    outstandingWork: [selectedRecords, ...activeRecords].flatMap((records) =>
      listOutstandingWork(records, currentDate),
    ),
  };
}
