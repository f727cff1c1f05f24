import { rollup, sort } from 'd3-array';

import type { SchoolClass } from '@/domain/entities/schoolClass';
import { joinDetails } from '@/domain/format/descriptions';

/** Creates picker options, archived classes last. A repeated name gains its section and term. */
export function createClassOptions(classes: SchoolClass[]): { value: string; label: string }[] {
  const currentCountByName = rollup(
    classes.filter(({ archived }) => !archived),
    (sameNameClasses) => sameNameClasses.length,
    ({ name }) => name,
  );
  return sort(classes, ({ archived }) => archived).map(({ id, name, section, term, archived }) => {
    const isAmbiguous = archived || (currentCountByName.get(name) ?? 0) > 1;
    return {
      value: id,
      label: isAmbiguous ? joinDetails(name, section, term, archived && 'Archived') : name,
    };
  });
}
