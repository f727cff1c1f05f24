import { toBase64 } from '@exodus/bytes/base64.js';

import type { NameIndex } from '@/domain/privacy/createNameIndex';

import { findNameRegions } from './findNameRegions';
import { removeJpegMetadata } from './jpegSegments';
import { cropHeader, redactRegions } from './pixels';
import type { ImagingPorts } from './ports';
import type { AnalyzedPage, ImageSize, PageRegion } from './types';

export interface RedactionOptions {
  nameIndex: NameIndex;
  headerHeightRatio: number;
  /** The regions that the teacher drew. */
  manualRegions: PageRegion[];
}

export interface OutboundImage extends ImageSize {
  /** A JPEG without metadata. */
  base64: string;
}

/**
 * Produces the only form of a page that may leave the device: without its header, and with the
 * recognized roster names and `manualRegions` redacted. Rejects if any step fails.
 */
export async function createOutboundImage(
  { imageProcessor }: Pick<ImagingPorts, 'imageProcessor'>,
  page: AnalyzedPage,
  { nameIndex, headerHeightRatio, manualRegions }: RedactionOptions,
): Promise<OutboundImage> {
  const image = await imageProcessor.decodeImage(page.fileName);
  if (image.width !== page.width || image.height !== page.height) {
    throw new Error(
      `Decoded ${image.width}×${image.height} pixels, but analyzed ${page.width}×${page.height}.`,
    );
  }

  redactRegions(image, [...findNameRegions(page, nameIndex), ...manualRegions]);
  const body = cropHeader(image, headerHeightRatio);
  const jpeg = removeJpegMetadata(await imageProcessor.encodeJpeg(body));
  return { base64: toBase64(jpeg), width: body.width, height: body.height };
}
