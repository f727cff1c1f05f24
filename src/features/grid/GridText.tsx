import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/ui/Text';

import { MAXIMUM_FONT_SCALE } from './gridLayout';

/** Text that fits a cell of fixed size. */
export function GridText(props: TextProps): ReactElement {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} {...props} />;
}
