import { greatest } from 'd3-array';

import { ASSIGNMENT_DEFAULTS, type AssignmentDetails } from '@/domain/entities/assignment';
import type { ClassStructure } from '@/domain/entities/classRecords';

const FIRST_MAX_POINTS = 20;

/** A new assignment is due today, with the category and maximum of the last one created. */
export function getNewAssignmentDetails(
  { assignments, categories }: Pick<ClassStructure, 'assignments' | 'categories'>,
  currentDate: string,
): AssignmentDetails {
  const { rubric, gradingSystem, answerKey } = ASSIGNMENT_DEFAULTS;
  const previous = greatest(assignments, ({ createdAt }) => createdAt);
  return {
    title: '',
    categoryId: previous?.categoryId ?? categories[0]?.id ?? '',
    maxPoints: previous?.maxPoints ?? FIRST_MAX_POINTS,
    dueDate: currentDate,
    rubric,
    gradingSystem,
    answerKey,
  };
}
