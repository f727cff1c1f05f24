import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { undoMarkAction } from '@/database/commands/markCommands';
import { observeUndoableAction, type UndoFilter } from '@/database/queries/markQueries';
import type { MarkAction } from '@/domain/marks/markAction';
import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SIZES, SPACING } from '@/ui/theme';
import { useToast } from '@/ui/ToastProvider';
import { Touchable } from '@/ui/Touchable';

import { useDatabase } from './DatabaseContext';
import { useQuery } from './useQuery';

interface UndoButtonProps {
  /** The marks on screen. */
  filter: UndoFilter;
  /** Renders nothing, instead of a disabled button, when there is no action to undo. */
  isHiddenWhenEmpty?: boolean;
  /** Puts the action's name on a second line, for a narrow button. */
  isStacked?: boolean;
  /** Called before the write, to display the reverted mark. */
  onUndo?: (action: MarkAction) => void;
}

/** Names and reverts the newest action on the marks that match `filter`. */
export function UndoButton(props: UndoButtonProps): ReactElement | null {
  const { filter, isHiddenWhenEmpty = false, isStacked = false, onUndo } = props;
  const styles = useStyles();
  const database = useDatabase();
  const { haptics } = useServices();
  const showToast = useToast();
  const action = useQuery(observeUndoableAction, filter).data;
  if (!action && isHiddenWhenEmpty) return null;

  function handlePress(): void {
    if (!action) return;
    haptics.playFeedback('key');
    // A toast may be reporting the action that this reverts.
    showToast(null);
    onUndo?.(action);
    undoMarkAction(database, action.id).catch(() => {
      showToast({
        message: `Could not undo ${action.label}. Tap Undo to try again.`,
        isError: true,
      });
    });
  }

  return (
    <Touchable
      aria-label={action ? `Undo ${action.label}` : 'Undo'}
      disabled={!action}
      isRepeatable
      onPress={handlePress}
      style={[styles.button, isStacked && styles.stackedButton]}
    >
      {/* Unlike a bare SVG, a View does not shrink beside a long label. */}
      <View>
        <Icon icon={Undo2} size={18} />
      </View>
      {isStacked && action ? (
        <StackedLabel actionLabel={action.label} />
      ) : (
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.label}>
          Undo{' '}
          <Text
            variant="bodyMedium"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
            style={styles.actionLabel}
          >
            {action?.label}
          </Text>
        </Text>
      )}
    </Touchable>
  );
}

function StackedLabel({ actionLabel }: { actionLabel: string }): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
  return (
    <Column isFlexible>
      <Text variant="badge" {...textProps}>
        Undo
      </Text>
      <Text variant="caption" color="textSecondary" align="left" {...textProps}>
        {actionLabel}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  stackedButton: { gap: 6, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  label: { flexShrink: 1 },
  actionLabel: { fontSize: 14, lineHeight: 19 },
}));
