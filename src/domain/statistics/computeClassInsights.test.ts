import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import { buildAssignment, buildClassRecords, buildMark } from '@test/recordBuilders';

import { computeClassInsights } from './computeClassInsights';

function computeInsights(scores, overrides = {}, assignmentId = null) {
  const marks = scores.map((rawScore, index) =>
    buildMark({ studentId: `student${index + 1}`, rawScore }),
  );
  const records = buildClassRecords({ marks, ...overrides });
  return computeClassInsights(gradeClassRecords(records, '2027-03-11'), assignmentId);
}

test('computes the average and the median', () => {
  expect(computeInsights([20, 12, 10])).toMatchObject({ averagePct: 70, medianPct: 60 });
});

test('does not count an unmarked student as 0', () => {
  expect(computeInsights([20])).toMatchObject({
    averagePct: 100,
    gradedCount: 1,
    activeCount: 3,
  });
});

test('flags students below the threshold, lowest first', () => {
  expect(computeInsights([11.5, 20, 4]).flaggedStudents).toMatchObject([
    { student: { id: 'student3' }, percent: 20 },
    { student: { id: 'student1' }, percent: 57.5 },
  ]);
});

test('does not flag a student at the threshold', () => {
  expect(computeInsights([12]).flaggedStudents).toEqual([]);
});

test('uses only the percentages of assignmentId', () => {
  const assignments = [buildAssignment(), buildAssignment({ id: 'assignment2' })];
  const marks = [
    buildMark({ rawScore: 20 }),
    buildMark({ assignmentId: 'assignment2', rawScore: 5 }),
  ];

  expect(computeInsights([], { assignments, marks }, 'assignment2').averagePct).toBe(25);
});

test('has no average without marks', () => {
  expect(computeInsights([])).toMatchObject({ gradedCount: 0, averagePct: null });
});
