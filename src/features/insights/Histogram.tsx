import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useFormatters } from '@/components/useFormatters';
import { formatCount } from '@/domain/format/numbers';
import type { HistogramBin } from '@/domain/statistics/histogram';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const MAXIMUM_BAR_HEIGHT = 96;
const MINIMUM_BAR_HEIGHT = 8;
const EMPTY_BAR_HEIGHT = 3;

/** Formats "Below 50%", "50 to 59.9%" or "90 to 100%". */
export function describeBin(bin: HistogramBin, formatNumber: (value: number) => string): string {
  return bin.minimumPct === 0
    ? `Below ${Math.ceil(bin.maximumPct)}%`
    : `${bin.minimumPct} to ${formatNumber(bin.maximumPct)}%`;
}

function formatAxisLabel({ minimumPct, maximumPct }: HistogramBin): string {
  if (minimumPct === 0) return `<${Math.ceil(maximumPct)}`;
  if (maximumPct === 100) return `${minimumPct}+`;
  const isWide = maximumPct - minimumPct > 10;
  return isWide ? `${minimumPct}–${Math.floor(maximumPct)}` : String(minimumPct);
}

interface HistogramProps {
  bins: HistogramBin[];
  thresholdPct: number;
  onSelectBin: (binIndex: number) => void;
}

/** Each bar is a button. The share of it that is below `thresholdPct` has the danger color. */
export function Histogram({ bins, thresholdPct, onSelectBin }: HistogramProps): ReactElement {
  const { formatNumber } = useFormatters();
  const largestCount = max(bins, ({ members }) => members.length) ?? 0;
  const getBarHeight = scaleLinear([0, largestCount], [0, MAXIMUM_BAR_HEIGHT]);

  return (
    <Row align="stretch" style={styles.chart}>
      {bins.map((bin, binIndex) => {
        const studentCount = bin.members.length;
        const flaggedCount = bin.members.filter(({ percent }) => percent < thresholdPct).length;
        return (
          <Touchable
            key={bin.minimumPct}
            aria-label={`${describeBin(bin, formatNumber)}: ${formatCount(studentCount, 'student')}`}
            onPress={() => onSelectBin(binIndex)}
            style={styles.column}
          >
            <BarLabel text={String(studentCount)} variant="label" />
            {studentCount === 0 ? (
              <EmptyBar />
            ) : (
              <Bar
                height={Math.max(getBarHeight(studentCount), MINIMUM_BAR_HEIGHT)}
                flaggedRatio={flaggedCount / studentCount}
              />
            )}
            <BarLabel text={formatAxisLabel(bin)} variant="caption" />
          </Touchable>
        );
      })}
    </Row>
  );
}

function BarLabel({ text, variant }: { text: string; variant: 'label' | 'caption' }): ReactElement {
  return (
    <Text
      variant={variant}
      color="textSecondary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.label}
    >
      {text}
    </Text>
  );
}

function Bar({ height, flaggedRatio }: { height: number; flaggedRatio: number }): ReactElement {
  const colors = useColors();
  const flaggedHeight = height * flaggedRatio;
  return (
    <Column style={styles.bar}>
      <Svg width="100%" height={height}>
        <Rect width="100%" height={height - flaggedHeight} fill={colors.accent} />
        <Rect width="100%" y={height - flaggedHeight} height={flaggedHeight} fill={colors.danger} />
      </Svg>
    </Column>
  );
}

function EmptyBar(): ReactElement {
  const backgroundColor = useColors().surfaceMuted;
  return <Column style={[styles.bar, { height: EMPTY_BAR_HEIGHT, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -SPACING.xs },
  column: { flex: 1, justifyContent: 'flex-end', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  // A range such as "50–69" is wider than its bar on a small phone.
  label: { alignSelf: 'center', width: 60, maxWidth: 60 },
  bar: {
    overflow: 'hidden',
    borderRadius: EMPTY_BAR_HEIGHT,
    borderTopLeftRadius: RADII.badge,
    borderTopRightRadius: RADII.badge,
  },
});
