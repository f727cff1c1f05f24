import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { updateMarkingState } from '@/database/commands/assignmentCommands';
import type { ScanRecords } from '@/database/queries/scanQueries';
import type { ScanPage } from '@/domain/entities/scanPage';
import { createNameIndex, type NameIndex } from '@/domain/privacy/createNameIndex';
import { analyzePage } from '@/domain/scanning/analyzePage';
import {
  appendPage,
  applyAnalysis,
  applyAutomaticMatch,
  freezeOtherHeaderRatios,
  isContinuationPage,
  removePages,
  replaceImage,
  updatePage,
  type PageListEdit,
} from '@/domain/scanning/scanPageEdits';
import { UserFacingError } from '@/domain/UserFacingError';
import { useServices } from '@/services/ServicesContext';
import { useToast } from '@/ui/ToastProvider';

import type { ScanPageStore } from './ScanPageStore';

/** Each method reports its own failure in a toast, and resolves to whether it succeeded. */
export interface ScanSession extends ScanRecords {
  pages: ScanPage[];
  nameIndex: NameIndex;
  /** True while an edit is being stored, when the screen may not yet show what would be sent. */
  isEditing: boolean;
  hasAnalysisFailed: (page: ScanPage) => boolean;
  retryAnalysis: (page: ScanPage) => void;
  editPages: (edit: PageListEdit) => Promise<boolean>;
  /** Adds a page, or with `replacedPageId` replaces that page's image. */
  saveCapture: (imageFileName: string, replacedPageId?: string) => Promise<boolean>;
  deletePages: (pages: ScanPage[]) => Promise<boolean>;
  rotatePage: (page: ScanPage) => Promise<boolean>;
  moveHeaderLine: (page: ScanPage, headerHeightRatio: number) => Promise<boolean>;
}

/**
 * Edits the pages of `store`, recognizes new ones in the background, and deletes images that no
 * page refers to any more. With `paperStudentId`, all pages form that student's paper.
 */
export function useScanSession(
  records: ScanRecords,
  store: ScanPageStore,
  paperStudentId: string | null,
): ScanSession {
  const { assignment, students, protectedNames } = records;
  const { pages } = store;
  const database = useDatabase();
  const services = useServices();
  const showToast = useToast();
  const nameIndex = useMemo(() => createNameIndex(protectedNames), [protectedNames]);
  const [pendingEditCount, setPendingEditCount] = useState(0);
  const [failedFileNames, setFailedFileNames] = useState<string[]>([]);

  /** `newFileName` is deleted as well if the edit fails or does not use it. */
  async function commitEdit(edit: PageListEdit, newFileName?: string): Promise<void> {
    const unusedFileNames = new Set(newFileName === undefined ? [] : [newFileName]);
    try {
      const { before, after } = await store.applyEdit(edit);
      for (const page of before) unusedFileNames.add(page.imageFileName);
      for (const page of after) unusedFileNames.delete(page.imageFileName);
    } finally {
      // The next launch deletes any file that no record refers to.
      await services.pageImageStore.deleteImages([...unusedFileNames]).catch(() => undefined);
    }
  }

  async function analyzeImage(sourceFileName: string, isRotated: boolean): Promise<void> {
    const analyzedPage = await analyzePage(services, sourceFileName, isRotated ? 1 : 0);
    const { fileName } = analyzedPage;
    await commitEdit(
      (currentPages) =>
        applyAnalysis(currentPages, sourceFileName, analyzedPage, isRotated).map((page) =>
          page.imageFileName === fileName ? applyAutomaticMatch(page, assignment, students) : page,
        ),
      fileName === sourceFileName ? undefined : fileName,
    );
  }

  async function storeHeaderRatio(page: ScanPage, headerHeightRatio: number): Promise<void> {
    if (page.headerHeightRatio !== null || isContinuationPage(page, pages)) {
      return commitEdit((current) => updatePage(current, page.id, () => ({ headerHeightRatio })));
    }
    // A single paper is sent without a final overview, so its other pages stay as they were checked.
    if (paperStudentId !== null) {
      await commitEdit((current) => freezeOtherHeaderRatios(current, page.id, assignment));
    }
    await updateMarkingState(database, assignment.id, { headerHeightRatio });
    const editedAssignment = { ...assignment, headerHeightRatio };
    await commitEdit((currentPages) =>
      currentPages.map((other) => applyAutomaticMatch(other, editedAssignment, students)),
    );
  }

  async function trackEdit(edit: Promise<void>): Promise<boolean> {
    setPendingEditCount((count) => count + 1);
    try {
      await edit;
      return true;
    } catch (error) {
      const message =
        error instanceof UserFacingError ? error.message : 'Could not save that change. Try again.';
      showToast({ message, isError: true });
      return false;
    } finally {
      setPendingEditCount((count) => count - 1);
    }
  }

  function saveCapture(imageFileName: string, replacedPageId?: string): Promise<boolean> {
    const capture = {
      id: database.generateId(),
      classId: assignment.classId,
      assignmentId: assignment.id,
      imageFileName,
      createdAt: database.getTimestamp(),
    };
    const edit: PageListEdit = (currentPages) =>
      replacedPageId === undefined
        ? appendPage(currentPages, capture, paperStudentId)
        : replaceImage(currentPages, replacedPageId, imageFileName);
    return trackEdit(commitEdit(edit, imageFileName));
  }

  const hasAnalysisFailed = (page: ScanPage): boolean =>
    page.analysis === null && failedFileNames.includes(page.imageFileName);

  // Finishing one page changes `nextFileName`, so pages are recognized one at a time.
  const nextFileName = pages.find(
    (page) => page.analysis === null && !hasAnalysisFailed(page),
  )?.imageFileName;
  const startAnalysis = useEffectEvent((fileName: string) => {
    analyzeImage(fileName, false).catch(() => setFailedFileNames((names) => [...names, fileName]));
  });
  useEffect(() => {
    if (nextFileName !== undefined) startAnalysis(nextFileName);
  }, [nextFileName]);

  return {
    ...records,
    pages,
    nameIndex,
    isEditing: pendingEditCount > 0,
    hasAnalysisFailed,
    retryAnalysis: (page) =>
      setFailedFileNames((names) => names.filter((name) => name !== page.imageFileName)),
    editPages: (edit) => trackEdit(commitEdit(edit)),
    saveCapture,
    deletePages: (removed) => trackEdit(commitEdit((current) => removePages(current, removed))),
    rotatePage: (page) => trackEdit(analyzeImage(page.imageFileName, true)),
    moveHeaderLine: (page, ratio) => trackEdit(storeHeaderRatio(page, ratio)),
  };
}
