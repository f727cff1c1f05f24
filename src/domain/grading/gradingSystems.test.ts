import { DEFAULT_GRADE_BOUNDARIES } from '@/domain/entities/schoolClass';
import { buildAssignment, buildClass } from '@test/recordBuilders';

import {
  BOUNDARY_GRADE_LABELS,
  convertPercentToGrade,
  formatMark,
  GRADING_SYSTEM_NAMES,
  isBoundarySystem,
} from './gradingSystems';

test.each([
  ['points', [90, 89.9, 80, 70, 60, 59.9], ['A', 'B', 'B', 'C', 'D', 'F']],
  ['percentage', [100, 72.5], ['100%', '72,5%']],
  ['passFail', [50, 49.9], ['Pass', 'Fail']],
  ['gcse', [100, 76, 75.9, 46, 10, 9.9], ['9', '9', '8', '4', '1', 'U']],
  ['ib', [88, 87.9, 19, 18.9], ['7', '6', '2', '1']],
  ['german', [92, 91.9, 30, 29.9], ['1', '2', '5', '6']],
  ['fivePoint', [100, 87.5, 87.4, 12.5, 12.4, 0], ['5', '5', '4', '2', '1', '1']],
  ['zeroToTen', [100, 95, 94.9, 5, 4.9], ['10', '10', '9', '1', '0']],
])('the %s system converts %j to %j', (gradingSystem, percentages, expected) => {
  const scale = buildClass({ gradingSystem });

  expect(percentages.map((percent) => convertPercentToGrade(percent, scale, ','))).toEqual(
    expected,
  );
});

test("a conversion uses the class's own boundary table", () => {
  const gradeBoundaries = { ...DEFAULT_GRADE_BOUNDARIES, german: [85.5, 70, 55, 40, 20] };
  const scale = buildClass({ gradingSystem: 'german', gradeBoundaries });

  expect(convertPercentToGrade(85.5, scale, '.')).toBe('1');
});

test.each(Object.entries(DEFAULT_GRADE_BOUNDARIES))(
  'the %s table has one more label than minimums',
  (gradingSystem, minimums) => {
    expect(BOUNDARY_GRADE_LABELS[gradingSystem]).toHaveLength(minimums.length + 1);
  },
);

test('three systems have a boundary table', () => {
  const gradingSystems = Object.keys(GRADING_SYSTEM_NAMES);

  expect(gradingSystems.filter(isBoundarySystem)).toEqual(['gcse', 'ib', 'german']);
});

test.each([
  [null, { adjustedPct: 75, adjustedPoints: 15 }, '15/20 · C'],
  [null, { adjustedPct: 56, adjustedPoints: 11.2 }, '11,2/20 · F'],
  [null, { adjustedPct: null, adjustedPoints: null }, '–'],
  ['gcse', { adjustedPct: 75, adjustedPoints: 15 }, '8'],
])('with assignment system %p, formats %j as %p', (gradingSystem, result, expected) => {
  expect(formatMark(result, buildAssignment({ gradingSystem }), buildClass(), ',')).toBe(expected);
});
