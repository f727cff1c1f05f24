import { screen } from '@testing-library/react-native';

import { buildClassRecords } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { fillField, openClass, press } from '@test/userActions';

async function openAddStudents(records = buildClassRecords({ students: [] }), ...otherClasses) {
  const services = await renderApp({ classes: [records, ...otherClasses] });
  await openClass('10B Biology', 'Roster');
  await press('Add students');
  await screen.findByLabelText('Names');
  return services;
}

async function findRosterNames() {
  const gradeButtons = await screen.findAllByLabelText(/^Grade for/);
  return gradeButtons.map(({ props }) => /^Grade for (.*):/.exec(props.accessibilityLabel)[1]);
}

test('adds typed names in their order', async () => {
  await openAddStudents();

  await fillField('Names', 'Chloé Lefèvre\nOkafor, Amara\nBen Carter');
  await press('Add 3 students');

  expect(await findRosterNames()).toEqual(['Chloé Lefèvre', 'Amara Okafor', 'Ben Carter']);
});
