import type { StyleProp, ViewStyle } from 'react-native';

import { createStylesHook, RADII, SPACING } from './theme';

const SELECTION_BORDER_WIDTH = 2;

/** Returns the style of a list card, outlined while its detail is open in the other pane. */
export function useSelectableCardStyle(isSelected: boolean): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.card, isSelected && styles.selectedCard];
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.lg - SELECTION_BORDER_WIDTH,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
}));
