import type { ReactElement, ReactNode } from 'react';

import type { AiFailure } from '@/ai/AiClient';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { describeAiFailure, type AiTaskKind } from './aiFailures';

interface AiFailureProps {
  failure: AiFailure;
  taskKind: AiTaskKind;
  /** Offered only for a failure that a retry can fix. */
  onRetry?: () => void;
}

interface ManualAction {
  label: string;
  onPress: () => void;
}

/** A whole screen for `failure`, whose primary action is the manual alternative. */
export function AiFailureScreen(
  props: AiFailureProps & {
    header: ReactNode;
    manualAction: ManualAction;
    extraAction?: ReactNode;
  },
): ReactElement {
  const { failure, taskKind, onRetry, header, manualAction, extraAction } = props;
  const { canRetry, ...description } = describeAiFailure(failure, taskKind);
  const footer = (
    <>
      <Button {...manualAction} />
      {canRetry && onRetry && <Button label="Retry" variant="secondary" onPress={onRetry} />}
      {extraAction}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState {...description} />
    </Screen>
  );
}

/** An inline message for `failure`. Omit `manualAction` where the screen itself is the alternative. */
export function AiFailureNotice(
  props: AiFailureProps & { manualAction?: ManualAction },
): ReactElement {
  const { failure, taskKind, onRetry, manualAction } = props;
  const { canRetry, ...description } = describeAiFailure(failure, taskKind);
  const actions = [
    manualAction,
    canRetry && onRetry && { label: 'Retry', onPress: onRetry },
  ].flatMap((action) =>
    action ? <Button key={action.label} {...action} variant="secondary" shape="compact" /> : [],
  );
  return <Notice {...description} actions={actions.length > 0 && actions} />;
}
