import { useState, type ReactElement } from 'react';

import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

const PAGE_SIZE = 40;

interface PagedRowGroupProps<Item> {
  items: Item[];
  initialCount?: number;
  /** Returns an element with a `key`. */
  renderRow: (item: Item) => ReactElement;
}

/** A card of rows inside a scroll view, which renders a long list one page at a time. */
export function PagedRowGroup<Item>(props: PagedRowGroupProps<Item>): ReactElement {
  const { items, initialCount = PAGE_SIZE, renderRow } = props;
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextPageCount = Math.min(items.length - visibleCount, PAGE_SIZE);
  return (
    <RowGroup>
      {items.slice(0, visibleCount).map(renderRow)}
      {nextPageCount > 0 && (
        <ListRow
          title={`Show ${nextPageCount} more`}
          titleColor="accent"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
