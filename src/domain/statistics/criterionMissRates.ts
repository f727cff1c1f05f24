import { sort, sum } from 'd3-array';

import type { Assignment } from '@/domain/entities/assignment';
import type { Mark } from '@/domain/entities/mark';
import type { Student } from '@/domain/entities/student';
import { createFraction, roundToPercent } from '@/domain/grading/fraction';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { groupByKey } from '@/domain/groupByKey';
import { groupAttemptsByStudent } from '@/domain/marks/attempts';
import { getCriterionMaximum } from '@/domain/rubrics/rubricScore';

/** One student's totals for one criterion, over their rubric-scored papers. */
export interface StudentCriterionTotal {
  student: Student;
  paperCount: number;
  missCount: number;
  earnedPoints: number;
  possiblePoints: number;
}

export interface CriterionMissRate {
  key: string;
  criterionName: string;
  rubricTitle: string;
  paperCount: number;
  /** The papers below the criterion's full points. */
  missCount: number;
  /** `missCount` ÷ `paperCount`, to one decimal. */
  missPct: number;
  /** The students with at least one miss, lowest share of points first. */
  studentTotals: StudentCriterionTotal[];
}

interface ScoredPaper {
  student: Student;
  mark: Mark;
}

interface CriterionAccumulator extends Pick<CriterionMissRate, 'criterionName' | 'rubricTitle'> {
  totalsByStudentId: Map<string, StudentCriterionTotal>;
}

/** Lists the active students' attempts that count under the class's retake rule. */
function listCountedPapers(
  grades: ClassGrades,
  assignment: Assignment,
  marks: Mark[],
): ScoredPaper[] {
  const attemptsByStudentId = groupAttemptsByStudent(marks);
  return grades.records.students
    .filter((student) => !student.archived)
    .flatMap((student) => {
      const { countedAttemptNumbers } = grades.getAssignmentResult(student.id, assignment.id);
      return (attemptsByStudentId.get(student.id) ?? [])
        .filter((mark) => countedAttemptNumbers.includes(mark.attempt))
        .map((mark) => ({ student, mark }));
    });
}

function addCriterionScore(
  { totalsByStudentId }: CriterionAccumulator,
  student: Student,
  points: number,
  maximumPoints: number,
): void {
  const total = totalsByStudentId.get(student.id);
  totalsByStudentId.set(student.id, {
    student,
    paperCount: (total?.paperCount ?? 0) + 1,
    missCount: (total?.missCount ?? 0) + (points < maximumPoints ? 1 : 0),
    earnedPoints: (total?.earnedPoints ?? 0) + points,
    possiblePoints: (total?.possiblePoints ?? 0) + maximumPoints,
  });
}

function summarizeCriterion(key: string, accumulator: CriterionAccumulator): CriterionMissRate {
  const { criterionName, rubricTitle, totalsByStudentId } = accumulator;
  const totals = [...totalsByStudentId.values()];
  const paperCount = sum(totals, (total) => total.paperCount);
  const missCount = sum(totals, (total) => total.missCount);
  return {
    key,
    criterionName,
    rubricTitle,
    paperCount,
    missCount,
    missPct: roundToPercent(createFraction(missCount, paperCount)),
    studentTotals: sort(
      totals.filter((total) => total.missCount > 0),
      (total) => total.earnedPoints / total.possiblePoints,
    ),
  };
}

/**
 * Computes the miss rate of each scored criterion of `assignmentId`, or of every assignment when it
 * is `null`, highest first. Each assignment holds its own copy of a rubric, so criteria are pooled
 * by rubric title and criterion name. After a rubric edit a paper can lack a criterion, and is then
 * left out of that criterion's rate only.
 */
export function computeCriterionMissRates(
  grades: ClassGrades,
  assignmentId: string | null,
): CriterionMissRate[] {
  const marksByAssignmentId = groupByKey(grades.records.marks, (mark) => mark.assignmentId);
  const accumulatorsByKey = new Map<string, CriterionAccumulator>();

  for (const assignment of grades.records.assignments) {
    const { id, rubric } = assignment;
    if (rubric === null || (assignmentId !== null && id !== assignmentId)) continue;
    const papers = listCountedPapers(grades, assignment, marksByAssignmentId.get(id) ?? []);

    for (const criterion of rubric.criteria) {
      const key = JSON.stringify([rubric.title, criterion.name]);
      const accumulator = accumulatorsByKey.get(key) ?? {
        criterionName: criterion.name,
        rubricTitle: rubric.title,
        totalsByStudentId: new Map(),
      };
      accumulatorsByKey.set(key, accumulator);
      const maximumPoints = getCriterionMaximum(criterion);
      for (const { student, mark } of papers) {
        const points = mark.criterionScores[criterion.id];
        if (points !== undefined) addCriterionScore(accumulator, student, points, maximumPoints);
      }
    }
  }

  const missRates = [...accumulatorsByKey]
    .filter(([, accumulator]) => accumulator.totalsByStudentId.size > 0)
    .map(([key, accumulator]) => summarizeCriterion(key, accumulator));
  return sort(missRates, ({ missPct }) => -missPct);
}
