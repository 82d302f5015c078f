import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { JournalGate } from '../features/paywall/journal-gate';
import { Icon, type IconName } from '../ui/icon';
import { GUTTER, SERIF, space, themedStyles, useColors } from '../ui/theme';
import { containCrash } from './crash-boundary';
import { HelpAndSettingsButtons } from './header-buttons';

export function TabsLayout(): ReactNode {
  return (
    <JournalGate>
      <JournalTabs />
    </JournalGate>
  );
}

function JournalTabs(): ReactNode {
  const colors = useColors();
  const styles = useStyles();

  return (
    <Tabs
      screenLayout={containCrash}
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleAllowFontScaling: false,
        headerTitleStyle: styles.title,
        headerTitleContainerStyle: styles.titleContainer,
        headerRight: () => <HelpAndSettingsButtons />,
        headerRightContainerStyle: styles.buttons,
        // The bar keeps its height at every text size.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: styles.tabBar,
      }}
    >
      <Tabs.Screen name="index" options={tab('Home', 'leaf-outline', 'leaf')} />
      <Tabs.Screen
        name="insights"
        options={tab('Insights', 'stats-chart-outline', 'stats-chart')}
      />
      <Tabs.Screen name="tools" options={tab('Tools', 'compass-outline', 'compass')} />
      <Tabs.Screen
        name="companion"
        options={tab('Companion', 'chatbubbles-outline', 'chatbubbles')}
      />
    </Tabs>
  );
}

function tab(title: string, icon: IconName, currentIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? currentIcon : icon} size={24} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

const useStyles = themedStyles((colors) => ({
  title: { fontFamily: SERIF, fontSize: 24, fontWeight: 'normal' },
  titleContainer: { marginStart: GUTTER },
  buttons: { paddingEnd: space.sm },
  tabBar: { backgroundColor: colors.card, borderTopColor: colors.line },
}));
