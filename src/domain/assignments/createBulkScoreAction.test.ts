import type { Mark } from '@/domain/entities/mark';
import { buildAssignment, buildMark, buildStudent } from '@test/recordBuilders';

import { createBulkScoreAction } from './createBulkScoreAction';

function countEdits(marks: Mark[], student = buildStudent()) {
  return createBulkScoreAction({ assignment: buildAssignment(), students: [student], marks }, 18)
    .edits.length;
}

test('fills a student with no mark', () => {
  expect(countEdits([])).toBe(1);
});

test('fills a late paper with no score', () => {
  expect(countEdits([buildMark({ status: 'late', daysLate: 2 })])).toBe(1);
});

test('skips a score of 0', () => {
  expect(countEdits([buildMark({ rawScore: 0 })])).toBe(0);
});

test.each(['missing', 'excused', 'incomplete'] as const)('skips %s work', (status) => {
  expect(countEdits([buildMark({ status })])).toBe(0);
});

test('skips an archived student', () => {
  expect(countEdits([], buildStudent({ archived: true }))).toBe(0);
});
