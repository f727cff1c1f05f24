import { screen } from '@testing-library/react-native';

import { buildClassRecords, buildOtherClassRecords } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { fillField, press } from '@test/userActions';

async function searchStudents(query) {
  const otherRecords = buildOtherClassRecords({ displayName: 'Chloe Park', archived: true });
  await renderApp({ classes: [buildClassRecords(), otherRecords] });
  await press('Find a student');
  await fillField('Name or ID', query);
}

test('finds current and past students in every class', async () => {
  await searchStudents('chloe');

  expect(await screen.findByText('Chloé Lefèvre')).toBeOnTheScreen();
  expect(screen.getByText('Chloe Park')).toBeOnTheScreen();
});

test('opens the history of a result', async () => {
  await searchStudents('carter');

  await press('Ben Carter');

  expect(await screen.findByRole('heading', { name: 'Ben Carter' })).toBeOnTheScreen();
});
