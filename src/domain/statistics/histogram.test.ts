import fc from 'fast-check';

import { buildStudent } from '@test/recordBuilders';

import { computeHistogram } from './histogram';

function computeBins(percentages) {
  return computeHistogram(percentages.map((percent) => ({ student: buildStudent(), percent })));
}

function countMembers(percentages) {
  return computeBins(percentages).map(({ members }) => members.length);
}

test('includes 100 in the top bin', () => {
  expect(countMembers([90, 100])).toEqual([0, 0, 0, 0, 0, 2]);
});

test('assigns a boundary value to the higher bin', () => {
  expect(countMembers([59.9, 60])).toEqual([0, 1, 1, 0, 0, 0]);
});

test('subdivides the lower half when the median is below 50', () => {
  expect(countMembers([5, 25, 35, 45, 80])).toEqual([1, 1, 1, 1, 0, 1]);
});

test('assigns each percentage to the one bin whose range contains it', () => {
  const percentArbitrary = fc.integer({ min: 0, max: 1000 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.array(percentArbitrary), (percentages) => {
      for (const { minimumPct, maximumPct, members } of computeBins(percentages)) {
        expect(members.map(({ percent }) => percent)).toEqual(
          percentages.filter((percent) => percent >= minimumPct && percent <= maximumPct),
        );
      }
    }),
  );
});
