import { decode, encode } from 'jpeg-js';

import { createNameIndex } from '@/domain/privacy/createNameIndex';

import { createOutboundImage } from './createOutboundImage';

const PAGE = { fileName: 'page.jpg', width: 10, height: 20, words: [] };
const OPTIONS = { nameIndex: createNameIndex([]), headerHeightRatio: 0.25, manualRegions: [] };

function buildPorts(overrides) {
  const image = { width: 10, height: 20, data: new Uint8Array(800), pixelFormat: 'RGBA' };
  return { imageProcessor: { decodeImage: async () => image, ...overrides } };
}

test('removes the metadata that an encoder adds', async () => {
  const metadata = { exifBuffer: Buffer.from('GPSLatitude'), comments: ['Room 12'] };
  const ports = buildPorts({ encodeJpeg: async (image) => encode({ ...image, ...metadata }).data });

  const jpeg = Buffer.from((await createOutboundImage(ports, PAGE, OPTIONS)).base64, 'base64');

  expect(jpeg.toString('latin1')).not.toMatch(/Exif|GPSLatitude|Room 12/);
  expect(decode(jpeg)).toMatchObject({ width: 10, height: 15 });
});

test('rejects pixels of another size than the analyzed page', async () => {
  const rotatedPage = { ...PAGE, width: 20, height: 10 };

  await expect(createOutboundImage(buildPorts(), rotatedPage, OPTIONS)).rejects.toThrow(
    'Decoded 10×20 pixels, but analyzed 20×10.',
  );
});

test('rejects encoder output that is not a JPEG', async () => {
  const ports = buildPorts({ encodeJpeg: async () => new Uint8Array(8) });

  await expect(createOutboundImage(ports, PAGE, OPTIONS)).rejects.toThrow('Invalid JPEG');
});
