import { combineLatest, map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { getRecords, observeRecords } from '@/database/readRecords';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { ReportComment } from '@/domain/entities/reportComment';

import { observeClassRecords } from './classQueries';

export interface CommentedClass {
  records: ClassRecords;
  comments: ReportComment[];
}

/** Reads a class's comments after all queued writes. */
export function getReportComments(database: Database, classId: string): Promise<ReportComment[]> {
  return database.commands.run(() => getRecords(database, 'reportComments', { classId }));
}

export function observeReportComments(
  database: Database,
  classId: string,
): Observable<ReportComment[]> {
  return observeRecords(database, 'reportComments', { classId });
}

export function observeCommentedClass(
  database: Database,
  classId: string,
): Observable<CommentedClass | null> {
  return combineLatest([
    observeClassRecords(database, classId),
    observeReportComments(database, classId),
  ]).pipe(map(([records, comments]) => records && { records, comments }));
}
