import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ArchiveScreen } from '@/app/screens/archive-screen';
import { HomeScreen } from '@/app/screens/home-screen';
import { QuestionScreen } from '@/app/screens/question-screen';
import { SettingsScreen } from '@/app/screens/settings-screen';
import { TabBar } from '@/components/ui/tab-bar';
import type { TabParamList } from '@/constants/routes';
import { useRequestImport } from '@/hooks/use-request-import';

const Tab = createBottomTabNavigator<TabParamList>();

function ConnectedTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const requestImport = useRequestImport();
  const activeRoute = state.routes[state.index];

  function handleTabPress(name: keyof TabParamList): void {
    if (name !== activeRoute.name) return navigation.navigate(name);
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
  }

  // Screens use this option only to hide the bar.
  if (descriptors[activeRoute.key].options.tabBarStyle) return null;
  return (
    <TabBar
      activeTab={activeRoute.name}
      onTabPress={handleTabPress}
      onImportPress={() => requestImport({ type: 'latest' })}
      onImportLongPress={() => requestImport({ type: 'picker' })}
    />
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <ConnectedTabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Archive" component={ArchiveScreen} />
      <Tab.Screen name="Question" component={QuestionScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
