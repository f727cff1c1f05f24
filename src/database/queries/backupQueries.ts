import { combineLatest, map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';

import { observeClasses } from './classQueries';
import { observeRubrics } from './rubricQueries';
import { observeSettings } from './settingsQueries';

export interface ReplaceableData {
  classCount: number;
  /** False if there is no class, reusable rubric or tone sample that a restore would erase. */
  hasUserContent: boolean;
}

export function observeReplaceableData(database: Database): Observable<ReplaceableData> {
  return combineLatest([
    observeClasses(database),
    observeRubrics(database),
    observeSettings(database),
  ]).pipe(
    map(([classes, rubrics, { toneSample }]) => ({
      classCount: classes.length,
      hasUserContent: classes.length > 0 || rubrics.length > 0 || toneSample !== '',
    })),
  );
}
