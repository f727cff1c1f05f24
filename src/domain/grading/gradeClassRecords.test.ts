import gradingCases from '@test/fixtures/grading.json';
import { buildAssignment, buildCategory, buildClassRecords, buildMark } from '@test/recordBuilders';

import { gradeClassRecords } from './gradeClassRecords';

const records = buildClassRecords({
  categories: [
    buildCategory({ id: 'tests', weightPct: 50 }),
    buildCategory({ id: 'labs', weightPct: 25 }),
    buildCategory({ id: 'quizzes', weightPct: 25, dropLowest: 1 }),
  ],
  assignments: [
    buildAssignment({ id: 'test1', categoryId: 'tests', maxPoints: 30 }),
    buildAssignment({ id: 'quiz1', categoryId: 'quizzes' }),
    buildAssignment({ id: 'quiz2', categoryId: 'quizzes' }),
  ],
  marks: [
    buildMark({ assignmentId: 'test1', rawScore: 25 }),
    buildMark({ assignmentId: 'quiz1', rawScore: 18 }),
    buildMark({ assignmentId: 'quiz2', rawScore: 6 }),
  ],
});
const grades = gradeClassRecords(records, '2027-03-11');

test.each(gradingCases)('gives the expected grades: $name', ({ input, expected }) => {
  const caseGrades = gradeClassRecords({ ...input, schoolClass: input.rules }, input.currentDate);

  expect(input.students.map(({ id }) => caseGrades.getStudentGrade(id))).toEqual(expected);
});

test('effective weights are normalized over the categories with a counted mark', () => {
  expect(grades.getCategoryResults('student1')).toMatchObject([
    { category: { id: 'tests' }, percent: 83.3, effectiveWeightPct: 66.7 },
    { category: { id: 'labs' }, percent: null, effectiveWeightPct: 0 },
    { category: { id: 'quizzes' }, percent: 90, effectiveWeightPct: 33.3 },
  ]);
});

test('a student without marks has no effective weight', () => {
  const results = grades.getCategoryResults('student2');

  expect(results.map(({ effectiveWeightPct }) => effectiveWeightPct)).toEqual([0, 0, 0]);
});

test('only the dropped mark is reported as dropped', () => {
  const results = records.assignments.map(({ id }) => grades.getAssignmentResult('student1', id));

  expect(results).toMatchObject([
    { adjustedPct: 83.3, isDropped: false },
    { adjustedPct: 90, isDropped: false },
    { adjustedPct: 30, isDropped: true },
  ]);
});

test('a mark whose assignment is deleted is ignored', () => {
  const marks = [buildMark({ assignmentId: 'deleted', rawScore: 20 })];

  const { getStudentGrade } = gradeClassRecords({ ...records, marks }, '2027-03-11');

  expect(getStudentGrade('student1').overallPct).toBeNull();
});

test('a lookup of an unknown id throws an error that names it', () => {
  expect(() => grades.getAssignmentResult('student1', 'unknown1')).toThrow('"unknown1"');
});
