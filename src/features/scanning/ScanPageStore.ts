import { useCallback, useEffect, useRef, useState } from 'react';

import type { ScanPage } from '@/domain/entities/scanPage';
import type { PageListEdit } from '@/domain/scanning/scanPageEdits';
import { useServices } from '@/services/ServicesContext';

/** Where scanned pages are kept: the database for a batch, and memory for a single paper. */
export interface ScanPageStore {
  /** In capture order. */
  pages: ScanPage[];
  applyEdit: (edit: PageListEdit) => Promise<{ before: ScanPage[]; after: ScanPage[] }>;
}

/** Deletes the images on unmount, unless `retainImages` has handed them to an `AiResult`. */
export function useMemoryPageStore(): ScanPageStore & { retainImages: () => void } {
  const { pageImageStore } = useServices();
  const [pages, setPages] = useState<ScanPage[]>([]);
  const stateRef = useRef({ pages, isMounted: true, retainsImages: false });

  useEffect(() => {
    const state = stateRef.current;
    state.isMounted = true;
    return () => {
      const fileNames = state.retainsImages ? [] : state.pages.map((page) => page.imageFileName);
      state.isMounted = false;
      state.pages = [];
      // The next launch deletes any file that no record refers to.
      pageImageStore.deleteImages(fileNames).catch(() => undefined);
    };
  }, [pageImageStore]);

  const applyEdit = useCallback<ScanPageStore['applyEdit']>(async (edit) => {
    const state = stateRef.current;
    const before = state.pages;
    if (state.isMounted) state.pages = edit(before);
    setPages(state.pages);
    return { before, after: state.pages };
  }, []);

  function retainImages(): void {
    stateRef.current.retainsImages = true;
  }

  return { pages, applyEdit, retainImages };
}
