import { screen, waitFor } from '@testing-library/react-native';

import { buildAssignment, buildClassRecords, buildMark, buildStudents } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { openClass, press } from '@test/userActions';

const MARKS = [
  buildMark({ rawScore: 15 }),
  buildMark({ studentId: 'student3', status: 'missing' }),
];

async function openExport(overrides = {}) {
  const services = await renderApp({
    classes: [buildClassRecords({ marks: MARKS, ...overrides })],
  });
  await openClass();
  await press('Class actions');
  await press('Export and print');
  await screen.findByText('Spreadsheet');
  return services;
}

async function getFirstArgument(mockFunction) {
  await waitFor(() => expect(mockFunction).toHaveBeenCalled());
  return mockFunction.mock.lastCall[0];
}

test('every export is disabled with no marks', async () => {
  await openExport({ marks: [] });

  expect(screen.getByText('No marks yet')).toBeOnTheScreen();
  for (const name of ['Class CSV', 'Copy column', 'Class grid', 'Student reports', 'Canvas']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('shares the class CSV under the name of the class', async () => {
  const { sharing } = await openExport();

  await press('Class CSV');

  expect(await getFirstArgument(sharing.shareFile)).toEqual({
    fileName: '10B Biology - Spring.csv',
    mimeType: 'text/csv',
    contents: expect.stringContaining('Amara Okafor,75,75,75,C,1'),
  });
});

test('Retry repeats a failed share', async () => {
  const { sharing } = await openExport();
  sharing.shareFile.mockRejectedValueOnce(new Error('No space left on device.'));
  await press('Class CSV');
  await screen.findByText('The file was not exported.');

  await press('Retry');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(2));
  expect(screen.queryByText('The file was not exported.')).toBeNull();
});

test('copies the overall grades with an empty line for a blank', async () => {
  const { clipboard } = await openExport();

  await press('Copy column');
  await press('Grades');

  await screen.findByText('Copied 3 lines.');
  expect(clipboard.copyText).toHaveBeenCalledWith('C\n\nF');
});

test('shares the student reports as a PDF', async () => {
  const { printing } = await openExport();

  await press('Student reports');
  await press('Share as PDF');

  expect(await getFirstArgument(printing.sharePdf)).toEqual({
    fileName: 'Student reports - 10B Biology.pdf',
    html: expect.stringContaining('Overall: 75% · C'),
  });
});

test('Retry repeats a failed print', async () => {
  const { printing } = await openExport();
  printing.printDocument.mockRejectedValueOnce(new Error('The print job failed.'));
  await press('Class grid');
  await press('Print');
  await screen.findByText('That was not printed.');

  await press('Retry');

  await waitFor(() => expect(printing.printDocument).toHaveBeenCalledTimes(2));
});

test('Canvas states the count of blanks before exporting', async () => {
  await openExport();

  await press('Canvas');

  expect(await screen.findAllByText(/^1 blank score/)).not.toHaveLength(0);
});

test('Canvas exports only the selected assignments', async () => {
  const { sharing } = await openExport({
    assignments: [buildAssignment(), buildAssignment({ id: 'assignment2', title: 'Cells test' })],
    marks: [...MARKS, buildMark({ assignmentId: 'assignment2', rawScore: 9 })],
  });
  await press('Canvas');

  await press('Photosynthesis quiz', 'checkbox');
  await press('Export 1 assignment');

  const { contents } = await getFirstArgument(sharing.shareFile);
  expect(contents).toContain('Student,ID,SIS User ID,Section,Cells test\r\n');
});

test('Moodle lists the students without an id', async () => {
  const [first, ...others] = buildStudents();
  await openExport({
    students: [{ ...first, externalId: '007', externalIdType: 'studentNumber' }, ...others],
  });

  await press('Moodle');

  expect(
    await screen.findByText(/add an ID number for Ben Carter, Chloé Lefèvre/),
  ).toBeOnTheScreen();
});

test('Moodle cannot be exported when no student has an id', async () => {
  await openExport();

  await press('Moodle');

  expect(await screen.findByRole('button', { name: 'Export 1 assignment' })).toBeDisabled();
});
