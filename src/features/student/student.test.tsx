import { screen, waitFor } from '@testing-library/react-native';

import { buildTermRecords } from '@test/buildTermRecords';
import { openRoster } from '@test/openRoster';
import {
  buildAssignment,
  buildCategory,
  buildClass,
  buildClassRecords,
  buildMark,
  buildReportComment,
} from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { openClass, press, pressKeys } from '@test/userActions';

const SPRING_CLASS = buildClassRecords({
  schoolClass: buildClass({ latePenaltyPctPerDay: 10, latePenaltyCapPct: 50 }),
  categories: [
    buildCategory({ name: 'Tests', weightPct: 50 }),
    buildCategory({ id: 'quizzes', name: 'Quizzes', weightPct: 30, dropLowest: 1, sortIndex: 1 }),
    buildCategory({ id: 'labs', name: 'Labs', weightPct: 20, sortIndex: 2 }),
  ],
  assignments: [
    buildAssignment({ title: 'Cells test', dueDate: '2027-03-01' }),
    buildAssignment({ id: 'quiz1', title: 'Quiz 1', categoryId: 'quizzes', dueDate: '2027-03-02' }),
    buildAssignment({ id: 'quiz2', title: 'Quiz 2', categoryId: 'quizzes', dueDate: '2027-03-08' }),
  ],
  marks: [
    buildMark({ rawScore: 10 }),
    buildMark({ attempt: 2, rawScore: 20, status: 'late', daysLate: 3 }),
    buildMark({ assignmentId: 'quiz1', rawScore: 18, feedback: 'Clear diagrams.' }),
    buildMark({ assignmentId: 'quiz2', status: 'missing' }),
    buildMark({ studentId: 'student2', rawScore: 3, feedback: 'See me.' }),
  ],
});

const AUTUMN_CLASS = buildTermRecords(
  {
    id: 'autumn',
    name: '9A Science',
    term: 'Autumn',
    archived: true,
    createdAt: '2026-09-01T09:00:00.000Z',
  },
  [60, 80],
);

async function openFromGrid(label, options = {}) {
  const services = await renderApp({ classes: [SPRING_CLASS, AUTUMN_CLASS], ...options });
  await openClass();
  await press('Grid');
  await pressKeys(label);
  return services;
}

describe('the grade breakdown', () => {
  const openBreakdown = () => openFromGrid('Amara Okafor, overall: 77.5%, C');

  it('gives the share and the weight of each category', async () => {
    await openBreakdown();

    expect(await screen.findByText('62.5% of the grade · weighted 50%')).toBeOnTheScreen();
    expect(screen.getByText('Nothing counted yet · weighted 20%')).toBeOnTheScreen();
  });

  it('gives each attempt with its penalty, and says which counts', async () => {
    await openBreakdown();

    expect(await screen.findByText('Attempt 1: 10/20')).toBeOnTheScreen();
    expect(screen.getByText('Attempt 2: 20/20 · 3 days late, 30% off · counts')).toBeOnTheScreen();
  });

  it('says which mark is dropped', async () => {
    await openBreakdown();

    expect(await screen.findByRole('button', { name: 'Quiz 2' })).toHaveTextContent(/Dropped/);
  });

  it('says when a student has no grade', async () => {
    await openFromGrid('Chloé Lefèvre, overall: no grade yet');

    expect(await screen.findByText('No grade yet')).toBeOnTheScreen();
  });
});

describe('student history', () => {
  async function openHistory(options = {}) {
    const services = await openFromGrid('Amara Okafor', options);
    await screen.findByText('2 terms · 2 classes');
    return services;
  }

  it('opens from the roster', async () => {
    await openRoster(SPRING_CLASS);

    await press('Amara Okafor');
    await press('History');

    expect(await screen.findByText('How this grade adds up')).toBeOnTheScreen();
  });

  it('summarizes the trend across linked terms', async () => {
    await openHistory();

    expect(screen.getByText('Up 7.5 since Autumn')).toBeOnTheScreen();
    expect(screen.getByText(/70% in Autumn, then 77.5% in Spring/)).toBeOnTheScreen();
  });

  it('shows feedback', async () => {
    await openHistory();

    expect(await screen.findByText('Clear diagrams.')).toBeOnTheScreen();
  });

  it('shows the work owed', async () => {
    await openHistory();

    expect(await screen.findByText(/3 days ago/)).toBeOnTheScreen();
  });

  it('shows a parent nothing about classmates: no name, feedback or rank', async () => {
    await openHistory();
    await screen.findByText('Cells test');

    expect(screen.queryByText(/Ben Carter|Chloé|See me|Standing|1st of/)).toBeNull();
  });

  it('opens an earlier term', async () => {
    await openHistory();

    await press('9A Science');

    expect(await screen.findByText('9A Science · Autumn')).toBeOnTheScreen();
    expect(screen.getByText('Later terms')).toBeOnTheScreen();
  });

  it("opens the breakdown on one category's marks", async () => {
    await openHistory();

    await press('Quizzes');

    await screen.findByText('Class rules');
    expect(screen.getByText('Quiz 1')).toBeOnTheScreen();
    expect(screen.queryByText('Cells test')).toBeNull();
  });

  it('reveals no result while marks are hidden', async () => {
    await openHistory({ settings: { areMarksHidden: true } });
    await screen.findByText('Cells test');

    expect(
      screen.queryByText(/77\.5|90%|18\/20|since Autumn|Dropped|Clear diagrams|Standing/),
    ).toBeNull();
    expect(screen.queryByTestId('trend-chart', { includeHiddenElements: true })).toBeNull();
  });

  it('warns before printing a comment whose marks have changed', async () => {
    await openHistory({ changes: { reportComments: { upserts: [buildReportComment()] } } });

    await pressKeys('Print or share');

    expect(await screen.findByText(/^Marks have changed since you approved/)).toBeOnTheScreen();
  });

  it("prints only this student's report", async () => {
    const { printing } = await openHistory();

    await press('Print or share');
    await press('Print');

    await waitFor(() => expect(printing.printDocument).toHaveBeenCalled());
    const [{ html }] = jest.mocked(printing.printDocument).mock.calls[0];
    expect(html).toContain('77.5%');
    expect(html).not.toMatch(/Ben Carter|Standing|1st of/);
  });
});
