import { screen, waitFor } from '@testing-library/react-native';

import { startTestBackend } from '@test/backend/startTestBackend';
import { createTestConnectivity } from '@test/createTestConnectivity';
import { buildClassRecords, buildMark } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { fillField, openAssignment, press } from '@test/userActions';

let backend;

beforeEach(async () => {
  backend = await startTestBackend();
});

afterEach(() => backend.close());

async function openFeedbackDraft(serviceOverrides = {}) {
  const services = await renderApp({
    classes: [buildClassRecords({ marks: [buildMark({ rawScore: 15 })] })],
    services: { aiClient: backend.aiClient, ...serviceOverrides },
  });
  await openAssignment();
  await press(/^Amara Okafor/);
  await press('Details');
  await press(/^Draft with AI/);
  return services;
}

test('a draft is not saved before approval', async () => {
  const { sqlDriver } = await openFeedbackDraft();

  await press('Write a draft');

  expect(await screen.findByLabelText('Feedback draft')).toHaveDisplayValue(/Amara/);
  expect(sqlDriver.readStoredRecords('marks')).toMatchObject([{ feedback: '' }]);
});

test('approval saves the edited draft', async () => {
  const { sqlDriver } = await openFeedbackDraft();
  await press('Write a draft');

  await fillField('Feedback draft', 'Très bien.');
  await press('Approve');

  await waitFor(() =>
    expect(sqlDriver.readStoredRecords('marks')).toMatchObject([{ feedback: 'Très bien.' }]),
  );
});

test('the language and tone sample are remembered', async () => {
  const { sqlDriver } = await openFeedbackDraft();
  await fillField('Language', 'Welsh');
  await fillField('Tone sample', 'Da iawn!');

  await press('Write a draft');

  await screen.findByLabelText('Feedback draft');
  expect(sqlDriver.readStoredRecords('settings')).toMatchObject([
    { aiLanguage: 'Welsh', toneSample: 'Da iawn!' },
  ]);
});

test('offline, it offers to write the feedback by hand', async () => {
  await openFeedbackDraft({ connectivity: createTestConnectivity(false) });

  await screen.findByLabelText('Write a draft, Needs a connection');

  expect(screen.getByRole('button', { name: 'Write it myself' })).toBeEnabled();
});

test('leaving a typed tone sample asks first', async () => {
  await openFeedbackDraft();
  await fillField('Tone sample', 'Da iawn!');

  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaving the screen cancels the request', async () => {
  const draftFeedback = jest.fn(() => new Promise(() => {}));
  await openFeedbackDraft({ aiClient: { draftFeedback } });
  await press('Write a draft');
  await waitFor(() => expect(draftFeedback).toHaveBeenCalled());

  await press('Close');

  const [, signal] = draftFeedback.mock.calls[0];
  await waitFor(() => expect(signal.aborted).toBe(true));
});
