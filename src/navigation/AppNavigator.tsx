import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { ConfirmationProvider } from '@/ui/ConfirmationProvider';
import { SheetHost } from '@/ui/SheetHost';
import { useColors } from '@/ui/theme';

import type { TabParams } from './routes';
import { FULL_SCREENS, PANE_SCREENS } from './screens';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const RootStack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator<TabParams>();

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {(Object.keys(TABS) as (keyof TabParams)[]).map((name) => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}

export function AppNavigator(): ReactElement {
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        <ConfirmationProvider>
          {/* No screen is a native modal, which iOS would present above sheets and toasts. */}
          <RootStack.Navigator screenOptions={{ headerShown: false }}>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            {Object.entries(FULL_SCREENS).map(([name, component]) => (
              <RootStack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
                options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
              />
            ))}
            {/* A pane screen that is opened from a full screen also covers the tabs. */}
            {Object.entries(PANE_SCREENS).map(([name, component]) => (
              <RootStack.Screen key={name} name={name} component={component as ComponentType} />
            ))}
          </RootStack.Navigator>
        </ConfirmationProvider>
      </SheetHost>
    </NavigationContainer>
  );
}
