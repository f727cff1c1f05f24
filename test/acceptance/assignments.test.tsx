import { screen, waitFor } from '@testing-library/react-native';

import { buildClassRecords, buildStudents } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { enterScore, openAssignment, press } from '@test/userActions';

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
    expect(readScores()).toEqual([12, ...Array(27).fill(18)]);
  });
});
