import { describeDeletion } from './describeDeletion';

test.each([
  [{ markCount: 0, commentCount: 0, pageCount: 0 }, 'the student and 0 marks'],
  [
    { markCount: 1, commentCount: 2, pageCount: 3 },
    'the student, 1 mark, 2 report comments and 3 scanned pages',
  ],
])('describes %j', (counts, expectedText) => {
  expect(describeDeletion(['the student'], counts)).toBe(expectedText);
});
