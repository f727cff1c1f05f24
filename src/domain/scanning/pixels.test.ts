import { cropHeader, redactRegions } from './pixels';

function buildImage(width, height, pixelFormat = 'RGBA') {
  return { width, height, pixelFormat, data: new Uint8Array(width * height * 4).fill(200) };
}

function formatRows({ width, height, data }) {
  return Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => (data[(y * width + x) * 4] === 0 ? '#' : '.')).join(''),
  );
}

describe('redactRegions', () => {
  test('fills every pixel that a region touches', () => {
    const image = buildImage(4, 4);

    redactRegions(image, [{ x: 0.3, y: 0.3, width: 0.3, height: 0.1 }]);

    expect(formatRows(image)).toEqual(['....', '.##.', '....', '....']);
  });

  test('clips regions to the image', () => {
    const image = buildImage(4, 2);

    redactRegions(image, [
      { x: 0.75, y: -1, width: 2, height: 1.5 },
      { x: -2, y: 0, width: 1, height: 1 },
    ]);

    expect(formatRows(image)).toEqual(['...#', '....']);
  });

  test.each([
    ['BGRA', [0, 0, 0, 255]],
    ['ARGB', [255, 0, 0, 0]],
    ['RGBX', [0, 0, 0, 255]],
  ])('writes opaque black in %s', (pixelFormat, expected) => {
    const image = buildImage(1, 1, pixelFormat);

    redactRegions(image, [{ x: 0, y: 0, width: 1, height: 1 }]);

    expect(Array.from(image.data)).toEqual(expected);
  });

  test.each([NaN, -0.5])('rejects a region of width %s', (width) => {
    expect(() => redactRegions(buildImage(2, 2), [{ x: 0.5, y: 0, width, height: 1 }])).toThrow(
      'Invalid rectangle',
    );
  });

  test('rejects padded rows', () => {
    expect(() => redactRegions({ ...buildImage(4, 2), width: 3 }, [])).toThrow('Expected 24 bytes');
  });
});

describe('cropHeader', () => {
  test('removes every row that the header touches', () => {
    const image = buildImage(2, 4);
    image.data.fill(0, 0, 16);

    expect(formatRows(cropHeader(image, 0.3))).toEqual(['..', '..']);
  });

  test.each([0, 1, NaN])('rejects a headerHeightRatio of %s', (ratio) => {
    expect(() => cropHeader(buildImage(2, 4), ratio)).toThrow('headerHeightRatio');
  });
});
