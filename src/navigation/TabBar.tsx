import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Toaster } from '@/components/toast/Toaster';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { showDay } from '@/stores/shownDay.store';
import type { TabRoutes } from '@/types/routes.types';

import { AddButton } from './AddButton';
import { useReminderTaps } from './useReminderTaps';
import { WorkAhead } from './WorkAhead';

const TABS: [keyof TabRoutes, LucideIcon][] = [
  ['Today', Utensils],
  ['History', CalendarDays],
  ['Favorites', Star],
  ['Settings', Settings],
];

interface TabProps {
  name: keyof TabRoutes;
  icon: LucideIcon;
  isCurrent: boolean;
  routeKey: string | undefined;
  navigation: BottomTabBarProps['navigation'];
}

function Tab({ name, icon, isCurrent, routeKey, navigation }: TabProps): ReactElement {
  const isLargeText = useIsLargeText();
  // Large labels stand in two rows. Either way, the middle is left to "+".
  const place = isLargeText ? 'w-[39%]' : `flex-1 py-2 ${name === 'History' ? 'mr-16' : ''}`;
  return (
    <Tap
      // VoiceOver has no role for a single tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={name}
      aria-selected={isCurrent}
      onPress={() => {
        if (isCurrent) showDay(null);
        // `useScrollToTop` listens for it.
        navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
        navigation.navigate(name);
      }}
      className={`items-center justify-center gap-0.5 rounded-2xl ${place}`}
    >
      {!isLargeText && (
        <Icon
          of={icon}
          size={26}
          tone={isCurrent ? 'foreground' : 'muted'}
          strokeWidth={isCurrent ? 2.5 : 1.75}
        />
      )}
      <AppText
        kind="caption"
        maxFontSizeMultiplier={2}
        className={isCurrent ? 'font-semibold text-foreground' : undefined}
      >
        {name}
      </AppText>
    </Tap>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const [height, setHeight] = useState(0);
  useReminderTaps();
  const current = state.routes[state.index]?.name;
  return (
    <>
      <View
        className="rounded-t-3xl bg-surface shadow-bar"
        style={{ paddingBottom: insets.bottom }}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
      >
        <View
          role="tablist"
          className="w-full max-w-column flex-row flex-wrap justify-between self-center p-1"
        >
          {TABS.map(([name, icon]) => (
            <Tab
              key={name}
              name={name}
              icon={icon}
              isCurrent={name === current}
              routeKey={state.routes.find((route) => route.name === name)?.key}
              navigation={navigation}
            />
          ))}
        </View>
        <AddButton />
      </View>
      <Toaster above={height + 12} />
      <WorkAhead navigation={navigation} />
    </>
  );
}
