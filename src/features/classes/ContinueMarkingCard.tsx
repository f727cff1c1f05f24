import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { AssignmentRecords } from '@/domain/entities/classRecords';
import { computeMarkingProgress } from '@/domain/marks/markingProgress';
import { useAppNavigation } from '@/navigation/routes';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { BRAND_GRADIENT, createStylesHook, RADII, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** Resumes the most recently opened marking queue, while it has unmarked papers. */
export function ContinueMarkingCard({
  records,
}: {
  records: AssignmentRecords;
}): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const assignmentId = records.assignment.id;
  if (records.schoolClass.archived) return null;
  const { doneCount, studentCount } = computeMarkingProgress(records.students, records.marks);
  if (doneCount === studentCount) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('MarkingQueue', { assignmentId })}
      style={styles.card}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="brand" x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={BRAND_GRADIENT.start} />
              <Stop offset="1" stopColor={BRAND_GRADIENT.end} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#brand)" />
        </Svg>
      </View>
      <Column isFlexible>
        <Text variant="caption" color="onBrand">
          Continue marking · {doneCount} of {studentCount} done
        </Text>
        <Text variant="title" color="onBrand" numberOfLines={2} style={styles.title}>
          {records.assignment.title}
        </Text>
      </Column>
      <View aria-hidden style={styles.arrow}>
        <ArrowRight color={BRAND_GRADIENT.start} size={SIZES.icon} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: BRAND_GRADIENT.start,
  },
  title: { fontSize: 19 },
  arrow: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onBrand,
  },
}));
