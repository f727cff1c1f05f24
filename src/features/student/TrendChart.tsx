import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import type { TermTrend } from '@/domain/history/buildStudentHistory';
import { useColors } from '@/ui/theme';
import { FONT_FAMILIES } from '@/ui/typography';

const CHART_HEIGHT = 124;
const MARKER_RADIUS = 5;
const VERTICAL_INSET = 8;
/** The room on the left for the percentage labels. */
export const AXIS_WIDTH = 36;
const DOMAIN_PADDING_PCT = 4;
const TICK_COUNT = 3;

interface PlotPoint {
  /** The term's index, plus the fraction of that term that has passed. */
  position: number;
  overallPct: number;
}

/** Gives each term the same width. The line runs from the left edge to the right edge. */
function listPlotPoints(trend: TermTrend[]): PlotPoint[] {
  return trend.flatMap(({ points }, termIndex) =>
    points.map(({ overallPct }, index) => ({
      overallPct,
      position:
        termIndex === 0
          ? index / Math.max(points.length - 1, 1)
          : termIndex + (index + 1) / points.length,
    })),
  );
}

/** The overall grade over time. It is decorative: the caller displays a text summary. */
export function TrendChart({ trend }: { trend: TermTrend[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const points = listPlotPoints(trend);
  const lastPoint = points.at(-1);
  const [minimumPct = 0, maximumPct = 100] = extent(points, (point) => point.overallPct);
  const right = width - MARKER_RADIUS;
  const bottom = CHART_HEIGHT - VERTICAL_INSET;
  const xScale = scaleLinear([0, trend.length], [AXIS_WIDTH, right]);
  const yScale = scaleLinear(
    [Math.max(minimumPct - DOMAIN_PADDING_PCT, 0), Math.min(maximumPct + DOMAIN_PADDING_PCT, 100)],
    [bottom, VERTICAL_INSET],
  ).nice(TICK_COUNT);
  const getX = (point: PlotPoint): number => xScale(point.position);
  const getY = (point: PlotPoint): number => yScale(point.overallPct);

  return (
    <View
      aria-hidden
      testID="trend-chart"
      style={{ height: CHART_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && lastPoint && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Path d={area(getX, bottom, getY)(points) ?? ''} fill={colors.accentMuted} />
          {yScale.ticks(TICK_COUNT).map((tick) => (
            <G key={tick} transform={`translate(0, ${yScale(tick)})`}>
              <Line x1={AXIS_WIDTH} x2={right} stroke={colors.textSecondary} opacity={0.18} />
              <SvgText
                y={4}
                fill={colors.textSecondary}
                fontFamily={FONT_FAMILIES.regular}
                fontSize={11}
              >
                {`${tick}%`}
              </SvgText>
            </G>
          ))}
          {trend.slice(1).map(({ schoolClass }, index) => (
            <Line
              key={schoolClass.id}
              x1={xScale(index + 1)}
              x2={xScale(index + 1)}
              y1={VERTICAL_INSET}
              y2={bottom}
              stroke={colors.textSecondary}
              strokeDasharray={[3, 4]}
              opacity={0.5}
            />
          ))}
          <Path
            d={line(getX, getY)(points) ?? ''}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle
            cx={getX(lastPoint)}
            cy={getY(lastPoint)}
            r={MARKER_RADIUS}
            fill={colors.accent}
          />
        </Svg>
      )}
    </View>
  );
}
