import { openTestDatabase } from '@test/openTestDatabase';
import {
  buildClassRecords,
  buildMark,
  buildReportComment,
  buildStudent,
} from '@test/recordBuilders';

import { countAssignmentRecords, countClassRecords, countStudentRecords } from './deletionQueries';

async function openScannedClass() {
  const marks = ['student1', 'student2'].map((studentId) => buildMark({ studentId, rawScore: 9 }));
  const { database } = await openTestDatabase(buildClassRecords({ marks }));
  const aiResults = marks.map(({ id, classId, assignmentId, studentId, updatedAt }) => ({
    id: `${studentId}-result`,
    classId,
    assignmentId,
    studentId,
    markId: id,
    transcript: '',
    suggestedScore: 9,
    reasoning: '',
    criterionScores: {},
    imageFileNames: [`${studentId}-1.jpg`, `${studentId}-2.jpg`],
    createdAt: updatedAt,
  }));
  await database.commands.run((commitChanges) =>
    commitChanges({
      aiResults: { upserts: aiResults },
      reportComments: { upserts: [buildReportComment()] },
    }),
  );
  return database;
}

test('a class counts the records of every student', async () => {
  const counts = await countClassRecords(await openScannedClass(), 'class1');

  expect(counts).toEqual({ markCount: 2, commentCount: 1, pageCount: 4 });
});

test('a student counts only their own records', async () => {
  const counts = await countStudentRecords(await openScannedClass(), buildStudent());

  expect(counts).toEqual({ markCount: 1, commentCount: 1, pageCount: 2 });
});

test('an assignment counts no report comment', async () => {
  const counts = await countAssignmentRecords(await openScannedClass(), 'assignment1');

  expect(counts).toEqual({ markCount: 2, commentCount: 0, pageCount: 4 });
});
