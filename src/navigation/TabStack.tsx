import { CommonActions, type NavigationAction, type RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/ui/EmptyState';
import { HasBackButtonContext } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { createStylesHook } from '@/ui/theme';
import { useIsTwoPane } from '@/ui/useIsTwoPane';

import { DetailPaneContext, type ListFilter, type PaneRoute, type TabParams } from './routes';
import { PANE_SCREENS } from './screens';
import { hasTabBar } from './TabBar';
import { TABS, type TabDefinition } from './tabs';

const Stack = createNativeStackNavigator();

/**
 * One tab's screens. A tablet displays the list beside the stack instead of as its first screen;
 * the navigation state is the same in both layouts, so rotation keeps the selection.
 */
export function TabStack({ route }: { route: RouteProp<TabParams> }): ReactElement {
  const tab = TABS[route.name];
  const isTwoPane = useIsTwoPane();
  return (
    <Stack.Navigator
      screenOptions={({ route: screen, navigation }) => ({
        headerShown: false,
        animation: isTwoPane && getPaneIndex(navigation, screen.key) <= 1 ? 'none' : 'default',
      })}
      layout={({ children, state, navigation }) => (
        <PaneLayout tab={tab} routes={state.routes} dispatch={navigation.dispatch}>
          {children}
        </PaneLayout>
      )}
      screenLayout={({ children, route: screen, navigation }) => (
        <PaneContext
          hasBackButton={getPaneIndex(navigation, screen.key) > (isTwoPane ? 1 : 0)}
          isAboveTabBar={hasTabBar(screen.name, isTwoPane)}
        >
          {children}
        </PaneContext>
      )}
    >
      <Stack.Screen name="List">
        {() => (isTwoPane ? <NoSelectionScreen tab={tab} /> : <tab.ListScreen />)}
      </Stack.Screen>
      {Object.entries(PANE_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

interface StackRoute {
  key: string;
  name: string;
}

/** A screen that is being added or removed counts as the topmost. */
function getPaneIndex(navigation: { getState(): { routes: StackRoute[] } }, key: string): number {
  const { routes } = navigation.getState();
  const index = routes.findIndex((route) => route.key === key);
  return index === -1 ? routes.length : index;
}

interface PaneLayoutProps {
  tab: TabDefinition;
  routes: StackRoute[];
  dispatch: (action: NavigationAction) => void;
  children: ReactNode;
}

function PaneLayout({ tab, routes, dispatch, children }: PaneLayoutProps): ReactElement {
  const styles = useStyles();
  const isTwoPane = useIsTwoPane();
  const [listFilter, setListFilter] = useState<ListFilter>({});
  const selectedRoute = isTwoPane ? (routes[1] as PaneRoute | undefined) : undefined;

  function openDetail(route: PaneRoute): void {
    dispatch(CommonActions.reset({ index: 1, routes: [...routes.slice(0, 1), route] }));
  }

  return (
    <DetailPaneContext value={{ selectedRoute, openDetail, listFilter, setListFilter }}>
      <View style={styles.panes}>
        {isTwoPane && (
          <View style={styles.listPane}>
            <PaneContext hasBackButton={false} isAboveTabBar>
              <tab.ListScreen />
            </PaneContext>
          </View>
        )}
        <View style={styles.detailPane}>{children}</View>
      </View>
    </DetailPaneContext>
  );
}

interface PaneContextProps {
  hasBackButton: boolean;
  isAboveTabBar: boolean;
  children: ReactNode;
}

function PaneContext({ hasBackButton, isAboveTabBar, children }: PaneContextProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={isAboveTabBar ? { ...insets, bottom: 0 } : insets}>
      <HasBackButtonContext value={hasBackButton}>{children}</HasBackButtonContext>
    </SafeAreaInsetsContext>
  );
}

function NoSelectionScreen({ tab }: { tab: TabDefinition }): ReactElement {
  return (
    <Screen>
      <EmptyState icon={tab.icon} {...tab.noSelection} />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '34%',
    minWidth: 320,
    maxWidth: 400,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  detailPane: { flex: 1 },
}));
