import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import {
  buildAssignment,
  buildClass,
  buildClassRecords,
  buildMark,
  buildStudent,
  buildStudents,
} from '@test/recordBuilders';

import { buildAssignmentCsv } from './buildAssignmentCsv';

function buildLines(overrides, decimalSeparator = '.') {
  const records = buildClassRecords(overrides);
  const grades = gradeClassRecords(records, '2027-03-11');
  return buildAssignmentCsv(grades, records.assignments[0], decimalSeparator)
    .slice(1)
    .split('\r\n');
}

test('writes the six columns for each kind of mark', () => {
  const lines = buildLines({
    schoolClass: buildClass({ latePenaltyPctPerDay: 10 }),
    students: buildStudents(['Amara', 'Ben', 'Chloé', 'Daniel', 'Elif', 'Finn']),
    marks: [
      buildMark({ studentId: 'student1', rawScore: 14.5 }),
      buildMark({ studentId: 'student2', rawScore: 16, status: 'late', daysLate: 3 }),
      buildMark({ studentId: 'student3', status: 'missing' }),
      buildMark({ studentId: 'student4', status: 'excused' }),
      buildMark({ studentId: 'student5', rawScore: 4, status: 'incomplete' }),
    ],
  });

  expect(lines).toEqual([
    'student,raw,adjusted,mark,status,standing',
    'Amara,14.5,72.5,C,,1',
    'Ben,16,56,F,late,2',
    'Chloé,,0,F,missing,3',
    'Daniel,,,,excused,',
    'Elif,,,,incomplete,',
    'Finn,,,,,',
  ]);
});

test('omits archived students', () => {
  const students = [
    buildStudent({ archived: true }),
    buildStudent({ id: 'b', displayName: 'Ben' }),
  ];

  expect(buildLines({ students }).slice(1)).toEqual(['Ben,,,,,']);
});

test("includes a student's label", () => {
  const students = [buildStudent({ displayName: 'Ben', label: 'twin' })];

  expect(buildLines({ students })[1]).toBe('Ben (twin),,,,,');
});

test('the standing is the overall rank, not the rank in the assignment', () => {
  const lines = buildLines({
    assignments: [buildAssignment(), buildAssignment({ id: 'assignment2' })],
    marks: [
      buildMark({ rawScore: 20 }),
      buildMark({ assignmentId: 'assignment2', rawScore: 0 }),
      buildMark({ studentId: 'student2', rawScore: 15 }),
    ],
  });

  expect(lines[1]).toBe('Amara Okafor,20,100,A,,2');
});

test("the mark uses the assignment's own system and the decimal separator", () => {
  const assignments = [buildAssignment({ gradingSystem: 'percentage' })];

  const lines = buildLines({ assignments, marks: [buildMark({ rawScore: 14.5 })] }, ',');

  expect(lines[1]).toBe('Amara Okafor;14,5;72,5;72,5%;;1');
});
