import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/** FlashList throws if a layout event arrives for an `index` that its data no longer has. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = use(ItemCountContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}

/** A list that renders only its visible rows. An item inserted at the top comes into view. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </ItemCountContext>
  );
}
