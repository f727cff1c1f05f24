import { screen, waitFor } from '@testing-library/react-native';

import { buildTermRecords } from '@test/buildTermRecords';
import { openRoster } from '@test/openRoster';
import {
  buildClassRecords,
  buildMark,
  buildOtherClassRecords,
  buildStudents,
} from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { fillField, openClass, press } from '@test/userActions';

const MARKED_CLASS = buildClassRecords({ marks: [buildMark({ rawScore: 5 })] });

/** FlashList reuses its cells, so the order of the tree is not the order on screen. */
function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

function getRosterNames() {
  return screen
    .getAllByLabelText(/^Grade for/)
    .sort((left, right) => getListIndex(left) - getListIndex(right))
    .map(({ props }) => /^Grade for (.*):/.exec(props.accessibilityLabel)[1]);
}

function waitForRosterNames(expectedNames) {
  return waitFor(() => expect(getRosterNames()).toEqual(expectedNames));
}

test('displays the overall grade of each student', async () => {
  await openRoster(MARKED_CLASS);

  expect(screen.getByLabelText('Grade for Amara Okafor: 25% F')).toBeOnTheScreen();
});

test('names the threshold beside a flagged student', async () => {
  await openRoster(MARKED_CLASS);

  expect(screen.getByLabelText('Amara Okafor')).toHaveTextContent(/Below 60%/);
});

test("gives the rank in a student's menu", async () => {
  await openRoster(MARKED_CLASS);

  await press('Amara Okafor');

  expect(await screen.findByText('Standing: 1st of 1')).toBeOnTheScreen();
});

test('reveals no grade, flag or rank while marks are hidden', async () => {
  await renderApp({ classes: [MARKED_CLASS], settings: { areMarksHidden: true } });

  await openClass('10B Biology', 'Roster');

  expect(screen.getByLabelText('Grade for Amara Okafor: hidden')).toHaveTextContent('••');
  await press('Amara Okafor');
  await screen.findByText('Edit or link');
  expect(screen.queryByText(/Below 60%|Standing/, { includeHiddenElements: true })).toBeNull();
});

test('mounts only the visible rows of 1,000 students', async () => {
  await openRoster(buildClassRecords({ students: buildStudents(Array(1000).fill('Sam Lee')) }));

  expect(getRosterNames().length).toBeLessThan(100);
});

test('undoes a sort by family name', async () => {
  await openRoster();
  await press('Sort');
  await press('By family name');
  await waitForRosterNames(['Ben Carter', 'Chloé Lefèvre', 'Amara Okafor']);

  await press('Undo');

  await waitForRosterNames(['Amara Okafor', 'Ben Carter', 'Chloé Lefèvre']);
});

test('reorders with the arrow buttons', async () => {
  await openRoster();

  await press('Reorder');
  await press('Move Chloé Lefèvre up');
  await press('Save order');

  await waitForRosterNames(['Amara Okafor', 'Chloé Lefèvre', 'Ben Carter']);
});

test('renames a student', async () => {
  await openRoster();

  await press('Ben Carter');
  await press('Edit or link');
  await fillField('Name', 'Benjamin Carter');
  await press('Save');

  await waitForRosterNames(['Amara Okafor', 'Benjamin Carter', 'Chloé Lefèvre']);
});

test('Retry saves the name as typed after the failure', async () => {
  const { sqlDriver } = await openRoster();
  await press('Ben Carter');
  await press('Edit or link');
  const restoreWrites = sqlDriver.failWrites();
  await press('Save');
  await screen.findByText('The student was not saved.');
  restoreWrites();

  await fillField('Name', 'Benjamin Carter');
  await press('Retry');

  await waitForRosterNames(['Amara Okafor', 'Benjamin Carter', 'Chloé Lefèvre']);
});

test('restores an archived student to their position', async () => {
  await openRoster();
  await press('Amara Okafor');
  await press('Archive student');
  await waitForRosterNames(['Ben Carter', 'Chloé Lefèvre', 'Amara Okafor']);

  await press('Amara Okafor');
  await press('Restore student');

  await waitForRosterNames(['Amara Okafor', 'Ben Carter', 'Chloé Lefèvre']);
});

test('deletes a student after stating the count of marks', async () => {
  await openRoster(MARKED_CLASS);

  await press('Amara Okafor');
  await press('Delete student');
  await screen.findByText(/erases the student and 1 mark /);
  await press('Delete student');

  await waitForRosterNames(['Ben Carter', 'Chloé Lefèvre']);
});

test('undoes "Excuse earlier work" in one step', async () => {
  await openRoster();
  await press('Ben Carter');
  await press('Excuse earlier work');

  await press('Undo');

  await press('Ben Carter');
  expect(await screen.findByText('1 assignment with no mark')).toBeOnTheScreen();
});

describe('links', () => {
  async function linkToOtherClass() {
    await openRoster(buildClassRecords(), buildOtherClassRecords());
    await press('Amara Okafor');
    await press('Edit or link');
    await press('Link to an existing record');
    await press(/9A Science/);
    await screen.findByText('Unlink');
  }

  test('links a student to a record of another class', async () => {
    await linkToOtherClass();

    expect(screen.getByText('9A Science')).toBeOnTheScreen();
  });

  async function chooseSecondHistory() {
    const autumnRecords = buildTermRecords({ id: 'autumn', name: 'Science club' }, []);
    await openRoster(buildClassRecords(), autumnRecords, buildOtherClassRecords());
    await press('Amara Okafor');
    await press('Edit or link');
    await press('Link to another record');
    await press(/9A Science/);
    await screen.findByText(/^Amara Okafor in 2 classes and Amara Okafor in 1 class /);
  }

  test('joins a linked history to another after stating the counts', async () => {
    await chooseSecondHistory();

    await press('Join histories');

    expect(await screen.findByText('9A Science')).toBeOnTheScreen();
    expect(screen.getByText('Science club')).toBeOnTheScreen();
  });

  test('undoes a join in one step', async () => {
    await chooseSecondHistory();
    await press('Join histories');
    await screen.findByText('9A Science');

    await press('Undo');

    await waitFor(() => expect(screen.queryByText('9A Science')).toBeNull());
    expect(screen.getByText('Science club')).toBeOnTheScreen();
  });

  test('unlinks a student', async () => {
    await linkToOtherClass();

    await press('Unlink');

    expect(await screen.findByText('Link to an existing record')).toBeOnTheScreen();
  });
});
