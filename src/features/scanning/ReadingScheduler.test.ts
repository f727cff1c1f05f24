import { createNameIndex } from '@/domain/privacy/createNameIndex';
import { buildScanPage } from '@test/imaging/scanBuilders';
import { buildAssignment, buildStudent } from '@test/recordBuilders';

import { ReadingScheduler } from './ReadingScheduler';
import { createJpegImageProcessor } from '../../../dev/imaging/createJpegImageProcessor';

function buildPapers(...pageCounts) {
  return pageCounts.map((pageCount, index) => ({
    id: `paper${index}`,
    student: buildStudent(),
    pages: Array.from({ length: pageCount }, (_, pageIndex) => buildScanPage(pageIndex)),
  }));
}

async function decodeBlankImage() {
  return { width: 60, height: 80, pixelFormat: 'RGBA', data: new Uint8Array(60 * 80 * 4) };
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Each request stays pending until the test calls its entry of `resolvers`. */
async function startScheduler(papers, decodeImage = decodeBlankImage) {
  const resolvers = [];
  const scheduler = new ReadingScheduler({
    imageProcessor: { ...createJpegImageProcessor(undefined), decodeImage },
    assignment: buildAssignment(),
    nameIndex: createNameIndex([]),
    requestReading: () => new Promise((resolve) => resolvers.push(resolve)),
  });
  scheduler.enqueuePapers(papers);
  await flushPromises();
  return { scheduler, resolvers };
}

test('at most four pages are in flight', async () => {
  const { resolvers } = await startScheduler(buildPapers(1, 3, 1));

  expect(resolvers).toHaveLength(2);
});

test('a slow reply stays with its own paper', async () => {
  const { scheduler, resolvers } = await startScheduler(buildPapers(1, 1));

  resolvers[1]({ ok: true, value: { suggestedScore: 2 } });
  await flushPromises();
  resolvers[0]({ ok: true, value: { suggestedScore: 1 } });
  await flushPromises();

  expect(scheduler.states$.value).toMatchObject({
    paper0: { reading: { suggestedScore: 1 } },
    paper1: { reading: { suggestedScore: 2 } },
  });
});

test('nothing is sent if one page of a paper cannot be redacted', async () => {
  const decodeImage = jest.fn(decodeBlankImage).mockRejectedValueOnce(new Error('Out of memory.'));

  const { scheduler, resolvers } = await startScheduler(buildPapers(2), decodeImage);

  expect(resolvers).toEqual([]);
  expect(scheduler.states$.value.paper0).toEqual({ status: 'failed', failure: 'redactionFailed' });
});

test('a paper in flight is not sent twice', async () => {
  const papers = buildPapers(1);
  const { scheduler, resolvers } = await startScheduler(papers);

  scheduler.enqueuePapers(papers);
  await flushPromises();

  expect(resolvers).toHaveLength(1);
});

test('a dequeued paper is never sent', async () => {
  const papers = buildPapers(4, 1);
  const { scheduler, resolvers } = await startScheduler(papers);

  scheduler.dequeuePapers(papers);
  resolvers[0]({ ok: false, failure: 'cancelled' });
  await flushPromises();

  expect(resolvers).toHaveLength(1);
});
