import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { createStylesHook, RADII, SHADOWS, SPACING, useColors, type Tone } from './theme';

const ILLUSTRATION_SIZE = 220;
const COMPACT_HEIGHT_THRESHOLD = 700;
const TEXT_LINE_WIDTHS = ['100%', '84%', '94%', '60%'] as const;

function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT_THRESHOLD;
}

function PaperIllustration({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scale = useIsCompactHeight() ? 0.55 : 0.9;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          backgroundColor: colors[`${tone}Muted`],
          transform: [{ scale }],
          marginVertical: (ILLUSTRATION_SIZE * (scale - 1)) / 2,
        },
      ]}
    >
      <View style={[styles.paper, { transform: [{ translateX: -18 }, { rotate: '-11deg' }] }]} />
      <View style={[styles.paper, { transform: [{ translateX: 18 }, { rotate: '9deg' }] }]} />
      <View style={[styles.paper, styles.frontPaper]}>
        <View style={[styles.headingLine, { backgroundColor: colors[tone] }]} />
        {TEXT_LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.textLine, { width }]} />
        ))}
      </View>
      <View style={[styles.emblem, { backgroundColor: colors[tone] }]}>
        <Icon icon={icon} color="onAccent" size={28} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The next step's button, unless the screen's footer has it. */
  action?: ReactNode;
}

/** Fills its parent with an illustration, for empty, finished and error states. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, tone = 'accent', title, message, action } = props;
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  return (
    <View style={[styles.container, isCompactHeight && styles.compactContainer]}>
      <PaperIllustration icon={icon} tone={tone} />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View style={useStyles().container}>
      <ActivityIndicator aria-label="Loading" color={useColors().textSecondary} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  compactContainer: { gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { maxWidth: 340, paddingHorizontal: SPACING.sm },
  circle: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    borderRadius: RADII.pill,
  },
  paper: {
    position: 'absolute',
    top: 38,
    width: 130,
    height: 156,
    borderRadius: RADII.button,
    opacity: 0.7,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.card,
  },
  frontPaper: { top: 20, height: 164, gap: 10, padding: SPACING.lg, opacity: 1 },
  headingLine: { width: 54, height: 10, borderRadius: RADII.pill },
  textLine: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  emblem: {
    position: 'absolute',
    top: 140,
    right: 24,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
}));
