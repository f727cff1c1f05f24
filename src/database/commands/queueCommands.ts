import type { Database } from '@/database/Database';
import { requireRecord } from '@/database/readRecords';
import type { Assignment } from '@/domain/entities/assignment';

export function updateQueueState(
  database: Database,
  assignmentId: string,
  fields: Partial<Pick<Assignment, 'queueOrder' | 'queueStartStudentId'>>,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const assignment = await requireRecord(database, 'assignments', assignmentId);
    await commitChanges({ assignments: { upserts: [{ ...assignment, ...fields }] } });
  });
}
