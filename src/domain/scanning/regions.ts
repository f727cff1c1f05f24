import type { ImageSize, PageRegion, Rectangle } from './types';

type PagePoint = Pick<PageRegion, 'x' | 'y'>;

export function assertValidRectangle(rectangle: Rectangle): void {
  const { x, y, width, height } = rectangle;
  if (![x, y, width, height].every(Number.isFinite) || width < 0 || height < 0) {
    throw new RangeError(`Invalid rectangle: x=${x}, y=${y}, width=${width}, height=${height}.`);
  }
}

/** Converts a rectangle in pixels to fractions of `size`. */
export function normalizeRectangle(rectangle: Rectangle, size: ImageSize): PageRegion {
  assertValidRectangle(rectangle);
  return {
    x: rectangle.x / size.width,
    y: rectangle.y / size.height,
    width: rectangle.width / size.width,
    height: rectangle.height / size.height,
  };
}

/** Returns the smallest region that contains both arguments. */
export function mergeRegions(first: PageRegion, second: PageRegion): PageRegion {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

/** Grows `region` on each side by `paddingRatio` times its shorter side, within the page. */
export function padRegion(region: PageRegion, size: ImageSize, paddingRatio: number): PageRegion {
  const padding = paddingRatio * Math.min(region.width * size.width, region.height * size.height);
  const x = Math.max(0, region.x - padding / size.width);
  const y = Math.max(0, region.y - padding / size.height);
  return {
    x,
    y,
    width: Math.max(0, Math.min(1, region.x + region.width + padding / size.width) - x),
    height: Math.max(0, Math.min(1, region.y + region.height + padding / size.height) - y),
  };
}

/** Returns the position of `region` after the page turns clockwise by a quarter. */
export function rotateRegion({ x, y, width, height }: PageRegion): PageRegion {
  return { x: 1 - y - height, y: x, width: height, height: width };
}

/** Returns the region between two opposite corners, limited to the page. */
export function createRegionFromCorners(first: PagePoint, second: PagePoint): PageRegion {
  const createPointRegion = ({ x, y }: PagePoint): PageRegion => ({
    x: Math.min(Math.max(x, 0), 1),
    y: Math.min(Math.max(y, 0), 1),
    width: 0,
    height: 0,
  });
  return mergeRegions(createPointRegion(first), createPointRegion(second));
}
