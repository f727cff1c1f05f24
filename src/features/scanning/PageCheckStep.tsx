import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement, ReactNode } from 'react';

import { FailureScreen } from '@/components/ai/FailureScreen';
import type { ScanPage } from '@/domain/entities/scanPage';
import { getAnalyzedPage } from '@/domain/scanning/scanPageEdits';
import { Button, IconButton } from '@/ui/Button';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';

import { PageEditor } from './PageEditor';
import { BusyState, type StepAction } from './stepParts';
import type { ScanSession } from './useScanSession';

interface PageCheckStepProps {
  session: ScanSession;
  page: ScanPage;
  subtitle: string;
  /** Displayed above the page. */
  pageSelector?: ReactNode;
  extraTool?: ReactNode;
  primaryAction: StepAction & { isDisabled?: boolean };
  /** Replaces `primaryAction` when recognition has failed. */
  fallbackAction: StepAction;
  onRescan: () => void;
}

export function PageCheckStep(props: PageCheckStepProps): ReactElement {
  const { session, page, subtitle, pageSelector, extraTool, onRescan } = props;
  const analyzedPage = getAnalyzedPage(page);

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
      <Button {...props.primaryAction} style={{ flex: 1 }} />
    </Row>
  );
  return (
    <Screen layout="fill" header={header} footer={footer}>
      <Column isFlexible gap="sm" style={{ paddingHorizontal: SPACING.lg }}>
        {pageSelector}
        {analyzedPage ? (
          <PageEditor
            key={page.id}
            session={session}
            page={page}
            analyzedPage={analyzedPage}
            extraTool={extraTool}
          />
        ) : (
          <BusyState title="Looking for names" message="This happens on your device." />
        )}
      </Column>
    </Screen>
  );
}
