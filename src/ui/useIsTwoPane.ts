import { useWindowDimensions } from 'react-native';

const TWO_PANE_MINIMUM_WIDTH = 768;

export function useIsTwoPane(): boolean {
  const { width, height } = useWindowDimensions();
  // A phone on its side is wide enough, but too short for two panes.
  return width >= TWO_PANE_MINIMUM_WIDTH && height >= 500;
}
