import { screen } from '@testing-library/react-native';

import { buildReportComment } from '@test/recordBuilders';
import { restartApp } from '@test/renderApp';
import { openReportComments, renderComments } from '@test/renderComments';
import { fillField, press } from '@test/userActions';

describe('typed comments', () => {
  test('text survives a restart without being approved', async () => {
    await renderComments();
    await press('Write');

    await fillField('Comment', 'Half a thought');
    await restartApp();

    await openReportComments();
    expect(screen.getByText('Half a thought')).toBeOnTheScreen();
    expect(screen.getByText('to approve')).toBeOnTheScreen();
  });

  test('the editor counts an emoji as one character', async () => {
    await renderComments();
    await press('Write');

    await fillField('Comment', 'Good 👍');

    expect(await screen.findByText(/^6 characters/)).toBeOnTheScreen();
  });

  test('Approve opens the next student with an empty comment', async () => {
    await renderComments();
    await press('Write');
    await fillField('Comment', 'A careful term.');

    await press('Approve');

    await screen.findByText('2/5 · 10B Biology');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  });

  test('approving a flagged comment again clears the flag', async () => {
    await renderComments({ comments: [buildReportComment()] });
    await press('Amara Okafor');
    await screen.findByText('Marks changed after approval');

    await press('Approve');
    await screen.findByText('2/5 · 10B Biology');
    await press('Back');

    expect(await screen.findByText('approved')).toBeOnTheScreen();
  });

  test('text whose write failed stays on screen until Retry saves it', async () => {
    const { sqlDriver } = await renderComments();
    await press('Write');
    const restoreWrites = sqlDriver.failWrites();
    await fillField('Comment', 'A careful term.');
    await screen.findByText('Not saved yet.');
    await press('Next student');
    restoreWrites();

    await press('Retry');

    await screen.findByText('15 characters · Saved as you type');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('A careful term.');
  });

  test('text past the limit is refused, and leaving asks first', async () => {
    await renderComments();
    await press('Write');
    await fillField('Comment', 'a'.repeat(20_001));

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(
      screen.getByText('Use 20,000 characters or fewer.', { includeHiddenElements: true }),
    ).toBeTruthy();
  });

  test('Copy column holds only approved comments, in roster order', async () => {
    const { clipboard } = await renderComments({
      comments: [
        buildReportComment({ approved: false, marksFingerprint: null }),
        buildReportComment({ studentId: 'student2', text: 'First line\nsecond line' }),
      ],
    });

    await press('Export comments');
    await press('Copy column');

    await screen.findByText('Copied 5 lines.');
    expect(clipboard.copyText).toHaveBeenCalledWith('\nFirst line second line\n\n\n');
  });

  test('Hide marks hides the text in the list', async () => {
    await renderComments({ comments: [buildReportComment()], settings: { areMarksHidden: true } });

    expect(screen.queryByText('A careful term.')).toBeNull();
  });

  test('Hide marks hides the text in the editor until Show marks is pressed', async () => {
    await renderComments({ comments: [buildReportComment()], settings: { areMarksHidden: true } });
    await press('Amara Okafor');
    await screen.findByText('Comments are hidden');
    expect(screen.queryByDisplayValue('A careful term.')).toBeNull();

    await press('Show marks');

    expect(await screen.findByDisplayValue('A careful term.')).toBeOnTheScreen();
  });
});
