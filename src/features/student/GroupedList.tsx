import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowSurface, SectionTitle } from '@/ui/Card';
import { LIST_PADDING } from '@/ui/Screen';
import { SPACING } from '@/ui/theme';
import { VirtualList } from '@/ui/VirtualList';

export interface ListGroup {
  /** Unique in the list; defaults to `title`. */
  key?: string;
  title: string;
  rows: { key: string; content: ReactElement }[];
}

interface ListItem {
  key: string;
  type: string;
  content: ReactElement;
}

function flattenGroup({ title, key = title, rows }: ListGroup): ListItem[] {
  if (rows.length === 0) return [];
  const heading = (
    <View style={{ paddingTop: SPACING.md }}>
      <SectionTitle title={title} />
    </View>
  );
  return [
    { key, type: 'title', content: heading },
    ...rows.map((row, index) => ({
      key: `${key}:${row.key}`,
      type: key,
      content: (
        <RowSurface isFirst={index === 0} isLast={index === rows.length - 1}>
          {row.content}
        </RowSurface>
      ),
    })),
  ];
}

interface GroupedListProps {
  header: ReactElement;
  groups: ListGroup[];
}

/** A virtualized list of titled cards. It omits a group that has no rows. */
export function GroupedList({ header, groups }: GroupedListProps): ReactElement {
  return (
    <VirtualList
      data={groups.flatMap(flattenGroup)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => item.content}
      ListHeaderComponent={header}
      contentContainerStyle={LIST_PADDING}
    />
  );
}
