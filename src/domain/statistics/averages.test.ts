import { computeAverage, computeMedian } from './averages';

test('an average of exactly half a tenth rounds up', () => {
  // In floating point, (60.3 + 60.4) / 2 is 60.349999999999994.
  expect(computeAverage([60.3, 60.4])).toBe(60.4);
});

test('an average is rounded to one decimal', () => {
  expect(computeAverage([100, 50, 50])).toBe(66.7);
});

test('the median of an odd count is the middle value in numeric order', () => {
  expect(computeMedian([100, 9, 80])).toBe(80);
});

test('the median of an even count is the mean of the two middle values', () => {
  expect(computeMedian([100, 60.4, 0, 60.3])).toBe(60.4);
});

test.each([computeAverage, computeMedian])('%p returns null for no values', (computeStatistic) => {
  expect(computeStatistic([])).toBeNull();
});
