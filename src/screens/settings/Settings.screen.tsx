import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { useWasSeen } from '@/hooks/useWasSeen';
import { PageLayout } from '@/layouts/Page.layout';
import type { TabRoutes } from '@/types/routes.types';

import { ColumnToggles, MealGroupToggles } from './components/ColumnGroups';
import { DataGroup } from './components/DataGroup';
import { NotificationGroups } from './components/NotificationGroups';
import { SectionOrderList } from './components/SectionOrderList';
import { TargetGroup } from './components/TargetGroup';
import { ThemeGroup } from './components/ThemeGroup';

export function SettingsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Settings'>): ReactElement {
  const targetRef = useRef<TextInput>(null);
  const wasSeen = useWasSeen();
  const focusTarget = route.params?.focusTarget;
  useEffect(() => {
    if (!focusTarget) return;
    targetRef.current?.focus();
    navigation.setParams({ focusTarget: false });
  }, [focusTarget, navigation]);

  return (
    <PageLayout title="Settings" avoidsKeyboard>
      <SectionOrderList
        showsOnlyAbove={!wasSeen}
        above={
          <>
            <TargetGroup ref={targetRef} />
            <ThemeGroup />
            <MealGroupToggles />
            {wasSeen && <ColumnToggles />}
          </>
        }
        below={
          <View className="gap-4 pt-4">
            <NotificationGroups />
            <DataGroup />
          </View>
        }
      />
    </PageLayout>
  );
}
