import { buildAssignment, buildClassRecords, buildMark, buildStudent } from '@test/recordBuilders';

import { listOutstandingWork } from './outstandingWork';

const CURRENT_DATE = '2027-03-13';

function listItems(overrides) {
  return listOutstandingWork(buildClassRecords(overrides), CURRENT_DATE);
}

test.each(['missing', 'incomplete'] as const)('includes %s work', (status) => {
  const marks = [buildMark({ status })];

  expect(listItems({ marks })).toMatchObject([
    { student: { id: 'student1' }, assignment: { id: 'assignment1' }, attempts: marks, status },
  ]);
});

test.each(['none', 'late', 'excused'] as const)('omits work whose status is %s', (status) => {
  expect(listItems({ marks: [buildMark({ status })] })).toEqual([]);
});

test('includes a missing retake of scored work', () => {
  const marks = [buildMark({ rawScore: 8 }), buildMark({ attempt: 2, status: 'missing' })];

  expect(listItems({ marks })).toHaveLength(1);
});

test('omits missing work that has a later scored attempt', () => {
  const marks = [buildMark({ status: 'missing' }), buildMark({ attempt: 2, rawScore: 8 })];

  expect(listItems({ marks })).toEqual([]);
});

test('omits a missing retake when an earlier attempt is excused', () => {
  const marks = [buildMark({ status: 'excused' }), buildMark({ attempt: 2, status: 'missing' })];

  expect(listItems({ marks })).toEqual([]);
});

test('omits archived students', () => {
  const students = [buildStudent({ archived: true })];

  expect(listItems({ students, marks: [buildMark({ status: 'missing' })] })).toEqual([]);
});

test.each([
  ['2027-03-10', 3],
  ['2027-03-13', 0],
  ['2027-03-20', 0],
  [null, null],
])('maps dueDate %s to daysOverdue %s', (dueDate, daysOverdue) => {
  const assignments = [buildAssignment({ dueDate })];

  expect(listItems({ assignments, marks: [buildMark({ status: 'missing' })] })).toMatchObject([
    { daysOverdue },
  ]);
});

test('sorts by roster order and then by assignment order', () => {
  const assignments = [buildAssignment(), buildAssignment({ id: 'assignment2' })];
  const marks = [
    buildMark({ studentId: 'student2', status: 'missing' }),
    buildMark({ assignmentId: 'assignment2', status: 'missing' }),
    buildMark({ status: 'missing' }),
  ];

  const cellIds = listItems({ assignments, marks }).map(
    ({ student, assignment }) => `${student.id}:${assignment.id}`,
  );

  expect(cellIds).toEqual(['student1:assignment1', 'student1:assignment2', 'student2:assignment1']);
});
