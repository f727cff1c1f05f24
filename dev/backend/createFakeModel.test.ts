import { buildCriterion, buildReadPageRequest } from '@test/backend/requestBuilders';

import { createFakeModel } from './createFakeModel';

const model = createFakeModel(0);

test('scales the criterion total to maxPoints', async () => {
  const criteria = [buildCriterion('c1', 4), buildCriterion('c2', 4)];

  const reply = await model.readPage(buildReadPageRequest({ criteria, maxPoints: 20 }));

  expect(reply).toMatchObject({ criteria: { c1: 4, c2: 2 }, suggestedScore: 15 });
});

test.each([0.5, 1, 7.5, 20])('builds a rubric whose total is %d', async (maxPoints) => {
  const { criteria } = await model.buildRubric({ description: 'An essay', maxPoints });

  expect(criteria.reduce((total, { levels }) => total + levels[0].points, 0)).toBe(maxPoints);
});
