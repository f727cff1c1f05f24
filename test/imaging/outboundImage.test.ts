import { createNameIndex } from '@/domain/privacy/createNameIndex';
import { analyzePage } from '@/domain/scanning/analyzePage';
import { createOutboundImage } from '@/domain/scanning/createOutboundImage';

import {
  createOcrImagingPorts,
  readFixturePage,
  recognizeJpegText,
  saveCapture,
} from './ocrImaging';

const ports = createOcrImagingPorts();
let page;

beforeAll(async () => {
  page = await analyzePage(ports, await saveCapture(ports.pageImageStore));
});

async function recognizeOutboundText(options) {
  const { base64 } = await createOutboundImage(ports, page, {
    nameIndex: createNameIndex(['Maya Patel', 'Ben Carter']),
    headerHeightRatio: 0.15,
    manualRegions: [],
    ...options,
  });
  return recognizeJpegText(Buffer.from(base64, 'base64'));
}

test('OCR finds both names in the original', async () => {
  expect(await recognizeJpegText(readFixturePage())).toMatch(/Maya Patel.*Ben Carter/);
});

test('OCR finds the answer but neither name in the outbound image', async () => {
  const text = await recognizeOutboundText();

  expect(text).toMatch(/glucose.*worked with.*bubbles/);
  expect(text).not.toMatch(/Maya|Patel|Ben|Carter/i);
});

test('the header is removed even when its name is not on the roster', async () => {
  const text = await recognizeOutboundText({ nameIndex: createNameIndex([]) });

  expect(text).toContain('Ben Carter');
  expect(text).not.toMatch(/Maya|Patel/i);
});

test('a name is redacted when the header line is above it', async () => {
  const text = await recognizeOutboundText({ headerHeightRatio: 0.03 });

  expect(text).toContain('Name');
  expect(text).not.toMatch(/Maya|Patel/i);
});

test('a region that the teacher drew is redacted', async () => {
  const { region } = page.words.find((word) => word.text === 'glucose');

  const text = await recognizeOutboundText({ manualRegions: [region] });

  expect(text).toContain('dioxide');
  expect(text).not.toContain('glucose');
});
