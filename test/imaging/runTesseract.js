// A child process that answers each JPEG message with its words, until its parent disconnects.
const { code, gzip, langPath } = require('@tesseract.js-data/eng');
const { createWorker, OEM } = require('tesseract.js');

const workerPromise = createWorker(code, OEM.LSTM_ONLY, { langPath, gzip, cacheMethod: 'none' });

async function sendWords(jpeg) {
  const worker = await workerPromise;
  const { data } = await worker.recognize(jpeg, {}, { blocks: true });
  const words = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      box: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 },
    }));
  process.send(words);
}

process.on('message', sendWords);
process.on('disconnect', () => process.exit());
