import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';

import { IconAvatar } from '@/ui/Avatar';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { useIsTwoPane } from '@/ui/useIsTwoPane';

import { useParentView } from './useParentView';

/**
 * Opens a right pane's screen above both panes, because the left one can name other students.
 * Renders nothing on a phone, or if the screen already covers the tabs.
 */
export function ParentViewRow(): ReactElement | null {
  const { isParentView, openParentView } = useParentView();
  const isTwoPane = useIsTwoPane();
  if (!isTwoPane || isParentView) return null;

  return (
    <RowGroup>
      <ListRow
        title="Show a parent"
        subtitle="Full screen, with no other student in view"
        leading={<IconAvatar icon={Maximize2} />}
        hasChevron
        onPress={openParentView}
      />
    </RowGroup>
  );
}
