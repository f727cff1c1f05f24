import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildCategory,
  buildClass,
  buildClassRecords,
  buildMark,
  buildStudents,
  STUDENT_NAMES,
} from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { enterScore, fillField, openAssignment, press, pressKeys } from '@test/userActions';

test('check 1: a new assignment in a class of three has three empty rows', async () => {
  await renderApp();
  await press('Add a class');
  await fillField('Class name', '10B Biology');
  await press('Create class');
  await press('Add students');
  await fillField('Names', STUDENT_NAMES.join('\n'));
  await press('Add 3 students');
  await press('Assignments', 'tab');
  await press('Add an assignment');
  await fillField('Title', 'Photosynthesis quiz');
  await fillField('Maximum points', '20');

  await press('Create assignment');

  await screen.findByText('General · 20 points · Due 11 Mar');
  const rows = await screen.findAllByRole('button', { name: /, no score$/ });
  expect(rows).toHaveLength(3);
  STUDENT_NAMES.forEach((name, index) =>
    expect(rows[index]).toHaveAccessibleName(`${name}, no score`),
  );
});

describe('Score all', () => {
  const names = Array.from({ length: 28 }, (_, index) => `Student ${index + 1}`);

  /** Gives 28 students 18, then changes two of them. Returns a reader of the stored scores. */
  async function scoreAllWithTwoExceptions() {
    const { sqlDriver } = await renderApp({
      classes: [buildClassRecords({ students: buildStudents(names) })],
    });
    await openAssignment();
    await press('Score all');
    await enterScore(18);
    await screen.findByText('Scored 28 students. Skipped none.');
    await press('Student 1');
    await enterScore(12);
    await press('Student 2');
    await enterScore(15);
    return () =>
      sqlDriver
        .readStoredRecords('marks')
        .map((mark) => mark.rawScore)
        .sort();
  }

  test('check 5: 26 marks are 18 and the two exceptions differ', async () => {
    const readScores = await scoreAllWithTwoExceptions();

    await waitFor(() => expect(readScores()).toEqual([12, 15, ...Array(26).fill(18)]));
  });

  test('check 5: one Undo reverts the last single edit only', async () => {
    const readScores = await scoreAllWithTwoExceptions();

    await press('Undo Student 2');

    await screen.findByLabelText('Student 2, 18 out of 20, A');
    await waitFor(() => expect(readScores()).toEqual([12, ...Array(27).fill(18)]));
  });
});

test('check 6: the overall percentage excludes an excused assignment', async () => {
  const records = buildClassRecords({
    categories: [
      buildCategory({ name: 'Quizzes', weightPct: 60 }),
      buildCategory({ id: 'category2', name: 'Labs', weightPct: 40, sortIndex: 1 }),
    ],
    assignments: [
      buildAssignment(),
      buildAssignment({ id: 'assignment2', title: 'Cells quiz' }),
      buildAssignment({ id: 'assignment3', title: 'Enzyme lab', categoryId: 'category2' }),
    ],
    marks: [
      buildMark({ rawScore: 4 }),
      buildMark({ assignmentId: 'assignment2', rawScore: 18 }),
      buildMark({ assignmentId: 'assignment3', rawScore: 14 }),
    ],
  });
  await renderApp({ classes: [records] });
  await openAssignment();
  await press('Amara Okafor');

  await pressKeys('Status');
  await press('Excused');

  await press('Back');
  await press('Roster', 'tab');
  // 90% × 0.6 + 70% × 0.4; with the excused 20% it would be 61%.
  expect(await screen.findByLabelText(/^Grade for Amara Okafor: 82%/)).toBeOnTheScreen();
});

test('check 11: the CSV has the columns student, raw, adjusted, mark, status and standing', async () => {
  const records = buildClassRecords({
    schoolClass: buildClass({ latePenaltyPctPerDay: 10 }),
    marks: [
      buildMark({ rawScore: 15 }),
      buildMark({ studentId: 'student2', rawScore: 20, status: 'late', daysLate: 2 }),
      buildMark({ studentId: 'student3', status: 'missing' }),
    ],
  });
  const { sharing } = await renderApp({ classes: [records] });
  await openAssignment();

  await press('Export');
  await press('Standard CSV');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(1));
  expect(String(sharing.shareFile.mock.lastCall[0].contents).trim().split('\r\n')).toEqual([
    'student,raw,adjusted,mark,status,standing',
    'Amara Okafor,15,75,C,,2',
    'Ben Carter,20,80,B,late,1',
    'Chloé Lefèvre,,0,F,missing,3',
  ]);
});
