import pLimit from 'p-limit';
import { BehaviorSubject } from 'rxjs';

import type { AiFailure, AiOutcome } from '@/ai/AiClient';
import type { PageReading } from '@/ai/requestPageReading';
import type { Assignment } from '@/domain/entities/assignment';
import type { ScanPage } from '@/domain/entities/scanPage';
import { LIMITS } from '@/domain/limits';
import type { NameIndex } from '@/domain/privacy/createNameIndex';
import { createOutboundImage } from '@/domain/scanning/createOutboundImage';
import type { Paper } from '@/domain/scanning/groupScanPages';
import type { ImageProcessor } from '@/domain/scanning/ports';
import { getAnalyzedPage, getHeaderHeightRatio } from '@/domain/scanning/scanPageEdits';

/** Bounds both the requests in flight and the images in memory. The longest paper just fits. */
const MAX_ACTIVE_PAGE_COUNT = LIMITS.pagesPerPaper;

export type ReadingFailure = AiFailure | 'redactionFailed';

export type ReadingState =
  | { status: 'queued' | 'reading' }
  | { status: 'ready'; reading: PageReading }
  | { status: 'failed'; failure: ReadingFailure };

interface ReadingDependencies {
  imageProcessor: ImageProcessor;
  assignment: Assignment;
  nameIndex: NameIndex;
  /** Never rejects. */
  requestReading: (base64Images: string[]) => Promise<AiOutcome<PageReading>>;
}

/** Redacts and sends papers in order, a few at a time. Readings are kept in memory only. */
export class ReadingScheduler {
  /** By paper id. */
  readonly states$ = new BehaviorSubject<Record<string, ReadingState>>({});

  private queue: Paper[] = [];
  private activePageCount = 0;
  private readonly runDecodeTask = pLimit(1);

  constructor(private readonly dependencies: ReadingDependencies) {}

  /** Queues the new and the failed ones among `papers`, ahead of those already waiting. */
  enqueuePapers(papers: Paper[]): void {
    const addedPapers = papers.filter(
      (paper) => (this.states$.value[paper.id]?.status ?? 'failed') === 'failed',
    );
    for (const paper of addedPapers) this.setState(paper, { status: 'queued' });
    this.queue.unshift(...addedPapers);
    this.startQueuedPapers();
  }

  /** Cancels those of `papers` that have not started. */
  dequeuePapers(papers: Paper[]): void {
    const cancelledPapers = this.queue.filter((paper) => papers.includes(paper));
    this.queue = this.queue.filter((paper) => !papers.includes(paper));
    for (const paper of cancelledPapers) {
      this.setState(paper, { status: 'failed', failure: 'cancelled' });
    }
  }

  private startQueuedPapers(): void {
    const paper = this.queue[0];
    if (paper === undefined) return;
    const pageCount = paper.pages.length;
    if (this.activePageCount > 0 && this.activePageCount + pageCount > MAX_ACTIVE_PAGE_COUNT)
      return;

    this.queue.shift();
    this.activePageCount += pageCount;
    this.setState(paper, { status: 'reading' });
    void this.readPaper(paper).then((state) => {
      this.activePageCount -= pageCount;
      this.setState(paper, state);
      this.startQueuedPapers();
    });
    this.startQueuedPapers();
  }

  private async readPaper(paper: Paper): Promise<ReadingState> {
    let base64Images: string[];
    try {
      base64Images = await this.runDecodeTask.map(paper.pages, (page) => this.redactPage(page));
    } catch {
      return { status: 'failed', failure: 'redactionFailed' };
    }
    const outcome = await this.dependencies.requestReading(base64Images);
    return outcome.ok
      ? { status: 'ready', reading: outcome.value }
      : { status: 'failed', failure: outcome.failure };
  }

  private async redactPage(page: ScanPage): Promise<string> {
    const { imageProcessor, assignment, nameIndex } = this.dependencies;
    const analyzedPage = getAnalyzedPage(page);
    if (analyzedPage === null) throw new Error(`Scan page ${page.id} has no analysis.`);
    const { base64 } = await createOutboundImage({ imageProcessor }, analyzedPage, {
      nameIndex,
      headerHeightRatio: getHeaderHeightRatio(page, assignment),
      manualRegions: page.manualRegions,
    });
    return base64;
  }

  private setState(paper: Paper, state: ReadingState): void {
    this.states$.next({ ...this.states$.value, [paper.id]: state });
  }
}
