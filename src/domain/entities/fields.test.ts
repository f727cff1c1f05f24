import { aiResultSchema } from './aiResult';
import { scanPageSchema } from './scanPage';

const INVALID_FILE_NAMES = ['', '../gradebook.jpg', 'pages/1.jpg', 'page.png'];

test('a scan page accepts the name of an upright image', () => {
  const fileName = 'upright-0b9d6c1e-52f4-4c0a-9a55-7f0e6d3c2b1a.jpg';

  expect(scanPageSchema.shape.imageFileName.parse(fileName)).toBe(fileName);
});

test.each(INVALID_FILE_NAMES)('a scan page rejects the image file name %j', (fileName) => {
  expect(scanPageSchema.shape.imageFileName.safeParse(fileName).success).toBe(false);
});

test.each(INVALID_FILE_NAMES)('an AI result rejects the image file name %j', (fileName) => {
  expect(aiResultSchema.shape.imageFileNames.safeParse([fileName]).success).toBe(false);
});
