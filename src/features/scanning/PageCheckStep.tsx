import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement, ReactNode } from 'react';

import { FailureScreen } from '@/components/ai/FailureScreen';
import type { ScanPage } from '@/domain/entities/scanPage';
import { getAnalyzedPage } from '@/domain/scanning/scanPageEdits';
import { Button, IconButton } from '@/ui/Button';
import { CompactHeader } from '@/ui/Header';
import type { MenuItem } from '@/ui/MenuSheet';
import { Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';

import { PageTools } from './PageTools';
import { RedactionCanvas } from './RedactionCanvas';
import { SplitScreen, useIsSplitLayout } from './SplitScreen';
import { BusyState, type StepAction } from './stepParts';
import { usePageEditor } from './usePageEditor';
import type { ScanSession } from './useScanSession';

interface PageCheckStepProps {
  session: ScanSession;
  page: ScanPage;
  subtitle: string;
  /** Displayed above `pageSelector`. */
  notice?: ReactNode;
  /** Displayed above the page. */
  pageSelector?: ReactNode;
  extraTool: MenuItem;
  primaryButton: ReactNode;
  /** Replaces `primaryButton` when recognition has failed. */
  fallbackAction: StepAction;
  onRescan: () => void;
}

export function PageCheckStep(props: PageCheckStepProps): ReactElement {
  const { session, page, subtitle, notice, pageSelector, extraTool, primaryButton, onRescan } =
    props;
  const analyzedPage = getAnalyzedPage(page);
  const editor = usePageEditor(session, page);
  const isSplitLayout = useIsSplitLayout();

  const header = (
    <CompactHeader
      title="Check before sending"
      subtitle={subtitle}
      exit="back"
      actions={
        <IconButton
          icon={RotateCw}
          label="Rotate"
          isDisabled={analyzedPage === null || session.isEditing}
          onPress={() => session.rotatePage(page)}
        />
      }
    />
  );

  if (session.hasAnalysisFailed(page)) {
    return (
      <FailureScreen
        header={header}
        icon={ScanText}
        tone="warning"
        title="Could not check for names"
        message="This page cannot be sent until its names are covered."
        manualAction={props.fallbackAction}
        alternativeAction={{ label: 'Rescan', onPress: onRescan }}
        onRetry={() => session.retryAnalysis(page)}
      >
        {pageSelector}
      </FailureScreen>
    );
  }

  const footer = (
    <Row gap="sm" align="stretch">
      <Button label="Rescan" variant="secondary" onPress={onRescan} />
      <Column isFlexible>{primaryButton}</Column>
    </Row>
  );
  const pageView = analyzedPage ? (
    <RedactionCanvas key={page.id} page={analyzedPage} editor={editor} />
  ) : (
    <BusyState title="Looking for names" message="This happens on your device." />
  );
  const tools = analyzedPage && (
    <PageTools page={analyzedPage} editor={editor} extraTool={extraTool} />
  );

  if (isSplitLayout) {
    return (
      <SplitScreen header={header} pageView={pageView} footer={footer}>
        {notice}
        {pageSelector}
        {tools}
      </SplitScreen>
    );
  }
  return (
    <Screen layout="fill" header={header} footer={footer}>
      <Column isFlexible gap="sm" style={{ paddingHorizontal: SPACING.lg }}>
        {notice}
        {pageSelector}
        {pageView}
        {tools}
      </Column>
    </Screen>
  );
}
