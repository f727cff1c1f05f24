import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';

import { buildClassRecords } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { press } from '@test/userActions';

const appStateListeners = new Set<(appState: string) => void>();

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function changeAppState(appState) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

async function renderWithLock(isAppLockEnabled, authenticationResult) {
  const deviceSecurity = {
    authenticate: jest.fn().mockResolvedValue(authenticationResult),
    setAppSwitcherCovered: jest.fn().mockResolvedValue(undefined),
  };
  await renderApp({
    classes: [buildClassRecords()],
    settings: { isAppLockEnabled },
    services: { deviceSecurity },
  });
  return deviceSecurity;
}

async function switchLockOn() {
  await press('Settings', 'tab');
  await press('Lock and hide');
  await act(async () => fireEvent(screen.getByLabelText('App lock'), 'valueChange', true));
}

test('a failed authentication keeps the classes covered', async () => {
  await renderWithLock(true, 'failure');

  await screen.findByText('10B Biology', { includeHiddenElements: true });

  expect(screen.queryByText('10B Biology')).toBeNull();
});

test('Unlock shows the classes after a successful authentication', async () => {
  const { authenticate } = await renderWithLock(true, 'failure');
  authenticate.mockResolvedValue('success');

  await press('Unlock');

  expect(await screen.findByText('10B Biology')).toBeOnTheScreen();
});

test('a device without a passcode is not locked out', async () => {
  await renderWithLock(true, 'unavailable');

  expect(await screen.findByText('10B Biology')).toBeOnTheScreen();
});

test('going to the background locks the app', async () => {
  await renderWithLock(true, 'success');
  await screen.findByText('10B Biology');

  await changeAppState('background');

  expect(screen.getByText('Gradebook is locked')).toBeOnTheScreen();
});

test('the back button leaves a locked app, on Android only', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await renderWithLock(true, 'success');
  await screen.findByText('10B Biology');
  await changeAppState('background');

  // The newest listener receives the event first.
  const [, listener] = addListener.mock.lastCall;
  listener(undefined);

  expect(exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('switching the lock on covers the app switcher', async () => {
  const { setAppSwitcherCovered } = await renderWithLock(false, 'success');

  await switchLockOn();

  await waitFor(() => expect(setAppSwitcherCovered).toHaveBeenLastCalledWith(true));
});

test('the lock cannot be switched on without a passcode', async () => {
  await renderWithLock(false, 'unavailable');

  await switchLockOn();

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
});
