import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { joinNumbersToWords } from './textMetrics';
import { createStylesHook, RADII, SIZES, SPACING, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import { WholeWordText } from './WholeWordText';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Truncates the subtitle, which otherwise wraps without limit. */
  subtitleLineCount?: number;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

function RowContent(props: RowContentProps): ReactElement {
  const { title, subtitle, subtitleLineCount, titleColor, leading, trailing, hasChevron } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <>
      {leading}
      <Row isFlexible isWrapping={isLargeText} style={styles.content}>
        <Column style={isLargeText ? styles.largeTitles : styles.titles}>
          <WholeWordText
            variant={subtitle ? 'headline' : 'bodyMedium'}
            color={titleColor}
            align="left"
            numberOfLines={3}
          >
            {title}
          </WholeWordText>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
              {joinNumbersToWords(subtitle)}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Defaults to the row's text. */
  accessibleName?: string;
  /** Marks the row whose detail is open in the other pane. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

/** With `onPress` the row is one control, so `trailing` must not contain another. */
export function ListRow({
  onPress,
  accessibleName,
  isSelected,
  isDisabled,
  isRepeatable,
  ...content
}: ListRowProps): ReactElement {
  const styles = useStyles();
  if (onPress === undefined) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibleName}
      aria-selected={isSelected}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <RowContent {...content} />
    </Touchable>
  );
}

interface ChoiceRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'leading'> {
  isChecked: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceRow({
  isChecked,
  onPress,
  role = 'radio',
  ...content
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View
      style={[styles.indicator, role === 'checkbox' && styles.square, isChecked && styles.checked]}
    >
      {isChecked && <Icon icon={Check} color="onAccent" size={16} />}
    </View>
  );
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} trailing={indicator} />
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const control = (
    <Switch
      aria-label={content.title}
      value={isOn}
      onValueChange={onChange}
      thumbColor={colors.onBrand}
      trackColor={{ true: colors.accent, false: colors.textSecondary }}
    />
  );
  return <ListRow {...content} trailing={control} />;
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  content: { columnGap: SPACING.md, rowGap: SPACING.xs },
  titles: { flex: 1 },
  // A `trailing` wider than the remainder wraps below, instead of breaking the title's words.
  largeTitles: { flexGrow: 1, flexBasis: '75%' },
  selectedRow: { borderRadius: RADII.card, backgroundColor: colors.accentMuted },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: colors.textSecondary,
  },
  square: { borderRadius: RADII.badge },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
