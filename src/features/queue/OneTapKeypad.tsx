import { useSelector } from '@xstate/react';
import { range } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Key, useKeyHeight } from '@/components/markEntry/Key';
import { useSettings } from '@/components/SettingsProvider';
import { Column, Row } from '@/ui/Stack';

import type { QueueActor } from './queueMachine';

const MAXIMUM_ROW_COUNT = 4;
const MINIMUM_COLUMN_COUNT = 4;
/** Half point, Skip and Status. */
const FUNCTION_KEY_COUNT = 3;

/** One key for each whole score, in no more rows than the keypad has. A new card skips it. */
export const OneTapKeypad = memo(function OneTapKeypad(props: {
  actor: QueueActor;
  maxPoints: number;
}): ReactElement {
  const { actor, maxPoints } = props;
  const keyHeight = useKeyHeight();
  const isLeftHanded = useSettings().keypadHand === 'left';
  const isHalfPointAdded = useSelector(actor, ({ context }) => context.draft.isHalfPointAdded);
  const wholeScores = range(Math.floor(maxPoints) + 1);
  const columnCount = Math.max(
    Math.ceil((wholeScores.length + FUNCTION_KEY_COUNT) / MAXIMUM_ROW_COUNT),
    MINIMUM_COLUMN_COUNT,
  );
  // Six keys of 44 points fit a 320-point screen only with the smaller gap.
  const isNarrow = useWindowDimensions().width < 360 && columnCount > 5;

  const scoreKeys = [
    ...wholeScores.map((wholeScore) => (
      <Key
        key={wholeScore}
        label={String(wholeScore)}
        isNarrow={isNarrow}
        isDisabled={isHalfPointAdded && wholeScore + 0.5 > maxPoints}
        onPress={() => actor.send({ type: 'pressScoreKey', wholeScore })}
      />
    )),
    <Key
      key="half"
      label="+ ½"
      accessibleName="Add a half point"
      variant={isHalfPointAdded ? 'primary' : 'function'}
      isNarrow={isNarrow}
      isSelected={isHalfPointAdded}
      isRepeatable
      onPress={() => actor.send({ type: 'toggleHalfPoint' })}
    />,
  ];
  const actionKeys = [
    <Key
      key="skip"
      label="Skip"
      variant="function"
      isNarrow={isNarrow}
      isRepeatable
      onPress={() => actor.send({ type: 'skipPaper' })}
    />,
    <Key
      key="status"
      label="Status"
      variant="function"
      isNarrow={isNarrow}
      onPress={() => actor.send({ type: 'openStatusSheet' })}
    />,
  ];
  if (isLeftHanded) actionKeys.reverse();

  const rows = range(0, scoreKeys.length, columnCount).map((startIndex) =>
    scoreKeys.slice(startIndex, startIndex + columnCount),
  );
  const lastRow = rows.at(-1) ?? [];
  if (lastRow.length + actionKeys.length <= columnCount) lastRow.push(...actionKeys);
  else rows.push(actionKeys);

  return (
    <Column gap="sm">
      {rows.map((keys, index) => (
        <Row key={index} gap={isNarrow ? 'xs' : 'sm'} align="stretch" style={{ height: keyHeight }}>
          {keys}
        </Row>
      ))}
    </Column>
  );
});
