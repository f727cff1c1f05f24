import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import { buildAssignment, buildClassRecords, buildMark, buildStudents } from '@test/recordBuilders';

import { describeRank } from './describeRank';

/** Grades student1, student2 and so on, with one of `scores` each. */
function gradeScores(scores, archivedId = undefined) {
  const students = buildStudents(scores.map(() => 'Sam Lee')).map((student) => ({
    ...student,
    archived: student.id === archivedId,
  }));
  const marks = students.map(({ id }, index) =>
    buildMark({ studentId: id, rawScore: scores[index] }),
  );
  const assignments = [buildAssignment({ maxPoints: 200 })];
  return gradeClassRecords(buildClassRecords({ students, assignments, marks }), '2027-03-11');
}

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '21st', '101st', '112th'])(
  'formats the ordinal %s',
  (ordinal) => {
    const grades = gradeScores(Array.from({ length: 120 }, (_, index) => 200 - index));

    expect(describeRank(grades, `student${parseInt(ordinal)}`)).toBe(`${ordinal} of 120`);
  },
);

test('says when a rank is tied', () => {
  expect(describeRank(gradeScores([90, 70, 70, 50]), 'student3')).toBe('joint 2nd of 4');
});

test('omits an unranked student from the count', () => {
  expect(describeRank(gradeScores([90, null, 50]), 'student3')).toBe('2nd of 2');
});

test('omits an archived student from the rank and the count', () => {
  expect(describeRank(gradeScores([90, 70, 50], 'student1'), 'student3')).toBe('2nd of 2');
});

test('returns null for an unranked student', () => {
  expect(describeRank(gradeScores([90, null]), 'student2')).toBeNull();
});
