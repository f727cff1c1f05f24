import { buildClass } from '@test/recordBuilders';

import { DEFAULT_GRADE_BOUNDARIES, schoolClassSchema } from './schoolClass';

test('accepts a penalty with two decimals', () => {
  expect(schoolClassSchema.safeParse(buildClass({ latePenaltyPctPerDay: 4.35 })).success).toBe(
    true,
  );
});

test('rejects a penalty with three decimals', () => {
  const result = schoolClassSchema.safeParse(buildClass({ latePenaltyPctPerDay: 4.355 }));

  expect(result.error.issues[0].path).toEqual(['latePenaltyPctPerDay']);
});

test('reports the index of a boundary that does not descend', () => {
  const gradeBoundaries = { ...DEFAULT_GRADE_BOUNDARIES, german: [92, 81, 81, 50, 30] };

  const result = schoolClassSchema.safeParse(buildClass({ gradeBoundaries }));

  expect(result.error.issues[0].path).toEqual(['gradeBoundaries', 'german', 2]);
});
