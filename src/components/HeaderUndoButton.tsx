import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { UndoFilter } from '@/database/queries/markQueries';

import { UndoButton } from './UndoButton';

/** Fits between the back and menu buttons of a 320-point screen. */
const MAXIMUM_WIDTH = 184;

/** An `UndoButton` among a header's actions, displayed while there is an action to undo. */
export function HeaderUndoButton({ filter }: { filter: UndoFilter }): ReactElement {
  return (
    <View style={{ maxWidth: MAXIMUM_WIDTH }}>
      <UndoButton filter={filter} isHiddenWhenEmpty />
    </View>
  );
}
