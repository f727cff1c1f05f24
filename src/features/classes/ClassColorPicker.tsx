import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Section } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Stack';
import { BRAND_COLORS, RADII, SIZES } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface ClassColorPickerProps {
  colorIndex: number;
  onChange: (colorIndex: number) => void;
}

export function ClassColorPicker({ colorIndex, onChange }: ClassColorPickerProps): ReactElement {
  return (
    <Section title="Colour">
      <Row role="radiogroup" aria-label="Colour" justify="space-between" style={styles.row}>
        {BRAND_COLORS.map(({ name, value }, index) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={index === colorIndex}
            onPress={() => onChange(index)}
            style={[styles.swatch, { backgroundColor: value }]}
          >
            {index === colorIndex && <Icon icon={Check} color="onBrand" />}
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: 360 },
  swatch: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
});
