import { useState, type ReactElement } from 'react';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { SPACING } from './theme';

/** Three figures need this width at full size, with a clear gap between them. */
const FULL_SIZE_MINIMUM_WIDTH = 300;

interface StatRowProps {
  stats: { value: string; label: string }[];
}

/** Large figures with a caption under each, which wrap when they do not fit. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  const [isNarrow, setIsNarrow] = useState(false);
  return (
    <Row
      align="flex-start"
      isWrapping
      style={{ columnGap: SPACING.lg, rowGap: SPACING.sm }}
      onLayout={({ nativeEvent }) =>
        setIsNarrow(nativeEvent.layout.width < FULL_SIZE_MINIMUM_WIDTH)
      }
    >
      {stats.map(({ value, label }) => (
        <Column key={label} accessible aria-label={`${label}: ${value}`} style={{ flexGrow: 1 }}>
          <Text variant={isNarrow ? 'title' : 'figure'} isTabular>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
