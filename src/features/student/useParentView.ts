import { StackActions, useRoute } from '@react-navigation/native';

import { useAppNavigation } from '@/navigation/routes';

interface ParentView {
  /** True while the current screen covers the tabs, and so both panes of a tablet. */
  isParentView: boolean;
  /** Opens the current screen again, above the tabs. */
  openParentView: () => void;
}

export function useParentView(): ParentView {
  const { name, params } = useRoute();
  const tabNavigation = useAppNavigation().getParent();
  const rootNavigation = tabNavigation?.getParent();
  return {
    isParentView: rootNavigation === undefined,
    openParentView: () => rootNavigation?.dispatch(StackActions.push(name, params)),
  };
}
