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
import { Toaster } from '@/components/Toaster';
import { useIsLargeText } from '@/components/useIsLargeText';
import { ADD_BUTTON_ROOM } from '@/screens/today/components/AddButton';

import type { TabRoutes } from './routes.types';

const TABS: [keyof TabRoutes, LucideIcon][] = [
  ['Today', Utensils],
  ['History', CalendarDays],
  ['Favorites', Star],
  ['Settings', Settings],
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const [height, setHeight] = useState(0);
  const isLargeText = useIsLargeText();
  const current = state.routes[state.index]?.name;
  return (
    <>
      <View
        className="rounded-t-3xl bg-surface shadow-bar"
        style={{ paddingBottom: insets.bottom }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <View
          role="tablist"
          className="w-full max-w-column flex-row flex-wrap self-center px-2 py-1"
        >
          {TABS.map(([name, icon]) => {
            const isCurrent = name === current;
            return (
              <Tap
                key={name}
                // VoiceOver has no role for a single tab.
                role={Platform.OS === 'ios' ? 'button' : 'tab'}
                aria-label={name}
                aria-selected={isCurrent}
                onPress={() => navigation.navigate(name)}
                className={`items-center justify-center gap-0.5 rounded-2xl ${isLargeText ? 'w-1/2' : 'flex-1 py-2'}`}
              >
                {!isLargeText && (
                  <Icon
                    of={icon}
                    size={28}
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
          })}
        </View>
      </View>
      <Toaster bottom={height + (current === 'Today' ? ADD_BUTTON_ROOM : 12)} />
    </>
  );
}
