import { gradeMixedClass } from '@test/outputFixtures';
import {
  buildAssignment,
  buildCategory,
  buildMark,
  buildReportComment,
} from '@test/recordBuilders';

import { getCommentStatus, listCommentEntries, listDraftableStudents } from './commentEntries';
import { createMarksFingerprint } from './createMarksFingerprint';

const SECOND_ASSIGNMENT = buildAssignment({ id: 'assignment2' });
const APPROVED_RECORDS = {
  categories: [buildCategory({ dropLowest: 1 })],
  assignments: [buildAssignment(), SECOND_ASSIGNMENT],
  marks: [buildMark({ rawScore: 15 }), buildMark({ assignmentId: 'assignment2', rawScore: 5 })],
};

function getStatusAfter(changes) {
  const marksFingerprint = createMarksFingerprint(gradeMixedClass(APPROVED_RECORDS), 'student1');
  const grades = gradeMixedClass({ ...APPROVED_RECORDS, ...changes });
  return getCommentStatus(grades, buildReportComment({ marksFingerprint }));
}

const [firstMark, droppedMark] = APPROVED_RECORDS.marks;

test.each([
  ['a new score', { marks: [{ ...firstMark, rawScore: 16 }, droppedMark] }],
  ['a new score that is dropped', { marks: [firstMark, { ...droppedMark, rawScore: 6 }] }],
  ['a new status', { marks: [{ ...firstMark, status: 'late' }, droppedMark] }],
  ['a removed mark', { marks: [firstMark] }],
  ['a rule that changes the overall grade', { categories: [buildCategory()] }],
])('%s makes an approved comment outdated', (_name, changes) => {
  expect(getStatusAfter(changes)).toBe('outdated');
});

test.each([
  [
    "another student's score",
    { marks: [firstMark, droppedMark, buildMark({ studentId: 'student2', rawScore: 20 })] },
  ],
  ['new feedback', { marks: [{ ...firstMark, feedback: 'Good.' }, droppedMark] }],
  [
    'a new title and order',
    { assignments: [SECOND_ASSIGNMENT, buildAssignment({ title: 'Quiz' })] },
  ],
  [
    'an unmarked assignment',
    { assignments: [...APPROVED_RECORDS.assignments, buildAssignment({ id: 'assignment3' })] },
  ],
])('%s leaves a comment approved', (_name, changes) => {
  expect(getStatusAfter(changes)).toBe('approved');
});

test('only an active student with a grade and no comment is drafted', () => {
  const grades = gradeMixedClass();
  const entries = listCommentEntries(grades, [buildReportComment({ approved: false })]);

  expect(listDraftableStudents(grades, entries).map(({ displayName }) => displayName)).toEqual([
    'Ben',
    'Chloé',
  ]);
});
