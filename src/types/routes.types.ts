import type { NavigatorScreenParams } from '@react-navigation/native';

import type { FormStart } from './form.types';
import type { Favorite } from './journal.types';

export type TabRoutes = {
  Today: undefined;
  History: undefined;
  Favorites: undefined;
  Settings: { focusTarget?: boolean } | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Entry: FormStart;
  Favorite: { favorite: Favorite };
  Export: undefined;
  Restore: undefined;
  Erase: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
    interface RootParamList extends RootRoutes {}
  }
}
