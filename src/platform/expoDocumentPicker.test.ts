import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { expoDocumentPicker } from './expoDocumentPicker';

const mockStoredUris = new Set<string>();

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    size: 10,
    bytes: async () => new Uint8Array(10),
    delete: () => mockStoredUris.delete(uri),
  })),
}));

const INBOX_URI = 'file:///private/var/mobile/App/tmp/app.teachergradebook-Inbox/roster.csv';
const CACHE_URI = 'file:///data/user/0/app.teachergradebook/cache/DocumentPicker/1.csv';
const ORIGINAL_URI = 'file:///private/var/mobile/Library/Mobile%20Documents/roster.csv';

/** `systemUri` is what the system's picker gives to the library. */
function mockPickedFile(platform, systemUri?) {
  Platform.OS = platform;
  mockStoredUris.clear();
  jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory }) => {
    if (systemUri) mockStoredUris.add(systemUri);
    if (copyToCacheDirectory) mockStoredUris.add(CACHE_URI);
    const uri = copyToCacheDirectory ? CACHE_URI : systemUri;
    return { canceled: false, assets: [{ uri, name: 'roster.csv', lastModified: 0 }] };
  });
}

test.each([
  ['iOS', 'ios', INBOX_URI],
  ['Android', 'android', undefined],
])('no copy of a picked file remains on %s', async (_name, platform, systemUri) => {
  mockPickedFile(platform, systemUri);

  await expoDocumentPicker.pickDocument(10);

  expect([...mockStoredUris]).toEqual([]);
});

test('no copy of an oversized file remains', async () => {
  mockPickedFile('ios', INBOX_URI);

  await expoDocumentPicker.pickDocument(9);

  expect([...mockStoredUris]).toEqual([]);
});

test("the user's original is never deleted", async () => {
  mockPickedFile('ios', ORIGINAL_URI);

  await expoDocumentPicker.pickDocument(10);

  expect([...mockStoredUris]).toEqual([ORIGINAL_URI]);
});
