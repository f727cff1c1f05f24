import { DEFAULT_SETTINGS } from '@/domain/entities/settings';

import { describeReplacement } from './describeReplacement';

const PRIVATE_SETTINGS = { ...DEFAULT_SETTINGS, isAppLockEnabled: true, isAiEnabled: false };

test('states the count of classes', () => {
  expect(describeReplacement(2, DEFAULT_SETTINGS, DEFAULT_SETTINGS)).toContain('the 2 classes');
});

test.each(['App lock will be switched off.', 'AI assistance will be switched on.'])(
  'warns "%s"',
  (expectedWarning) => {
    expect(describeReplacement(0, PRIVATE_SETTINGS, DEFAULT_SETTINGS)).toContain(expectedWarning);
  },
);

test('gives no warning if the backup has the same privacy settings', () => {
  expect(describeReplacement(0, PRIVATE_SETTINGS, PRIVATE_SETTINGS)).not.toContain('switched');
});
