import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildCategory,
  buildClass,
  buildClassRecords,
  buildMark,
  buildStudent,
} from '@test/recordBuilders';
import { renderApp, setWindowSize, waitForTabTransition } from '@test/renderApp';
import { enterScore, press, pressKeys } from '@test/userActions';

const levels = [{ label: 'Secure', points: 20 }];
const rubric = { id: 'rubric1', title: 'Lab', criteria: [{ id: 'c1', name: 'Analysis', levels }] };

/** Overall: Amara 90%, Ben 70% and Chloé 20%. Chloé's lab is missing. */
const biology = buildClassRecords({
  assignments: [
    buildAssignment(),
    buildAssignment({ id: 'lab', title: 'Enzyme lab', dueDate: '2027-03-08', rubric }),
  ],
  marks: [
    buildMark({ studentId: 'student1', rawScore: 16 }),
    buildMark({ studentId: 'student2', rawScore: 18 }),
    buildMark({ studentId: 'student3', rawScore: 8 }),
    buildMark({ assignmentId: 'lab', rawScore: 20, criterionScores: { c1: 20 } }),
    buildMark({
      assignmentId: 'lab',
      studentId: 'student2',
      rawScore: 10,
      criterionScores: { c1: 10 },
    }),
    buildMark({ assignmentId: 'lab', studentId: 'student3', status: 'missing' }),
  ],
});

function buildPhysics(classFields = {}) {
  const classId = 'class2';
  return buildClassRecords({
    schoolClass: buildClass({
      id: classId,
      name: '9A Physics',
      createdAt: '2027-03-02T09:00:00.000Z',
      ...classFields,
    }),
    students: [buildStudent({ id: 'dev', classId, displayName: 'Dev Shah' })],
    categories: [buildCategory({ id: 'category2', classId })],
    assignments: [
      buildAssignment({ id: 'forces', classId, categoryId: 'category2', title: 'Forces' }),
    ],
    marks: [buildMark({ classId, assignmentId: 'forces', studentId: 'dev', status: 'incomplete' })],
  });
}

async function openInsights(options = {}) {
  const services = await renderApp({ classes: [biology, buildPhysics()], ...options });
  await press('Insights', 'tab');
  await waitForTabTransition();
  return services;
}

async function openOutstandingWork(options = {}) {
  const services = await openInsights(options);
  await press('Chase list for all classes');
  await screen.findByText(/of work from/);
  return services;
}

function expectStoredMark(sqlDriver, expectedFields) {
  return waitFor(() =>
    expect(sqlDriver.readStoredRecords('marks')).toContainEqual(
      expect.objectContaining(expectedFields),
    ),
  );
}

describe('Insights', () => {
  test('displays the statistics of the overall grades', async () => {
    await openInsights();

    expect(await screen.findByLabelText('Average: 60%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Median: 70%')).toBeOnTheScreen();
  });

  test('filters by assignment', async () => {
    await openInsights();

    await press('Results for, Overall grade');
    await press('Photosynthesis quiz', 'radio');

    expect(await screen.findByLabelText('Median: 80%')).toBeOnTheScreen();
  });

  test('lists the students of a bar', async () => {
    await openInsights();

    await press('70 to 79.9%: 1 student');

    expect(screen.getByLabelText('Ben Carter, 70%, Grade C')).toBeOnTheScreen();
    expect(screen.queryByText('Amara Okafor')).toBeNull();
  });

  test('lists the students who lost points on a criterion', async () => {
    await openInsights();

    await press('Analysis: 50% of papers lost points');

    expect(screen.getByLabelText('Ben Carter, 10/20')).toBeOnTheScreen();
    expect(screen.queryByText('Amara Okafor')).toBeNull();
  });

  test('says when a criterion is scored on only some papers', async () => {
    const criteria = [...rubric.criteria, { id: 'c2', name: 'Safety', levels }];
    const records = buildClassRecords({
      assignments: [buildAssignment({ rubric: { ...rubric, criteria } })],
      marks: [
        buildMark({ rawScore: 15, criterionScores: { c1: 20, c2: 10 } }),
        buildMark({ studentId: 'student2', rawScore: 20, criterionScores: { c1: 20 } }),
      ],
    });

    await openInsights({ classes: [records] });

    expect(await screen.findByLabelText(/^Safety, Marked on 1 of 2 papers/)).toBeOnTheScreen();
  });

  test('"Show a parent" on a tablet reveals nothing about other students', async () => {
    await openInsights({ device: 'tablet' });
    await pressKeys('70 to 79.9%: 1 student', 'Ben Carter, 70%, Grade C');
    await screen.findAllByText('Chloé Lefèvre');

    await press('Show a parent');

    expect(await screen.findByText('Ben Carter')).toBeOnTheScreen();
    expect(screen.queryByText(/Chloé|Amara|Standing/)).toBeNull();
  });

  test('opens the history of a flagged student', async () => {
    await openInsights();

    await press('Chloé Lefèvre, 20%, Grade F');

    expect(await screen.findByRole('heading', { name: 'Chloé Lefèvre' })).toBeOnTheScreen();
  });

  test('displays "No marks yet" for a class without a counted mark', async () => {
    await openInsights();

    await press('9A Physics', 'radio');

    expect(await screen.findByText('No marks yet')).toBeOnTheScreen();
  });

  test('opens the class form when there is no class', async () => {
    await openInsights({ classes: [] });

    await press('Add a class');

    expect(await screen.findByLabelText('Class name')).toBeOnTheScreen();
  });

  test('displays no result while marks are hidden', async () => {
    await openInsights({ settings: { areMarksHidden: true } });

    await screen.findByText('Marks are hidden');

    expect(screen.queryByLabelText(/%/)).toBeNull();
    expect(screen.queryByText(/%|Needs help/)).toBeNull();
  });

  test('keeps the chosen class when a rotation changes the number of panes', async () => {
    await openInsights({ device: 'tablet' });
    await press('9A Physics', 'radio');
    await screen.findByText('No marks yet');

    setWindowSize('phone');

    expect(await screen.findByText('No marks yet')).toBeOnTheScreen();
  });

  test('stays beside the chase list on a tablet', async () => {
    await openInsights({ device: 'tablet' });

    await press('See all 1 on the chase list');

    expect(await screen.findByText('1 piece of work from 1 student')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average: 60%')).toBeOnTheScreen();
  });
});

describe('the chase list', () => {
  test('lists the overdue work of all classes', async () => {
    await openOutstandingWork();

    expect(screen.getByText('3 days overdue')).toBeOnTheScreen();
    expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
  });

  test('omits archived classes', async () => {
    await openOutstandingWork({ classes: [biology, buildPhysics({ archived: true })] });

    expect(screen.queryByText('Dev Shah')).toBeNull();
  });

  test('filters by class', async () => {
    await openOutstandingWork();

    await press('9A Physics', 'radio');

    expect(await screen.findByText('Dev Shah')).toBeOnTheScreen();
    expect(screen.queryByText('Chloé Lefèvre')).toBeNull();
  });

  test('saves a score in place', async () => {
    const { sqlDriver } = await openOutstandingWork();

    await press('Score Dev Shah, Forces');
    await enterScore(15);

    await expectStoredMark(sqlDriver, { studentId: 'dev', rawScore: 15, status: 'none' });
    expect(screen.queryByText('Forces')).toBeNull();
  });

  test('excuses work in place', async () => {
    const { sqlDriver } = await openOutstandingWork();

    await press('Excuse Dev Shah, Forces');

    await expectStoredMark(sqlDriver, { studentId: 'dev', status: 'excused' });
    expect(screen.queryByText('Forces')).toBeNull();
  });

  test('undoes actions across classes, newest first', async () => {
    await openOutstandingWork();
    await press('Excuse Dev Shah, Forces');
    await press('Excuse Chloé Lefèvre, Enzyme lab');
    await screen.findByText('Nothing owed');

    await press('Undo Chloé Lefèvre');
    await press('Undo Dev Shah');

    expect(await screen.findByText('2 pieces of work from 2 students')).toBeOnTheScreen();
  });

  test('does not offer to undo an action from before it opened', async () => {
    await openOutstandingWork();
    await press('Excuse Dev Shah, Forces');
    await press('Back');

    await press('Chase list for all classes');
    await screen.findByText('1 piece of work from 1 student');

    expect(screen.queryByLabelText(/^Undo/)).toBeNull();
  });

  test('prints only the selected class', async () => {
    const { printing } = await openOutstandingWork();
    await press('9A Physics', 'radio');

    await press('Print the list');

    await waitFor(() => expect(printing.printDocument).toHaveBeenCalled());
    const [{ html }] = printing.printDocument.mock.lastCall;
    expect(html).toContain('Dev Shah');
    expect(html).not.toContain('Chloé Lefèvre');
  });
});
