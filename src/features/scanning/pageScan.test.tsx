import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { decode } from 'jpeg-js';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  capturePage,
  expectImageCount,
  renderScanApp,
  sendPage,
  sendTwoPages,
} from '@test/imaging/renderScanApp';
import {
  openPageScan,
  pressLabel,
  takePhotos,
  waitUntilScanClosed,
} from '@test/imaging/scanActions';
import { restartApp } from '@test/renderApp';
import { enterScore, press } from '@test/userActions';

function decodeBase64Jpeg(base64) {
  return decode(Buffer.from(base64, 'base64'));
}

function decodeSentImage(readPage) {
  return decodeBase64Jpeg(readPage.mock.calls[0][0].image.data);
}

function countDarkPixels({ data }) {
  return data.filter((value, index) => index % 4 === 0 && value < 64).length;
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

  test('manual entry asks before it discards a captured page', async () => {
    const { connectivity } = await renderScanApp();
    await capturePage();
    await act(async () => connectivity.setIsConnected(false));
    await pressLabel('Add a page');

    await pressLabel('Enter the score myself');

    expect(await screen.findByText('Discard this scan?')).toBeOnTheScreen();
  });

  test('a paper headed with another name can be switched to that student', async () => {
    const { sqlDriver } = await renderScanApp({ headers: ['Ben Carter'] });
    await capturePage();

    await pressLabel('Switch to Ben Carter');
    await pressLabel('Read this page');
    await pressLabel('Approve 14');

    await waitUntilScanClosed();
    expect(sqlDriver.readStoredRecords('marks')).toMatchObject([
      { studentId: 'student2', rawScore: 14 },
    ]);
  });

  test("after a switch, manual entry opens that student's mark", async () => {
    const { connectivity } = await renderScanApp({ headers: ['Ben Carter'] });
    await capturePage();
    await pressLabel('Switch to Ben Carter');
    await act(async () => connectivity.setIsConnected(false));
    await pressLabel('Add a page');

    await pressLabel('Enter the score myself');
    await pressLabel('Discard scan');

    await waitFor(() => expect(screen.queryByText('Enter the score myself')).toBeNull());
    expect(await screen.findByRole('heading', { name: 'Ben Carter' })).toBeOnTheScreen();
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
