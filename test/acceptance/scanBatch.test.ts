import { filter, firstValueFrom } from 'rxjs';

import { requestPageReading } from '@/ai/requestPageReading';
import { approveReading, editScanPages } from '@/database/commands/scanCommands';
import { observeScanPages } from '@/database/queries/scanQueries';
import { createNameIndex } from '@/domain/privacy/createNameIndex';
import { analyzePage } from '@/domain/scanning/analyzePage';
import { groupScanPages } from '@/domain/scanning/groupScanPages';
import {
  appendPage,
  applyAnalysis,
  applyAutomaticMatch,
  assignPaper,
} from '@/domain/scanning/scanPageEdits';
import { ReadingScheduler } from '@/features/scanning/ReadingScheduler';
import { PAGE_READING } from '@test/backend/requestBuilders';
import { startTestBackend } from '@test/backend/startTestBackend';
import { saveCapture } from '@test/imaging/ocrImaging';
import { buildScanPage } from '@test/imaging/scanBuilders';
import { createScriptedImaging, encodeScriptedPage } from '@test/imaging/scriptedImaging';
import { openTestDatabase } from '@test/openTestDatabase';
import { buildAssignment, buildClassRecords, buildStudents } from '@test/recordBuilders';

const GIVEN_NAMES = ['Amara', 'Benedict', 'Chloe', 'Daniel', 'Elif', 'Finnegan', 'Grace', 'Hiro'];
const NAMES = ['Okafor', 'Whitfield', 'Schmidt', 'Navarro', 'Lindqvist']
  .flatMap((familyName) => GIVEN_NAMES.map((givenName) => `${givenName} ${familyName}`))
  .slice(0, 39);
/** The first page has a given name alone, and the last student has two pages. */
const HEADERS = ['Amara', ...NAMES.slice(1), NAMES.at(-1)];

const assignment = buildAssignment();
const students = buildStudents(NAMES);
const imaging = createScriptedImaging(HEADERS);
let backend;

afterEach(() => backend.close());

async function capturePage(database, pageIndex) {
  const imageFileName = await saveCapture(imaging.pageImageStore, encodeScriptedPage(pageIndex));
  const capture = buildScanPage(pageIndex, { imageFileName });
  await editScanPages(database, assignment.id, (pages) => appendPage(pages, capture, null));
  const analyzedPage = await analyzePage(imaging, imageFileName);
  await editScanPages(database, assignment.id, (pages) =>
    applyAnalysis(pages, imageFileName, analyzedPage, false).map((page) =>
      page.id === capture.id ? applyAutomaticMatch(page, assignment, students) : page,
    ),
  );
}

async function getPageGroups(database) {
  return groupScanPages(await firstValueFrom(observeScanPages(database, assignment.id)), students);
}

function assignPages(database, paperPages, student) {
  const paper = { studentId: student.id, paperId: database.generateId() };
  return editScanPages(database, assignment.id, (pages) => assignPaper(pages, paperPages, paper));
}

function createScheduler() {
  const { signal } = new AbortController();
  const context = { aiClient: backend.aiClient, rosterNames: NAMES, signal };
  return new ReadingScheduler({
    imageProcessor: imaging.imageProcessor,
    assignment,
    nameIndex: createNameIndex(NAMES),
    requestReading: (base64Images) => requestPageReading(context, { assignment, base64Images }),
  });
}

/** Resolves to the states by paper id, once every paper is ready or has failed. */
function readPapers(scheduler, papers) {
  const isSettled = ({ status }) => status === 'ready' || status === 'failed';
  scheduler.enqueuePapers(papers);
  return firstValueFrom(
    scheduler.states$.pipe(filter((states) => Object.values(states).every(isSettled))),
  );
}

test('a stack of 40 pages with an unmatched page, a duplicate and a failed request is approved', async () => {
  const readPage = jest
    .fn()
    .mockResolvedValue(PAGE_READING)
    .mockResolvedValueOnce({ refused: true });
  backend = await startTestBackend({ model: { readPage } });
  const { database, sqlDriver } = await openTestDatabase(buildClassRecords({ students }));
  const scheduler = createScheduler();

  for (const pageIndex of HEADERS.keys()) await capturePage(database, pageIndex);
  const { unmatchedPages, duplicates, papers: matchedPapers } = await getPageGroups(database);
  expect(matchedPapers).toHaveLength(37);
  await assignPages(database, unmatchedPages, students[0]);
  const duplicatePages = duplicates[0].papers.flatMap((paper) => paper.pages);
  await assignPages(database, duplicatePages, duplicates[0].student);
  const { papers } = await getPageGroups(database);
  const firstStates = await readPapers(scheduler, papers);
  const failedPapers = papers.filter(({ id }) => firstStates[id].status === 'failed');
  expect(failedPapers).toHaveLength(1);
  const states = await readPapers(scheduler, failedPapers);
  expect(sqlDriver.readStoredRecords('marks')).toEqual([]);
  for (const paper of papers) {
    const { reading } = states[paper.id];
    const scores = { score: reading.suggestedScore, criterionScores: {} };
    await approveReading(database, { assignment, paper, reading, ...scores });
  }

  expect(sqlDriver.readStoredRecords('marks')).toMatchObject(
    NAMES.map(() => ({ rawScore: 14, source: 'ai' })),
  );
  expect(sqlDriver.readStoredRecords('scanPages')).toEqual([]);
  expect(backend.requests).toHaveLength(40);
});
