import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Category } from '@/domain/entities/category';
import { createStylesHook, RADII, SPACING, useColors, type ColorName } from '@/ui/theme';

const CATEGORY_COLORS: ColorName[] = ['accent', 'success', 'chartWarning', 'incomplete', 'excused'];

function useCategoryColor(index: number): string {
  return useColors()[CATEGORY_COLORS[index % CATEGORY_COLORS.length] ?? 'accent'];
}

/** The legend entry of the category at `index` in a `CategoryWeightBar`. */
export function CategorySwatch({ index }: { index: number }): ReactElement {
  return <View style={[useStyles().swatch, { backgroundColor: useCategoryColor(index) }]} />;
}

function BarSegment({ index, weightPct }: { index: number; weightPct: number }): ReactElement {
  return <View style={{ flexGrow: weightPct, backgroundColor: useCategoryColor(index) }} />;
}

/** Decorative: the rows below it display the same weights as text. */
export function CategoryWeightBar({ categories }: { categories: Category[] }): ReactElement {
  const styles = useStyles();
  const isEmpty = categories.every(({ weightPct }) => weightPct === 0);
  return (
    <View aria-hidden style={[styles.bar, isEmpty && styles.emptyBar]}>
      {categories.map(
        ({ id, weightPct }, index) =>
          weightPct > 0 && <BarSegment key={id} index={index} weightPct={weightPct} />,
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: 3,
    height: 14,
    margin: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  emptyBar: { backgroundColor: colors.surfaceMuted },
  swatch: { width: 12, height: 12, borderRadius: RADII.pill },
}));
