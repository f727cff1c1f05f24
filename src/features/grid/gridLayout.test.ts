import { computeGridLayout } from './gridLayout';

describe('computeGridLayout', () => {
  it.each([1, 1.2, 2])('fits a whole column on a 320-point phone at font scale %d', (fontScale) => {
    const { columnWidth, scrollingWidth } = computeGridLayout(320, fontScale, 60);

    expect(columnWidth).toBeLessThanOrEqual(scrollingWidth);
  });

  it.each([
    [6, 'a landscape tablet', 748],
    [4, 'a portrait tablet', 468],
    [3, 'a phone', 390],
  ])('fits %d columns on %s', (expectedCount, _device, width) => {
    const { columnWidth, scrollingWidth } = computeGridLayout(width, 1, 60);

    expect(scrollingWidth / columnWidth).toBeCloseTo(expectedCount, 0);
  });

  it('stretches a few columns to fill the width', () => {
    const { columnWidth, scrollingWidth } = computeGridLayout(800, 1, 2);

    expect(columnWidth * 2).toBe(scrollingWidth);
  });
});
