import { screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';

import {
  buildAssignment,
  buildCategory,
  buildClass,
  buildClassRecords,
  buildMark,
} from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { openClass, press } from '@test/userActions';

// Amara has 90% in Tests after a late penalty, and 89.9% in Quizzes after a dropped 0. The weighted
// 89.96% is a B to any screen that grades before it rounds.
const records = buildClassRecords({
  schoolClass: buildClass({ latePenaltyPctPerDay: 10 }),
  categories: [
    buildCategory({ name: 'Tests', weightPct: 60 }),
    buildCategory({ id: 'quizzes', name: 'Quizzes', weightPct: 40, dropLowest: 1, sortIndex: 1 }),
  ],
  assignments: [
    buildAssignment({ title: 'Cells test' }),
    buildAssignment({ id: 'quiz1', categoryId: 'quizzes', title: 'Quiz 1', maxPoints: 500 }),
    buildAssignment({ id: 'quiz2', categoryId: 'quizzes', title: 'Quiz 2' }),
  ],
  marks: [
    buildMark({ rawScore: 20, status: 'late', daysLate: 1 }),
    buildMark({ assignmentId: 'quiz1', rawScore: 449.5 }),
    buildMark({ assignmentId: 'quiz2', status: 'missing' }),
    buildMark({ studentId: 'student2', rawScore: 11 }),
  ],
});

async function runClassAction(label) {
  await press('Class actions');
  await press(label);
}

async function matchLabel(pattern) {
  const control = await screen.findByLabelText(pattern);
  const [, percent, grade] = pattern.exec(control.props.accessibilityLabel);
  return { percent, grade };
}

async function readGridGrade() {
  await press('Grid');
  const result = await matchLabel(/^Amara Okafor, overall: (.+%), (\w)$/);
  await press('Back');
  return result;
}

async function readReadBackGrade() {
  await runClassAction('Read back grades');
  await screen.findByText('Amara Okafor');
  const percent = screen.getByText(/% overall$/).props.children.replace(' overall', '');
  const grade = screen.getByText(/^[A-F]$/).props.children;
  await press('Close');
  return { percent, grade };
}

async function readCsvGrade({ sharing }) {
  await runClassAction('Export and print');
  await press('Class CSV');
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  await press('Back');
  const { data } = Papa.parse(sharing.shareFile.mock.lastCall[0].contents, { header: true });
  const row = data.find(({ student }) => student === 'Amara Okafor');
  return { percent: `${row['overall (%)']}%`, grade: row.mark };
}

async function readPrintoutGrade({ printing }) {
  await runClassAction('Export and print');
  await press('Class grid');
  await press('Print');
  await waitFor(() => expect(printing.printDocument).toHaveBeenCalled());
  await press('Back');
  const cellTexts = printing.printDocument.mock.lastCall[0].html.split(/(?:\s*<[^>]+>\s*)+/);
  const [, percent, grade] = cellTexts.slice(cellTexts.indexOf('Amara Okafor'));
  return { percent, grade };
}

async function readInsightsGrade() {
  await press('Insights', 'tab');
  await press('90 to 100%: 1 student');
  return matchLabel(/^Amara Okafor, (.+%), Grade (\w)$/);
}

test('the grid, Read back, the CSV, the printout and Insights give the same grade', async () => {
  const services = await renderApp({ classes: [records] });
  await openClass();

  const results = {
    grid: await readGridGrade(),
    readBack: await readReadBackGrade(),
    csv: await readCsvGrade(services),
    printout: await readPrintoutGrade(services),
    insights: await readInsightsGrade(),
  };

  const expected = { percent: '90%', grade: 'A' };
  expect(results).toEqual({
    grid: expected,
    readBack: expected,
    csv: expected,
    printout: expected,
    insights: expected,
  });
});
