import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STATUS_TONES } from '@/components/StatusBadge';
import { getCurrentStatus } from '@/domain/marks/attempts';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SPACING, useColors, type ColorName } from '@/ui/theme';

/** With more papers than this, a gap between segments would be wider than a segment. */
const MAXIMUM_SEPARATE_COUNT = 40;
const MARKER_WIDTH = 8;

interface Segment {
  color: ColorName;
  paperCount: number;
}

function getPaperColor(paper: QueuePaper): ColorName {
  const status = getCurrentStatus(paper.attempts);
  if (status !== 'none') return STATUS_TONES[status];
  return paper.isUnmarked ? 'border' : 'accent';
}

function buildSegments(papers: QueuePaper[], isContinuous: boolean): Segment[] {
  const segments: Segment[] = [];
  for (const color of papers.map(getPaperColor)) {
    const lastSegment = segments.at(-1);
    if (isContinuous && lastSegment?.color === color) lastSegment.paperCount += 1;
    else segments.push({ color, paperCount: 1 });
  }
  return segments;
}

interface ProgressStripProps {
  papers: QueuePaper[];
  currentIndex: number;
}

/** One segment for each paper, in the colour of its state, and the position as text. */
export function ProgressStrip({ papers, currentIndex }: ProgressStripProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isContinuous = papers.length > MAXIMUM_SEPARATE_COUNT;
  const unmarkedCount = papers.filter((paper) => paper.isUnmarked).length;
  return (
    <Row gap="md" style={styles.strip}>
      <Row aria-hidden isFlexible>
        <View style={[styles.track, !isContinuous && styles.separateTrack]}>
          {buildSegments(papers, isContinuous).map(({ color, paperCount }, index) => (
            <View
              key={index}
              style={[
                { flex: paperCount, backgroundColor: colors[color] },
                !isContinuous && styles.separateSegment,
              ]}
            />
          ))}
        </View>
        <View
          style={[styles.marker, { left: `${((currentIndex + 0.5) / papers.length) * 100}%` }]}
        />
      </Row>
      <Text
        variant="label"
        aria-label={`Paper ${currentIndex + 1} of ${papers.length}, ${unmarkedCount} unmarked`}
        maxFontSizeMultiplier={1.4}
        isTabular
      >
        {currentIndex + 1}/{papers.length}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  track: { flex: 1, flexDirection: 'row', height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  separateTrack: { gap: 2 },
  separateSegment: { borderRadius: RADII.pill },
  marker: {
    position: 'absolute',
    top: -3,
    width: MARKER_WIDTH,
    height: 12,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: 3,
    backgroundColor: colors.textPrimary,
  },
}));
