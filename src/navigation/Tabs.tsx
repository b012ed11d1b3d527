import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { FavoritesScreen } from '@/screens/favorites/Favorites.screen';
import { HistoryScreen } from '@/screens/history/History.screen';
import { SettingsScreen } from '@/screens/settings/Settings.screen';
import { TodayScreen } from '@/screens/today/Today.screen';
import { useJournal } from '@/stores/journal.store';
import { showDay } from '@/stores/shownDay.store';
import type { TabRoutes } from '@/types/routes.types';

import { Scene } from './Scene';
import { TabBar } from './TabBar';
import { WhenOpen } from './WhenOpen';

// As phones do by default. Otherwise a browser's Tab key reaches the buttons of a hidden tab.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

/** Leaving the tab leaves a past day. A form that opens over the tab does not. */
const RETURN_TO_TODAY = {
  state: ({ data: { state } }: { data: { state: NavigationState } }): void => {
    if (state.routes[state.index]?.name !== 'Today') showDay(null);
  },
};

export function Tabs(): ReactElement {
  const erasures = useJournal((journal) => journal.erasures);
  return (
    <Tab.Navigator
      key={erasures}
      screenListeners={RETURN_TO_TODAY}
      tabBar={(props) => (
        <WhenOpen>
          <TabBar {...props} />
        </WhenOpen>
      )}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Favorites" getComponent={() => FavoritesScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
