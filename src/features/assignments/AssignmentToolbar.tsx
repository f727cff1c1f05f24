import CopyCheck from 'lucide-react-native/icons/copy-check';
import Presentation from 'lucide-react-native/icons/presentation';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CAPTION_MINIMUM_WINDOW_WIDTH, useOfflineCaption } from '@/components/ai/useOfflineCaption';
import { useSettings } from '@/components/SettingsProvider';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import type { MarkingProgress } from '@/domain/marks/markingProgress';
import { useAppNavigation } from '@/navigation/routes';
import { Icon } from '@/ui/Icon';
import type { MenuItem } from '@/ui/MenuSheet';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { AssignmentPrintSheet } from './AssignmentPrintSheet';
import { BulkScoreSheet } from './BulkScoreSheet';

const SCAN_LABEL = 'Scan stack';

interface ToolbarAction extends MenuItem {
  caption?: string;
  accessibleName?: string;
}

interface AssignmentToolbarProps {
  records: AssignmentRecords;
  progress: MarkingProgress;
  hasMarks: boolean;
}

export function AssignmentToolbar({
  records,
  progress,
  hasMarks,
}: AssignmentToolbarProps): ReactElement {
  const { id: assignmentId, classId } = records.assignment;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isAiEnabled } = useSettings();
  const offlineCaption = useOfflineCaption(SCAN_LABEL);
  const isNarrow = useWindowDimensions().width < CAPTION_MINIMUM_WINDOW_WIDTH;
  const [isBulkScoreOpen, setIsBulkScoreOpen] = useState(false);
  const [isPrintOpen, setIsPrintOpen] = useState(false);
  const openExport = (): void => navigation.navigate('Export', { classId, assignmentId });

  const scanAction = {
    label: SCAN_LABEL,
    accessibleName: offlineCaption.accessibleName,
    caption: isNarrow ? undefined : offlineCaption.caption,
    icon: isNarrow && offlineCaption.caption !== undefined ? WifiOff : ScanLine,
    onPress: () => navigation.navigate('BatchScan', { assignmentId }),
  };
  const actions: ToolbarAction[] = [
    {
      label: 'Score all',
      icon: CopyCheck,
      isDisabled: progress.unmarkedCount === 0,
      onPress: () => setIsBulkScoreOpen(true),
    },
    ...(isAiEnabled ? [scanAction] : []),
    {
      label: 'Read back',
      icon: Presentation,
      onPress: () => navigation.navigate('ReadBack', { classId, assignmentId }),
    },
    { label: 'Export', icon: Share, isDisabled: !hasMarks, onPress: openExport },
    { label: 'Print', icon: Printer, onPress: () => setIsPrintOpen(true) },
  ];

  return (
    <Row align="stretch" style={styles.toolbar}>
      {actions.map(({ label, caption, accessibleName = label, icon, isDisabled, onPress }) => (
        <Touchable
          key={label}
          aria-label={accessibleName}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.action, caption !== undefined && styles.captionedAction]}
        >
          <Icon icon={icon} color="accent" />
          <Text variant="badge" align="center" maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </Text>
          {caption !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.1}
              style={styles.caption}
            >
              {caption}
            </Text>
          )}
        </Touchable>
      ))}
      {isBulkScoreOpen && (
        <BulkScoreSheet records={records} onClose={() => setIsBulkScoreOpen(false)} />
      )}
      {isPrintOpen && (
        <AssignmentPrintSheet
          records={records}
          hasMarks={hasMarks}
          onClose={() => setIsPrintOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: { gap: 6 },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  captionedAction: { flex: 1.4 },
  label: { letterSpacing: -0.2 },
  caption: { fontSize: 11, lineHeight: 13 },
}));
