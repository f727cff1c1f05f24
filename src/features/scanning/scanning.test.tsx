import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { decode } from 'jpeg-js';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  openBatchScan,
  openPageScan,
  pressLabel,
  takePhotos,
  waitUntilScanClosed,
} from '@test/imaging/scanActions';
import { createScriptedImaging } from '@test/imaging/scriptedImaging';
import { buildAssignment, buildClassRecords, buildMark } from '@test/recordBuilders';
import { renderApp, restartApp } from '@test/renderApp';
import { buildRubric } from '@test/rubricBuilders';
import { enterScore, fillField, openAssignment, press } from '@test/userActions';

const READING = { transcript: 'Plants.', suggestedScore: 14, reasoning: 'Fair.', criteria: {} };

async function renderScanApp({ headers = ['Amara Okafor'], reading = {}, records = {} } = {}) {
  const imaging = createScriptedImaging(headers);
  const readPage = jest.fn().mockResolvedValue({ ok: true, value: { ...READING, ...reading } });
  const services = await renderApp({
    classes: [buildClassRecords(records)],
    services: { ...imaging, aiClient: { readPage } },
  });
  return { ...services, readPage };
}

async function capturePage() {
  await openPageScan();
  await takePhotos();
  await screen.findByText('Header removed');
}

async function sendPage() {
  await capturePage();
  await pressLabel('Read this page');
}

async function sendTwoPages() {
  await capturePage();
  await pressLabel('Add a page');
  await takePhotos();
  await pressLabel('Read 2 pages');
}

async function captureBatch(pageCount) {
  await openBatchScan();
  await takePhotos(pageCount);
  await pressLabel('Done');
}

function decodeBase64Jpeg(base64) {
  return decode(Buffer.from(base64, 'base64'));
}

function decodeSentImage(readPage) {
  return decodeBase64Jpeg(readPage.mock.calls[0][0].image.data);
}

function countDarkPixels({ data }) {
  return data.filter((value, index) => index % 4 === 0 && value < 64).length;
}

function expectImageCount(pageImageStore, expectedCount) {
  return waitFor(async () =>
    expect(await pageImageStore.listFileNames()).toHaveLength(expectedCount),
  );
}

describe('page scan', () => {
  test('a denied camera links to the system settings', async () => {
    const { camera, systemSettings } = await renderScanApp();
    camera.getPermissionStatus.mockReturnValue('denied');
    await openPageScan();

    await press('Open Settings');

    expect(systemSettings.openAppSettings).toHaveBeenCalled();
  });

  test('leaving deletes the photo, which was never sent', async () => {
    const { pageImageStore, readPage } = await renderScanApp();
    await capturePage();

    await pressLabel('Back');
    await pressLabel('Discard scan');
    await waitUntilScanClosed();

    await expectImageCount(pageImageStore, 0);
    expect(readPage).not.toHaveBeenCalled();
  });

  test('the header line is remembered for the assignment', async () => {
    const { readPage } = await renderScanApp({ headers: ['Amara Okafor', 'Amara Okafor'] });
    await capturePage();
    for (let step = 0; step < 5; step += 1) await pressLabel('Move the header line down');
    await restartApp();

    await sendPage();

    await screen.findByText('Suggested score');
    expect(decodeSentImage(readPage).height).toBe(60);
  });

  test('a word that the teacher covers is black in the sent image', async () => {
    const { readPage } = await renderScanApp();
    await capturePage();

    await pressLabel('Cover a word');
    await pressLabel('glucose');
    await pressLabel('Read this page');

    await screen.findByText('Suggested score');
    expect(countDarkPixels(decodeSentImage(readPage))).toBeGreaterThanOrEqual(20 * 10);
  });

  test('a drag covers the page from the point that was first touched', async () => {
    const { readPage } = await renderScanApp();
    await capturePage();
    const layout = { width: 60, height: 80 };
    await fireEventAsync(screen.getByLabelText(/^The page/), 'layout', { nativeEvent: { layout } });

    await act(async () =>
      fireGestureHandler(getByGestureTestId('redaction'), [
        { state: State.BEGAN, x: 10, y: 50 },
        { state: State.ACTIVE, x: 30, y: 60, translationX: 0, translationY: 0 },
        { state: State.END, x: 50, y: 70, translationX: 20, translationY: 10 },
      ]),
    );
    await pressLabel('Read this page');

    await screen.findByText('Suggested score');
    expect(countDarkPixels(decodeSentImage(readPage))).toBeGreaterThanOrEqual(40 * 20);
  });

  test('a page whose recognition failed cannot be sent', async () => {
    const { textRecognizer } = await renderScanApp();
    textRecognizer.recognizeWords.mockRejectedValue(new Error('Recognition failed.'));
    await openPageScan();

    await takePhotos();

    await screen.findByText('Could not check for names');
    expect(screen.queryByLabelText('Read this page')).toBeNull();
  });

  test('two pages are sent in one request', async () => {
    const { readPage } = await renderScanApp({ headers: ['Amara Okafor', ''] });
    await capturePage();
    await pressLabel('Add a page');
    await takePhotos();

    await pressLabel('Read 2 pages');

    await screen.findByText('Suggested score');
    expect(readPage.mock.calls.map(([request]) => request.additionalImages.length)).toEqual([1]);
  });

  test('moving the header line on one page leaves a checked page unchanged', async () => {
    const { readPage } = await renderScanApp({ headers: ['Amara Okafor', 'Amara Okafor'] });
    await capturePage();
    await pressLabel('Add a page');
    await takePhotos();
    await pressLabel('Page 1');

    await pressLabel('Move the header line up');
    await pressLabel('Read 2 pages');

    await screen.findByText('Suggested score');
    const [{ image, additionalImages }] = readPage.mock.calls[0];
    const heights = [image, ...additionalImages].map(({ data }) => decodeBase64Jpeg(data).height);
    expect(heights).toEqual([69, 68]);
  });

  test('leaving cancels the request', async () => {
    const { readPage } = await renderScanApp();
    readPage.mockReturnValue(new Promise(() => {}));
    await sendPage();
    await waitFor(() => expect(readPage).toHaveBeenCalled());

    await pressLabel('Close');
    await pressLabel('Discard scan');
    await waitUntilScanClosed();

    await waitFor(() => expect(readPage.mock.calls[0][1].aborted).toBe(true));
  });

  test('typing a score asks first when it would delete several photos', async () => {
    const { readPage } = await renderScanApp({ headers: ['Amara Okafor', ''] });
    readPage.mockResolvedValue({ ok: false, failure: 'timeout' });
    await sendTwoPages();
    await screen.findByText('That took too long');

    await pressLabel('Enter the score myself');

    expect(await screen.findByText('Delete 2 photos?')).toBeOnTheScreen();
  });

  test('after a failure, a typed score is saved', async () => {
    const { readPage } = await renderScanApp();
    readPage.mockResolvedValue({ ok: false, failure: 'timeout' });
    await sendPage();
    await screen.findByText('That took too long');

    await pressLabel('Enter the score myself');
    await enterScore(11);
    await waitUntilScanClosed();

    expect(await screen.findByLabelText('Undo Amara Okafor')).toBeOnTheScreen();
  });
});

describe('result review', () => {
  test('a score above the maximum can be approved only once it is corrected', async () => {
    await renderScanApp({ reading: { suggestedScore: 25 } });
    await sendPage();
    expect(await screen.findByLabelText('Score')).toHaveDisplayValue('25');
    expect(screen.getByLabelText('Approve')).toBeDisabled();

    await fillField('Score', '17,5');

    await waitFor(() => expect(screen.getByLabelText('Approve 17.5')).toBeEnabled());
  });

  test('declining to delete several photos keeps the result open', async () => {
    await renderScanApp({ headers: ['Amara Okafor', ''] });
    await sendTwoPages();

    await pressLabel('Discard');
    await pressLabel('Keep them');

    await waitFor(() => expect(screen.getByLabelText('Approve 14')).toBeEnabled());
  });

  test('choosing a level updates the score', async () => {
    await renderScanApp({
      records: { assignments: [buildAssignment({ rubric: buildRubric() })] },
      reading: { suggestedScore: 16, criteria: { c1: 5, c2: 3 } },
    });
    await sendPage();

    await press('Results');
    await press('Band 5', 'radio');

    await waitFor(() => expect(screen.getByLabelText('Approve 20')).toBeEnabled());
  });

  test('an approved result reopens from the mark with its photo', async () => {
    await renderScanApp();
    await sendPage();
    await pressLabel('Approve 14');
    await waitUntilScanClosed();
    await restartApp();

    await openAssignment();
    await press(/^Amara Okafor/);
    await pressLabel('Details');
    await press('AI reading');

    await screen.findByText('Plants.');
    await act(async () => {});
    expect(screen.getByLabelText('Photo of page 1')).toBeOnTheScreen();
  });

  test('a result whose photo is missing says so', async () => {
    const { pageImageStore } = await renderScanApp();
    await sendPage();
    await pressLabel('Approve 14');
    await waitUntilScanClosed();
    await pageImageStore.deleteAllImages();
    await restartApp();

    await openAssignment();
    await press(/^Amara Okafor/);
    await pressLabel('Details');
    await press('AI reading');

    expect(await screen.findByText('The photo is not on this device')).toBeOnTheScreen();
  });
});

describe('stack scan', () => {
  test('is not offered when AI is switched off', async () => {
    await renderApp({ classes: [buildClassRecords()], settings: { isAiEnabled: false } });

    await openAssignment();

    await screen.findByText('Score all');
    expect(screen.queryByText('Scan stack')).toBeNull();
  });

  test('pages and their matches survive a restart', async () => {
    await renderScanApp({ headers: ['Amara Okafor', 'Ben'] });
    await captureBatch(2);
    await screen.findByText('Who is this?');

    await restartApp();
    await openBatchScan();

    expect(await screen.findByText('1 of 2 matched')).toBeOnTheScreen();
  });

  test('a rescan replaces the photo and its match', async () => {
    const { pageImageStore } = await renderScanApp({ headers: ['Amara Okafor', 'Ben Carter'] });
    await openBatchScan();
    await takePhotos();

    await pressLabel('Page 1');
    await pressLabel('Rescan');
    await takePhotos();
    await screen.findByText('Header removed');
    await pressLabel('Done');
    await pressLabel('Done');

    expect(await screen.findByText('Amara Okafor, Chloé Lefèvre')).toBeOnTheScreen();
    await expectImageCount(pageImageStore, 1);
  });

  test('Keep one deletes the other photo', async () => {
    const { pageImageStore } = await renderScanApp({ headers: ['Ben Carter', 'Ben Carter'] });
    await captureBatch(2);

    await pressLabel('Keep one');
    await press('Page 2');

    await screen.findByText('1 of 1 matched');
    await expectImageCount(pageImageStore, 1);
  });

  test('Keep one asks before it deletes several photos', async () => {
    const { pageImageStore } = await renderScanApp({ headers: Array(3).fill('Ben Carter') });
    await captureBatch(3);

    await pressLabel('Keep one');
    await press('Page 2');

    await screen.findByText('Delete 2 photos?');
    await expectImageCount(pageImageStore, 3);
  });

  test('Reassign gives one of two papers to another student', async () => {
    await renderScanApp({ headers: ['Ben Carter', 'Ben Carter'] });
    await captureBatch(2);

    await pressLabel('Reassign');
    await press('Page 2');
    await press('Chloé Lefèvre');

    expect(await screen.findByText('2 of 2 matched')).toBeOnTheScreen();
  });

  test('a double tap on Check pages cannot send them', async () => {
    await renderScanApp();
    await captureBatch(1);
    await waitFor(() => expect(screen.getByLabelText('Check 1 page')).toBeEnabled());

    fireEvent.press(screen.getByLabelText('Check 1 page'));

    expect(screen.getByLabelText('Read 1 page')).toBeDisabled();
  });

  test('the review shows the score that it replaces', async () => {
    await renderScanApp({ records: { marks: [buildMark({ rawScore: 9 })] } });
    await captureBatch(1);

    await pressLabel('Check 1 page');
    await pressLabel('Read 1 page');

    expect(await screen.findByText('Approving replaces the saved score of 9.')).toBeOnTheScreen();
  });

  test('Undo returns an approved paper to review', async () => {
    await renderScanApp({ headers: ['Amara Okafor', 'Ben Carter'] });
    await captureBatch(2);
    await pressLabel('Check 2 pages');
    await pressLabel('Read 2 pages');
    await pressLabel('Approve 14');
    await screen.findByText('Paper 2 of 2');

    await pressLabel('Undo Amara Okafor');

    expect(await screen.findByText('Paper 1 of 2')).toBeOnTheScreen();
  });
});
