import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { RADII, useColors, type ColorName } from './theme';

// Both indicators are decorative: the caller displays the same value as text.

export function ProgressBar(props: { ratio: number; color?: ColorName }): ReactElement {
  const { ratio, color = 'accent' } = props;
  const colors = useColors();
  const bar = { height: 6, borderRadius: RADII.pill };
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[bar, { width: `${ratio * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const RING_SIZE = 40;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 16, strokeWidth: 4, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

export function ProgressRing({ ratio }: { ratio: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ transform: [{ rotate: '-90deg' }] }}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...RING} stroke={colors.surfaceMuted} />
        {ratio > 0 && (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * ratio, RING_LENGTH]}
          />
        )}
      </Svg>
    </View>
  );
}
