import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface StepperProps {
  /** Completes the button names: "Decrease days late". */
  label: string;
  value: number;
  valueText: string;
  maximum: number;
  onChange: (value: number) => void;
}

/** Steps an integer from 0 to `maximum`. */
export function Stepper({
  label,
  value,
  valueText,
  maximum,
  onChange,
}: StepperProps): ReactElement {
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? valueText : undefined);

  function changeValue(nextValue: number): void {
    setHasChanged(true);
    onChange(nextValue);
  }

  return (
    <Row style={{ borderRadius: RADII.pill, backgroundColor: useColors().surfaceMuted }}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        variant="muted"
        isDisabled={value <= 0}
        isRepeatable
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="label" maxFontSizeMultiplier={1.4} isTabular>
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        variant="muted"
        isDisabled={value >= maximum}
        isRepeatable
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}
