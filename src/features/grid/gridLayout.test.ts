import { computeGridLayout, truncateLongWords } from './gridLayout';

describe('computeGridLayout', () => {
  it.each([1, 1.2, 2])('fits a whole column on a 320-point phone at font scale %d', (fontScale) => {
    const { columnWidth, scrollingWidth } = computeGridLayout(320, fontScale, 60);

    expect(columnWidth).toBeLessThanOrEqual(scrollingWidth);
  });

  it('stretches a few columns to fill the width', () => {
    const { columnWidth, scrollingWidth } = computeGridLayout(800, 1, 2);

    expect(columnWidth * 2).toBe(scrollingWidth);
  });
});

describe('truncateLongWords', () => {
  it('truncates only the words that exceed the line length', () => {
    expect(truncateLongWords('Photosynthesis quiz', 11)).toBe('Photosynt… quiz');
  });
});
