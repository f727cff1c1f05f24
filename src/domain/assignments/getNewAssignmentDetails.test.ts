import { buildAssignment, buildCategory } from '@test/recordBuilders';

import { getNewAssignmentDetails } from './getNewAssignmentDetails';

const categories = [buildCategory(), buildCategory({ id: 'category2', sortIndex: 1 })];

test('the first assignment is out of 20, in the first category and due today', () => {
  const details = getNewAssignmentDetails({ assignments: [], categories }, '2027-03-11');

  expect(details).toMatchObject({ maxPoints: 20, categoryId: 'category1', dueDate: '2027-03-11' });
});

test('a later assignment repeats the category and maximum of the last one created', () => {
  const assignments = [
    buildAssignment({
      categoryId: 'category2',
      maxPoints: 50,
      createdAt: '2027-03-05T09:00:00.000Z',
    }),
    buildAssignment({ id: 'assignment2', createdAt: '2027-03-02T09:00:00.000Z' }),
  ];

  const details = getNewAssignmentDetails({ assignments, categories }, '2027-03-11');

  expect(details).toMatchObject({ maxPoints: 50, categoryId: 'category2' });
});
