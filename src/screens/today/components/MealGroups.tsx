import { useNavigation } from '@react-navigation/native';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddPill } from '@/components/AddPill';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { MAIN_MEALS, mealAt, MEALS, mealsDueBy } from '@/lib/meals';
import { plural } from '@/lib/plural';
import { lastMealBefore, mealOn } from '@/lib/repeat';
import { wallAt } from '@/lib/time/zone';
import { useClock } from '@/stores/clock.store';
import { useSettings } from '@/stores/settings.store';
import { MEAL_TYPES } from '@/types/journal.types';

import { MealGroup } from './MealGroup';
import type { DayView } from '../hooks/useDayView';

function NoMeals({ isBrief }: { isBrief: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={isBrief ? undefined : Utensils}
      title="No meals logged today"
      note={isBrief ? undefined : 'Add what you ate, or pick a favorite.'}
    >
      <AddPill />
      <PillButton
        label="Favorites"
        variant="secondary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Favorites' })}
      />
    </EmptyState>
  );
}

export function MealGroups({ view }: { view: DayView }): ReactElement {
  const { day, days, calendar, isPast } = view;
  const columns = useSettings((settings) => settings.visibleColumns);
  const present = useClock(({ now, zone }) => mealAt(wallAt(now, zone).time));
  const due = isPast ? MAIN_MEALS : mealsDueBy(present);
  const all = days[day] ?? [];

  const shown = MEAL_TYPES.filter((meal) => columns.includes(MEALS[meal].column));
  const hidden = all.filter(({ mealType }) => !shown.includes(mealType)).length;
  const groups = shown
    .map((mealType) => {
      const entries = mealOn(days, day, mealType);
      const isOffered = entries.length === 0 && due.includes(mealType);
      return { mealType, entries, offer: isOffered ? lastMealBefore(days, day, mealType) : [] };
    })
    // A past day lists its empty meals too, for filling in.
    .filter(({ entries, offer }) => isPast || entries.length + offer.length > 0);

  return (
    <View className="gap-1">
      {groups.map((group) => (
        <MealGroup
          key={day + calendar.zone + group.mealType}
          {...group}
          day={day}
          calendar={calendar}
        />
      ))}
      {all.length === 0 && !isPast && <NoMeals isBrief={groups.length > 0} />}
      {hidden > 0 && (
        <AppText kind="note" className="pt-2 text-center">
          The total includes {plural(hidden, 'entry', 'entries')} in hidden meal groups.
        </AppText>
      )}
    </View>
  );
}
