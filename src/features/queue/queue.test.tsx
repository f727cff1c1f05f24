import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestConnectivity } from '@test/createTestConnectivity';
import { openPageScan, pressLabel, takePhotos } from '@test/imaging/scanActions';
import { createScriptedImaging } from '@test/imaging/scriptedImaging';
import { expectScores, getCard, longPressCard, openQueue, renderQueue } from '@test/queueActions';
import { buildAssignment, buildClass, buildClassRecords, buildMark } from '@test/recordBuilders';
import { renderApp, restartApp } from '@test/renderApp';
import { enterScore, press, pressKeys } from '@test/userActions';

const LEVELS = [1, 2].map((points) => ({ label: `Level ${points}`, points }));
const RUBRIC_ASSIGNMENT = buildAssignment({
  rubric: {
    id: 'rubric1',
    title: 'Lab',
    criteria: ['Aim', 'Method'].map((name) => ({ id: name, name, levels: LEVELS })),
  },
});

async function swipeCard(translationX) {
  const events = [{ translationX: 0 }, { translationX, velocityX: 0 }];
  await act(async () => fireGestureHandler(getByGestureTestId('card-swipe'), events));
}

async function chooseOption(name) {
  await pressKeys('Marking options');
  await press(name);
}

function expectStoredMarks(sqlDriver, expectedMarks) {
  return waitFor(() => expect(sqlDriver.readStoredRecords('marks')).toMatchObject(expectedMarks));
}

describe('the card', () => {
  test('a left swipe skips and a right swipe returns', async () => {
    await renderQueue();

    await swipeCard(-150);
    expect(screen.getByText('2/3')).toBeOnTheScreen();
    await swipeCard(150);
    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });

  test('each student is announced', async () => {
    await renderQueue();

    await enterScore(15);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Ben Carter, 2 of 3',
    );
  });

  test('a marked paper is announced with its result', async () => {
    await renderQueue(buildClassRecords({ marks: [buildMark({ rawScore: 15, status: 'late' })] }));

    await pressKeys('Previous paper');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Amara Okafor, 1 of 3, scored 15, late',
    );
  });

  test('Undo removes the mark and returns to its card', async () => {
    const { sqlDriver } = await renderQueue();
    await enterScore(15);
    await enterScore(12);

    await pressKeys('Undo Ben Carter');

    expect(getCard().getByText('Ben Carter')).toBeOnTheScreen();
    await expectScores(sqlDriver, { student1: 15 });
  });

  test('shuffling is stored and keeps the current student', async () => {
    const { sqlDriver } = await renderQueue();
    await pressKeys('Skip', 'Shuffle the order');

    await screen.findByLabelText('Use roster order');

    expect(getCard().getByText('Ben Carter')).toBeOnTheScreen();
    expect(sqlDriver.readStoredRecords('assignments')).toMatchObject([{ queueOrder: 'shuffled' }]);
  });

  test('scoring missing work offers the days since the due date', async () => {
    const { sqlDriver } = await renderQueue(
      buildClassRecords({ marks: [buildMark({ status: 'missing' })] }),
    );

    await pressKeys('Previous paper', 'Count as 1 day late', '9', 'Enter');

    await expectStoredMarks(sqlDriver, [{ rawScore: 9, status: 'late', daysLate: 1 }]);
  });

  test('approving a scanned score advances', async () => {
    const value = { transcript: 'Plants.', suggestedScore: 14, reasoning: 'Fair.', criteria: {} };
    const aiClient = { readPage: async () => ({ ok: true, value }) };
    const services = { ...createScriptedImaging(['Amara Okafor']), aiClient };
    await renderApp({ classes: [buildClassRecords()], services });
    await openPageScan();
    await takePhotos();
    await pressLabel('Read this page');

    await pressLabel('Approve 14');

    expect(await screen.findByText('2/3')).toBeOnTheScreen();
  });

  test('a long press cancels the swipe of the same touch', async () => {
    await renderQueue();

    await longPressCard();

    expect(getByGestureTestId('card-swipe').config.enabled).toBe(false);
  });

  test('there is no camera button while AI is off', async () => {
    await renderQueue(buildClassRecords(), { isAiEnabled: false });

    expect(screen.queryByLabelText('Scan this paper')).toBeNull();
  });

  test('the camera button says that it needs a connection while offline', async () => {
    const services = { connectivity: createTestConnectivity(false) };
    await renderApp({ classes: [buildClassRecords()], services });

    await openQueue();

    expect(screen.getByLabelText(/^Scan this paper/)).toHaveTextContent('Needs a connection');
  });
});

describe('input modes', () => {
  test('one-tap scores replace the keypad before the choice is written', async () => {
    const { sqlDriver } = await renderQueue();
    const unblockWrites = sqlDriver.blockWrites();

    await chooseOption('Use one-tap scores');
    const hint = screen.queryByText('Tap a score to save it');
    await act(async () => unblockWrites());

    expect(hint).not.toBeNull();
  });

  test('the choice of one-tap scores is remembered after a restart', async () => {
    await renderQueue();
    await chooseOption('Use one-tap scores');
    await screen.findByText('Tap a score to save it');

    await restartApp();
    await openQueue();

    expect(screen.getByText('Tap a score to save it')).toBeOnTheScreen();
  });

  test('a maximum above 20 uses the keypad despite the one-tap setting', async () => {
    const assignments = [buildAssignment({ maxPoints: 20.5 })];

    await renderQueue(buildClassRecords({ assignments }), { isOneTapScoringEnabled: true });

    expect(screen.getByText('Type a score')).toBeOnTheScreen();
  });

  test('the next card shows none of the previous rubric levels', async () => {
    await renderQueue(buildClassRecords({ assignments: [RUBRIC_ASSIGNMENT] }));

    await pressKeys('Aim: Level 2, 2', 'Method: Level 1, 1', 'Enter');

    expect(screen.getByText('2/3')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  });

  test('Late saves a rubric total with its levels', async () => {
    const { sqlDriver } = await renderQueue(
      buildClassRecords({ assignments: [RUBRIC_ASSIGNMENT] }),
    );

    await pressKeys('Aim: Level 2, 2', 'Method: Level 1, 1', 'Status');
    await press('Late');

    await expectStoredMarks(sqlDriver, [
      { rawScore: 15, status: 'late', criterionScores: { Aim: 2, Method: 1 } },
    ]);
  });

  test('a rubric assignment can be marked on the keypad', async () => {
    const { sqlDriver } = await renderQueue(
      buildClassRecords({ assignments: [RUBRIC_ASSIGNMENT] }),
    );
    await pressKeys('Aim: Level 2, 2');

    await chooseOption('Use the keypad');
    await enterScore(11);

    await expectScores(sqlDriver, { student1: 11 });
  });
});

test('the next card does not show the previous score', async () => {
  await renderQueue();

  await pressKeys('1', '7', 'Enter');

  await screen.findByLabelText('Undo Amara Okafor');
  expect(screen.queryByText('17')).toBeNull();
});

describe('the summary', () => {
  test('can be closed while papers are unmarked', async () => {
    await renderQueue();
    await pressKeys('Skip', 'Skip', 'Skip');

    await pressKeys('Done');

    await waitFor(() => expect(screen.queryByText('3 papers unmarked')).toBeNull());
  });

  test('leads back to a skipped paper', async () => {
    await renderQueue();
    await pressKeys('9', 'Enter', 'Skip', '8', 'Enter');
    expect(screen.getByText('1 paper unmarked')).toBeOnTheScreen();

    await pressKeys('Go to unmarked papers');

    expect(getCard().getByText('Ben Carter')).toBeOnTheScreen();
  });

  test('Mark the rest missing is undone as one step', async () => {
    const { sqlDriver } = await renderQueue();
    await pressKeys('9', 'Enter', 'Skip', 'Skip', 'Mark the rest missing');
    await expectStoredMarks(sqlDriver, [
      { rawScore: 9 },
      { status: 'missing' },
      { status: 'missing' },
    ]);

    await pressKeys('Undo Mark the rest missing');

    await expectScores(sqlDriver, { student1: 9 });
  });
});

describe('the Mark tab', () => {
  test('resumes after a skipped paper, also after a restart', async () => {
    await renderQueue();
    await pressKeys('Skip', '9', 'Enter');

    await restartApp();
    await openQueue();

    expect(screen.getByText('3/3')).toBeOnTheScreen();
  });

  test('leaves out archived classes', async () => {
    await renderApp({
      classes: [buildClassRecords({ schoolClass: buildClass({ archived: true }) })],
    });

    await press('Mark', 'tab');

    expect(await screen.findByText('Nothing to mark yet')).toBeOnTheScreen();
  });

  test('on a tablet, a roster row opens its card', async () => {
    await renderApp({ classes: [buildClassRecords()], device: 'tablet' });
    await openQueue();

    await press('Chloé Lefèvre');

    expect(screen.getByText('3/3')).toBeOnTheScreen();
  });
});
