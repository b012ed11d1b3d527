import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { repeatMeal } from '@/actions/log.actions';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { caloriesLabel } from '@/lib/food';
import { totalLabel, totalOf } from '@/lib/stats';
import { dayNameInSentence } from '@/lib/time/labels';
import type { Entry, MealType } from '@/types/journal.types';
import type { Calendar, DayKey } from '@/types/time.types';

interface RepeatRowProps {
  foods: Entry[];
  mealType: MealType;
  day: DayKey;
  calendar: Calendar;
}

/** Outlined and muted, so that it is never taken for something that is logged. */
export function RepeatRow({ foods, mealType, day, calendar }: RepeatRowProps): ReactElement {
  const names = foods.map(({ name }) => name).join(', ');
  const { kcal } = totalOf(foods);
  const from = dayNameInSentence(foods[0]?.dayKey ?? day, calendar);
  return (
    <Tap
      aria-label={`Repeat ${mealType}, from ${from}: ${names}, ${caloriesLabel(kcal)}`}
      isOnce
      onPress={() => void repeatMeal(foods, mealType, day)}
      className="min-h-14 flex-row items-center gap-3 rounded-3xl border border-dashed border-outline px-4 py-2"
    >
      <Icon of={Repeat} tone="accent" size={18} />
      <View className="flex-1">
        <AppText
          kind="label"
          className="text-accent"
        >{`Repeat ${from} · ${totalLabel(kcal)}`}</AppText>
        <AppText kind="note" numberOfLines={2}>
          {names}
        </AppText>
      </View>
    </Tap>
  );
}
