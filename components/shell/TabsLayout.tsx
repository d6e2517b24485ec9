import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useTheme';

const TAB_BAR_HEIGHT = 64;

const TABS = [
  { name: 'index', title: 'Today', icon: 'today' },
  { name: 'cabinet', title: 'Cabinet', icon: 'medkit' },
  { name: 'scan', title: 'Scan', icon: 'scan' },
  { name: 'history', title: 'History', icon: 'time' },
  { name: 'aura', title: 'Aura', icon: 'chatbubble-ellipses' },
] as const;

export function TabsLayout() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 3,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={25}
                color={focused ? colors.primary : colors.textSecondary}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
