import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import {
  buildAssignment,
  buildClass,
  buildClassRecords,
  buildMark,
  buildStudent,
} from '@test/recordBuilders';
import { buildCriterion, buildRubric } from '@test/rubricBuilders';

import { computeCriterionMissRates } from './criterionMissRates';

const rubric = buildRubric({ criteria: [buildCriterion('Method'), buildCriterion('Analysis')] });

function buildPaper(overrides, criterionScores) {
  return buildMark({ rawScore: 10, criterionScores, ...overrides });
}

function computeRates(overrides, assignmentId = null) {
  const records = buildClassRecords({ assignments: [buildAssignment({ rubric })], ...overrides });
  return computeCriterionMissRates(gradeClassRecords(records, '2027-03-11'), assignmentId);
}

test('returns the share of papers below full points, highest first', () => {
  const marks = [
    buildPaper({ studentId: 'student1' }, { Method: 5, Analysis: 4.5 }),
    buildPaper({ studentId: 'student2' }, { Method: 5, Analysis: 1 }),
    buildPaper({ studentId: 'student3' }, { Method: 5, Analysis: 5 }),
  ];

  expect(computeRates({ marks })).toMatchObject([
    { criterionName: 'Analysis', missCount: 2, paperCount: 3, missPct: 66.7 },
    { criterionName: 'Method', missCount: 0, paperCount: 3, missPct: 0 },
  ]);
});

test('lists the students who lost points, lowest first', () => {
  const marks = [
    buildPaper({ studentId: 'student1' }, { Method: 4 }),
    buildPaper({ studentId: 'student2' }, { Method: 0 }),
    buildPaper({ studentId: 'student3' }, { Method: 5 }),
  ];

  expect(computeRates({ marks })[0].studentTotals).toMatchObject([
    { student: { id: 'student2' }, earnedPoints: 0, possiblePoints: 5 },
    { student: { id: 'student1' }, earnedPoints: 4, possiblePoints: 5 },
  ]);
});

test('omits a paper that was scored on the keypad', () => {
  const marks = [buildPaper({}, { Method: 1 }), buildPaper({ studentId: 'student2' }, {})];

  expect(computeRates({ marks })).toMatchObject([{ paperCount: 1, missPct: 100 }]);
});

test('omits a paper from the rate of a criterion that it lacks', () => {
  const marks = [
    buildPaper({}, { Method: 5, Analysis: 5 }),
    buildPaper({ studentId: 'student2' }, { Method: 1 }),
  ];

  expect(computeRates({ marks })).toMatchObject([
    { criterionName: 'Method', paperCount: 2, missPct: 50 },
    { criterionName: 'Analysis', paperCount: 1, missPct: 0 },
  ]);
});

test('ignores the score of a criterion that the rubric no longer has', () => {
  expect(computeRates({ marks: [buildPaper({}, { deletedCriterion: 1 })] })).toEqual([]);
});

test.each(['missing', 'excused', 'incomplete'])('omits a paper whose status is %s', (status) => {
  expect(computeRates({ marks: [buildPaper({ status }, { Method: 1 })] })).toEqual([]);
});

test('omits archived students', () => {
  const students = [buildStudent({ archived: true })];

  expect(computeRates({ students, marks: [buildPaper({}, { Method: 1 })] })).toEqual([]);
});

test.each([
  ['highest', 0],
  ['latest', 100],
  ['average', 50],
])('uses the attempts that the %s retake rule counts', (retakeRule, missPct) => {
  const marks = [
    buildPaper({ rawScore: 20 }, { Method: 5 }),
    buildPaper({ attempt: 2, rawScore: 4 }, { Method: 1 }),
  ];

  expect(computeRates({ schoolClass: buildClass({ retakeRule }), marks })).toMatchObject([
    { missPct },
  ]);
});

describe('with two assignments', () => {
  const marks = [
    buildPaper({}, { Method: 5 }),
    buildPaper({ assignmentId: 'assignment2' }, { Method: 1 }),
  ];
  const buildAssignments = (secondRubric) => [
    buildAssignment({ rubric }),
    buildAssignment({ id: 'assignment2', rubric: secondRubric }),
  ];

  test('pools copies of one rubric', () => {
    expect(computeRates({ assignments: buildAssignments(rubric), marks })).toMatchObject([
      { paperCount: 2, missPct: 50 },
    ]);
  });

  test('separates equally named criteria of different rubrics', () => {
    const assignments = buildAssignments({ ...rubric, title: 'Essay' });

    expect(computeRates({ assignments, marks })).toMatchObject([
      { rubricTitle: 'Essay', missPct: 100 },
      { rubricTitle: 'Lab report', missPct: 0 },
    ]);
  });

  test('filters by assignmentId', () => {
    const assignments = buildAssignments(rubric);

    expect(computeRates({ assignments, marks }, 'assignment2')).toMatchObject([
      { paperCount: 1, missPct: 100 },
    ]);
  });
});
