import type { ReactElement } from 'react';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface StatRowProps {
  stats: { value: string; label: string }[];
}

/** Large figures with a caption under each, which wrap when they do not fit. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <Row gap="xs" align="flex-start" isWrapping>
      {stats.map(({ value, label }) => (
        <Column key={label} accessible aria-label={`${label}: ${value}`} style={{ flexGrow: 1 }}>
          <Text variant="figure" isTabular>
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
