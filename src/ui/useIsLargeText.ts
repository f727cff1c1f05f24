import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MINIMUM_SCALE = 1.4;

/** True when the system's text size leaves too little width for two texts side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MINIMUM_SCALE;
}
