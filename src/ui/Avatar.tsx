import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useColors, type Tone } from './theme';

const AVATAR_TONES = ['accent', 'warning', 'incomplete', 'success', 'excused'] as const;
const DEFAULT_SIZE = 36;

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const [first = '', ...others] = initials;
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

function getNameTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'accent';
}

function Circle(props: { tone: Tone; size: number; children: ReactNode }): ReactElement {
  const { tone, size, children } = props;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: useColors()[`${tone}Muted`],
      }}
    >
      {children}
    </View>
  );
}

export function Avatar({
  name,
  size = DEFAULT_SIZE,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const tone = getNameTone(name);
  return (
    <Circle tone={tone} size={size}>
      <Text
        variant="label"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

export function IconAvatar({
  icon,
  tone = 'accent',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  return (
    <Circle tone={tone} size={40}>
      <Icon icon={icon} color={tone} size={20} />
    </Circle>
  );
}
