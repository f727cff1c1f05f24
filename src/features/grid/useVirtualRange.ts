import { useState } from 'react';

interface VirtualAxis {
  itemCount: number;
  itemSize: number;
  viewportSize: number;
  /** The number of items to keep mounted beyond each edge of the viewport. */
  overscanCount: number;
}

interface VirtualRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  setScrollOffset: (offset: number) => void;
}

/** Returns the equally sized items to mount. Scrolling renders only when it crosses an item. */
export function useVirtualRange(axis: VirtualAxis): VirtualRange {
  const { itemCount, itemSize, viewportSize, overscanCount } = axis;
  const [itemOffset, setItemOffset] = useState(0);
  const visibleCount = Math.ceil(viewportSize / itemSize) + 1;
  // The offset is out of range during a bounce, and after items are removed.
  const firstVisibleIndex = Math.max(
    Math.min(Math.round(itemOffset / itemSize), itemCount - visibleCount),
    0,
  );
  return {
    startIndex: Math.max(firstVisibleIndex - overscanCount, 0),
    endIndex: Math.min(firstVisibleIndex + visibleCount + overscanCount, itemCount),
    setScrollOffset: (offset) => setItemOffset(Math.floor(offset / itemSize) * itemSize),
  };
}
