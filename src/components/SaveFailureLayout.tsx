import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { discardFailedMarkActions, retryFailedWrites } from '@/database/commands/markCommands';
import { observeSaveFailures, type SaveFailures } from '@/database/queries/markQueries';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SPACING } from '@/ui/theme';

import { useDatabase } from './DatabaseContext';
import { useQuery } from './useQuery';

function getFailureTitle({ failedLabels, hasStalledOperation }: SaveFailures): string | null {
  if (failedLabels.length > 0) return `Not saved: ${failedLabels.join(', ')}`;
  return hasStalledOperation ? 'Your last change has not finished saving' : null;
}

/** Displays failed writes above every screen, until they are retried or discarded. */
export function SaveFailureLayout({ children }: { children: ReactNode }): ReactElement {
  const database = useDatabase();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const failures = useQuery(observeSaveFailures).data;
  const title = failures ? getFailureTitle(failures) : null;
  const contentInsets = useMemo(() => (title ? { ...insets, top: 0 } : insets), [insets, title]);

  useEffect(() => {
    if (title === null) return;
    haptics.playFeedback('error');
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  const actions = (
    <>
      {failures && failures.failedLabels.length > 0 && (
        <Button
          label="Discard"
          accessibleName="Discard unsaved marks"
          variant="destructive"
          shape="compact"
          onPress={() => discardFailedMarkActions(database)}
        />
      )}
      <Button
        label="Retry"
        variant="secondary"
        shape="compact"
        onPress={() => retryFailedWrites(database)}
      />
    </>
  );

  return (
    <>
      {title !== null && (
        <View style={{ padding: SPACING.sm, paddingTop: insets.top + SPACING.sm }}>
          <Notice
            tone="danger"
            icon={TriangleAlert}
            title={title}
            message="Your device may be out of space. Free some, then retry."
            actions={actions}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        <View collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </SafeAreaInsetsContext>
    </>
  );
}
