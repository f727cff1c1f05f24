import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { RADII, SPACING, useColors, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  size?: 'regular' | 'large';
  /** Overrides the text scale limit, for a parent of fixed height. */
  maxFontSizeMultiplier?: number;
}

export function Badge({
  label,
  tone = 'accent',
  size = 'regular',
  maxFontSizeMultiplier = size === 'large' ? 1.7 : 2,
}: BadgeProps): ReactElement {
  return (
    <View style={[styles[size], { backgroundColor: useColors()[`${tone}Muted`] }]}>
      <Text
        variant={size === 'large' ? 'label' : 'badge'}
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        isTabular
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  regular: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
  large: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADII.badge },
});
