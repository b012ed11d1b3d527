import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useUniwind } from 'uniwind';

import { followDevice } from '@/actions/device.actions';
import { useTone } from '@/components/Icon';
import { EntryScreen } from '@/screens/entry/Entry.screen';
import { ExportScreen } from '@/screens/export/Export.screen';
import { EditFavoriteScreen } from '@/screens/favorites/EditFavorite.screen';
import { FavoritesScreen } from '@/screens/favorites/Favorites.screen';
import { HistoryScreen } from '@/screens/history/History.screen';
import { RestoreScreen } from '@/screens/restore/Restore.screen';
import { EraseScreen } from '@/screens/settings/Erase.screen';
import { SettingsScreen } from '@/screens/settings/Settings.screen';
import { TodayScreen } from '@/screens/today/Today.screen';
import { useJournal } from '@/stores/journal.store';
import { showDay } from '@/stores/shownDay.store';
import type { RootRoutes, TabRoutes } from '@/types/routes.types';

import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/** Leaving the tab leaves a past day. A form that opens over the tab does not. */
const RETURN_TO_TODAY = {
  state: ({ data: { state } }: { data: { state: NavigationState } }): void => {
    if (state.routes[state.index]?.name !== 'Today') showDay(null);
  },
};

function Tabs(): ReactElement {
  const erasures = useJournal((journal) => journal.erasures);
  return (
    <Tab.Navigator
      key={erasures}
      screenListeners={RETURN_TO_TODAY}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Favorites" getComponent={() => FavoritesScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootStack(): ReactElement {
  const base = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;
  const background = useTone('background');
  useEffect(() => followDevice(), []);

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="Entry" component={EntryScreen} />
          <Stack.Screen name="Favorite" getComponent={() => EditFavoriteScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
          <Stack.Screen name="Erase" getComponent={() => EraseScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
