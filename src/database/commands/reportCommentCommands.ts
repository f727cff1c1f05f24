import type { Database } from '@/database/Database';
import { getRecords, requireRecord } from '@/database/readRecords';
import type { ReportComment } from '@/domain/entities/reportComment';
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

async function createComment(
  database: Database,
  id: string,
  studentId: string,
  content: CommentContent,
): Promise<ReportComment> {
  const { classId } = await requireRecord(database, 'students', studentId);
  const approved = content.marksFingerprint !== null;
  return { id, classId, studentId, ...content, approved, updatedAt: database.getTimestamp() };
}

/** Stores what the teacher typed as the student's one comment. Blank text deletes the comment. */
export function saveComment(
  database: Database,
  studentId: string,
  content: CommentContent,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const storedComment = await getComment(database, studentId);
    if (content.text.trim() === '') {
      if (storedComment)
        await commitChanges({ reportComments: { deletedIds: [storedComment.id] } });
      return;
    }
    const id = storedComment?.id ?? database.generateId();
    const comment = await createComment(database, id, studentId, content);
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
    const comment = await createComment(database, database.generateId(), studentId, content);
    await commitChanges({ reportComments: { upserts: [comment] } });
  });
}
