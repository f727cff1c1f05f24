import { act, screen, waitFor } from '@testing-library/react-native';

import { renderScanApp, sendPage, sendTwoPages } from '@test/imaging/renderScanApp';
import { pressLabel, waitUntilScanClosed } from '@test/imaging/scanActions';
import { buildAssignment } from '@test/recordBuilders';
import { restartApp, setWindowSize } from '@test/renderApp';
import { buildRubric } from '@test/rubricBuilders';
import { fillField, openAssignment, press } from '@test/userActions';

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

  test('an edited score survives a change to the tablet layout', async () => {
    await renderScanApp();
    await sendPage();
    await fillField('Score', '17');

    setWindowSize('tablet');

    await waitFor(() => expect(screen.getByLabelText('Approve 17')).toBeEnabled());
    expect(screen.getByLabelText('Score')).toHaveDisplayValue('17');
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
