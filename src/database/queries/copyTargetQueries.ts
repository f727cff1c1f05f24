import { combineLatest, map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { observeRecords } from '@/database/readRecords';
import type { ClassStructure } from '@/domain/entities/classRecords';

import { observeClasses } from './classQueries';

export type CopyTarget = Pick<ClassStructure, 'schoolClass' | 'categories'>;

/** Emits the current classes other than `sourceClassId`, each with its categories. */
export function observeCopyTargets(
  database: Database,
  sourceClassId: string,
): Observable<CopyTarget[]> {
  return combineLatest([observeClasses(database), observeRecords(database, 'categories')]).pipe(
    map(([classes, categories]) =>
      classes
        .filter(({ id, archived }) => id !== sourceClassId && !archived)
        .map((schoolClass) => ({
          schoolClass,
          categories: categories.filter(({ classId }) => classId === schoolClass.id),
        })),
    ),
  );
}
