import { range } from 'd3-array';

import { AI_ENDPOINTS } from '@/ai/contract';
import { LIMITS } from '@/domain/limits';
import { buildCriterion, buildRubric } from '@test/rubricBuilders';

import { rubricSchema } from './rubric';

function buildCriteria(criterionCount: number, levelCount: number) {
  return range(criterionCount).map((index) => buildCriterion(`c${index}`, range(levelCount)));
}

test.each([
  ['a total of 0', [buildCriterion('c1', [0])], 'Give at least one level more than 0 points.'],
  ['repeated points', [buildCriterion('c1', [2, 1, 2])], 'Another level has these points.'],
  [
    'a total over the limit',
    [buildCriterion('c1', [1000]), buildCriterion('c2', [0.5])],
    'A rubric can total up to 1,000 points.',
  ],
  ['too many criteria', buildCriteria(31, 2), 'A rubric can have up to 30 criteria.'],
  ['too many levels', buildCriteria(1, 21), 'A criterion can have up to 20 levels.'],
])('a rubric with %s is rejected', (_title, criteria, message) => {
  const { error } = rubricSchema.safeParse(buildRubric({ criteria }));

  expect(error.issues).toMatchObject([{ message }]);
});

test('the largest rubric fits a read-page request', () => {
  const criteria = buildCriteria(LIMITS.criteriaPerRubric, LIMITS.levelsPerCriterion);
  const image = { mime_type: 'image/jpeg', data: '/9j/AAAA' };
  const request = { prompt: '', image, maxPoints: 20, criteria };

  expect(AI_ENDPOINTS.readPage.requestSchema.safeParse(request).success).toBe(true);
});
