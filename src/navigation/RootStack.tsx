import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useUniwind } from 'uniwind';

import { useTone } from '@/components/Icon';
import { EntryScreen } from '@/screens/entry/Entry.screen';
import { ExportScreen } from '@/screens/export/Export.screen';
import { EditFavoriteScreen } from '@/screens/favorites/EditFavorite.screen';
import { RestoreScreen } from '@/screens/restore/Restore.screen';
import { EraseScreen } from '@/screens/settings/Erase.screen';
import type { RootRoutes } from '@/types/routes.types';

import { Scene } from './Scene';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootStack(): ReactElement {
  const base = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;
  const background = useTone('background');

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen
            name="Entry"
            component={EntryScreen}
            layout={({ children }) => <Scene>{children}</Scene>}
          />
          <Stack.Screen name="Favorite" getComponent={() => EditFavoriteScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
          <Stack.Screen name="Erase" getComponent={() => EraseScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
