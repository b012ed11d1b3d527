import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useUniwind } from 'uniwind';

import { followDevice } from '@/actions/device.actions';
import { useTone } from '@/components/Icon';
import { EntryScreen } from '@/screens/entry/Entry.screen';
import { EditFavoriteScreen } from '@/screens/favorites/EditFavorite.screen';
import { FavoritesScreen } from '@/screens/favorites/Favorites.screen';
import { HistoryScreen } from '@/screens/history/History.screen';
import { EraseScreen } from '@/screens/settings/Erase.screen';
import { SettingsScreen } from '@/screens/settings/Settings.screen';
import { TodayScreen } from '@/screens/today/Today.screen';
import { useJournal } from '@/stores/journal.store';
import { showDay } from '@/stores/shownDay.store';
import type { RootRoutes, TabRoutes } from '@/types/routes.types';

import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/* eslint-disable @typescript-eslint/no-require-imports -- keeps their parsers out of the launch */
const exportScreen = (): ComponentType => require('@/screens/export/Export.screen').ExportScreen;
const restoreScreen = (): ComponentType =>
  require('@/screens/restore/Restore.screen').RestoreScreen;
/* eslint-enable @typescript-eslint/no-require-imports */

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
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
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
          <Stack.Screen name="Favorite" component={EditFavoriteScreen} />
          <Stack.Screen name="Export" getComponent={exportScreen} />
          <Stack.Screen name="Restore" getComponent={restoreScreen} />
          <Stack.Screen name="Erase" component={EraseScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
