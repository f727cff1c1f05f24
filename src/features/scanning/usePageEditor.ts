import type { ScanPage } from '@/domain/entities/scanPage';
import { clampHeaderRatio, getBodyRegions } from '@/domain/scanning/pageHeader';
import { getHeaderHeightRatio, updatePage } from '@/domain/scanning/scanPageEdits';
import type { PageRegion } from '@/domain/scanning/types';

import { useNameRegions } from './PageImages';
import type { ScanSession } from './useScanSession';

/** What is removed from a page before it is sent. Each edit resolves to whether it was stored. */
export interface PageEditor {
  headerHeightRatio: number;
  /** The recognized names below the header line, and the regions that the teacher added. */
  regions: PageRegion[];
  hasManualRegion: boolean;
  moveHeaderLine: (headerHeightRatio: number) => Promise<boolean>;
  addRegion: (region: PageRegion) => Promise<boolean>;
  removeLastRegion: () => Promise<boolean>;
}

export function usePageEditor(session: ScanSession, page: ScanPage): PageEditor {
  const headerHeightRatio = getHeaderHeightRatio(page, session.assignment);
  const nameRegions = getBodyRegions(useNameRegions(page, session.nameIndex), headerHeightRatio);

  function editRegions(edit: (current: PageRegion[]) => PageRegion[]): Promise<boolean> {
    return session.editPages((pages) =>
      updatePage(pages, page.id, ({ manualRegions }) => ({ manualRegions: edit(manualRegions) })),
    );
  }

  return {
    headerHeightRatio,
    regions: [...nameRegions, ...page.manualRegions],
    hasManualRegion: page.manualRegions.length > 0,
    moveHeaderLine: (ratio) => session.moveHeaderLine(page, clampHeaderRatio(ratio)),
    addRegion: (region) => editRegions((current) => [...current, region]),
    removeLastRegion: () => editRegions((current) => current.slice(0, -1)),
  };
}
