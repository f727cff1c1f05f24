import type { Assignment } from '@/domain/entities/assignment';
import type { Category } from '@/domain/entities/category';
import type { Mark } from '@/domain/entities/mark';
import type { GradingRules } from '@/domain/entities/schoolClass';
import type { Student } from '@/domain/entities/student';

// The calculation reads only these fields, so both entity records and unsaved drafts fit.

export type AttemptInput = Pick<Mark, 'attempt' | 'rawScore' | 'status' | 'daysLate'>;

export type MarkInput = AttemptInput & Pick<Mark, 'assignmentId' | 'studentId'>;

export type AssignmentTerms = Pick<Assignment, 'maxPoints' | 'dueDate'>;

export type AssignmentInput = AssignmentTerms & Pick<Assignment, 'id' | 'categoryId'>;

export type CategoryInput = Pick<Category, 'id' | 'weightPct' | 'dropLowest'>;

export type StudentInput = Pick<Student, 'id' | 'archived'>;

export interface GradingInput {
  rules: GradingRules;
  /** The local date, as YYYY-MM-DD. */
  currentDate: string;
  students: readonly StudentInput[];
  categories: readonly CategoryInput[];
  assignments: readonly AssignmentInput[];
  marks: readonly MarkInput[];
}
