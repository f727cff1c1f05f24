import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildClassRecords } from './recordBuilders';
import { renderApp } from './renderApp';
import type { TestSqlDriver } from './TestSqlDriver';
import { press, pressKeys } from './userActions';

/** Opens the marking queue from the Mark tab. */
export async function openQueue(title = 'Photosynthesis quiz') {
  await press('Mark', 'tab');
  await pressKeys(new RegExp(`^(Start|Continue) marking ${title}`));
  await screen.findByLabelText('Marking options');
}

export async function longPressCard() {
  await act(async () => fireEvent(screen.getByTestId('paper-card'), 'longPress'));
}

/** Launches the app with one class and opens its queue. Returns the services. */
export async function renderQueue(records = buildClassRecords(), settings = {}) {
  const services = await renderApp({ classes: [records], settings });
  await openQueue();
  return services;
}

/** Returns the queries for the current card. */
export function getCard() {
  return within(screen.getByTestId('paper-card'));
}

/** Reads the stored score of each student id. */
export function readScores(sqlDriver: TestSqlDriver) {
  const marks = sqlDriver.readStoredRecords('marks');
  return Object.fromEntries(marks.map((mark) => [mark.studentId, mark.rawScore]));
}

export function expectScores(sqlDriver: TestSqlDriver, expectedScores: object) {
  return waitFor(() => expect(readScores(sqlDriver)).toEqual(expectedScores));
}
