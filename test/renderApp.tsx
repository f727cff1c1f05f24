import { act, cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';
import type { ChangeSet } from '@/database/collections';
import { updateSettings } from '@/database/commands/settingsCommands';
import { openDatabase } from '@/database/openDatabase';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { Settings } from '@/domain/entities/settings';
import type { Services } from '@/services/types';

import { createTestServices, type TestServices } from './createTestServices';
import { seedClass } from './databaseServices';

const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

interface RenderOptions {
  classes?: ClassRecords[];
  settings?: Partial<Settings>;
  /** Other records to store before launch. */
  changes?: ChangeSet;
  services?: Partial<Services>;
  device?: keyof typeof WINDOW_SIZES;
}

let launchedServices: TestServices | undefined;

export function setWindowSize(device: keyof typeof WINDOW_SIZES) {
  const size = { ...WINDOW_SIZES[device], scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Renders the app on whatever `services.sqlDriver` holds, without waiting for a screen. */
export function launchApp(services: TestServices) {
  launchedServices = services;
  render(<App services={services} />);
}

/** The tab navigator updates its state 32 ms after mounting, and after each change of tab. */
export function waitForTabTransition() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 40)));
}

export async function waitUntilLaunched() {
  await screen.findAllByText('Classes', { includeHiddenElements: true });
  await waitForTabTransition();
}

/** Seeds a new database and launches the whole app on it. Returns the services. */
export async function renderApp(options: RenderOptions = {}) {
  const { classes = [], settings, changes = {}, device = 'phone' } = options;
  const services = createTestServices(options.services);
  const database = await openDatabase(services);
  for (const records of classes) await seedClass(database, records);
  if (settings) await updateSettings(database, settings);
  await database.commands.run((commitChanges) => commitChanges(changes));
  await database.close();

  setWindowSize(device);
  launchApp(services);
  await waitUntilLaunched();
  return services;
}

async function closeApp() {
  await cleanupAsync();
  await waitFor(() => expect(launchedServices.sqlDriver.openConnectionCount).toBe(0));
}

/** Closes the app and its database, then launches it on the same files. */
export async function restartApp() {
  await closeApp();
  launchApp(launchedServices);
  await waitUntilLaunched();
}

afterEach(async () => {
  if (launchedServices === undefined) return;
  await closeApp();
  launchedServices.sqlDriver.deleteDirectory();
  launchedServices = undefined;
});
