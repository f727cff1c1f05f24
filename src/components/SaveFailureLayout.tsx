import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { discardFailedMarkActions, retryFailedWrites } from '@/database/commands/markCommands';
import { observeSaveFailures, type SaveFailures } from '@/database/queries/markQueries';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SHADOWS, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { useDatabase } from './DatabaseContext';
import { SavingIndicator } from './SavingIndicator';
import { useQuery } from './useQuery';

function getFailureTitle({ failedLabels, hasStalledOperation }: SaveFailures): string | null {
  const [firstLabel, ...otherLabels] = failedLabels;
  if (otherLabels.length > 0) return `Not saved: ${firstLabel} and ${otherLabels.length} more`;
  if (firstLabel !== undefined) return `Not saved: ${firstLabel}`;
  return hasStalledOperation ? 'Your last change has not finished saving' : null;
}

/**
 * Displays failed writes above every screen, until they are retried or discarded. The banner does
 * not grow with their number, so the screen below stays usable.
 */
export function SaveFailureLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const failures = useQuery(observeSaveFailures).data;
  const title = failures ? getFailureTitle(failures) : null;
  const contentInsets = useMemo(() => (title ? { ...insets, top: 0 } : insets), [insets, title]);
  const [isExpanded, setIsExpanded] = useState(false);
  if (title === null && isExpanded) setIsExpanded(false);

  return (
    <>
      {title !== null && (
        <FailureBanner
          title={title}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
      )}
      <View collapsable={false} style={{ flex: 1 }}>
        <SafeAreaInsetsContext value={contentInsets}>
          {children}
          <SavingIndicator />
        </SafeAreaInsetsContext>
        {failures && isExpanded && <FailureDetails failedLabels={failures.failedLabels} />}
      </View>
    </>
  );
}

interface FailureBannerProps {
  title: string;
  isExpanded: boolean;
  onToggle: () => void;
}

function FailureBanner({ title, isExpanded, onToggle }: FailureBannerProps): ReactElement {
  const styles = useStyles();
  const database = useDatabase();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };

  useAnnouncement(title);
  useEffect(() => {
    haptics.playFeedback('error');
  }, [haptics, title]);

  return (
    <View style={[styles.banner, safeArea]}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.titleButton}>
        <Icon icon={TriangleAlert} color="danger" size={20} />
        <Text
          variant="label"
          color="danger"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="danger" size={18} />
      </Touchable>
      <Button
        label="Retry"
        variant="secondary"
        shape="compact"
        onPress={() => retryFailedWrites(database)}
      />
    </View>
  );
}

function FailureDetails({ failedLabels }: Pick<SaveFailures, 'failedLabels'>): ReactElement {
  const styles = useStyles();
  const database = useDatabase();
  return (
    <View style={styles.details}>
      <ScrollView contentContainerStyle={styles.detailsContent}>
        <Text color="danger">
          Your device may be out of space. Free some, then retry before you close the app.
        </Text>
        {failedLabels.length > 0 && (
          <>
            <Text variant="label" color="danger">
              {failedLabels.join(', ')}
            </Text>
            <Button
              label="Discard unsaved marks"
              variant="secondary"
              shape="compact"
              onPress={() => discardFailedMarkActions(database)}
            />
          </>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.dangerMuted,
  },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  title: { flex: 1 },
  details: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    maxHeight: '70%',
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    backgroundColor: colors.dangerMuted,
    boxShadow: SHADOWS.card,
  },
  detailsContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.content,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
}));
