import { map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import type { Assignment } from '@/domain/entities/assignment';
import type { ClassRecords } from '@/domain/entities/classRecords';

import { observeClassRecords } from './classQueries';

export interface ExportRecords {
  records: ClassRecords;
  /** `null` when the whole class is exported. */
  assignment: Assignment | null;
}

/** Emits `null` once the class, or the assignment with `assignmentId`, is deleted. */
export function observeExportRecords(
  database: Database,
  classId: string,
  assignmentId: string | null,
): Observable<ExportRecords | null> {
  return observeClassRecords(database, classId).pipe(
    map((records) => {
      const assignment = records?.assignments.find(({ id }) => id === assignmentId) ?? null;
      const isDeleted = records === null || (assignmentId !== null && assignment === null);
      return isDeleted ? null : { records, assignment };
    }),
  );
}
