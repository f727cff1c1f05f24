import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors, type ColorName } from './theme';
import { TEXT_VARIANTS, type TextVariant } from './typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** `left` keeps a right-to-left name beside its avatar; by default it aligns right. */
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for figures. */
  isTabular?: boolean;
}

// Text that is already large grows less, so that 200% text still fits a phone.
const LARGE_TEXT_MINIMUM_SIZE = 22;

export function getMaximumFontScale(variant: TextVariant): number {
  return TEXT_VARIANTS[variant].fontSize >= LARGE_TEXT_MINIMUM_SIZE ? 1.4 : 2;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaximumFontScale(variant)}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
