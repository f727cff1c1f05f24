import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openRoster } from '@test/openRoster';
import { buildClassRecords, buildOtherClassRecords } from '@test/recordBuilders';
import { fillField, press } from '@test/userActions';

const EMPTY_CLASS = buildClassRecords({ students: [] });

async function openAddStudents(...classes) {
  const services = await openRoster(...classes);
  await press('Add students');
  await screen.findByLabelText('Names');
  return services;
}

async function chooseFile(services, bytes) {
  const result = { status: 'picked', fileName: 'roster.csv', bytes: Uint8Array.from(bytes) };
  services.documentPicker.pickDocument.mockResolvedValue(result);
  await press('Choose a file');
}

async function enableSwitch(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', true));
}

async function openStudentForm(name) {
  await screen.findByLabelText(new RegExp(`^Grade for ${name}`));
  await press(name);
  await press('Edit or link');
}

test('adds a copied list in three taps', async () => {
  const services = await openRoster(EMPTY_CLASS);
  services.clipboard.readText.mockResolvedValue('Chloé Lefèvre\nOkafor, Amara\nBen Carter');

  await press('Add students');
  await press('Paste');
  await press('Add 3 students');

  expect(await screen.findByLabelText('Grade for Amara Okafor: none yet')).toBeOnTheScreen();
});

test('adds only the new students of a repeated import', async () => {
  await openAddStudents();

  await fillField('Names', 'amara okafor\nNia Brown\nBen Carter');
  await press('Add 1 student');

  expect(await screen.findByText(/· 4 students/)).toBeOnTheScreen();
});

test('adds a second student with the same name under a label', async () => {
  await openAddStudents();

  await fillField('Names', 'Ben Carter');
  await press('Ben Carter', 'checkbox');
  await fillField('Label for Ben Carter', 'J');
  await press('Add 1 student');

  expect(await screen.findByText('Ben Carter (J)')).toBeOnTheScreen();
});

test('refuses two students who cannot be told apart', async () => {
  await openAddStudents();

  await fillField('Names', 'Ben Carter');
  await press('Ben Carter', 'checkbox');
  await fillField('Label for Ben Carter', '');
  await press('Add 1 student');

  expect(await screen.findByText('Check the label for Ben Carter.')).toBeOnTheScreen();
});

test('imports the chosen id column of a UTF-16 file', async () => {
  const services = await openAddStudents(EMPTY_CLASS);
  const text = '\ufeffFirst name\tLast name\tLocker\nJosé\tNúñez\t0042';

  await chooseFile(services, Buffer.from(text, 'utf16le'));
  await press(/^Student ID/);
  await press('Locker', 'radio');
  await press('Add 1 student');

  await openStudentForm('José Núñez');
  expect(await screen.findByLabelText('Student ID or email')).toHaveDisplayValue('0042');
});

test('displays the names of a file beside its name, above the options', async () => {
  const services = await openAddStudents(EMPTY_CLASS);

  await chooseFile(services, Buffer.from('\ufeffName,ID\nSam Lee,1\nJosé Núñez,2'));

  expect(await screen.findByText('José Núñez, Sam Lee')).toBeOnTheScreen();
});

test('keeps the typed names when their write fails', async () => {
  const { sqlDriver } = await openAddStudents(EMPTY_CLASS);
  await fillField('Names', 'Nia Brown');
  sqlDriver.failWrites();

  await press('Add 1 student');

  await screen.findByText('The students were not added. Try again.');
  expect(screen.getByLabelText('Names')).toHaveDisplayValue('Nia Brown');
});

test('withdraws the discard question once a slow save finishes', async () => {
  const { sqlDriver } = await openAddStudents(EMPTY_CLASS);
  await fillField('Names', 'Nia Brown');
  const unblockWrites = sqlDriver.blockWrites();
  await press('Add 1 student');
  await press('Close');
  await screen.findByText('Discard your changes?');

  await act(async () => unblockWrites());

  await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());
});

test('displays the warnings of the parser', async () => {
  await openAddStudents(EMPTY_CLASS);

  await fillField('Names', 'Period 3\nSam Lee\nNia Brown');

  expect(screen.getByText('Left out the heading “Period 3”.')).toBeOnTheScreen();
});

test.each([
  ['a PDF', { status: 'picked', bytes: Uint8Array.from(Buffer.from('%PDF-1.7')) }, /is a PDF/],
  ['a file over the limit', { status: 'tooLarge' }, /The limit is 5 MB/],
])('names the cause and imports nothing for %s', async (_description, result, expectedMessage) => {
  const services = await openAddStudents(EMPTY_CLASS);
  services.documentPicker.pickDocument.mockResolvedValue(result);

  await press('Choose a file');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add to class')).toBeDisabled();
});

test('fills in the missing id of an existing student on request', async () => {
  await openAddStudents();

  await fillField('Names', 'Ben Carter\t00417');
  await enableSwitch('Fill in missing IDs');
  await press('Save 1 ID');

  await openStudentForm('Ben Carter');
  expect(await screen.findByLabelText('Student ID or email')).toHaveDisplayValue('00417');
});

test.each([
  ['Link and add', 'Unlink'],
  ['Add without linking', 'Link to an existing record'],
])('after "%s" the student form offers "%s"', async (answer, expectedAction) => {
  await openAddStudents(EMPTY_CLASS, buildOtherClassRecords());

  await fillField('Names', 'Amara Okafor');
  await press('Add 1 student');
  await press(answer);

  await openStudentForm('Amara Okafor');
  expect(await screen.findByText(expectedAction)).toBeOnTheScreen();
});

test('excuses the earlier work of a student who joins late', async () => {
  await openAddStudents();

  await fillField('Names', 'Nia Brown');
  await enableSwitch('Excuse earlier work');
  await press('Add 1 student');

  await press('Assignments', 'tab');
  await press(/^Photosynthesis quiz/);
  expect(await screen.findByText('excused')).toBeOnTheScreen();
});
