import { buildAssignment, buildMark } from '@test/recordBuilders';

import { findEarlierWork } from './findEarlierWork';

function findEarlierIds(dueDates, marks = []) {
  const assignments = dueDates.map((dueDate, index) =>
    buildAssignment({ id: `assignment${index + 1}`, dueDate }),
  );
  return findEarlierWork({ assignments, marks }, 'student1', '2027-03-11').map(({ id }) => id);
}

test('includes only work that was due before the current date', () => {
  expect(findEarlierIds(['2027-03-10', '2027-03-11', '2027-03-12'])).toEqual(['assignment1']);
});

test('includes undated work once another student has a mark for it', () => {
  const marks = [buildMark({ assignmentId: 'assignment2', studentId: 'student2', rawScore: 9 })];

  expect(findEarlierIds([null, null], marks)).toEqual(['assignment2']);
});

test('ends at the first mark of the student', () => {
  const marks = [buildMark({ assignmentId: 'assignment2', rawScore: 9 })];

  expect(findEarlierIds(['2027-03-01', '2027-03-02', '2027-03-03'], marks)).toEqual([
    'assignment1',
  ]);
});
