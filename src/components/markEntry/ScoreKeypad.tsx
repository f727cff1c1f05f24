import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import type { Digit, EntryKey } from '@/domain/marks/scoreEntry';
import { Column, Row } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';

import { Key, useKeyHeight } from './Key';

const DIGIT_ROWS: Digit[][] = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

interface ScoreKeypadProps {
  onEntryKey: (key: EntryKey) => void;
  onEnter: () => void;
  /** Without it there is no Status key. */
  onStatus?: () => void;
  /** The bottom corner key, such as Skip. */
  cornerKey: { label: string; onPress: () => void };
  /** True where Enter and `cornerKey` leave the keypad on screen, so that they can repeat. */
  isPersistent?: boolean;
}

/** The score keypad, with Enter on the side of the teacher's hand. */
export function ScoreKeypad(props: ScoreKeypadProps): ReactElement {
  const { onEntryKey, onEnter, onStatus, cornerKey, isPersistent = false } = props;
  const { formatNumber } = useFormatters();
  const flexDirection = useSettings().keypadHand === 'left' ? 'row-reverse' : 'row';
  const keyHeight = useKeyHeight();

  function renderRow(keys: ReactNode, rowKey?: number): ReactElement {
    return (
      <Row key={rowKey} gap="sm" align="stretch" style={{ height: keyHeight }}>
        {keys}
      </Row>
    );
  }

  function renderDigit(digit: Digit): ReactElement {
    return <Key key={digit} label={String(digit)} isRepeatable onPress={() => onEntryKey(digit)} />;
  }

  return (
    <Row gap="sm" align="stretch" style={{ flexDirection }}>
      {/* The basis is the two gaps between three keys, which makes all four columns equal. */}
      <Column gap="sm" style={{ flexGrow: 3, flexBasis: SPACING.sm * 2 }}>
        {DIGIT_ROWS.map((digits, index) => renderRow(digits.map(renderDigit), index))}
        <Row gap="sm" align="stretch" style={{ height: keyHeight, flexDirection }}>
          <Key variant="function" isRepeatable={isPersistent} {...cornerKey} />
          {renderDigit(0)}
          <Key
            label={formatNumber(0.5).slice(1)}
            accessibleName="Half point"
            isRepeatable
            onPress={() => onEntryKey('half')}
          />
        </Row>
      </Column>
      <Column gap="sm" isFlexible>
        {renderRow(
          <Key
            variant="function"
            icon={Delete}
            accessibleName="Backspace"
            isRepeatable
            onPress={() => onEntryKey('backspace')}
          />,
        )}
        {onStatus && renderRow(<Key variant="function" label="Status" onPress={onStatus} />)}
        <View style={{ flex: 1 }}>
          <Key
            variant="primary"
            icon={ArrowRight}
            label="Enter"
            isRepeatable={isPersistent}
            onPress={onEnter}
          />
        </View>
      </Column>
    </Row>
  );
}
