import { least } from 'd3-array';

import type { Category } from '@/domain/entities/category';

/** Returns where a copied assignment goes: the category named `sourceName`, or else the first. */
export function findTargetCategory(
  categories: Category[],
  sourceName: string,
): Category | undefined {
  return (
    categories.find(({ name }) => name.toLowerCase() === sourceName.toLowerCase()) ??
    least(categories, ({ sortIndex }) => sortIndex)
  );
}
