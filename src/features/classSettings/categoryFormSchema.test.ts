import { buildCategory } from '@test/recordBuilders';

import { createCategoryFormSchema } from './categoryFormSchema';

function listErrorMessages(values) {
  const schema = createCategoryFormSchema([buildCategory({ name: 'Tests' })]);
  const result = schema.safeParse({ name: 'Labs', weightPct: '20', dropLowest: 0, ...values });
  return result.error.issues.map(({ message }) => message);
}

test('rejects a weight above 100', () => {
  expect(listErrorMessages({ weightPct: '101' })).toEqual(['Enter a number from 0 to 100.']);
});

test('reports a used name even while the weight is invalid', () => {
  expect(listErrorMessages({ name: 'tests', weightPct: '101' })).toContain(
    'Another category has this name.',
  );
});
