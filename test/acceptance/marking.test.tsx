import { act, screen, waitFor, within } from '@testing-library/react-native';

import { expectScores, getCard, longPressCard, readScores, renderQueue } from '@test/queueActions';
import {
  buildAssignment,
  buildClass,
  buildClassRecords,
  buildMark,
  buildStudents,
} from '@test/recordBuilders';
import { enterScore, press, pressKeys, tapControl } from '@test/userActions';

const CLASS_OF_30 = buildStudents(
  Array.from({ length: 30 }, (_, index) => `${'ABCDEFGHIJ'[index % 10]}da Pupil${index + 1}`),
);
const TWO_DIGIT_SCORES = CLASS_OF_30.map((_, index) => 10 + (index % 11));
const SCORES_OF_30 = Object.fromEntries(
  CLASS_OF_30.map((student, index) => [student.id, TWO_DIGIT_SCORES[index]]),
);

/** Taps each label in turn. A keypad stays mounted between cards, so each key is queried once. */
async function tapKeys(labels: string[]) {
  const keys = new Map([...new Set(labels)].map((label) => [label, screen.getByLabelText(label)]));
  for (const label of labels) await tapControl(keys.get(label));
}

test('check 2: 15 and Enter saves the mark and shows the second card as 2/3', async () => {
  const { sqlDriver } = await renderQueue();

  await enterScore(15);

  expect(getCard().getByText('Ben Carter')).toBeOnTheScreen();
  expect(screen.getByText('2/3')).toBeOnTheScreen();
  await expectScores(sqlDriver, { student1: 15 });
});

test('check 3: 25 out of 20 is rejected and nothing is saved', async () => {
  const { sqlDriver, haptics } = await renderQueue();

  await pressKeys('2', '5');
  expect(screen.getByText('More than 20. Not saved')).toBeOnTheScreen();
  await pressKeys('Enter');

  expect(haptics.playFeedback).toHaveBeenCalledWith('error');
  expect(screen.getByText('1/3')).toBeOnTheScreen();
  // Writes are serialized, so a stored 25 would be visible by the time that this 9 is.
  await pressKeys('Skip', '9', 'Enter');
  await expectScores(sqlDriver, { student2: 9 });
});

test('check 4: a long press and Late shows the late badge and advances', async () => {
  const { sqlDriver } = await renderQueue();

  await longPressCard();
  await press('Late');

  expect(screen.getByText('2/3')).toBeOnTheScreen();
  expect(within(screen.getByTestId('last-entry')).getByText('late')).toBeOnTheScreen();
  await waitFor(() =>
    expect(sqlDriver.readStoredRecords('marks')).toMatchObject([
      { studentId: 'student1', status: 'late', daysLate: 1 },
    ]),
  );
});

test('check 7: 20/20, three days late at 10% a day, is 70%', async () => {
  const schoolClass = buildClass({ latePenaltyPctPerDay: 10, latePenaltyCapPct: 50 });
  await renderQueue(buildClassRecords({ schoolClass }));

  await pressKeys('2', '0', 'Status', 'Increase days late', 'Increase days late');
  await press('Late');
  await pressKeys('Previous paper');

  expect(getCard().getByText('70% · C')).toBeOnTheScreen();
});

describe('slow and failed writes', () => {
  test('the next card appears before the write has finished', async () => {
    const { sqlDriver } = await renderQueue();
    const unblockWrites = sqlDriver.blockWrites();

    await enterScore(15);

    expect(getCard().getByText('Ben Carter')).toBeOnTheScreen();
    expect(readScores(sqlDriver)).toEqual({});
    await act(async () => unblockWrites());
  });

  test('a saving notice lasts until the write has finished', async () => {
    const { sqlDriver } = await renderQueue();
    const unblockWrites = sqlDriver.blockWrites();

    await enterScore(15);

    const notice = await screen.findByText('Still saving');
    await act(async () => unblockWrites());
    await waitFor(() => expect(notice).not.toBeOnTheScreen());
  });

  test('three fast entries during blocked writes reach the right students', async () => {
    const { sqlDriver } = await renderQueue();
    const unblockWrites = sqlDriver.blockWrites();

    await pressKeys('1', '5', 'Enter', '7', 'Enter', '2', '0', 'Enter');
    await act(async () => unblockWrites());

    await expectScores(sqlDriver, { student1: 15, student2: 7, student3: 20 });
  });

  test('a score after an unwritten undo still skips the marked papers', async () => {
    const marks = [buildMark({ studentId: 'student2', rawScore: 19 })];
    const { sqlDriver } = await renderQueue(buildClassRecords({ marks }));
    await enterScore(5);
    await expectScores(sqlDriver, { student1: 5, student2: 19 });
    const unblockWrites = sqlDriver.blockWrites();

    await pressKeys('Undo Amara Okafor', '6', 'Enter', '7', 'Enter');
    await act(async () => unblockWrites());

    await expectScores(sqlDriver, { student1: 6, student2: 19, student3: 7 });
  });

  test('a failed write names the student and leaves the paper unmarked', async () => {
    const { sqlDriver } = await renderQueue();
    sqlDriver.failWrites('marks');

    await enterScore(15);

    expect(await screen.findByText('Not saved: Amara Okafor')).toBeOnTheScreen();
    await pressKeys('Previous paper');
    expect(getCard().getByLabelText('No score out of 20')).toBeOnTheScreen();
  });

  test('the details name every student whose write failed', async () => {
    const { sqlDriver } = await renderQueue();
    sqlDriver.failWrites('marks');
    await pressKeys('9', 'Enter', '8', 'Enter');

    await tapControl(await screen.findByText('Not saved: Amara Okafor and 1 more'));

    expect(screen.getByText('Amara Okafor, Ben Carter')).toBeOnTheScreen();
  });

  test('Retry saves a mark whose write failed', async () => {
    const { sqlDriver } = await renderQueue();
    const restoreWrites = sqlDriver.failWrites('marks');
    await enterScore(15);
    await screen.findByText('Not saved: Amara Okafor');

    restoreWrites();
    await press('Retry');

    await expectScores(sqlDriver, { student1: 15 });
    expect(screen.queryByText(/Not saved/)).toBeNull();
  });
});

describe('tap counts', () => {
  const records = buildClassRecords({ students: CLASS_OF_30 });

  test('30 two-digit scores take 90 taps on the keypad', async () => {
    const { sqlDriver } = await renderQueue(records);
    const labels = TWO_DIGIT_SCORES.flatMap((score) => [...String(score), 'Enter']);

    await tapKeys(labels);

    await expectScores(sqlDriver, SCORES_OF_30);
    expect(labels).toHaveLength(90);
  });

  test('30 two-digit scores take 30 taps with one-tap scores', async () => {
    const { sqlDriver } = await renderQueue(records, { isOneTapScoringEnabled: true });
    const labels = TWO_DIGIT_SCORES.map(String);

    await tapKeys(labels);

    await expectScores(sqlDriver, SCORES_OF_30);
    expect(labels).toHaveLength(30);
  });

  // queueMachine.test.ts counts the taps for all 30 papers.
  test('in any order, a paper takes a letter range, a name and a score', async () => {
    const { sqlDriver } = await renderQueue(records, { isOneTapScoringEnabled: true });
    await pressKeys('Mark in any order');

    await pressKeys('H–J');
    expect(screen.getAllByLabelText(/^.da Pupil\d+$/).length).toBeLessThanOrEqual(10);
    await pressKeys('Jda Pupil10', '19', 'Ada Pupil1', '10');

    await expectScores(sqlDriver, { student10: 19, student1: 10 });
  });

  test('a paper with four criteria takes five taps and is totalled automatically', async () => {
    const levels = [1, 2, 3, 4].map((points) => ({ label: `Level ${points}`, points }));
    const criteria = ['Aim', 'Method', 'Analysis', 'Conclusion'].map((name) => ({
      id: name,
      name,
      levels,
    }));
    const assignment = buildAssignment({
      maxPoints: 16,
      rubric: { id: 'rubric1', title: 'Lab', criteria },
    });
    const { sqlDriver } = await renderQueue(buildClassRecords({ assignments: [assignment] }));
    const labels = [
      'Aim: Level 4, 4',
      'Method: Level 3, 3',
      'Analysis: Level 2, 2',
      'Conclusion: Level 3, 3',
      'Enter',
    ];

    await tapKeys(labels);

    await waitFor(() =>
      expect(sqlDriver.readStoredRecords('marks')).toMatchObject([
        { rawScore: 12, criterionScores: { Aim: 4, Method: 3, Analysis: 2, Conclusion: 3 } },
      ]),
    );
    expect(labels).toHaveLength(5);
  });
});

describe('rendering', () => {
  /** React gives an element a new props object whenever its parent renders again. */
  async function countRenderedElements(performAction) {
    const listElements = (root) => root.findAll(() => true);
    const propsBefore = new Set(listElements(screen.UNSAFE_root).map((element) => element.props));
    await performAction();
    const countRendered = (root) =>
      listElements(root).filter((element) => !propsBefore.has(element.props)).length;
    const entryCount = countRendered(screen.UNSAFE_getAllByProps({ testID: 'paper-entry' })[0]);
    return { entryCount, otherCount: countRendered(screen.UNSAFE_root) - entryCount };
  }

  async function renderIdleQueue() {
    const { sqlDriver } = await renderQueue();
    await waitFor(() =>
      expect(sqlDriver.readStoredRecords('settings')[0].lastQueueAssignmentId).toBe('assignment1'),
    );
  }

  test('a digit renders only the entry again', async () => {
    await renderIdleQueue();

    const { entryCount, otherCount } = await countRenderedElements(() => pressKeys('1'));

    expect(entryCount).toBeGreaterThan(0);
    expect(otherCount).toBe(0);
  });

  test('the render count detects the wider update for a new card', async () => {
    await renderIdleQueue();

    const { otherCount } = await countRenderedElements(() => pressKeys('Skip'));

    expect(otherCount).toBeGreaterThan(0);
  });
});
