import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { joinNumbersToWords } from './textMetrics';
import { SIZES, SPACING } from './theme';
import { useIsLargeText } from './useIsLargeText';
import { WholeWordText } from './WholeWordText';

/** The average character width and the longest title of the `display` text variant. */
const DISPLAY_CHARACTER_WIDTH = 17;
const MAXIMUM_DISPLAY_LENGTH = 24;
/** The width that a compact button after the title takes from it. */
const TRAILING_WIDTH = 100;
/** At the default text size, the header's title and actions fit one row from this window width. */
const SINGLE_ROW_WINDOW_WIDTH = 1080;

/** False for a list, and for the first screen of a detail pane, whose list is visible beside it. */
export const HasBackButtonContext = createContext(true);

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
}

interface LargeHeaderProps extends HeaderProps {
  /** Displayed before the title, such as an avatar. */
  titleLeading?: ReactNode;
  /** Displayed after the title, such as a compact button. */
  titleTrailing?: ReactNode;
  /** Keeps `actions` above the title even without a back button, so they cannot squeeze it. */
  hasWideActions?: boolean;
  /** Puts the back button and `actions` beside the title, where there is width for all three. */
  isSingleRow?: boolean;
}

/** Returns whether a `LargeHeader` has room for wide actions beside its title. */
export function useIsHeaderWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= SINGLE_ROW_WINDOW_WIDTH * fontScale;
}

/** The header of a list or a detail screen. */
export function LargeHeader(props: LargeHeaderProps): ReactElement {
  const { title, subtitle, actions, titleLeading, titleTrailing } = props;
  const { hasWideActions = false, isSingleRow = false } = props;
  const navigation = useNavigation();
  const hasBackButton = use(HasBackButtonContext);
  const hasActionRow = !isSingleRow && (hasBackButton || hasWideActions);
  const backButton = hasBackButton && (
    <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
  );
  const reservedWidth = SPACING.lg * 2 + (titleTrailing ? TRAILING_WIDTH : 0);
  const lineLength = (useWindowDimensions().width - reservedWidth) / DISPLAY_CHARACTER_WIDTH;
  const isLargeText = useIsLargeText();
  const isLongTitle = title.length > Math.min(lineLength, MAXIMUM_DISPLAY_LENGTH);
  return (
    <Column gap="xs" style={styles.header}>
      {hasActionRow && (
        <Row justify={hasBackButton ? 'space-between' : 'flex-end'}>
          {backButton}
          <Row gap="sm">{actions}</Row>
        </Row>
      )}
      <Row gap="sm" style={styles.titleRow}>
        {!hasActionRow && backButton}
        {titleLeading}
        <Column isFlexible gap="xs" style={styles.titles}>
          <WholeWordText
            role={title ? 'heading' : undefined}
            variant={isLongTitle || isLargeText ? 'title' : 'display'}
            numberOfLines={2}
          >
            {title}
          </WholeWordText>
          {subtitle ? (
            <Text color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {joinNumbersToWords(subtitle)}
            </Text>
          ) : null}
        </Column>
        {titleTrailing}
        {!hasActionRow && actions}
      </Row>
    </Column>
  );
}

/** The header of a form or a full-screen task. `actions` is at most one icon button. */
export function CompactHeader(props: HeaderProps & { exit?: 'close' | 'back' }): ReactElement {
  const { title, subtitle, actions, exit = 'close' } = props;
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      {exit === 'close' ? (
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      ) : (
        <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      )}
      <Column isFlexible align="center">
        <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row style={styles.compactActions}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  titleRow: { minHeight: SIZES.touchTarget },
  titles: { paddingLeft: SPACING.xs },
  compactActions: { minWidth: SIZES.touchTarget },
});
