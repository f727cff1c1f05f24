import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';

import { usePrinting } from '@/components/usePrinting';
import type { ScanPage } from '@/domain/entities/scanPage';
import { formatCount } from '@/domain/format/numbers';
import { LIMITS } from '@/domain/limits';
import { buildAnswerSheets } from '@/domain/print/buildAnswerSheets';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { CompactHeader } from '@/ui/Header';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import { CaptureStep } from './CaptureStep';
import { PageStrip } from './PageStrip';
import type { ScanSession } from './useScanSession';

interface BatchCaptureStepProps {
  session: ScanSession;
  /** Takes one photo to replace this page's, instead of adding pages. */
  replacedPageId: string | undefined;
  onOpenPage: (page: ScanPage) => void;
  onDone: () => void;
  onEnterManually: () => void;
}

export function BatchCaptureStep(props: BatchCaptureStepProps): ReactElement {
  const { session, replacedPageId, onOpenPage, onDone, onEnterManually } = props;
  const { pages, assignment } = session;
  const { printDocument, isPrinting } = usePrinting();
  // The queue does not display captured pages; the match list offers to mark them without AI.
  const manualAction =
    pages.length === 0
      ? { label: 'Enter the scores myself', onPress: onEnterManually }
      : { label: `Continue with ${formatCount(pages.length, 'page')}`, onPress: onDone };

  if (replacedPageId !== undefined) {
    return (
      <CaptureStep
        header={<CompactHeader title="Rescan page" subtitle={assignment.title} exit="back" />}
        hint="Fit the whole page, name at the top"
        manualAction={manualAction}
        onCapture={async (fileName) => {
          if (await session.saveCapture(fileName, replacedPageId)) onDone();
        }}
      />
    );
  }

  const isFull = pages.length >= LIMITS.pagesPerBatch;
  const answerSheetRow = (
    <RowGroup>
      <ListRow
        title="Print named answer sheets"
        subtitle="Printed names match best"
        leading={<Icon icon={Printer} color="accent" />}
        isDisabled={isPrinting}
        onPress={() => printDocument((context) => buildAnswerSheets(session, context))}
      />
    </RowGroup>
  );
  const subtitle =
    pages.length === 0 ? assignment.title : `${pages.length} of ${LIMITS.pagesPerBatch} pages`;
  return (
    <CaptureStep
      header={<CompactHeader title="Scan stack" subtitle={subtitle} />}
      hint={
        isFull
          ? `A stack can have ${LIMITS.pagesPerBatch} pages at most`
          : 'One tap a page, name at the top'
      }
      manualAction={manualAction}
      isShutterDisabled={isFull}
      thumbnails={
        pages.length === 0 ? answerSheetRow : <PageStrip pages={pages} onSelect={onOpenPage} />
      }
      trailingControl={
        pages.length > 0 && <Button label="Done" variant="tinted" onPress={onDone} />
      }
      onCapture={(fileName) => session.saveCapture(fileName)}
    />
  );
}
