import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildClassRecords, buildMark, buildStudent } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { openAssignment, openClass, press } from '@test/userActions';

// Roster order differs from the order of the names, the ids and the scores.
const records = buildClassRecords({
  students: [
    buildStudent({ id: 'student2', displayName: 'Maya Patel', rosterIndex: 0 }),
    buildStudent({ id: 'student3', displayName: 'Zofia Nowak', rosterIndex: 1 }),
    buildStudent({ id: 'student4', displayName: 'Old Record', rosterIndex: 2, archived: true }),
    buildStudent({ id: 'student1', displayName: 'Ben Carter', rosterIndex: 3 }),
  ],
  marks: [
    buildMark({ studentId: 'student1', rawScore: 18 }),
    buildMark({ studentId: 'student2', rawScore: 15 }),
    buildMark({ studentId: 'student3', rawScore: 9.5 }),
  ],
});

async function openReadBack(options = {}) {
  const services = await renderApp({ classes: [records], ...options });
  await openAssignment();
  await press('Read back');
  await screen.findByLabelText('Close');
  return services;
}

function performGesture(testId, event) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...event }));
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

const swipePage = (translationX) => performGesture('read-back-swipe', { translationX });
const tapPage = (absoluteX) => performGesture('read-back-tap', { absoluteX });

function getFontSize(text) {
  return StyleSheet.flatten(screen.getByText(text).props.style).fontSize;
}

function expectPage(name, value) {
  expect(getFontSize(name)).toBeGreaterThanOrEqual(56);
  expect(getFontSize(value)).toBeGreaterThanOrEqual(120);
}

test('check 10: swipes through the roster in huge type while the screen stays awake', async () => {
  const { keepAwake } = await openReadBack();

  expectPage('Maya Patel', '15');
  await swipePage(-120);
  expectPage('Zofia Nowak', '9.5');
  await swipePage(-120);
  expectPage('Ben Carter', '18');

  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();
});

describe('Read back', () => {
  test('lets the screen dim after it closes', async () => {
    const { keepAwake } = await openReadBack();

    await press('Close');

    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a right swipe', () => swipePage(120)],
    ['a tap at the left edge', () => tapPage(20)],
    ['the button', () => press('Previous student')],
  ])('goes back on %s', async (_input, goBack) => {
    await openReadBack();
    await tapPage(200);
    await press('Next student');

    await goBack();

    expectPage('Zofia Nowak', '9.5');
  });

  test('stays on the last student after a further swipe', async () => {
    await openReadBack();

    for (const translationX of [-120, -120, -120]) await swipePage(translationX);

    expectPage('Ben Carter', '18');
  });

  test('keeps the current student when the format changes', async () => {
    await openReadBack();
    await press('Next student');

    await press('Read back as');
    await press('Percentage', 'radio');

    expect(screen.getByText('47.5%')).toBeOnTheScreen();
  });

  test('includes a student without a mark', async () => {
    await openReadBack({ classes: [{ ...records, marks: [] }] });

    expectPage('Maya Patel', '–');
  });

  test('displays no mark while marks are hidden', async () => {
    await openReadBack({ settings: { areMarksHidden: true } });

    expect(screen.getByText('Marks are hidden')).toBeOnTheScreen();
    expect(screen.queryByText('15')).toBeNull();
  });

  test('reveals hidden marks without changing the setting', async () => {
    const { sqlDriver } = await openReadBack({ settings: { areMarksHidden: true } });

    await press('Show marks here');

    expectPage('Maya Patel', '15');
    expect(sqlDriver.readStoredRecords('settings')).toMatchObject([{ areMarksHidden: true }]);
  });

  test('offers to add students to an empty class', async () => {
    await renderApp({ classes: [buildClassRecords({ students: [] })] });
    await openClass();

    await press('Class actions');
    await press('Read back grades');

    expect(await screen.findByText(/one name and one mark at a time/)).toBeOnTheScreen();
  });
});
