import { assertValidRectangle } from './regions';
import type { PageRegion, RawImage } from './types';

const BYTES_PER_PIXEL = 4;

/** Padded rows or another pixel size would shift every rectangle away from its name. */
function assertPackedPixels({ data, width, height }: RawImage): void {
  const expectedLength = width * height * BYTES_PER_PIXEL;
  if (data.length !== expectedLength) {
    throw new RangeError(
      `Expected ${expectedLength} bytes for ${width}×${height} pixels, received ${data.length}.`,
    );
  }
}

function createBlackRow({ width, pixelFormat }: RawImage): Uint8Array {
  const row = new Uint8Array(width * BYTES_PER_PIXEL);
  const alphaOffset = pixelFormat.search(/[AX]/);
  for (let offset = alphaOffset; offset < row.length; offset += BYTES_PER_PIXEL) row[offset] = 255;
  return row;
}

/** Fills every pixel that one of `regions` touches with opaque black. Mutates `image.data`. */
export function redactRegions(image: RawImage, regions: PageRegion[]): void {
  assertPackedPixels(image);
  const blackRow = createBlackRow(image);
  for (const region of regions) {
    assertValidRectangle(region);
    const left = Math.max(0, Math.floor(region.x * image.width));
    const right = Math.min(image.width, Math.ceil((region.x + region.width) * image.width));
    const top = Math.max(0, Math.floor(region.y * image.height));
    const bottom = Math.min(image.height, Math.ceil((region.y + region.height) * image.height));
    if (right <= left) continue;

    const blackPixels = blackRow.subarray(0, (right - left) * BYTES_PER_PIXEL);
    for (let rowIndex = top; rowIndex < bottom; rowIndex += 1) {
      image.data.set(blackPixels, (rowIndex * image.width + left) * BYTES_PER_PIXEL);
    }
  }
}

/** Returns the rows below the header. The result shares its memory with `image`. */
export function cropHeader(image: RawImage, headerHeightRatio: number): RawImage {
  assertPackedPixels(image);
  const headerRowCount = Math.ceil(image.height * headerHeightRatio);
  if (!(headerRowCount > 0 && headerRowCount < image.height)) {
    throw new RangeError(
      `headerHeightRatio must leave a header and a body, received ${headerHeightRatio}.`,
    );
  }
  return {
    ...image,
    height: image.height - headerRowCount,
    data: image.data.subarray(headerRowCount * image.width * BYTES_PER_PIXEL),
  };
}
