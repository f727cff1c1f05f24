import { act, screen, waitFor } from '@testing-library/react-native';

import { buildReportComment } from '@test/recordBuilders';
import { restartApp } from '@test/renderApp';
import { openReportComments, renderComments } from '@test/renderComments';
import { TestSqlDriver } from '@test/TestSqlDriver';
import { fillField, press, pressKeys } from '@test/userActions';

describe('AI drafts', () => {
  /** Starts drafting with a client whose requests stay pending until the test resolves them. */
  async function startDrafting(comments = [], options = {}) {
    const calls = [];
    const writeComments = (request, signal) =>
      new Promise((resolve) => calls.push({ request, signal, resolve }));
    const services = { aiClient: { writeComments }, ...options.services };
    await renderComments({ comments, ...options, services });
    await press('Draft with AI');
    await press('Formal', 'tab');
    await press(/^Draft \d comments/);
    await waitFor(() => expect(calls).toHaveLength(3));
    return calls;
  }

  function resolveDraft({ request, resolve }) {
    return act(async () =>
      resolve({ ok: true, value: { comment: `${request.studentToken} did well.` } }),
    );
  }

  function failDraft({ resolve }, failure) {
    return act(async () => resolve({ ok: false, failure }));
  }

  async function editFirstDraft(text) {
    const calls = await startDrafting();
    await resolveDraft(calls[0]);
    await press('Edit, Amara Okafor');
    await screen.findByDisplayValue('Amara did well.');
    await fillField('Comment', text);
  }

  test('are not offered when AI is switched off', async () => {
    await renderComments({ settings: { isAiEnabled: false } });

    expect(screen.queryByText('Draft with AI')).toBeNull();
  });

  test('sends the chosen style', async () => {
    const calls = await startDrafting();

    expect(calls[0].request).toMatchObject({ language: 'English', tone: 'formal', wordCount: 80 });
  });

  test('a fourth request starts only when one of the first three ends', async () => {
    const calls = await startDrafting();

    await resolveDraft(calls[1]);

    await screen.findByText('1 of 5 drafted');
    await waitFor(() => expect(calls).toHaveLength(4));
  });

  test('only the approved draft is stored', async () => {
    const calls = await startDrafting();
    await resolveDraft(calls[1]);
    await resolveDraft(calls[0]);

    await press('Approve, Ben Carter');
    await restartApp();

    await openReportComments();
    expect(screen.getByText('Ben did well.')).toBeOnTheScreen();
    expect(screen.getAllByText('No comment yet')).toHaveLength(4);
  });

  test('a draft is approved while the previous approval is being written', async () => {
    const sqlDriver = new TestSqlDriver();
    const calls = await startDrafting([], { services: { sqlDriver } });
    await resolveDraft(calls[0]);
    await resolveDraft(calls[1]);
    const unblockWrites = sqlDriver.blockWrites();

    await pressKeys('Approve, Amara Okafor', 'Approve, Ben Carter');
    await act(async () => unblockWrites());

    await waitFor(() => expect(screen.getAllByText('Approved')).toHaveLength(2));
  });

  test('an approved card stays in the list without its buttons', async () => {
    const calls = await startDrafting();
    await resolveDraft(calls[0]);

    await pressKeys('Approve, Amara Okafor');

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
    expect(screen.getByText('Amara did well.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Approve, Amara Okafor')).toBeNull();
  });

  test('Resume requests the drafts that Stop cancelled', async () => {
    const calls = await startDrafting();
    await pressKeys('Stop');
    await resolveDraft(calls[0]);

    await pressKeys('Resume');

    await waitFor(() => expect(calls).toHaveLength(4));
  });

  test('students with an approved or a typed comment are not drafted', async () => {
    await startDrafting([
      buildReportComment(),
      buildReportComment({ studentId: 'student2', approved: false, marksFingerprint: null }),
    ]);

    expect(screen.getByText('0 of 3 drafted')).toBeOnTheScreen();
  });

  test('an edited draft is not stored before approval', async () => {
    await editFirstDraft('Amara did very well.');

    await restartApp();

    await openReportComments();
    expect(screen.getAllByText('No comment yet')).toHaveLength(5);
  });

  test('Approve stores the edited draft', async () => {
    await editFirstDraft('Amara did very well.');

    await press('Approve');
    await screen.findByText('0 to review');
    await press('Close');

    expect(await screen.findByText('Amara did very well.')).toBeOnTheScreen();
    expect(screen.getByText('1 of 5 approved')).toBeOnTheScreen();
  });

  test('leaving an edited draft asks first', async () => {
    await editFirstDraft('Amara did very well.');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Hide marks hides a draft and its Approve button', async () => {
    const calls = await startDrafting([], { settings: { areMarksHidden: true } });

    await resolveDraft(calls[0]);

    expect(await screen.findByText('Hidden with the marks')).toBeOnTheScreen();
    expect(screen.queryByText('Amara did well.')).toBeNull();
    expect(screen.queryByLabelText('Approve, Amara Okafor')).toBeNull();
  });

  test('one failed student can be retried', async () => {
    const calls = await startDrafting([
      buildReportComment(),
      buildReportComment({ studentId: 'student2' }),
    ]);
    await failDraft(calls[0], 'timeout');

    await press('Retry, Chloé Lefèvre');
    await waitFor(() => expect(calls).toHaveLength(4));
    await resolveDraft(calls[3]);

    expect(await screen.findByText('Chloé did well.')).toBeOnTheScreen();
  });

  test('a rate limit also fails the queued students', async () => {
    const calls = await startDrafting();

    await failDraft(calls[0], 'rateLimited');

    await screen.findByText('0 to review · 3 not drafted');
    expect(calls).toHaveLength(3);
  });

  test('leaving cancels the requests in flight', async () => {
    const calls = await startDrafting();

    await press('Close');

    await waitFor(() =>
      expect(calls.map(({ signal }) => signal.aborted)).toEqual([true, true, true]),
    );
  });

  test('without a backend it offers writing by hand', async () => {
    await renderComments();

    await press('Draft with AI');

    expect(await screen.findByText('AI is not set up')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Write them myself' })).toBeEnabled();
  });
});
