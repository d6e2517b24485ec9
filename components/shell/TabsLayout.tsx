import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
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
  const getTabColor = (isFocused: boolean) => (isFocused ? colors.primary : colors.textSecondary);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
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
            tabBarAccessibilityLabel: title,
            tabBarLabel: ({ focused }) => (
              <Text
                variant="captionStrong"
                color={getTabColor(focused)}
                allowFontScaling={false}
                style={styles.label}
              >
                {title}
              </Text>
            ),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={25}
                color={getTabColor(focused)}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

// Five labels fit 320 points only at a fixed size.
const styles = StyleSheet.create({ label: { fontSize: 14, lineHeight: 19 } });
