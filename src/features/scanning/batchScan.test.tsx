import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { expectImageCount, renderScanApp } from '@test/imaging/renderScanApp';
import { openBatchScan, pressLabel, takePhotos } from '@test/imaging/scanActions';
import { buildScanPage } from '@test/imaging/scanBuilders';
import { buildMark } from '@test/recordBuilders';
import { restartApp } from '@test/renderApp';
import { enterScore, openAssignment, press } from '@test/userActions';

async function captureBatch(pageCount) {
  await openBatchScan();
  await takePhotos(pageCount);
  await pressLabel('Done');
}

describe('stack scan', () => {
  test('is not offered when AI is switched off', async () => {
    await renderScanApp({ settings: { isAiEnabled: false } });

    await openAssignment();

    await screen.findByText('Score all');
    expect(screen.queryByText('Scan stack')).toBeNull();
  });

  test('with AI switched off, an unfinished stack can be deleted', async () => {
    const { pageImageStore } = await renderScanApp({
      storedPages: [buildScanPage(0)],
      settings: { isAiEnabled: false },
    });
    await openAssignment();

    await press('Unfinished stack');
    await pressLabel('Delete all pages');
    await pressLabel('Delete pages');

    await screen.findByText('No pages');
    await expectImageCount(pageImageStore, 0);
  });

  test('prints the named answer sheets from the camera', async () => {
    const { printing } = await renderScanApp();
    await openBatchScan();

    await press('Print named answer sheets');

    await waitFor(() => expect(printing.printDocument).toHaveBeenCalled());
    expect(printing.printDocument.mock.lastCall[0].fileName).toMatch(/^Answer sheets/);
  });

  test('pages and their matches survive a restart', async () => {
    await renderScanApp({ headers: ['Amara Okafor', 'Ben'] });
    await captureBatch(2);
    await screen.findByText('Who is this?');

    await restartApp();
    await openBatchScan();

    expect(await screen.findByText('1 of 2 matched')).toBeOnTheScreen();
  });

  test('the 40th page disables the shutter', async () => {
    const storedPages = Array.from({ length: 39 }, (_, index) =>
      buildScanPage(index, { studentId: 'student1' }),
    );
    await renderScanApp({ storedPages });
    await openBatchScan();
    await pressLabel('Scan more pages');

    await takePhotos();

    await screen.findByText('A stack can have 40 pages at most');
    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });

  test('losing the connection does not close the camera', async () => {
    const { connectivity } = await renderScanApp();
    await openBatchScan();
    await screen.findByLabelText('Take photo');

    await act(async () => connectivity.setIsConnected(false));

    expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
  });

  test('offline, a captured paper is scored from its photo without a request', async () => {
    const { connectivity, pageImageStore, readPage, sqlDriver } = await renderScanApp();
    await captureBatch(1);
    await act(async () => connectivity.setIsConnected(false));

    await pressLabel('Mark them myself');
    await screen.findByLabelText('Photo of page 1');
    await pressLabel('Enter score');
    await enterScore(11);

    await screen.findByText('1 paper reviewed');
    expect(sqlDriver.readStoredRecords('marks')).toMatchObject([{ rawScore: 11 }]);
    expect(readPage).not.toHaveBeenCalled();
    await restartApp();
    await expectImageCount(pageImageStore, 0);
  });

  test('Undo returns a manually scored paper with its photo', async () => {
    const storedPages = [1, 2].map((number) =>
      buildScanPage(number, { studentId: `student${number}` }),
    );
    const { pageImageStore } = await renderScanApp({
      storedPages,
      settings: { isAiEnabled: false },
    });
    await openAssignment();
    await press('Unfinished stack');
    await pressLabel('Mark them myself');
    await pressLabel('Enter score');
    await enterScore(11);
    await screen.findByText('Paper 2 of 2');

    await pressLabel('Undo Amara Okafor');

    await screen.findByText('Paper 1 of 2');
    await expectImageCount(pageImageStore, 2);
  });

  test('a camera that cannot reopen leads on to the captured pages', async () => {
    const { connectivity } = await renderScanApp();
    await openBatchScan();
    await takePhotos();
    await pressLabel('Page 1');
    await act(async () => connectivity.setIsConnected(false));
    await pressLabel('Done');

    await pressLabel('Continue with 1 page');

    expect(await screen.findByLabelText('Mark them myself')).toBeOnTheScreen();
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
