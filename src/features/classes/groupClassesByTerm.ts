import { groups } from 'd3-array';

import type { SchoolClass } from '@/domain/entities/schoolClass';
import { joinDetails } from '@/domain/format/descriptions';

type ClassListItem = { key: string } & (
  { type: 'term'; title: string } | { type: 'class'; schoolClass: SchoolClass }
);

function getGroupTitle({ term, archived }: SchoolClass): string {
  return joinDetails(archived && 'Archived', term) || 'No term';
}

/**
 * Lists current classes, then archived ones, each with the newest term first. `classes` are oldest
 * first. A single group of current classes has no title.
 */
export function groupClassesByTerm(
  classes: SchoolClass[],
  isArchiveIncluded: boolean,
): ClassListItem[] {
  const currentClasses = classes.filter(({ archived }) => !archived);
  const archivedClasses = classes.filter(({ archived }) => archived && isArchiveIncluded);
  const termGroups = [currentClasses, archivedClasses].flatMap((list) =>
    groups(list, getGroupTitle).reverse(),
  );
  const hasTitles = termGroups.length > 1 || archivedClasses.length > 0;

  return termGroups.flatMap(([title, members]): ClassListItem[] => [
    ...(hasTitles ? [{ type: 'term' as const, key: `term:${title}`, title }] : []),
    ...members.map((schoolClass) => ({ type: 'class' as const, key: schoolClass.id, schoolClass })),
  ]);
}
