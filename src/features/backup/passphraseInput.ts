import type { TextInputProps } from 'react-native';

export const PASSPHRASE_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
