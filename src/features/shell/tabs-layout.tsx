import { sum } from 'd3-array';
import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatCount } from '../../domain/format';
import { useSavedPlaces } from '../../hooks/use-saved-places';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { fontFamilies, spacing } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

export function TabsLayout() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const newCount = sum(useSavedPlaces().data ?? [], (savedPlace) => savedPlace.newCount);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xxs },
        // The badge has a fixed height, which would clip a scaled count.
        tabBarAllowFontScaling: false,
        // The badge grows away from the icon.
        tabBarBadgeStyle: {
          start: 18,
          end: 'auto',
          color: colors.onHazard,
          fontFamily: fontFamilies.bold,
          fontSize: 11,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions('Search', Search)} />
      <Tabs.Screen name="maps" options={createTabOptions('Maps', MapIcon)} />
      <Tabs.Screen name="saved" options={createSavedTabOptions(newCount)} />
      <Tabs.Screen name="settings" options={createTabOptions('Settings', Settings)} />
    </Tabs>
  );
}

function createSavedTabOptions(newCount: number): BottomTabNavigationOptions {
  const options = createTabOptions('Saved', Star);
  if (newCount === 0) return options;
  return {
    ...options,
    tabBarBadge: newCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : newCount,
    tabBarAccessibilityLabel: `Saved, ${formatCount(newCount)} new`,
  };
}

function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'text' : 'secondary'} />,
    tabBarLabel: ({ focused }) => (
      <Text variant={focused ? 'microStrong' : 'micro'} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    ),
  };
}
