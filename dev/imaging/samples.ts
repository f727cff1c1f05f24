import { fromBase64 } from '@exodus/bytes/base64.js';

import { readJpegSize, splitJpegSegments } from '@/domain/scanning/jpegSegments';
import type { RecognizedWord } from '@/domain/scanning/types';
import type { PageImageStore, TextRecognizer } from '@/services/imaging';

import { JPEG_URI_PREFIX } from './createDataUriImageStore';
import { QUARTER_TURN_COMMENT } from './createJpegImageProcessor';
import samplePages from './samplePages.json';

const COMMENT_MARKER = 0xfe;
const SAMPLE_COMMENT_PREFIX = 'sample-page:';

/** `sampleIndex` wraps around after the last sample. */
function getSample(sampleIndex: number): { base64: string; words: RecognizedWord[] } {
  const sample = samplePages[sampleIndex % samplePages.length];
  if (!sample) throw new RangeError(`Invalid sampleIndex: ${sampleIndex}.`);
  return sample;
}

export function getSampleUri(sampleIndex: number): string {
  return JPEG_URI_PREFIX + getSample(sampleIndex).base64;
}

/** Stores a sample as a camera would, with a JPEG comment that identifies it to the recognizer. */
export async function saveSamplePage(store: PageImageStore, sampleIndex: number): Promise<string> {
  const jpeg = fromBase64(getSample(sampleIndex).base64);
  const comment = new TextEncoder().encode(`${SAMPLE_COMMENT_PREFIX}${sampleIndex}`);
  const commentSegment = [0xff, COMMENT_MARKER, 0, comment.length + 2, ...comment];
  const fileName = store.createFileName();
  await store.writeImage(
    fileName,
    new Uint8Array([...jpeg.subarray(0, 2), ...commentSegment, ...jpeg.subarray(2)]),
  );
  return fileName;
}

function readComments(jpeg: Uint8Array): string[] {
  return splitJpegSegments(jpeg)
    .filter(({ marker }) => marker === COMMENT_MARKER)
    .map(({ bytes }) => String.fromCharCode(...bytes.subarray(4)));
}

function getRotatedWords(sampleIndex: number, turnCount: number): RecognizedWord[] {
  const sample = getSample(sampleIndex);
  let { width, height } = readJpegSize(fromBase64(sample.base64));
  let { words } = sample;
  for (let turnIndex = 0; turnIndex < turnCount; turnIndex += 1) {
    words = words.map(({ text, box }) => ({
      text,
      box: { x: height - box.y - box.height, y: box.x, width: box.height, height: box.width },
    }));
    [width, height] = [height, width];
  }
  return words;
}

/** Returns the word boxes that were measured when a sample was generated. It reads no pixels. */
export function createSampleRecognizer(store: PageImageStore): TextRecognizer {
  return {
    async recognizeWords(fileName) {
      const comments = readComments(await store.readImage(fileName));
      const sampleComment = comments.find((comment) => comment.startsWith(SAMPLE_COMMENT_PREFIX));
      if (!sampleComment) throw new Error(`Page image "${fileName}" is not a sample page.`);
      return getRotatedWords(
        Number(sampleComment.slice(SAMPLE_COMMENT_PREFIX.length)),
        comments.filter((comment) => comment === QUARTER_TURN_COMMENT).length,
      );
    },
  };
}
