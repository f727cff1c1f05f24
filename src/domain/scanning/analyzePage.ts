import { readJpegSize } from './jpegSegments';
import type { ImagingPorts } from './ports';
import { normalizeRectangle } from './regions';
import type { AnalyzedPage, QuarterTurns } from './types';

const MAX_PAGE_DIMENSION = 1600;

/** Marks the files that `analyzePage` wrote, which need no second conversion. */
const UPRIGHT_PREFIX = 'upright-';

async function recognizePage(ports: ImagingPorts, fileName: string): Promise<AnalyzedPage> {
  const size = readJpegSize(await ports.pageImageStore.readImage(fileName));
  const words = await ports.textRecognizer.recognizeWords(fileName);
  return {
    fileName,
    ...size,
    words: words.map(({ text, box }) => ({ text, region: normalizeRectangle(box, size) })),
  };
}

/**
 * Recognizes the words of a stored image. A camera capture, or any image with `quarterTurns`
 * above 0, is first copied to a new upright file of at most 1600 px.
 *
 * The source is never modified or deleted. If the result has another `fileName`, update the
 * record that refers to the source, then delete the source.
 */
export async function analyzePage(
  ports: ImagingPorts,
  sourceFileName: string,
  quarterTurns: QuarterTurns = 0,
): Promise<AnalyzedPage> {
  if (quarterTurns === 0 && sourceFileName.startsWith(UPRIGHT_PREFIX)) {
    return recognizePage(ports, sourceFileName);
  }

  const { imageProcessor, pageImageStore } = ports;
  const jpeg = await imageProcessor.createUprightJpeg(sourceFileName, {
    quarterTurns,
    maxDimension: MAX_PAGE_DIMENSION,
  });
  const fileName = UPRIGHT_PREFIX + pageImageStore.createFileName();
  try {
    await pageImageStore.writeImage(fileName, jpeg);
    return await recognizePage(ports, fileName);
  } catch (error) {
    await pageImageStore.deleteImages([fileName]);
    throw error;
  }
}
