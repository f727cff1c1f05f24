import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement, ReactNode } from 'react';

import type { ScanPage } from '@/domain/entities/scanPage';
import { getAnalyzedPage } from '@/domain/scanning/scanPageEdits';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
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
  const hasFailed = session.hasAnalysisFailed(page);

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
  const footer = (
    <Row gap="sm" align="stretch">
      <Button label="Rescan" variant="secondary" onPress={onRescan} />
      <Button {...(hasFailed ? props.fallbackAction : props.primaryAction)} style={{ flex: 1 }} />
    </Row>
  );

  if (hasFailed) {
    return (
      <Screen header={header} footer={footer}>
        {pageSelector}
        <EmptyState
          icon={ScanText}
          tone="warning"
          title="Could not check for names"
          message="This page cannot be sent until its names are covered."
          action={
            <Button label="Retry" variant="tinted" onPress={() => session.retryAnalysis(page)} />
          }
        />
      </Screen>
    );
  }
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
