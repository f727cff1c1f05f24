import { screen, waitFor } from '@testing-library/react-native';

import type { Mark } from '@/domain/entities/mark';
import { buildAssignment, buildClass, buildClassRecords, buildMark } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { enterScore, fillField, openAssignment, press } from '@test/userActions';

const levels = [
  { label: 'Emerging', points: 2 },
  { label: 'Secure', points: 4 },
];
const rubric = {
  id: 'rubric1',
  title: 'Lab report',
  criteria: [
    { id: 'method', name: 'Method', levels },
    { id: 'results', name: 'Results', levels },
  ],
};
const firstAttempt = buildMark({ rawScore: 12 });
const retake = buildMark({ attempt: 2, rawScore: 16 });

async function renderMarkDetail(marks: Mark[], options: Parameters<typeof renderApp>[0] = {}) {
  const records = buildClassRecords({
    schoolClass: buildClass({ latePenaltyPctPerDay: 10 }),
    assignments: [buildAssignment({ rubric })],
    marks,
  });
  const services = await renderApp({ classes: [records], ...options });
  await openAssignment();
  await press('Amara Okafor');
  await press('Details');
  await screen.findByLabelText(/^Score: /);
  return services;
}

describe('attempts', () => {
  test('a higher retake becomes the attempt that counts', async () => {
    await renderMarkDetail([firstAttempt]);

    await press('Add a retake');
    await enterScore(16);

    expect(
      await screen.findByLabelText('Score of attempt 2, 16 out of 20, counts'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Score of attempt 1, 12 out of 20')).toBeOnTheScreen();
  });

  test('cancelling a retake adds no attempt', async () => {
    await renderMarkDetail([firstAttempt]);

    await press('Add a retake');
    await press('Cancel');

    expect(screen.getByLabelText('Score, 12 out of 20')).toBeOnTheScreen();
  });

  test('editing an earlier attempt leaves the retake unchanged', async () => {
    const { sqlDriver } = await renderMarkDetail([firstAttempt, retake]);

    await press(/^Score of attempt 1/);
    await enterScore(18);

    await waitFor(() =>
      expect(sqlDriver.readStoredRecords('marks')).toMatchObject([
        { rawScore: 18 },
        { rawScore: 16 },
      ]),
    );
  });

  test('days late change the penalty', async () => {
    await renderMarkDetail([buildMark({ rawScore: 20, status: 'late', daysLate: 2 })]);

    await press('Increase days late');

    expect(await screen.findByLabelText('After penalty: 70%')).toBeOnTheScreen();
  });

  test('stepping below 0 days clears the late status and keeps the score', async () => {
    await renderMarkDetail([buildMark({ rawScore: 20, status: 'late', daysLate: 0 })]);

    await press('Decrease days late');

    expect(await screen.findByLabelText('Score, 20 out of 20')).toBeOnTheScreen();
  });

  test('Hide marks conceals which attempt is higher', async () => {
    await renderMarkDetail([firstAttempt, retake], { settings: { areMarksHidden: true } });

    expect(screen.queryByText('counts')).toBeNull();
  });

  test('Undo restores a removed score', async () => {
    await renderMarkDetail([firstAttempt]);
    await press('Remove score');
    await screen.findByLabelText('Score, none');

    await press('Undo Amara Okafor');

    expect(await screen.findByLabelText('Score, 12 out of 20')).toBeOnTheScreen();
  });

  test('removing a retake also removes its AI reading', async () => {
    const aiResult = {
      id: 'aiResult1',
      classId: 'class1',
      assignmentId: 'assignment1',
      studentId: 'student1',
      markId: retake.id,
      transcript: 'Plants use light.',
      suggestedScore: 16,
      reasoning: 'Mostly correct.',
      criterionScores: {},
      imageFileNames: [],
      createdAt: retake.updatedAt,
    };
    const { sqlDriver } = await renderMarkDetail([firstAttempt, retake], {
      changes: { aiResults: { upserts: [aiResult] } },
    });
    await screen.findByText('AI reading');

    await press('Remove retake');

    await waitFor(() => expect(sqlDriver.readStoredRecords('aiResults')).toEqual([]));
    expect(sqlDriver.readStoredRecords('marks')).toEqual([firstAttempt]);
  });

  test('Hide marks conceals rubric levels and feedback', async () => {
    const mark = buildMark({
      rawScore: 20,
      criterionScores: { method: 4 },
      feedback: 'Full marks',
    });

    await renderMarkDetail([mark], { settings: { areMarksHidden: true } });

    expect(screen.getByText('Method')).toBeOnTheScreen();
    expect(screen.queryByText('Secure')).toBeNull();
    expect(screen.queryByDisplayValue('Full marks')).toBeNull();
  });
});

describe('rubric', () => {
  test('changing a level saves the scaled total', async () => {
    await renderMarkDetail([
      buildMark({ rawScore: 20, criterionScores: { method: 4, results: 4 } }),
    ]);

    await press('Method');
    await press('Emerging', 'radio');

    expect(await screen.findByLabelText('Score, 15 out of 20')).toBeOnTheScreen();
  });

  test('a typed score is replaced only once every criterion has a level', async () => {
    const { sqlDriver } = await renderMarkDetail([firstAttempt]);
    await press('Use the rubric');

    await press('Emerging', 'radio');
    expect(sqlDriver.readStoredRecords('marks')).toEqual([firstAttempt]);
    await press('Secure', 'radio');

    await waitFor(() =>
      expect(sqlDriver.readStoredRecords('marks')).toMatchObject([
        { rawScore: 15, criterionScores: { method: 2, results: 4 } },
      ]),
    );
  });
});

describe('feedback', () => {
  test('is saved on the latest attempt', async () => {
    const { sqlDriver } = await renderMarkDetail([firstAttempt, retake]);

    await fillField('Feedback', 'Much clearer.');
    await press('Save feedback');

    await waitFor(() =>
      expect(sqlDriver.readStoredRecords('marks')).toMatchObject([
        { feedback: '' },
        { feedback: 'Much clearer.' },
      ]),
    );
  });

  test('is not discarded without a question', async () => {
    await renderMarkDetail([firstAttempt]);
    await fillField('Feedback', 'Label the axes.');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Feedback')).toHaveDisplayValue('Label the axes.');
  });

  test('stays in the field when its write fails', async () => {
    const { sqlDriver } = await renderMarkDetail([firstAttempt]);
    await fillField('Feedback', 'Label the axes.');
    sqlDriver.failWrites();

    await press('Save feedback');

    await screen.findByText('Not saved: Amara Okafor');
    expect(screen.getByLabelText('Feedback')).toHaveDisplayValue('Label the axes.');
  });

  test('shows an approved AI draft in place of the typed text', async () => {
    const aiClient = {
      readPage: jest.fn(),
      draftFeedback: jest.fn().mockResolvedValue({ ok: true, value: { feedback: 'Well argued.' } }),
      buildRubric: jest.fn(),
      writeComments: jest.fn(),
    };
    await renderMarkDetail([firstAttempt], { services: { aiClient } });
    await fillField('Feedback', 'Label the axes.');
    await press('Draft with AI');
    await press('Write a draft');

    await press('Approve');

    await waitFor(() =>
      expect(screen.getByLabelText('Feedback')).toHaveDisplayValue('Well argued.'),
    );
  });

  test('has no AI button when AI is off', async () => {
    await renderMarkDetail([firstAttempt], { settings: { isAiEnabled: false } });

    expect(screen.queryByText('Draft with AI')).toBeNull();
  });
});
