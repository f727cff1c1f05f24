import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { createStylesHook, RADII, SPACING } from './theme';

/** A padded surface for free-form content. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

interface RowSurfaceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `RowGroup`, for virtualized lists. */
export function RowSurface({ isFirst, isLast, children }: RowSurfaceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <RowSurface key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowSurface>
      ))}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={useStyles().sectionTitle}>
      {title}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
  sectionTitle: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  footnote: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
}));
