import fc from 'fast-check';

import {
  applyEntryKey,
  EMPTY_ENTRY,
  getEntryScore,
  isValidScore,
  type EntryKey,
} from './scoreEntry';

function typeKeys(keys: EntryKey[], maxPoints = 20) {
  return keys.reduce((entry, key) => applyEntryKey(entry, key, maxPoints), EMPTY_ENTRY);
}

test.each<[EntryKey[], number | null]>([
  [[1, 5], 15],
  [[0], 0],
  [['half'], 0.5],
  [[7, 'half', 3], 7.5],
  [[1, 5, 'half', 'backspace'], 15],
  [[1, 5, 'backspace'], 1],
  [[2, 5], null],
  [[2, 0, 'half'], null],
])('the keys %j out of 20 give the score %p', (keys, expectedScore) => {
  expect(getEntryScore(typeKeys(keys))).toBe(expectedScore);
});

test('a rejected entry ignores further digits', () => {
  expect(typeKeys([2, 5, 5])).toEqual({ value: 25, isRejected: true });
});

test('Backspace clears a rejected entry whole', () => {
  expect(typeKeys([2, 5, 'backspace'])).toEqual(EMPTY_ENTRY);
});

test('no key sequence gives an invalid score', () => {
  const keyArbitrary = fc.constantFrom<EntryKey>(0, 1, 2, 5, 9, 'half', 'backspace');
  fc.assert(
    fc.property(fc.array(keyArbitrary), fc.integer({ min: 1, max: 2000 }), (keys, halfPoints) => {
      const score = getEntryScore(typeKeys(keys, halfPoints / 2));
      expect(score === null || isValidScore(score, halfPoints / 2)).toBe(true);
    }),
  );
});
