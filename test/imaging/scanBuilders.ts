import type { ScanPage } from '@/domain/entities/scanPage';

/** Builds a recognized page of assignment1, with `header` above the default header line. */
export function buildScanPage(
  pageIndex: number,
  { header = '', ...overrides }: Partial<ScanPage> & { header?: string } = {},
): ScanPage {
  const id = `page${pageIndex}`;
  const words = [{ text: header, region: { x: 0.1, y: 0.05, width: 0.5, height: 0.05 } }];
  return {
    id,
    classId: 'class1',
    assignmentId: 'assignment1',
    studentId: null,
    matchSimilarity: null,
    paperId: id,
    pageIndex,
    imageFileName: `${id}.jpg`,
    analysis: { width: 60, height: 80, words },
    manualRegions: [],
    headerHeightRatio: null,
    createdAt: '2027-03-01T09:00:00.000Z',
    ...overrides,
  };
}
