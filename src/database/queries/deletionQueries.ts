import { sum } from 'd3-array';

import type { Database } from '@/database/Database';
import { getRecords } from '@/database/readRecords';
import type { Student } from '@/domain/entities/student';
import type { DeletionCounts } from '@/domain/format/describeDeletion';

// Each function counts the records that its counterpart in deleteCommands.ts deletes.

export async function countClassRecords(
  database: Database,
  classId: string,
): Promise<DeletionCounts> {
  const filter = { classId };
  const scanPages = await getRecords(database, 'scanPages', filter);
  return {
    markCount: (await getRecords(database, 'marks', filter)).length,
    commentCount: (await getRecords(database, 'reportComments', filter)).length,
    pageCount: scanPages.length + (await countApprovedPages(database, filter)),
  };
}

export async function countStudentRecords(
  database: Database,
  { id: studentId, classId }: Student,
): Promise<DeletionCounts> {
  const filter = { studentId };
  const classPages = await getRecords(database, 'scanPages', { classId });
  const scanPages = classPages.filter((page) => page.studentId === studentId);
  return {
    markCount: (await getRecords(database, 'marks', filter)).length,
    commentCount: (await getRecords(database, 'reportComments', filter)).length,
    pageCount: scanPages.length + (await countApprovedPages(database, filter)),
  };
}

export async function countAssignmentRecords(
  database: Database,
  assignmentId: string,
): Promise<DeletionCounts> {
  const filter = { assignmentId };
  const scanPages = await getRecords(database, 'scanPages', filter);
  return {
    markCount: (await getRecords(database, 'marks', filter)).length,
    commentCount: 0,
    pageCount: scanPages.length + (await countApprovedPages(database, filter)),
  };
}

async function countApprovedPages(
  database: Database,
  filter: { classId: string } | { studentId: string } | { assignmentId: string },
): Promise<number> {
  const aiResults = await getRecords(database, 'aiResults', filter);
  return sum(aiResults, (result) => result.imageFileNames.length);
}
