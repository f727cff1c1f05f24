/** In pixels. */
export interface ImageSize {
  width: number;
  height: number;
}

/** The origin is the top left corner of the image. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A rectangle in fractions (0 to 1) of the whole upright page, header included. */
export type PageRegion = Rectangle;

/** Clockwise. */
export type QuarterTurns = 0 | 1 | 2 | 3;

/** Four bytes per pixel, rows from top to bottom, without padding between rows. */
export interface RawImage extends ImageSize {
  data: Uint8Array;
  /** The byte order of a pixel, where A is alpha and X is unused. */
  pixelFormat: 'RGBA' | 'BGRA' | 'ARGB' | 'ABGR' | 'RGBX' | 'BGRX' | 'XRGB' | 'XBGR';
}

export interface RecognizedWord {
  text: string;
  /** In pixels. */
  box: Rectangle;
}

export interface PageWord {
  text: string;
  region: PageRegion;
}

/** An upright page image and its words. It is plain data and holds no pixels. */
export interface AnalyzedPage extends ImageSize {
  fileName: string;
  /** In reading order. */
  words: PageWord[];
}
