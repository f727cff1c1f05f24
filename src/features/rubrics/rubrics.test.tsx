import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AiClient } from '@/ai/AiClient';
import { buildAssignment, buildClassRecords, buildMark } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { buildCriterion, buildRubric } from '@test/rubricBuilders';
import { fillField, openAssignment, press } from '@test/userActions';

async function openRubricList(options: Parameters<typeof renderApp>[0] = {}) {
  const { sqlDriver } = await renderApp(options);
  await press('Settings', 'tab');
  await press('Rubrics');
  return sqlDriver;
}

describe('reusable rubrics', () => {
  const changes = { rubrics: { upserts: [buildRubric()] } };

  test('a new criterion starts with the levels of the previous one', async () => {
    await openRubricList();
    await press('New rubric');
    await fillField('Rubric title', 'Essay');
    await fillField('Criterion 1 name', 'Argument');
    await fillField('Criterion 1, level 1 points', '5,5');

    await press('Add a criterion');
    await fillField('Criterion 2 name', 'Evidence');
    await press('Save rubric');

    expect(await screen.findByRole('button', { name: 'Essay' })).toHaveTextContent(/Out of 11$/);
  });

  test('two levels with the same points get an inline error, in a collapsed criterion too', async () => {
    await openRubricList({ changes });
    await press('Lab report');
    await press('Method');
    await fillField('Criterion 1, level 2 points', '5');
    await press('Method');

    await press('Save rubric');

    expect(await screen.findByText('Another level has these points.')).toBeOnTheScreen();
  });

  test('a total of 0 is refused', async () => {
    const rubric = buildRubric({ criteria: [buildCriterion('Method', [5, 0])] });
    await openRubricList({ changes: { rubrics: { upserts: [rubric] } } });
    await press('Lab report');
    await press('Method');
    await press('Remove criterion 1, level 1');

    await press('Save rubric');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Give at least one level more than 0 points.',
    );
  });

  test('a moved criterion keeps its levels, which are stored highest first', async () => {
    const sqlDriver = await openRubricList({ changes });
    await press('Lab report');
    await press('Method');
    await fillField('Criterion 1, level 3 points', '8');

    await press('Criterion 1 actions');
    await press('Move down');
    await press('Save rubric');

    await screen.findByRole('button', { name: 'New rubric' });
    expect(sqlDriver.readStoredRecords('rubrics')[0].criteria).toMatchObject([
      buildCriterion('Results'),
      { id: 'Method', levels: [{ points: 8 }, { points: 5 }, { points: 3 }] },
    ]);
  });

  test('a duplicate outlives its original', async () => {
    const sqlDriver = await openRubricList({ changes });
    await press('Actions for Lab report');
    await press('Duplicate');
    await screen.findByText('Lab report (copy)');

    await press('Actions for Lab report');
    await press('Delete');
    await press('Delete rubric');

    await waitFor(() => expect(screen.queryByText('Lab report')).toBeNull());
    expect(sqlDriver.readStoredRecords('rubrics')).toMatchObject([{ title: 'Lab report (copy)' }]);
  });
});

describe("an assignment's rubric", () => {
  async function saveLowerLevel() {
    const records = buildClassRecords({
      assignments: [buildAssignment({ rubric: buildRubric() })],
      marks: [
        buildMark({ rawScore: 16, criterionScores: { Method: 3, Results: 5 } }),
        buildMark({
          studentId: 'student2',
          rawScore: 20,
          criterionScores: { Method: 5, Results: 5 },
        }),
      ],
    });
    const { sqlDriver } = await renderApp({ classes: [records] });
    await openAssignment();
    await press('Assignment actions');
    await press('Edit rubric');
    await press('Method');
    await fillField('Criterion 1, level 2 points', '2');
    await press('Save rubric');
    return sqlDriver;
  }

  test('states how many marks change before changing any', async () => {
    const sqlDriver = await saveLowerLevel();

    expect(await screen.findByText('Change 1 mark?')).toBeOnTheScreen();
    expect(sqlDriver.readStoredRecords('marks')).toMatchObject([
      { rawScore: 16 },
      { rawScore: 20 },
    ]);
  });

  test('rewrites the marks once confirmed', async () => {
    await saveLowerLevel();

    await press('Save and change marks');

    expect(await screen.findByLabelText('Amara Okafor, 14 out of 20, C')).toBeOnTheScreen();
  });

  test('can be added, and kept as a reusable rubric too', async () => {
    const { sqlDriver } = await renderApp({ classes: [buildClassRecords()] });
    await openAssignment();
    await press('Assignment actions');
    await press('Add rubric');
    await fillField('Criterion 1 name', 'Accuracy');

    await act(async () =>
      fireEvent(screen.getByLabelText('Also add to my rubrics'), 'valueChange', true),
    );
    await press('Save rubric');

    await screen.findByRole('button', { name: 'Assignment actions' });
    const rubric = { title: 'Photosynthesis quiz', criteria: [{ name: 'Accuracy' }] };
    expect(sqlDriver.readStoredRecords('assignments')).toMatchObject([{ rubric }]);
    expect(sqlDriver.readStoredRecords('rubrics')).toMatchObject([rubric]);
  });
});

describe('the rubric builder', () => {
  function createDraftOutcome(points: number) {
    const levels = [
      { label: 'Strong', points: 4 },
      { label: 'Weak', points },
    ];
    return { ok: true, value: { title: 'Essay', criteria: [{ name: 'Argument', levels }] } };
  }

  async function requestDraft(outcome: object) {
    const requestMock = jest.fn().mockResolvedValue(outcome);
    const aiClient = { buildRubric: requestMock } as unknown as AiClient;
    const sqlDriver = await openRubricList({
      classes: [buildClassRecords()],
      services: { aiClient },
    });
    await press('Draft with AI');
    await fillField('Describe the work', 'An essay as good as Amara’s');
    await press('Draft rubric');
    return { sqlDriver, requestMock };
  }

  test('saves a draft only on approval', async () => {
    const { sqlDriver } = await requestDraft(createDraftOutcome(1));
    await screen.findByText('Review the draft');
    expect(sqlDriver.readStoredRecords('rubrics')).toEqual([]);

    await press('Approve and save');

    expect(await screen.findByRole('button', { name: 'Essay' })).toBeOnTheScreen();
  });

  test('sends no roster name', async () => {
    const { requestMock } = await requestDraft(createDraftOutcome(1));

    await screen.findByText('Review the draft');

    expect(requestMock.mock.calls[0][0].description).toBe('An essay as good as S1’s');
  });

  test('shows out-of-range points as an inline error', async () => {
    await requestDraft(createDraftOutcome(-2));

    expect(await screen.findByText('Enter 0 or more.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Criterion 1, level 2 points')).toHaveDisplayValue('-2');
  });

  test('keeps the description after a failure', async () => {
    await requestDraft({ ok: false, failure: 'timeout' });

    await screen.findByText('That took too long');

    expect(screen.getByLabelText('Describe the work')).toHaveDisplayValue(/^An essay/);
  });

  test('is not offered when AI is switched off', async () => {
    await openRubricList({ settings: { isAiEnabled: false } });

    await press('New rubric');
    await screen.findByLabelText('Rubric title');

    expect(screen.queryByLabelText('Draft with AI', { includeHiddenElements: true })).toBeNull();
  });

  test('offers the editor when AI is not set up', async () => {
    await openRubricList();
    await press('Draft with AI');
    await screen.findByText('AI is not set up');

    await press('Write it myself');

    expect(await screen.findByLabelText('Rubric title')).toBeOnTheScreen();
  });
});
