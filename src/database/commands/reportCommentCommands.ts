import type { Database } from '@/database/Database';
import { getRecord, getRecords, requireRecord } from '@/database/readRecords';
import type { ReportComment } from '@/domain/entities/reportComment';
import type { Student } from '@/domain/entities/student';
import { UserFacingError } from '@/domain/UserFacingError';

export interface CommentContent {
  text: string;
  /** Approves `text` for these marks; `null` saves it unapproved. */
  marksFingerprint: string | null;
}

async function getComment(
  database: Database,
  studentId: string,
): Promise<ReportComment | undefined> {
  const [comment] = await getRecords(database, 'reportComments', { studentId });
  return comment;
}

function createComment(
  database: Database,
  id: string,
  { id: studentId, classId }: Student,
  content: CommentContent,
): ReportComment {
  const approved = content.marksFingerprint !== null;
  return { id, classId, studentId, ...content, approved, updatedAt: database.getTimestamp() };
}

/**
 * Stores what the teacher typed as the student's one comment. Blank text deletes the comment. An
 * autosave or a retry can arrive after the student is deleted, and then does nothing.
 */
export function saveComment(
  database: Database,
  studentId: string,
  content: CommentContent,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const student = await getRecord(database, 'students', studentId);
    if (student === null) return;
    const storedComment = await getComment(database, studentId);
    if (content.text.trim() === '') {
      if (storedComment)
        await commitChanges({ reportComments: { deletedIds: [storedComment.id] } });
      return;
    }
    const id = storedComment?.id ?? database.generateId();
    const comment = createComment(database, id, student, content);
    await commitChanges({ reportComments: { upserts: [comment] } });
  });
}

/** Stores an AI draft. Rejects if the student has a comment, whether approved or only typed. */
export function saveCommentDraft(
  database: Database,
  studentId: string,
  content: CommentContent,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    if (await getComment(database, studentId)) {
      throw new UserFacingError('This student already has a comment, so the draft was not used.');
    }
    const student = await requireRecord(database, 'students', studentId);
    const comment = createComment(database, database.generateId(), student, content);
    await commitChanges({ reportComments: { upserts: [comment] } });
  });
}
