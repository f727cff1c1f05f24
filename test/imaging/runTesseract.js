// Reads a JPEG from stdin and writes its words to stdout as JSON.
const { buffer } = require('node:stream/consumers');

const { code, gzip, langPath } = require('@tesseract.js-data/eng');
const { createWorker, OEM } = require('tesseract.js');

async function printWords() {
  const jpeg = await buffer(process.stdin);
  const worker = await createWorker(code, OEM.LSTM_ONLY, { langPath, gzip, cacheMethod: 'none' });
  try {
    const { data } = await worker.recognize(jpeg, {}, { blocks: true });
    const words = (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((line) => line.words)
      .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
        text,
        box: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 },
      }));
    process.stdout.write(JSON.stringify(words));
  } finally {
    await worker.terminate();
  }
}

printWords();
