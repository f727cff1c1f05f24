import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStylesHook, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsTwoPane } from '@/ui/useIsTwoPane';

import type { TabParams } from './routes';
import { TABS } from './tabs';

/** On a phone, deeper screens use the tab bar's space for their own primary action. */
export function hasTabBar(screenName: string, isTwoPane: boolean): boolean {
  return isTwoPane || screenName === 'List' || screenName === 'ClassDetail';
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const isTwoPane = useIsTwoPane();
  const focusedTab = state.routes[state.index];
  const screenName = (focusedTab && getFocusedRouteNameFromRoute(focusedTab)) ?? 'List';
  if (!hasTabBar(screenName, isTwoPane)) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route) => {
        const { label, icon } = TABS[route.name as keyof TabParams];
        const isSelected = route === focusedTab;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              // The native stack listens for this event to return to its list.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isSelected) navigation.navigate(route.name);
            }}
          >
            <Icon icon={icon} color={color} size={24} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs / 2,
  },
  label: { fontSize: 11 },
}));
