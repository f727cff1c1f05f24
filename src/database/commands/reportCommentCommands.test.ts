import { getReportComments } from '@/database/queries/reportCommentQueries';
import { openTestDatabase } from '@test/openTestDatabase';
import { buildClassRecords } from '@test/recordBuilders';

import { deleteStudent } from './deleteCommands';
import { saveComment, saveCommentDraft } from './reportCommentCommands';

const TYPED = { text: 'Typed', marksFingerprint: null };
const APPROVED = { text: 'Approved', marksFingerprint: 'marks' };

async function saveComments(...contents) {
  const { database } = await openTestDatabase(buildClassRecords());
  await Promise.all(contents.map((content) => saveComment(database, 'student1', content)));
  return database;
}

test('concurrent saves leave one comment, with the last text', async () => {
  const database = await saveComments({ ...TYPED, text: 'T' }, { ...TYPED, text: 'Ty' }, TYPED);

  expect(await getReportComments(database, 'class1')).toMatchObject([TYPED]);
});

test('an edit removes the approval', async () => {
  const database = await saveComments(APPROVED, TYPED);

  expect(await getReportComments(database, 'class1')).toMatchObject([{ approved: false }]);
});

test('blank text deletes the comment', async () => {
  const database = await saveComments(APPROVED, { ...TYPED, text: ' \n' });

  expect(await getReportComments(database, 'class1')).toEqual([]);
});

test('an autosave queued behind the deletion of its student stores nothing', async () => {
  const database = await saveComments(TYPED);

  await Promise.all([
    deleteStudent(database, 'student1'),
    saveComment(database, 'student1', TYPED),
  ]);

  expect(await getReportComments(database, 'class1')).toEqual([]);
});

test.each([TYPED, APPROVED])('a draft does not overwrite the comment "$text"', async (content) => {
  const database = await saveComments(content);

  const save = saveCommentDraft(database, 'student1', { ...APPROVED, text: 'Draft' });

  await expect(save).rejects.toThrow('already has a comment');
  expect(await getReportComments(database, 'class1')).toMatchObject([content]);
});
