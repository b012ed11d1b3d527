import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { PageLayout } from '@/layouts/Page.layout';
import type { TabRoutes } from '@/types/routes.types';

import { ColumnToggles, MealGroupToggles } from './components/ColumnGroups';
import { DataGroup } from './components/DataGroup';
import { NotificationGroups } from './components/NotificationGroups';
import { SectionOrderList } from './components/SectionOrderList';
import { GroupNote } from './components/SettingsRows';
import { TargetGroup } from './components/TargetGroup';
import { ThemeGroup } from './components/ThemeGroup';

const CREDIT =
  "Typical food figures come from USDA's National Nutrient Database for Standard Reference, release 28.";

export function SettingsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Settings'>): ReactElement {
  const targetRef = useRef<TextInput>(null);
  const focusTarget = route.params?.focusTarget;
  useEffect(() => {
    if (!focusTarget) return;
    // Until then the tab is not in the window, where a field can't bring up the keyboard.
    return navigation.addListener('transitionEnd', () => {
      targetRef.current?.focus();
      navigation.setParams({ focusTarget: false });
    });
  }, [focusTarget, navigation]);

  return (
    <PageLayout title="Settings" avoidsKeyboard>
      <SectionOrderList
        above={
          <>
            <TargetGroup ref={targetRef} />
            <ThemeGroup />
            <MealGroupToggles />
            <ColumnToggles />
          </>
        }
        below={
          <View className="gap-4 pt-4">
            <NotificationGroups />
            <DataGroup />
            <GroupNote>{CREDIT}</GroupNote>
          </View>
        }
      />
    </PageLayout>
  );
}
