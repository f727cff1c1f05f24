import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Row } from '@/ui/Stack';

import type { AiFailureDescription } from './aiFailures';

export interface FailureAction {
  label: string;
  onPress: () => void;
}

interface FailureScreenProps extends Omit<AiFailureDescription, 'canRetry'> {
  header: ReactNode;
  manualAction: FailureAction;
  onRetry?: () => void;
  /** Offered beside Retry. */
  alternativeAction?: FailureAction;
  /** Displayed above the message. */
  children?: ReactNode;
}

/** A whole screen for a failed step of an AI task. Its primary action is the manual alternative. */
export function FailureScreen(props: FailureScreenProps): ReactElement {
  const { header, manualAction, onRetry, alternativeAction, children, ...description } = props;
  const secondaryButtons = [
    onRetry && { label: 'Retry', onPress: onRetry },
    alternativeAction,
  ].flatMap((action) =>
    action ? (
      <Button key={action.label} {...action} variant="secondary" style={{ flexGrow: 1 }} />
    ) : (
      []
    ),
  );
  const footer = (
    <>
      <Button {...manualAction} />
      {secondaryButtons.length > 0 && (
        <Row gap="sm" isWrapping>
          {secondaryButtons}
        </Row>
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
      <EmptyState {...description} />
    </Screen>
  );
}
