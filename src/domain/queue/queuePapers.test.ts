import { buildAssignment, buildClass, buildMark, buildStudents } from '@test/recordBuilders';

import {
  findResumePaper,
  getDisplayedScore,
  listAbsentPapers,
  listQueuePapers,
} from './queuePapers';

const CLASS_OF_30 = buildStudents(Array.from({ length: 30 }, (_, index) => `Pupil ${index}`));

function listPapers({ students = buildStudents(), marks = [], ...assignmentFields } = {}) {
  const assignment = buildAssignment(assignmentFields);
  return listQueuePapers({ schoolClass: buildClass(), assignment, students, marks });
}

function getIds(papers) {
  return papers.map((paper) => paper.student.id);
}

function listShuffledIds(students, id = 'assignment1') {
  return getIds(listPapers({ students, id, queueOrder: 'shuffled' }));
}

test('archived students have no paper', () => {
  const students = buildStudents().map((student) => ({
    ...student,
    archived: student.id === 'student2',
  }));

  expect(getIds(listPapers({ students }))).toEqual(['student1', 'student3']);
});

test('a shuffled order is a permutation of the roster', () => {
  const rosterIds = CLASS_OF_30.map((student) => student.id);

  const shuffledIds = listShuffledIds(CLASS_OF_30);

  expect(shuffledIds).not.toEqual(rosterIds);
  expect([...shuffledIds].sort()).toEqual(rosterIds.sort());
});

test('a new student leaves the shuffled order of the others unchanged', () => {
  const otherIds = listShuffledIds(CLASS_OF_30).filter((id) => id !== 'student1');

  expect(otherIds).toEqual(listShuffledIds(CLASS_OF_30.slice(1)));
});

test('each assignment has its own shuffled order', () => {
  expect(listShuffledIds(CLASS_OF_30, 'assignment2')).not.toEqual(listShuffledIds(CLASS_OF_30));
});

test.each([
  ['the first unmarked paper', undefined, ['student1'], 'student2'],
  ['the stored student', 'student2', [], 'student2'],
  ['the next unmarked paper after the stored student', 'student2', ['student2'], 'student3'],
  ['a skipped paper once the rest are marked', 'student2', ['student2', 'student3'], 'student1'],
  ['the first unmarked paper if the stored student is deleted', 'deleted', [], 'student1'],
  [
    'the first paper if all are marked',
    'student2',
    ['student1', 'student2', 'student3'],
    'student1',
  ],
])('the queue resumes at %s', (_, queueStartStudentId, markedIds, expectedId) => {
  const marks = markedIds.map((studentId) => buildMark({ studentId, rawScore: 10 }));

  expect(findResumePaper(listPapers({ queueStartStudentId, marks })).student.id).toBe(expectedId);
});

test('neither a scored paper nor an unscored late one is absent', () => {
  const marks = [
    buildMark({ studentId: 'student1', rawScore: 0 }),
    buildMark({ studentId: 'student2', status: 'late', daysLate: 1 }),
  ];

  expect(getIds(listAbsentPapers(listPapers({ marks })))).toEqual(['student3']);
});

test.each([
  ['late', 12],
  ['missing', null],
])('with the %s status, a score of 12 is displayed as %p', (status, expectedScore) => {
  const [paper] = listPapers({ marks: [buildMark({ rawScore: 12, status })] });

  expect(getDisplayedScore(paper)).toBe(expectedScore);
});
