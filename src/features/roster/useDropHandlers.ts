import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

/** Longer than the list's 200 ms drop animation, after which it calls `onReorder`. */
const REORDER_TIMEOUT_MS = 600;

interface DropHandlers {
  onDragEnd: (event: ReorderableListReorderEvent) => void;
  onReorder: (event: ReorderableListReorderEvent) => void;
  /** Must be part of each row's key: a change remounts the rows, which clears their offsets. */
  rowKeyVersion: number;
}

/**
 * Calls `onMove` once for each drop. react-native-reorderable-list 0.18 omits `onReorder` when a
 * row is released exactly on its new position, so a timeout completes that drop.
 */
export function useDropHandlers(
  onMove: (fromIndex: number, toIndex: number) => void,
): DropHandlers {
  const [rowKeyVersion, setRowKeyVersion] = useState(0);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  const startReorderTimeout = useCallback(
    (fromIndex: number, toIndex: number) => {
      timeoutIdRef.current = setTimeout(() => {
        onMove(fromIndex, toIndex);
        setRowKeyVersion((version) => version + 1);
      }, REORDER_TIMEOUT_MS);
    },
    [onMove],
  );

  const onDragEnd = useCallback(
    ({ from, to }: ReorderableListReorderEvent) => {
      'worklet';
      if (from !== to) scheduleOnRN(startReorderTimeout, from, to);
    },
    [startReorderTimeout],
  );

  function onReorder({ from, to }: ReorderableListReorderEvent): void {
    clearTimeout(timeoutIdRef.current);
    onMove(from, to);
  }

  return { onDragEnd, onReorder, rowKeyVersion };
}
