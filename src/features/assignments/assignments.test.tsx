import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ClassRecords } from '@/domain/entities/classRecords';
import {
  buildAssignment,
  buildCategory,
  buildClass,
  buildClassRecords,
  buildMark,
} from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { enterScore, fillField, openAssignment, openClass, press } from '@test/userActions';

const rubric = {
  id: 'rubric1',
  title: 'Lab report',
  criteria: [{ id: 'method', name: 'Method', levels: [{ label: 'Secure', points: 4 }] }],
};

async function renderAssignment(
  overrides: Partial<ClassRecords> = {},
  ...otherClasses: ClassRecords[]
) {
  const services = await renderApp({ classes: [buildClassRecords(overrides), ...otherClasses] });
  await openAssignment();
  return services;
}

async function chooseAction(label: string) {
  await press('Assignment actions');
  await press(label);
}

describe('Assignment detail', () => {
  test('shows a late row with its adjusted percentage', async () => {
    await renderAssignment({
      schoolClass: buildClass({ latePenaltyPctPerDay: 10 }),
      marks: [buildMark({ rawScore: 16, status: 'late', daysLate: 3 })],
    });

    expect(await screen.findByLabelText(/^Amara Okafor/)).toHaveTextContent(/late1656%F$/);
  });

  test('saves every digit of taps that arrive before a render', async () => {
    await renderAssignment();
    await press('Amara Okafor');
    const keys = ['1', '5', 'Enter'].map((label) => screen.getByLabelText(label));

    await act(async () => keys.forEach((key) => fireEvent.press(key)));

    expect(await screen.findByLabelText(/^Amara Okafor, 15 out of 20/)).toBeOnTheScreen();
  });

  test('disables Export with no marks', async () => {
    await renderAssignment();

    expect(await screen.findByRole('button', { name: 'Export' })).toBeDisabled();
  });

  test('says how many students Score all skipped', async () => {
    await renderAssignment({ marks: [buildMark({ status: 'missing' })] });
    await press('Score all');

    await enterScore(18);

    expect(
      await screen.findByText('Scored 2 students. Skipped 1 with a score or status.'),
    ).toBeOnTheScreen();
  });

  test('undoes Score all as one step', async () => {
    const { sqlDriver } = await renderAssignment();
    await press('Score all');
    await enterScore(18);
    await screen.findByText(/^Scored 3 students/);

    await press('Undo Score all');

    await screen.findByLabelText('Done: 0/3');
    await waitFor(() => expect(sqlDriver.readStoredRecords('marks')).toEqual([]));
  });

  test('deletes the assignment after stating its mark count', async () => {
    await renderAssignment({ marks: [buildMark({ rawScore: 15 })] });
    await chooseAction('Delete assignment');
    await screen.findByText(/erases the assignment and 1 mark,/);

    await press('Delete assignment');

    expect(await screen.findByText('No assignments yet')).toBeOnTheScreen();
  });

  test('Undo dismisses the message about Score all', async () => {
    await renderAssignment();
    await press('Score all');
    await enterScore(18);
    await screen.findByText(/^Scored 3 students/);

    await press(/^Undo /);

    expect(screen.queryByText(/^Scored 3 students/)).toBeNull();
  });

  test('hidden marks can be shown from here', async () => {
    const classes = [buildClassRecords({ marks: [buildMark({ rawScore: 15 })] })];
    await renderApp({ classes, settings: { areMarksHidden: true } });
    await openAssignment();

    await press('Show marks');

    expect(await screen.findByLabelText(/^Amara Okafor, 15 out of 20/)).toBeOnTheScreen();
  });

  test('prints the assignment sheet', async () => {
    const { printing } = await renderAssignment({ marks: [buildMark({ rawScore: 15 })] });
    await press('Print');
    await screen.findByText('Assignment sheet');

    await press('Print');

    await waitFor(() => expect(printing.printDocument).toHaveBeenCalled());
    expect(printing.printDocument.mock.lastCall[0].html).toContain('Amara Okafor');
  });

  test('prints the named answer sheets before there are marks', async () => {
    const { printing } = await renderAssignment();
    await press('Print');

    await press('Print named answer sheets');

    await waitFor(() => expect(printing.printDocument).toHaveBeenCalled());
    expect(printing.printDocument.mock.lastCall[0].fileName).toMatch(/^Answer sheets/);
  });

  test('copies the assignment to another class', async () => {
    const { sqlDriver } = await renderAssignment(
      {},
      buildClassRecords({
        schoolClass: buildClass({ id: 'class2', name: '9A Science' }),
        categories: [buildCategory({ id: 'category2', classId: 'class2' })],
        students: [],
        assignments: [],
      }),
    );
    await chooseAction('Copy to other classes');

    await press('9A Science', 'checkbox');
    await press('Copy to 1 class');

    await screen.findByText('Copied to 1 class.');
    const classIds = sqlDriver.readStoredRecords('assignments').map(({ classId }) => classId);
    expect(classIds.sort()).toEqual(['class1', 'class2']);
  });
});

describe('a new assignment', () => {
  async function renderNewForm() {
    const services = await renderApp({
      classes: [buildClassRecords({ assignments: [] })],
      changes: { rubrics: { upserts: [rubric] } },
    });
    await openClass();
    await press('Add an assignment');
    await fillField('Title', 'Enzyme lab');
    return services;
  }

  test('stores the chosen due date, grading system and answer key', async () => {
    const { sqlDriver } = await renderNewForm();
    await press(/^Due date/);
    await act(async () =>
      fireEvent(screen.getByLabelText('Calendar'), 'select', new Date(2027, 2, 19)),
    );
    await press(/^Grading system/);
    await press('Pass/fail', 'radio');
    await fillField('Answer key', 'Amylase');

    await press('Create assignment');

    await screen.findByLabelText('Assignment actions');
    expect(sqlDriver.readStoredRecords('assignments')).toMatchObject([
      { dueDate: '2027-03-19', gradingSystem: 'passFail', answerKey: 'Amylase' },
    ]);
  });

  test('takes a copy of the chosen rubric, and its total as the maximum', async () => {
    const { sqlDriver } = await renderNewForm();
    await press('Rubric, None');
    await press('Lab report', 'radio');

    await press('Create assignment');

    await screen.findByLabelText('Assignment actions');
    expect(sqlDriver.readStoredRecords('assignments')).toMatchObject([{ rubric, maxPoints: 4 }]);
  });

  test('selects the first rubric as soon as it is created', async () => {
    await renderApp({ classes: [buildClassRecords()] });
    await openClass();
    await press('Add an assignment');
    await press('Create a rubric');
    await fillField('Rubric title', 'Essay');
    await fillField('Criterion 1 name', 'Argument');

    await press('Save rubric');

    expect(await screen.findByLabelText('Rubric, Essay')).toBeOnTheScreen();
  });

  test('keeps a typed maximum when a rubric is chosen', async () => {
    await renderNewForm();
    await fillField('Maximum points', '7,5');

    await press('Rubric, None');
    await press('Lab report', 'radio');

    expect(screen.getByText(/Totals out of 4 are scaled to 7.5/)).toBeOnTheScreen();
  });

  test('names the limit of the maximum', async () => {
    await renderNewForm();
    await fillField('Maximum points', '1001');

    await press('Create assignment');

    expect(await screen.findByRole('alert')).toHaveTextContent('The limit is 1,000 points.');
  });
});

describe('an edited assignment', () => {
  async function lowerMaximumBelowScore() {
    const services = await renderAssignment({ marks: [buildMark({ rawScore: 15 })] });
    await chooseAction('Edit assignment');
    await fillField('Maximum points', '10');
    await press('Save');
    await screen.findByText('1 score is above 10');
    return services;
  }

  test('is unchanged when the offer to rescale is declined', async () => {
    const { sqlDriver } = await lowerMaximumBelowScore();

    await press('Keep editing');

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(sqlDriver.readStoredRecords('assignments')).toMatchObject([{ maxPoints: 20 }]);
  });

  test('has rescaled scores when the offer is accepted', async () => {
    await lowerMaximumBelowScore();

    await press('Rescale scores');

    expect(await screen.findByLabelText('Amara Okafor, 7.5 out of 10, C')).toBeOnTheScreen();
  });

  test('loses its rubric levels only after a warning', async () => {
    const { sqlDriver } = await renderAssignment({
      assignments: [buildAssignment({ rubric })],
      marks: [buildMark({ rawScore: 20, criterionScores: { method: 4 } })],
    });
    await chooseAction('Edit assignment');
    await press('Rubric, Lab report');
    await press('None', 'radio');
    await press('Save');
    await screen.findByText(/The rubric levels on 1 mark will be erased/);

    await press('Remove rubric');

    await screen.findByLabelText('Assignment actions');
    expect(sqlDriver.readStoredRecords('marks')).toEqual([
      expect.objectContaining({ rawScore: 20, criterionScores: {} }),
    ]);
  });
});
