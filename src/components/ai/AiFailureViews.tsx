import type { ReactElement, ReactNode } from 'react';

import type { AiFailure } from '@/ai/AiClient';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { describeAiFailure, type AiTaskKind } from './aiFailures';
import { FailureScreen, type FailureAction } from './FailureScreen';

interface AiFailureProps {
  failure: AiFailure;
  taskKind: AiTaskKind;
  /** Offered only for a failure that a retry can fix. */
  onRetry?: () => void;
}

/** A whole screen for `failure`, whose primary action is the manual alternative. */
export function AiFailureScreen(
  props: AiFailureProps & {
    header: ReactNode;
    manualAction: FailureAction;
    alternativeAction?: FailureAction;
  },
): ReactElement {
  const { failure, taskKind, onRetry, ...screenProps } = props;
  const { canRetry, ...description } = describeAiFailure(failure, taskKind);
  return (
    <FailureScreen {...screenProps} {...description} onRetry={canRetry ? onRetry : undefined} />
  );
}

/** An inline message for `failure`. Omit `manualAction` where the screen itself is the alternative. */
export function AiFailureNotice(
  props: AiFailureProps & { manualAction?: FailureAction },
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
