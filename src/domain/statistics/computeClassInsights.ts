import { sort } from 'd3-array';

import type { ClassGrades } from '@/domain/grading/gradeClassRecords';

import { computeAverage, computeMedian } from './averages';
import { computeCriterionMissRates, type CriterionMissRate } from './criterionMissRates';
import { computeHistogram, type HistogramBin } from './histogram';
import { listStudentPercentages, type StudentPercentage } from './studentPercentages';

export interface ClassInsights {
  /** The active students who have a percentage. */
  gradedCount: number;
  activeCount: number;
  averagePct: number | null;
  medianPct: number | null;
  /** The members of each bin are lowest first. */
  bins: HistogramBin[];
  /** The students below the class threshold, lowest first. */
  flaggedStudents: StudentPercentage[];
  missRates: CriterionMissRate[];
}

/** Computes the statistics of `assignmentId`, or of the overall percentages when it is `null`. */
export function computeClassInsights(
  grades: ClassGrades,
  assignmentId: string | null,
): ClassInsights {
  const { schoolClass, students } = grades.records;
  const ascending = sort(listStudentPercentages(grades, assignmentId), ({ percent }) => percent);
  const percentages = ascending.map(({ percent }) => percent);
  return {
    gradedCount: ascending.length,
    activeCount: students.filter((student) => !student.archived).length,
    averagePct: computeAverage(percentages),
    medianPct: computeMedian(percentages),
    bins: computeHistogram(ascending),
    flaggedStudents: ascending.filter(({ percent }) => percent < schoolClass.thresholdPct),
    missRates: computeCriterionMissRates(grades, assignmentId),
  };
}
