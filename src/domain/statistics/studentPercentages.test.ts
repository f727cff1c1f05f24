import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import { buildAssignment, buildClassRecords, buildMark, buildStudent } from '@test/recordBuilders';

import { computeClassAverage, listStudentPercentages } from './studentPercentages';

const grades = gradeClassRecords(
  buildClassRecords({
    students: [
      buildStudent({ id: 'student1' }),
      buildStudent({ id: 'student2' }),
      buildStudent({ id: 'unmarked' }),
      buildStudent({ id: 'archived', archived: true }),
    ],
    assignments: [buildAssignment(), buildAssignment({ id: 'assignment2' })],
    marks: [
      buildMark({ rawScore: 20 }),
      buildMark({ assignmentId: 'assignment2', rawScore: 10 }),
      buildMark({ studentId: 'student2', status: 'missing' }),
      buildMark({ studentId: 'archived', rawScore: 20 }),
    ],
  }),
  '2027-03-11',
);

test('lists the overall percentages of active students who have one', () => {
  expect(listStudentPercentages(grades)).toMatchObject([
    { student: { id: 'student1' }, percent: 75 },
    { student: { id: 'student2' }, percent: 0 },
  ]);
});

test('lists the percentages of one assignment', () => {
  expect(listStudentPercentages(grades, 'assignment2')).toMatchObject([
    { student: { id: 'student1' }, percent: 50 },
  ]);
});

test('averages the listed percentages', () => {
  expect(computeClassAverage(grades)).toBe(37.5);
});
