import { StackActions, useRoute } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';

import { useAppNavigation } from '@/navigation/routes';
import { IconAvatar } from '@/ui/Avatar';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { useIsTwoPane } from '@/ui/useIsTwoPane';

/**
 * Opens a right pane's screen above both panes, because the left one can name other students.
 * Renders nothing on a phone, or if the screen already covers the tabs.
 */
export function ParentViewRow(): ReactElement | null {
  const { name, params } = useRoute();
  const isTwoPane = useIsTwoPane();
  const tabNavigation = useAppNavigation().getParent();
  const rootNavigation = tabNavigation?.getParent();
  if (!isTwoPane || rootNavigation === undefined) return null;
  return (
    <RowGroup>
      <ListRow
        title="Show a parent"
        subtitle="Full screen, with no other student in view"
        leading={<IconAvatar icon={Maximize2} />}
        hasChevron
        onPress={() => rootNavigation.dispatch(StackActions.push(name, params))}
      />
    </RowGroup>
  );
}
