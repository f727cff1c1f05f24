import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { SIZES, useColors, type ColorName } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = SIZES.icon,
}: IconProps): ReactElement {
  return <Glyph color={useColors()[color]} size={size} aria-hidden />;
}
