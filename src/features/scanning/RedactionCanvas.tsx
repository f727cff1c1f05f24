import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampHeaderRatio } from '@/domain/scanning/pageHeader';
import { createRegionFromCorners } from '@/domain/scanning/regions';
import type { AnalyzedPage, ImageSize, PageRegion } from '@/domain/scanning/types';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SHADOWS, SIZES, SPACING } from '@/ui/theme';

import { formatCssPercent, PageImage, RedactionBoxes } from './PageImages';
import type { PageEditor } from './usePageEditor';

/** Of the page's height. A stroke along a word has no height, but should redact the word. */
const MINIMUM_STROKE_RATIO = 0.055;
/** In points. A narrower page has room for the lock icon only. */
const LABELLED_PAGE_WIDTH = 240;

/** In points, relative to the page. */
interface Point {
  x: number;
  y: number;
}

function getStrokeRegion(start: Point, end: Point, size: ImageSize): PageRegion {
  const minimumSize = size.height * MINIMUM_STROKE_RATIO;
  const centerX = (start.x + end.x) / 2;
  const centerY = (start.y + end.y) / 2;
  const halfWidth = Math.max(Math.abs(end.x - start.x), minimumSize) / 2;
  const halfHeight = Math.max(Math.abs(end.y - start.y), minimumSize) / 2;
  return createRegionFromCorners(
    { x: (centerX - halfWidth) / size.width, y: (centerY - halfHeight) / size.height },
    { x: (centerX + halfWidth) / size.width, y: (centerY + halfHeight) / size.height },
  );
}

interface RedactionCanvasProps {
  page: AnalyzedPage;
  editor: PageEditor;
}

/** The whole page, fitted to its parent, with a draggable header line and drag to redact. */
export function RedactionCanvas({ page, editor }: RedactionCanvasProps): ReactElement {
  const { headerHeightRatio, regions, moveHeaderLine, addRegion } = editor;
  const styles = useStyles();
  const [bounds, setBounds] = useState<ImageSize>({ width: 1, height: 1 });
  // A draft stays on screen until its edit is stored.
  const [draftRatio, setDraftRatio] = useState<number>();
  const [draftRegion, setDraftRegion] = useState<PageRegion>();
  // A pan's translation starts at its activation, which would leave a name's first letter visible.
  const strokeStartRef = useRef<Point>({ x: 0, y: 0 });
  const scale = Math.min(bounds.width / page.width, bounds.height / page.height);
  const size = { width: page.width * scale, height: page.height * scale };
  const lineOffset = formatCssPercent(draftRatio ?? headerHeightRatio);

  const getDraggedRatio = (drag: { translationY: number }): number =>
    clampHeaderRatio(headerHeightRatio + drag.translationY / size.height);
  const lineGesture = Gesture.Pan()
    .withTestId('headerLine')
    .runOnJS(true)
    .minDistance(1)
    .onUpdate((drag) => setDraftRatio(getDraggedRatio(drag)))
    .onEnd((drag) => {
      void moveHeaderLine(getDraggedRatio(drag)).then(() => setDraftRatio(undefined));
    });
  /* eslint-disable react-hooks/refs -- The builder stores these callbacks and does not call them. */
  const redactionGesture = Gesture.Pan()
    .withTestId('redaction')
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ x, y }) => {
      strokeStartRef.current = { x, y };
    })
    .onUpdate((drag) => setDraftRegion(getStrokeRegion(strokeStartRef.current, drag, size)))
    .onEnd((drag) => {
      void addRegion(getStrokeRegion(strokeStartRef.current, drag, size)).then(() =>
        setDraftRegion(undefined),
      );
    });
  /* eslint-enable react-hooks/refs */

  return (
    <View
      accessible
      role="img"
      aria-label="The page, with its header and covered names marked"
      style={styles.container}
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
    >
      <View style={[styles.page, size]}>
        <GestureDetector gesture={redactionGesture}>
          <View collapsable={false} style={size}>
            <PageImage fileName={page.fileName} />
            <RedactionBoxes regions={draftRegion ? [...regions, draftRegion] : regions} />
          </View>
        </GestureDetector>
        <View style={[styles.header, { height: lineOffset }]}>
          <Row gap="xs" style={styles.headerLabel}>
            <Icon icon={Lock} size={12} />
            {size.width >= LABELLED_PAGE_WIDTH && (
              <Text variant="badge" allowFontScaling={false}>
                Stays on this device
              </Text>
            )}
          </Row>
        </View>
        <GestureDetector gesture={lineGesture}>
          <View
            testID="headerLine"
            collapsable={false}
            style={[styles.lineTarget, { top: lineOffset }]}
          >
            <View style={styles.line} />
            <View style={styles.grip}>
              <Icon icon={GripHorizontal} color="onAccent" size={16} />
            </View>
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
    boxShadow: SHADOWS.card,
  },
  header: {
    position: 'absolute',
    width: '100%',
    alignItems: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: 'rgba(20, 24, 43, 0.66)',
  },
  headerLabel: {
    margin: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    backgroundColor: colors.surface,
  },
  lineTarget: {
    position: 'absolute',
    width: '100%',
    height: SIZES.touchTarget,
    marginTop: -SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute', width: '100%', height: 3, backgroundColor: colors.accent },
  grip: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
