import { StackActions, useRoute } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';

import { useAppNavigation } from '@/navigation/routes';
import { IconButton } from '@/ui/Button';
import { useIsTwoPane } from '@/ui/useIsTwoPane';

/** Opens a right pane's screen above both panes, because the left one can name other students. */
export function FullScreenButton(): ReactElement | null {
  const { name, params } = useRoute();
  const isTwoPane = useIsTwoPane();
  const rootNavigation = useAppNavigation().getParent()?.getParent();
  if (!isTwoPane || rootNavigation === undefined) return null;
  return (
    <IconButton
      icon={Maximize2}
      label="Show only this student"
      onPress={() => rootNavigation.dispatch(StackActions.push(name, params))}
    />
  );
}
