import { map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { observeRecord, observeRecords } from '@/database/readRecords';
import type { Rubric } from '@/domain/entities/rubric';

/** Emits the reusable rubrics, ordered by title. */
export function observeRubrics(database: Database): Observable<Rubric[]> {
  return observeRecords(database, 'rubrics').pipe(
    map((rubrics) => [...rubrics].sort((left, right) => left.title.localeCompare(right.title))),
  );
}

export function observeRubric(database: Database, rubricId: string): Observable<Rubric | null> {
  return observeRecord(database, 'rubrics', rubricId);
}
