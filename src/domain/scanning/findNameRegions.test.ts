import { createNameIndex } from '@/domain/privacy/createNameIndex';

import { findNameRegions } from './findNameRegions';
import { getBodyRegions } from './pageHeader';

const nameIndex = createNameIndex(['Amara Okafor', 'Finn Walter', 'Zoë Lee', '王小明']);

function buildLine(text, y) {
  return text.split(' ').map((word, index) => ({
    text: word,
    region: { x: 0.1 + index * 0.11, y, width: 0.1, height: 0.04 },
  }));
}

function findRegions(words) {
  return findNameRegions({ fileName: 'a.jpg', width: 1000, height: 1000, words }, nameIndex);
}

function findRedactedText(text) {
  const words = buildLine(text, 0.5);
  const regions = findRegions(words);
  return words
    .filter(({ region }) =>
      regions.some(({ x, width }) => x <= region.x && x + width >= region.x + region.width),
    )
    .map((word) => word.text)
    .join(' ');
}

test.each([
  ['a name part', 'I asked amara today', 'amara'],
  ['a possessive with punctuation', 'in (Zoe’s) book', '(Zoe’s)'],
  ['a misread letter', 'with Okator today', 'Okator'],
  ['a digit read for a letter', 'with 0kafor today', '0kafor'],
  ['a name split in two', 'with Oka for today', 'Oka for'],
  ['a name in a script without spaces', 'a 我和小明 b', '我和小明'],
])('finds %s', (_, text, expected) => {
  expect(findRedactedText(text)).toBe(expected);
});

test('keeps ordinary words that resemble a name', () => {
  expect(findRedactedText('See how we find 100 ml water')).toBe('');
});

test('pads a region by a quarter of the text height', () => {
  const [region] = findRegions(buildLine('Finn', 0.5));

  expect(region).toEqual({
    x: expect.closeTo(0.09),
    y: expect.closeTo(0.49),
    width: expect.closeTo(0.12),
    height: expect.closeTo(0.06),
  });
});

test('merges a full name into one region', () => {
  expect(findRegions(buildLine('with Amara Okafor', 0.5))).toHaveLength(1);
});

test('keeps the lines of a wrapped name separate', () => {
  expect(findRegions([...buildLine('with Amara', 0.5), ...buildLine('Okafor', 0.56)])).toHaveLength(
    2,
  );
});

test('the body omits a name that is wholly in the header', () => {
  expect(getBodyRegions(findRegions(buildLine('Amara Okafor', 0.05)), 0.15)).toEqual([]);
});

test('the body includes a name that straddles the header line', () => {
  expect(getBodyRegions(findRegions(buildLine('Amara Okafor', 0.12)), 0.15)).toHaveLength(1);
});
