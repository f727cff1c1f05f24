import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClass, buildClassRecords, buildMark } from '@test/recordBuilders';
import { renderApp, restartApp, setWindowSize } from '@test/renderApp';
import { fillField, openClass, press } from '@test/userActions';

describe('the class form', () => {
  test('creates a class that survives a restart', async () => {
    await renderApp();
    await press('Add a class');
    await fillField('Class name', '9A Science');
    await press('Create class');
    await screen.findByLabelText('Class actions');

    await restartApp();

    expect(await screen.findByText('9A Science')).toBeOnTheScreen();
  });

  test('the return key of the last field creates the class', async () => {
    await renderApp();
    await press('Add a class');
    await fillField('Class name', '9A Science');

    fireEvent(screen.getByLabelText('Section'), 'submitEditing');

    expect(await screen.findByLabelText('Class actions')).toBeOnTheScreen();
  });

  test('requires a name', async () => {
    await renderApp();
    await press('Add a class');

    await press('Create class');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
  });

  test('asks before discarding typed text', async () => {
    await renderApp();
    await press('Add a class');
    await fillField('Class name', '9A Science');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Class name')).toHaveDisplayValue('9A Science');
  });

  test('Retry after a failed write saves the current text', async () => {
    const { sqlDriver } = await renderApp();
    await press('Add a class');
    await fillField('Class name', '9A Science');
    const restoreWrites = sqlDriver.failWrites();
    await press('Create class');
    await screen.findByText('The class was not saved.');
    restoreWrites();
    await fillField('Term', 'Spring');

    await press('Retry');

    await screen.findByLabelText('Class actions');
    expect(sqlDriver.readStoredRecords('classes')).toMatchObject([
      { name: '9A Science', term: 'Spring' },
    ]);
  });

  test('discarding the form withdraws Retry', async () => {
    const { sqlDriver } = await renderApp();
    await press('Add a class');
    await fillField('Class name', '9A Science');
    sqlDriver.failWrites();
    await press('Create class');
    await screen.findByText('Retry');

    await press('Close');
    await press('Discard');

    await waitFor(() => expect(screen.queryByText('Retry')).toBeNull());
  });

  test('renames a class', async () => {
    await renderApp({ classes: [buildClassRecords()] });
    await openClass();
    await press('Class actions');
    await press('Edit class');

    await fillField('Class name', '11B Biology');
    await press('Save');

    expect(await screen.findByRole('heading', { name: '11B Biology' })).toBeOnTheScreen();
  });
});

describe('the class list', () => {
  const markedClass = buildClassRecords({ marks: [buildMark({ rawScore: 15 })] });

  test('shows the class average', async () => {
    await renderApp({ classes: [markedClass] });

    expect(await screen.findByText('75%')).toBeOnTheScreen();
  });

  test('hides the class average with one tap', async () => {
    await renderApp({ classes: [markedClass] });
    await screen.findByText('75%');

    await press('Hide marks');

    await waitFor(() => expect(screen.queryByText('75%')).toBeNull());
  });

  test('offers to continue the last marking queue from its first paint', async () => {
    await renderApp({ classes: [markedClass], settings: { lastQueueAssignmentId: 'assignment1' } });

    await screen.findByText('10B Biology');

    expect(screen.getByText('Continue marking · 1 of 3 done')).toBeOnTheScreen();
  });

  test('adds the sample class', async () => {
    await renderApp();

    await press('Try a sample class');

    expect(await screen.findByText(/28 students/)).toBeOnTheScreen();
  });

  test('lists an archived class on request', async () => {
    await renderApp({
      classes: [buildClassRecords({ schoolClass: buildClass({ archived: true }) })],
    });

    await press('Show 1 archived class');

    expect(await screen.findByText('Archived · Spring')).toBeOnTheScreen();
  });

  test('an archived class cannot start the next term', async () => {
    await renderApp({
      classes: [buildClassRecords({ schoolClass: buildClass({ archived: true }) })],
    });
    await press('Show 1 archived class');
    await openClass();

    await press('Class actions');

    await screen.findByText('Restore class');
    expect(screen.queryByText('Start next term')).toBeNull();
  });
});

describe('deleting a class', () => {
  async function requestDeletion() {
    const services = await renderApp({
      classes: [buildClassRecords({ marks: [buildMark({ rawScore: 15 })] })],
    });
    await openClass();
    await press('Class actions');
    await press('Delete class');
    await screen.findByText('Delete 10B Biology?');
    return services;
  }

  test('states what will be erased', async () => {
    await requestDeletion();

    expect(screen.getByText(/3 students, 1 assignment and 1 mark/)).toBeOnTheScreen();
  });

  test('reports a failure after leaving the class', async () => {
    const { sqlDriver } = await requestDeletion();
    sqlDriver.failWrites();

    await press('Delete class');

    await waitFor(() => expect(screen.queryByLabelText('Class actions')).toBeNull());
    expect(await screen.findByText('10B Biology was not deleted.')).toBeOnTheScreen();
  });

  test('returns to the empty list', async () => {
    await requestDeletion();

    await press('Delete class');

    expect(await screen.findByText('Add your first class')).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  test('the list stays beside the selected class', async () => {
    await renderApp({ classes: [buildClassRecords()], device: 'tablet' });

    await openClass();

    expect(screen.getByRole('button', { name: '10B Biology', selected: true })).toBeOnTheScreen();
  });

  test('the selection survives a change to one pane', async () => {
    await renderApp({ classes: [buildClassRecords()], device: 'tablet' });
    await openClass();

    setWindowSize('phone');

    expect(await screen.findByRole('heading', { name: '10B Biology' })).toBeOnTheScreen();
  });
});
