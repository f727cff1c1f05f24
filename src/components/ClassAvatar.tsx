import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SchoolClass } from '@/domain/entities/schoolClass';
import { Text } from '@/ui/Text';
import { BRAND_COLORS } from '@/ui/theme';

/** Returns a short word with a digit ("10B" in "Year 10B"), or else the initials of two words. */
function abbreviateClassName(name: string): string {
  const words = name.split(/\s+/);
  const initials = words.slice(0, 2).map((word) => [...word][0]);
  return (
    words.find((word) => word.length <= 3 && /\d/.test(word)) ?? initials.join('').toUpperCase()
  );
}

interface ClassAvatarProps {
  schoolClass: Pick<SchoolClass, 'name' | 'colorIndex'>;
  size?: number;
}

export function ClassAvatar({ schoolClass, size = 52 }: ClassAvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.3,
        backgroundColor: BRAND_COLORS[schoolClass.colorIndex]?.value,
      }}
    >
      <Text
        variant="title"
        color="onBrand"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: size * 0.33 }}
      >
        {abbreviateClassName(schoolClass.name)}
      </Text>
    </View>
  );
}
