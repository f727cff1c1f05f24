import { buildAssignment, buildClassRecords, buildMark, buildStudents } from '@test/recordBuilders';

import { computeMarkingBacklog } from './markingBacklog';

test('started assignments come first, then the others by due date', () => {
  const assignments = [
    buildAssignment({ id: 'later', dueDate: '2027-03-09' }),
    buildAssignment({ id: 'earlier', dueDate: '2027-03-02' }),
    buildAssignment({ id: 'started', dueDate: '2027-03-20' }),
  ];
  const marks = [buildMark({ assignmentId: 'started', rawScore: 5 })];

  const backlog = computeMarkingBacklog([buildClassRecords({ assignments, marks })]);

  expect(backlog.assignments.map(({ assignment }) => assignment.id)).toEqual([
    'started',
    'earlier',
    'later',
  ]);
});

test('a fully marked assignment is left out', () => {
  const marks = buildStudents().map(({ id }) => buildMark({ studentId: id, rawScore: 5 }));

  expect(computeMarkingBacklog([buildClassRecords({ marks })])).toEqual({
    assignments: [],
    hasMarkedWork: true,
  });
});

test('a class without students has nothing to mark', () => {
  expect(computeMarkingBacklog([buildClassRecords({ students: [] })])).toEqual({
    assignments: [],
    hasMarkedWork: false,
  });
});
