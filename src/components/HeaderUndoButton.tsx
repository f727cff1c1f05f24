import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { UndoFilter } from '@/database/queries/markQueries';
import { SIZES, SPACING } from '@/ui/theme';

import { UndoButton } from './UndoButton';

/** The screen margins, the back and menu buttons, and the gaps beside them. */
const RESERVED_WIDTH = 2 * (SPACING.lg + SIZES.touchTarget + SPACING.sm);
const MAXIMUM_WIDTH = 240;

/** An `UndoButton` among a header's actions, displayed while there is an action to undo. */
export function HeaderUndoButton({ filter }: { filter: UndoFilter }): ReactElement {
  const maxWidth = Math.min(useWindowDimensions().width - RESERVED_WIDTH, MAXIMUM_WIDTH);
  return (
    <View style={{ maxWidth }}>
      <UndoButton filter={filter} isHiddenWhenEmpty />
    </View>
  );
}
