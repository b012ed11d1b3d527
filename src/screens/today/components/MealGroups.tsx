import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { closeLogToasts } from '@/actions/undo.actions';
import { AddPill } from '@/components/AddPill';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { mealsOfDay } from '@/lib/dayMeals';
import { mealAt, shownMeals } from '@/lib/meals';
import { plural } from '@/lib/plural';
import { wallAt } from '@/lib/time/zone';
import { useReminders } from '@/queries/reminders.queries';
import { useClock } from '@/stores/clock.store';
import { useSettings } from '@/stores/settings.store';

import { MealGroup } from './MealGroup';
import type { DayView } from '../hooks/useDayView';
import { useRowSlots } from '../hooks/useRowSlots';

function NoMeals(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState title="No meals logged today">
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
  const { day, dayId, days, calendar, isPast } = view;
  const shown = shownMeals(useSettings((settings) => settings.visibleColumns));
  const present = useClock(({ now, zone }) => mealAt(wallAt(now, zone).time));
  const meals = mealsOfDay({ day, days, shown, present }, useReminders(), calendar);
  const { firstIds, hasChanged } = useRowSlots(dayId, days[day]);
  const hidden = days[day]?.filter(({ mealType }) => !shown.includes(mealType)).length ?? 0;
  const hasOffers = meals.some(({ offers }) => offers.length > 0);
  const noMeals = !days[day] && !isPast && <NoMeals />;

  // A toast left from another day would seem to be about this one, or lie on its offers.
  const clearToasts = useEffectEvent(() => (isPast || hasOffers) && closeLogToasts());
  useEffect(() => void clearToasts(), [day]);

  return (
    <View className="gap-1">
      {!hasOffers && noMeals}
      {meals.map((meal) => (
        <MealGroup
          key={meal.mealType}
          {...meal}
          day={day}
          dayId={dayId}
          isPast={isPast}
          calendar={calendar}
          firstIds={firstIds[meal.mealType]}
          glides={hasChanged}
        />
      ))}
      {hasOffers && noMeals}
      {hidden > 0 && (
        <AppText kind="note" className="pt-2 text-center">
          The total includes {plural(hidden, 'entry', 'entries')} in hidden meal groups.
        </AppText>
      )}
    </View>
  );
}
