import { groupByKey } from '@/domain/groupByKey';

import { dropLowest } from './dropLowest';
import { evaluateAttempts } from './evaluateAttempts';
import { computeWeightedMean, type Fraction, toBasisPoints, type WeightedValue } from './fraction';
import type { AssignmentInput, GradingInput, MarkInput, StudentInput } from './types';

/** A category in which a student has at least one counted mark. `value` is its exact ratio. */
export interface CategoryEvaluation extends WeightedValue {
  categoryId: string;
  droppedAssignmentIds: string[];
}

/** One student's exact, unrounded results. */
export interface StudentEvaluation {
  student: StudentInput;
  attemptsByAssignmentId: ReadonlyMap<string, MarkInput[]>;
  countedCategories: CategoryEvaluation[];
  /** `null` when no counted category has a weight. */
  overallRatio: Fraction | null;
}

interface CountedMark extends WeightedValue {
  assignmentId: string;
}

function listCountedMarks(
  assignments: readonly AssignmentInput[],
  attemptsByAssignmentId: ReadonlyMap<string, MarkInput[]>,
  { rules, currentDate }: GradingInput,
): CountedMark[] {
  const countedMarks: CountedMark[] = [];
  for (const assignment of assignments) {
    const attempts = attemptsByAssignmentId.get(assignment.id) ?? [];
    const { ratio } = evaluateAttempts(attempts, assignment, rules, currentDate);
    if (ratio === null) continue;
    // Adjusted points ÷ possible points equals the mean ratio weighted by `maxPoints`.
    const weight = rules.averagingMethod === 'points' ? BigInt(assignment.maxPoints * 2) : 1n;
    countedMarks.push({ assignmentId: assignment.id, value: ratio, weight });
  }
  return countedMarks;
}

/** Evaluates each of `input.students`, in order. A mark without its parent records is ignored. */
export function evaluateStudents(input: GradingInput): StudentEvaluation[] {
  const marksByStudentId = groupByKey(input.marks, (mark) => mark.studentId);
  const categories = input.categories.map((category) => ({
    ...category,
    weight: BigInt(toBasisPoints(category.weightPct)),
    assignments: input.assignments.filter(({ categoryId }) => categoryId === category.id),
  }));

  return input.students.map((student) => {
    const marks = marksByStudentId.get(student.id) ?? [];
    const attemptsByAssignmentId = groupByKey(marks, (mark) => mark.assignmentId);

    const countedCategories = categories.flatMap((category): CategoryEvaluation[] => {
      const countedMarks = listCountedMarks(category.assignments, attemptsByAssignmentId, input);
      if (countedMarks.length === 0) return [];
      const { droppedItems, mean } = dropLowest(countedMarks, category.dropLowest);
      const droppedAssignmentIds = droppedItems.map(({ assignmentId }) => assignmentId);
      return [
        { categoryId: category.id, value: mean, weight: category.weight, droppedAssignmentIds },
      ];
    });

    const hasWeight = countedCategories.some(({ weight }) => weight > 0n);
    const overallRatio = hasWeight ? computeWeightedMean(countedCategories) : null;
    return { student, attemptsByAssignmentId, countedCategories, overallRatio };
  });
}
