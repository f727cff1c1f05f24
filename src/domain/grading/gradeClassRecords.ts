import { index } from 'd3-array';

import type { Category } from '@/domain/entities/category';
import type { ClassRecords } from '@/domain/entities/classRecords';

import { type AssignmentResult, computeAssignmentResult } from './computeAssignmentResult';
import { rankStudents, type StudentGrade } from './computeClassGrades';
import { evaluateStudents } from './evaluateStudents';
import { roundToPercent } from './fraction';

export interface CategoryResult {
  category: Category;
  /** After drops, to one decimal; `null` when the student has no counted mark in the category. */
  percent: number | null;
  /** The category's share of this student's overall percentage, to one decimal. */
  effectiveWeightPct: number;
}

export interface ClassAssignmentResult extends AssignmentResult {
  isDropped: boolean;
}

/** A class's grades. Each function throws for an id that is not in `records`. */
export interface ClassGrades {
  records: ClassRecords;
  getStudentGrade: (studentId: string) => StudentGrade;
  /** Returns one result for each of `records.categories`, in order. */
  getCategoryResults: (studentId: string) => CategoryResult[];
  getAssignmentResult: (studentId: string, assignmentId: string) => ClassAssignmentResult;
}

function getById<Value>(valuesById: ReadonlyMap<string, Value>, id: string): Value {
  const value = valuesById.get(id);
  if (value === undefined) throw new Error(`The class records contain no record with id "${id}".`);
  return value;
}

/**
 * Grades a class for screens, exports and printouts. Overall grades are computed at once;
 * category and assignment results are computed on each call.
 */
export function gradeClassRecords(records: ClassRecords, currentDate: string): ClassGrades {
  const rules = records.schoolClass;
  const evaluations = evaluateStudents({ ...records, rules, currentDate });
  const evaluationsById = index(evaluations, ({ student }) => student.id);
  const gradesById = index(
    rankStudents(evaluations, rules.thresholdPct),
    (grade) => grade.studentId,
  );
  const assignmentsById = index(records.assignments, ({ id }) => id);

  function getStudentGrade(studentId: string): StudentGrade {
    return getById(gradesById, studentId);
  }

  function getCategoryResults(studentId: string): CategoryResult[] {
    const { countedCategories } = getById(evaluationsById, studentId);
    const totalWeight = countedCategories.reduce((sum, { weight }) => sum + weight, 0n);
    return records.categories.map((category) => {
      const counted = countedCategories.find(({ categoryId }) => categoryId === category.id);
      const weight = counted?.weight ?? 0n;
      return {
        category,
        percent: counted ? roundToPercent(counted.value) : null,
        effectiveWeightPct:
          weight === 0n ? 0 : roundToPercent({ numerator: weight, denominator: totalWeight }),
      };
    });
  }

  function getAssignmentResult(studentId: string, assignmentId: string): ClassAssignmentResult {
    const { attemptsByAssignmentId, countedCategories } = getById(evaluationsById, studentId);
    const assignment = getById(assignmentsById, assignmentId);
    const attempts = attemptsByAssignmentId.get(assignmentId) ?? [];
    return {
      ...computeAssignmentResult(attempts, assignment, rules, currentDate),
      isDropped: countedCategories.some(({ droppedAssignmentIds }) =>
        droppedAssignmentIds.includes(assignmentId),
      ),
    };
  }

  return { records, getStudentGrade, getCategoryResults, getAssignmentResult };
}
