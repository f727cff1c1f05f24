import { screen } from '@testing-library/react-native';

import { buildAssignment, buildCategory, buildClassRecords, buildMark } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';
import { fillField, openClass, press, pressKeys } from '@test/userActions';

async function setCategoryWeight(name: string, weightText: string) {
  await press(name);
  await fillField('Weight', weightText);
  await press('Save');
}

test('check 6: the overall percentage excludes excused work, with settings entered on screen', async () => {
  const records = buildClassRecords({
    categories: [
      buildCategory({ name: 'Quizzes' }),
      buildCategory({ id: 'category2', name: 'Tests', sortIndex: 1 }),
    ],
    assignments: [
      buildAssignment(),
      buildAssignment({ id: 'assignment2', title: 'Osmosis quiz' }),
      buildAssignment({ id: 'assignment3', title: 'Cells test', categoryId: 'category2' }),
    ],
    marks: [
      buildMark({ rawScore: 2 }),
      buildMark({ assignmentId: 'assignment2', rawScore: 18 }),
      buildMark({ assignmentId: 'assignment3', rawScore: 10 }),
    ],
  });
  await renderApp({ classes: [records] });
  await openClass('10B Biology', 'Categories');
  await setCategoryWeight('Quizzes', '60');
  await setCategoryWeight('Tests', '40');

  await press('Assignments', 'tab');
  await press('Photosynthesis quiz');
  await press('Amara Okafor');
  await pressKeys('Status');
  await press('Excused');
  await press('Back');
  await press('Roster', 'tab');

  // 60% of 18/20 plus 40% of 10/20. The excused 2/20 would make it 50%.
  expect(await screen.findByText('74%')).toBeOnTheScreen();
});

test('check 7: 20/20 three days late is 70%, with settings entered on screen', async () => {
  await renderApp({ classes: [buildClassRecords()] });
  await openClass();
  await press('Class settings');
  await fillField('Penalty a day', '10');
  await fillField('Penalty cap', '50');
  await press('Save');

  await press('Photosynthesis quiz');
  await press('Amara Okafor');
  await pressKeys('2', '0', 'Status', 'Increase days late', 'Increase days late');
  await press('Late');

  expect(
    await screen.findByLabelText('Amara Okafor, late, 20 out of 20, 70%, C'),
  ).toBeOnTheScreen();
});

test('the next term starts in 4 taps from the Classes list', async () => {
  await renderApp({ classes: [buildClassRecords()] });
  const taps = ['10B Biology', 'Class actions', 'Start next term', 'Start term'];

  for (const name of taps) await press(name);

  expect(await screen.findByText('Summer · Set 2 · 3 students')).toBeOnTheScreen();
});
