import { screen } from '@testing-library/react-native';

import { PAGE_READING } from '@test/backend/requestBuilders';
import { collectTextFields, startTestBackend } from '@test/backend/startTestBackend';
import { createTestConnectivity } from '@test/createTestConnectivity';
import {
  createOcrImagingPorts,
  readFixturePage,
  recognizeJpegText,
} from '@test/imaging/ocrImaging';
import {
  openBatchScan,
  openPageScan,
  pressLabel,
  takePhotos,
  waitUntilScanClosed,
} from '@test/imaging/scanActions';
import { createScriptedCamera, createScriptedImaging } from '@test/imaging/scriptedImaging';
import { buildAssignment, buildClassRecords, buildMark, buildStudents } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { enterScore, fillField, openAssignment, openClass, press } from '@test/userActions';

const ROSTER_NAMES = ['Maya Patel', 'Ben Carter', 'Chloé Lefèvre'];
const NAME_PART_PATTERN = /\b(Maya|Patel|Ben|Carter|Chlo[eé]|Lef[eè]vre)(?!\p{L})/iu;
const ANSWER_KEY = 'Glucose and oxygen. Compare with BEN CARTER’s answer, or chloe’s.';
const NAMED_TITLE = 'Ben Carter’s pond survey';

let backend;

afterEach(() => backend?.close());

function buildRosterClass(overrides = {}) {
  return buildClassRecords({
    students: buildStudents(ROSTER_NAMES),
    assignments: [buildAssignment({ answerKey: ANSWER_KEY })],
    ...overrides,
  });
}

function buildMarkedClass() {
  return buildRosterClass({
    assignments: [buildAssignment({ title: NAMED_TITLE })],
    marks: [buildMark({ rawScore: 15 })],
  });
}

function getSentText() {
  return backend.requests.flatMap(({ body }) => collectTextFields(body)).join('\n');
}

test('check 8: offline, Page scan needs a connection and offers manual entry', async () => {
  backend = await startTestBackend();
  const { camera } = await renderApp({
    classes: [buildRosterClass()],
    services: {
      ...createScriptedImaging([]),
      aiClient: backend.aiClient,
      connectivity: createTestConnectivity(false),
    },
  });

  await openPageScan();
  await screen.findByText('Needs a connection');
  await press('Enter the score myself');
  await enterScore(15);

  expect(await screen.findByLabelText('Undo Maya Patel')).toBeOnTheScreen();
  expect(camera.getPermissionStatus).not.toHaveBeenCalled();
});

test('check 9: Discard leaves the mark unchanged, and the request holds no name', async () => {
  backend = await startTestBackend();
  const ports = createOcrImagingPorts();
  const camera = createScriptedCamera(ports.pageImageStore, [readFixturePage()]);
  const marks = [buildMark({ status: 'late', daysLate: 2, feedback: 'See me.' })];
  const { sqlDriver } = await renderApp({
    classes: [buildRosterClass({ marks })],
    services: { ...ports, camera, aiClient: backend.aiClient },
  });
  await openPageScan();
  await takePhotos();
  await screen.findByText('Header removed, 1 name covered', {}, { timeout: 55_000 });
  await pressLabel('Read this page');

  await pressLabel('Discard');

  await waitUntilScanClosed();
  expect(sqlDriver.readStoredRecords('marks')).toEqual(marks);
  expect(sqlDriver.readStoredRecords('aiResults')).toEqual([]);
  expect(await ports.pageImageStore.listFileNames()).toEqual([]);

  expect(getSentText()).toContain('Glucose and oxygen');
  expect(getSentText()).not.toMatch(NAME_PART_PATTERN);

  const sentImageText = await recognizeJpegText(
    Buffer.from(backend.requests[0].body.image.data, 'base64'),
  );
  expect(await recognizeJpegText(readFixturePage())).toMatch(/Maya Patel.*Ben Carter/);
  expect(sentImageText).toMatch(/glucose.*worked with.*bubbles/);
  expect(sentImageText).not.toMatch(NAME_PART_PATTERN);
}, 120_000);

test('check 9: a feedback request holds no name', async () => {
  backend = await startTestBackend();
  await renderApp({ classes: [buildMarkedClass()], services: { aiClient: backend.aiClient } });
  await openAssignment(NAMED_TITLE);
  await press(/^Maya Patel/);
  await press('Details');
  await press('Draft with AI');

  await fillField('Tone sample', 'Lovely diagrams, Chloé! Ask ben for help.');
  await press('Write a draft');

  expect(await screen.findByLabelText('Feedback draft')).toHaveDisplayValue(/Maya/);
  expect(getSentText()).toContain('Lovely diagrams');
  expect(getSentText()).not.toMatch(NAME_PART_PATTERN);
});

test('check 9: a rubric request holds no name', async () => {
  backend = await startTestBackend();
  await renderApp({ classes: [buildRosterClass()], services: { aiClient: backend.aiClient } });
  await press('Settings', 'tab');
  await press('Rubrics');
  await press('Draft with AI');

  await fillField('Describe the work', 'An essay as clear as Maya’s, or LEFEVRE’s.');
  await press('Draft rubric');

  await screen.findByLabelText('Rubric title');
  expect(getSentText()).toContain('An essay as clear as');
  expect(getSentText()).not.toMatch(NAME_PART_PATTERN);
});

test('check 9: a report comment request holds no name', async () => {
  backend = await startTestBackend();
  await renderApp({ classes: [buildMarkedClass()], services: { aiClient: backend.aiClient } });
  await openClass();
  await press('Class actions');
  await press('Report comments');
  await press('Draft with AI');

  await press(/^Draft \d comment/);

  await screen.findByText(/^(\d) of \1 drafted/);
  expect(getSentText()).toContain('pond survey');
  expect(getSentText()).not.toMatch(NAME_PART_PATTERN);
});

// scanBatch.test.ts runs the same job with 40 pages, without the screens.
test('a stack with an unmatched page, a duplicate and a failed request is approved', async () => {
  // The first page has a given name alone, and the last student has two pages.
  const headers = ['Maya', 'Ben Carter', 'Chloé Lefèvre', 'Chloé Lefèvre'];
  const readPage = jest
    .fn()
    .mockResolvedValue(PAGE_READING)
    .mockResolvedValueOnce({ refused: true });
  backend = await startTestBackend({ model: { readPage } });
  const { sqlDriver } = await renderApp({
    classes: [buildRosterClass()],
    services: { ...createScriptedImaging(headers), aiClient: backend.aiClient },
  });

  await openBatchScan();
  await takePhotos(4);
  await pressLabel('Done');
  await screen.findByText('1 of 4 matched');
  await pressLabel('Maya Patel');
  await pressLabel('Same paper');
  await pressLabel('Check 4 pages');
  expect(backend.requests).toEqual([]);
  await pressLabel('Read 4 pages');
  await pressLabel('2 of 3 read · 1 failed');
  await pressLabel('Retry failed');
  await pressLabel('Dismiss');
  for (let paperNumber = 1; paperNumber <= 3; paperNumber += 1) {
    await screen.findByText(`Paper ${paperNumber} of 3`);
    await pressLabel('Approve 14');
  }

  await screen.findByText('3 papers reviewed');
  expect(sqlDriver.readStoredRecords('marks')).toMatchObject(
    ROSTER_NAMES.map(() => ({ rawScore: 14, source: 'ai' })),
  );
  expect(sqlDriver.readStoredRecords('scanPages')).toEqual([]);
  expect(backend.requests).toHaveLength(4);
});
