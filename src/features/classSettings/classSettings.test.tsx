import { act, screen, waitFor } from '@testing-library/react-native';

import { buildAssignment, buildCategory, buildClassRecords } from '@test/recordBuilders';
import { renderApp, restartApp } from '@test/renderApp';
import { fillField, openClass, press } from '@test/userActions';

describe('categories', () => {
  async function openCategories(records = buildClassRecords()) {
    const { sqlDriver } = await renderApp({ classes: [records] });
    await openClass('10B Biology', 'Categories');
    return sqlDriver;
  }

  test('a new category is listed', async () => {
    await openCategories();
    await press('Add a category');
    await fillField('Category name', 'Labs');
    await fillField('Weight', '12,5');
    await press('Increase drop lowest');

    await press('Add category');

    await screen.findByText('0 assignments · Drops lowest 1');
    expect(screen.getByText('12.5%')).toBeOnTheScreen();
  });

  test('a note gives the total of weights that exceed 100', async () => {
    const labs = buildCategory({ id: 'labs', name: 'Labs', weightPct: 12.5, sortIndex: 1 });

    await openCategories(buildClassRecords({ categories: [buildCategory(), labs] }));

    expect(await screen.findByText('Weights add up to 112.5%')).toBeOnTheScreen();
  });

  test('a used name gets an inline error', async () => {
    await openCategories();
    await press('Add a category');
    await fillField('Category name', 'general');

    await press('Add category');

    expect(await screen.findByText('Another category has this name.')).toBeOnTheScreen();
  });

  test('deleting a category in use moves its assignments to the chosen one', async () => {
    const categories = ['General', 'Tests', 'Labs'].map((name, index) =>
      buildCategory({ id: `category${index + 1}`, name, sortIndex: index }),
    );
    const sqlDriver = await openCategories(buildClassRecords({ categories }));
    await press('General');
    await press('Delete category');

    await press('Labs', 'radio');
    await press('Move and delete');

    await screen.findByText('Weights add up to 200%');
    expect(sqlDriver.readStoredRecords('assignments')).toMatchObject([{ categoryId: 'category3' }]);
  });

  test('the averaging method is saved at once', async () => {
    const sqlDriver = await openCategories();

    await press('Bigger assignments count more', 'radio');

    await screen.findByRole('radio', { name: 'Bigger assignments count more', checked: true });
    expect(sqlDriver.readStoredRecords('classes')).toMatchObject([{ averagingMethod: 'points' }]);
  });

  test('a new choice of averaging method withdraws the Retry of a failed one', async () => {
    const sqlDriver = await openCategories();
    const restoreWrites = sqlDriver.failWrites();
    await press('Bigger assignments count more', 'radio');
    await screen.findByText('That choice was not saved.');
    restoreWrites();

    await press('Each assignment counts equally', 'radio');

    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('the last averaging method chosen during a slow write is saved', async () => {
    const sqlDriver = await openCategories();
    const unblockWrites = sqlDriver.blockWrites();

    await press('Bigger assignments count more', 'radio');
    await press('Each assignment counts equally', 'radio');
    await act(async () => unblockWrites());
    await restartApp();

    expect(sqlDriver.readStoredRecords('classes')).toMatchObject([{ averagingMethod: 'percent' }]);
  });
});

describe('class settings', () => {
  const classWithGcseAssignment = buildClassRecords({
    assignments: [buildAssignment({ gradingSystem: 'gcse' })],
  });

  async function openSettings(records = buildClassRecords()) {
    const { sqlDriver } = await renderApp({ classes: [records] });
    await openClass();
    await press('Class settings');
    return sqlDriver;
  }

  test('the late example follows the typed penalty and cap', async () => {
    await openSettings();

    await fillField('Penalty a day', '10');
    await fillField('Penalty cap', '50');

    expect(screen.getByLabelText('3 days late, 56%')).toBeOnTheScreen();
    expect(screen.getByLabelText('7 days late, 40%')).toBeOnTheScreen();
  });

  test('an invalid penalty gets an inline error', async () => {
    await openSettings();
    await fillField('Penalty a day', '0.125');

    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use two decimal places at most.');
  });

  test('the footer repeats the first error after Save', async () => {
    await openSettings();
    await fillField('Penalty a day', '110');
    await fillField('Penalty cap', '');

    await press('Save');

    expect(
      await screen.findByText('Penalty a day: Enter a number from 0 to 100.'),
    ).toBeOnTheScreen();
  });

  test('saving the settings keeps boundaries that were edited meanwhile', async () => {
    const sqlDriver = await openSettings();
    await press('Grading system');
    await press('German 1–6', 'radio');
    await press('Latest attempt', 'radio');
    await press('German 1–6 boundaries');
    await fillField('Grade 1 from', '95,5');
    await press('Save boundaries');

    await press('Save');

    await screen.findByRole('button', { name: 'Class actions' });
    expect(sqlDriver.readStoredRecords('classes')).toMatchObject([
      {
        gradingSystem: 'german',
        retakeRule: 'latest',
        gradeBoundaries: { german: [95.5, 81, 67, 50, 30] },
      },
    ]);
  });

  test("the boundaries of an assignment's own system must descend", async () => {
    await openSettings(classWithGcseAssignment);
    await press('GCSE 9–1 boundaries');
    await fillField('Grade 8 from', '76');

    await press('Save boundaries');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Must be lower than the grade above.',
    );
  });

  test('raising the boundary above clears the error below it', async () => {
    await openSettings(classWithGcseAssignment);
    await press('GCSE 9–1 boundaries');
    await fillField('Grade 8 from', '76');
    await press('Save boundaries');
    await screen.findByRole('alert');

    await fillField('Grade 9 from', '85');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('archiving a class offers Undo', async () => {
  await renderApp({ classes: [buildClassRecords()] });
  await openClass();
  await press('Class actions');
  await press('Archive class');
  await screen.findByText('Archived · Spring · Set 2 · 3 students');

  await press('Undo');

  expect(await screen.findByText('Spring · Set 2 · 3 students')).toBeOnTheScreen();
});

test('the marking settings are saved', async () => {
  const { sqlDriver } = await renderApp();
  await press('Settings', 'tab');
  await press('Grading and keypad');

  await press('Left hand', 'radio');
  await fillField('Flag students below', '45');
  await press('Save');

  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
  expect(sqlDriver.readStoredRecords('settings')).toMatchObject([
    { keypadHand: 'left', defaultThresholdPct: 45 },
  ]);
});
