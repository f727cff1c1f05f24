import { readFileSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import SqliteDatabase from 'better-sqlite3';

import { createTestServices } from '@test/createTestServices';
import { buildClassRecords } from '@test/recordBuilders';
import { launchApp, renderApp } from '@test/renderApp';
import { press } from '@test/userActions';

test('a corrupt database shows the recovery screen and is left as it was', async () => {
  const services = createTestServices();
  const corruptContents = 'not a database'.repeat(100);
  writeFileSync(services.sqlDriver.databasePath, corruptContents);

  launchApp(services);

  await screen.findByText('Could not open your gradebook');
  expect(readFileSync(services.sqlDriver.databasePath, 'utf8')).toBe(corruptContents);
});

test('a database from a newer version asks for an update', async () => {
  const services = createTestServices();
  new SqliteDatabase(services.sqlDriver.databasePath).exec('PRAGMA user_version = 999').close();

  launchApp(services);

  expect(await screen.findByText('Update the app to continue')).toBeOnTheScreen();
});

test('Try again opens the database once the fault has gone', async () => {
  const services = createTestServices();
  const restoreWrites = services.sqlDriver.failWrites();
  launchApp(services);
  await screen.findByText('Could not open your gradebook');
  restoreWrites();

  await press('Try again');

  expect(await screen.findByText('Add your first class')).toBeOnTheScreen();
});

test('Restart after a rendering error returns to the same data', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp({ classes: [buildClassRecords()] });
  const { locale } = services;
  services.locale = null;
  await press('Settings', 'tab');
  await screen.findByText('Something went wrong');
  services.locale = locale;

  await press('Restart');

  expect(await screen.findByText('10B Biology')).toBeOnTheScreen();
  consoleError.mockRestore();
});
