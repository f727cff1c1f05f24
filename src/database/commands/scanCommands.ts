import type { Database } from '@/database/Database';
import { getRecord, getRecords, requireRecord } from '@/database/readRecords';
import type { AiResult } from '@/domain/entities/aiResult';
import type { Assignment } from '@/domain/entities/assignment';
import type { CriterionScores } from '@/domain/entities/fields';
import { createMarkId } from '@/domain/entities/mark';
import type { ScanPage } from '@/domain/entities/scanPage';
import { LIMITS } from '@/domain/limits';
import { getLatestAttempt } from '@/domain/marks/attempts';
import type { MarkAction, MarkEdit } from '@/domain/marks/markAction';
import { createCellAction } from '@/domain/marks/markCell';
import type { Paper } from '@/domain/scanning/groupScanPages';
import { sortByPageIndex, type PageListEdit } from '@/domain/scanning/scanPageEdits';

import { submitMarkAction } from './markCommands';

/** Applies `edit` to the stored pages of an assignment, and returns the lists before and after. */
export function editScanPages(
  database: Database,
  assignmentId: string,
  edit: PageListEdit,
): Promise<{ before: ScanPage[]; after: ScanPage[] }> {
  return database.commands.run(async (commitChanges) => {
    await requireRecord(database, 'assignments', assignmentId);
    const before = sortByPageIndex(await getRecords(database, 'scanPages', { assignmentId }));
    const after = edit(before);
    const keptIds = new Set(after.map((page) => page.id));
    await commitChanges({
      scanPages: {
        upserts: after.filter((page) => !before.includes(page)),
        deletedIds: before.map((page) => page.id).filter((id) => !keptIds.has(id)),
      },
    });
    return { before, after };
  });
}

export interface Approval {
  assignment: Assignment;
  paper: Paper;
  reading: Pick<AiResult, 'transcript' | 'suggestedScore' | 'reasoning'>;
  score: number;
  criterionScores: CriterionScores;
  daysLate?: number;
}

/**
 * Writes the mark and its `AiResult`, and removes the paper from the scan batch, as one action.
 * Undo reverses all three. Resolves to whether the action was saved.
 */
export async function approveReading(database: Database, approval: Approval): Promise<boolean> {
  const { assignment, paper, reading, score, criterionScores, daysLate } = approval;
  const { student } = paper;
  const filter = { assignmentId: assignment.id, studentId: student.id };
  await database.commands.waitUntilIdle();
  const attempt = getLatestAttempt(await getRecords(database, 'marks', filter))?.attempt ?? 1;
  const markId = createMarkId(assignment.id, student.id, attempt);
  const replacedResults = (await getRecords(database, 'aiResults', filter)).filter(
    (result) => result.markId === markId,
  );
  const storedPages = await getStoredPages(database, paper);
  const aiResult: AiResult = {
    ...filter,
    id: database.generateId(),
    classId: assignment.classId,
    markId,
    // Restoring names can lengthen a reply that was within the limit.
    transcript: reading.transcript.slice(0, LIMITS.textLength),
    reasoning: reading.reasoning.slice(0, LIMITS.textLength),
    suggestedScore: reading.suggestedScore,
    criterionScores,
    imageFileNames: paper.pages.map((page) => page.imageFileName),
    createdAt: database.getTimestamp(),
  };

  const change = { type: 'setScore', source: 'ai', score, criterionScores, daysLate } as const;
  return submitMarkAction(database, createCellAction({ assignment, student }, change, attempt), {
    onSave: {
      aiResults: { upserts: [aiResult], deletedIds: replacedResults.map(({ id }) => id) },
      scanPages: { deletedIds: storedPages.map(({ id }) => id) },
    },
    onUndo: {
      aiResults: { upserts: replacedResults, deletedIds: [aiResult.id] },
      scanPages: { upserts: storedPages },
    },
  });
}

/**
 * Writes the teacher's own mark and removes the paper from the scan batch, as one action that Undo
 * reverses. The image files stay for Undo, until the next launch. A paper that still needs a score
 * stays in the batch. Resolves to whether the paper is finished.
 */
export async function submitPaperMark(
  database: Database,
  paper: Paper,
  action: MarkAction,
): Promise<boolean> {
  if (!action.edits.some(isFinalEdit)) {
    await submitMarkAction(database, action);
    return false;
  }
  const storedPages = await getStoredPages(database, paper);
  return submitMarkAction(database, action, {
    onSave: { scanPages: { deletedIds: storedPages.map(({ id }) => id) } },
    onUndo: { scanPages: { upserts: storedPages } },
  });
}

/** True for a score, and for a status that takes the place of one. */
function isFinalEdit({ change }: MarkEdit): boolean {
  return change.type === 'setScore' || (change.type === 'setStatus' && change.status !== 'none');
}

/** Returns no pages for a single paper, which is kept in memory. */
async function getStoredPages(database: Database, paper: Paper): Promise<ScanPage[]> {
  const pages = await Promise.all(
    paper.pages.map(({ id }) => getRecord(database, 'scanPages', id)),
  );
  return pages.filter((page) => page !== null);
}
