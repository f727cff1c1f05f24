import { least, sum } from 'd3-array';

import type { Assignment } from '@/domain/entities/assignment';
import { createMarkId, type Mark } from '@/domain/entities/mark';
import type { Rubric } from '@/domain/entities/rubric';
import type { Student } from '@/domain/entities/student';

import {
  SAMPLE_CRITERIA,
  SAMPLE_LEVELS,
  type SampleAssignment,
  type SampleStudentName,
  TYPICAL_PCT_BY_STUDENT_NAME,
} from './sampleContent';

export type SampleStudent = Student & { displayName: SampleStudentName };

type Score = Pick<Mark, 'rawScore' | 'criterionScores'>;

const MAX_LEVEL_POINTS = Math.max(...SAMPLE_LEVELS.map(({ points }) => points));

/** Returns the student's typical percentage ± 9, varying irregularly but repeatably with `seed`. */
function computeTargetPct(student: SampleStudent, seed: number): number {
  const variationPct = Math.round(9 * Math.sin((student.rosterIndex + 1) * seed));
  return TYPICAL_PCT_BY_STUDENT_NAME[student.displayName] + variationPct;
}

function generatePointsScore(student: SampleStudent, maxPoints: number, seed: number): Score {
  const halfPoints = Math.round((computeTargetPct(student, seed) * maxPoints * 2) / 100);
  return { rawScore: Math.min(halfPoints / 2, maxPoints), criterionScores: {} };
}

function generateRubricScore(student: SampleStudent, rubric: Rubric, seed: number): Score {
  const criterionScores = Object.fromEntries(
    rubric.criteria.map(({ id, levels }, index) => {
      const difficultyPct = SAMPLE_CRITERIA[index]?.difficultyPct ?? 0;
      const targetPct = computeTargetPct(student, seed + index) - difficultyPct;
      const targetPoints = (targetPct * MAX_LEVEL_POINTS) / 100;
      const nearestLevel = least(levels, ({ points }) => Math.abs(points - targetPoints));
      return [id, nearestLevel?.points ?? 0];
    }),
  );
  return { rawScore: sum(Object.values(criterionScores)), criterionScores };
}

/** Builds `student`'s attempts at `assignment`: a generated score, with `content`'s overrides. */
export function buildSampleMarks(
  student: SampleStudent,
  assignment: Assignment,
  content: SampleAssignment,
  updatedAt: string,
): Mark[] {
  const attempts = content.attempts?.[student.displayName] ?? (content.isUnfinished ? [] : [{}]);
  const seed = content.dueDayOffset;
  const generatedScore = assignment.rubric
    ? generateRubricScore(student, assignment.rubric, seed)
    : generatePointsScore(student, assignment.maxPoints, seed);

  return attempts.map(({ rawScore, status = 'none', daysLate = 0, feedback = '' }, index) => ({
    id: createMarkId(assignment.id, student.id, index + 1),
    classId: assignment.classId,
    assignmentId: assignment.id,
    studentId: student.id,
    attempt: index + 1,
    ...(rawScore === undefined ? generatedScore : { rawScore, criterionScores: {} }),
    status,
    daysLate,
    feedback,
    source: 'manual',
    updatedAt,
  }));
}
