import type { ImageSize } from './types';

interface JpegSegment {
  marker: number;
  /** The whole segment, from its 0xFF prefix. The scan segment extends to the end of the file. */
  bytes: Uint8Array;
}

const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const APP1 = 0xe1;
/** Adobe's segment holds only the colour transform, which a decoder needs. */
const APP14 = 0xee;

function readUint16(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint16(offset);
}

export function splitJpegSegments(jpeg: Uint8Array): JpegSegment[] {
  if (jpeg[0] !== 0xff || jpeg[1] !== START_OF_IMAGE) {
    throw new Error('Invalid JPEG: the start-of-image marker is missing.');
  }
  const segments: JpegSegment[] = [{ marker: START_OF_IMAGE, bytes: jpeg.subarray(0, 2) }];
  let offset = 2;
  while (offset + 4 <= jpeg.length && jpeg[offset] === 0xff) {
    const marker = readUint16(jpeg, offset) & 0xff;
    if (marker === START_OF_SCAN) return [...segments, { marker, bytes: jpeg.subarray(offset) }];
    const end = offset + 2 + readUint16(jpeg, offset + 2);
    segments.push({ marker, bytes: jpeg.subarray(offset, end) });
    offset = end;
  }
  throw new Error(`Invalid JPEG: expected a segment at offset ${offset}.`);
}

/** Reads the pixel dimensions without decoding the image. */
export function readJpegSize(jpeg: Uint8Array): ImageSize {
  const frame = splitJpegSegments(jpeg).find(({ marker }) =>
    START_OF_FRAME_MARKERS.includes(marker),
  );
  if (!frame) throw new Error('Invalid JPEG: the start-of-frame segment is missing.');
  return { width: readUint16(frame.bytes, 7), height: readUint16(frame.bytes, 5) };
}

/** Removes the EXIF, XMP, IPTC and comment segments, which can hold a location or a thumbnail. */
export function removeJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const segments = splitJpegSegments(jpeg).filter(
    ({ marker }) => marker < APP1 || marker === APP14,
  );
  const output = new Uint8Array(segments.reduce((length, { bytes }) => length + bytes.length, 0));
  let offset = 0;
  for (const { bytes } of segments) {
    output.set(bytes, offset);
    offset += bytes.length;
  }
  return output;
}
