import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Kit/Icon';
import { colors, fonts } from '@/lib/theme';

const BAR_HEIGHT = 60;

const TABS: { name: string; title: string; icon: IconName; chosenIcon: IconName }[] = [
  { name: 'accounts', title: 'Accounts', icon: 'business-outline', chosenIcon: 'business' },
  { name: 'holdings', title: 'Holdings', icon: 'pie-chart-outline', chosenIcon: 'pie-chart' },
  { name: 'transactions', title: 'Transactions', icon: 'swap-vertical-outline', chosenIcon: 'swap-vertical' },
  { name: 'groupings', title: 'Groupings', icon: 'folder-outline', chosenIcon: 'folder' },
];

export function DataTabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      // Back leaves Data, whichever tabs were visited.
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ name, title, icon, chosenIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? chosenIcon : icon} size={22} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
