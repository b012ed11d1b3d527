import { useNavigation } from '@react-navigation/native';

import { MAIN_MEALS } from '@/lib/meals';
import { mealOn } from '@/lib/repeat';
import { chooseWall, mealInstant } from '@/lib/time/choice';
import { dayOnShow } from '@/lib/time/days';
import { floorToMinute, wallAt } from '@/lib/time/zone';
import { shownDays } from '@/queries/week.queries';
import { refreshClock } from '@/stores/clock.store';
import { useReminders } from '@/queries/reminders.queries';
import { useShownDay } from '@/stores/shownDay.store';
import type { FormStart } from '@/types/form.types';
import type { MealType, Reminders } from '@/types/journal.types';

function startFor(reminders: Reminders, asked?: MealType): FormStart {
  const clock = refreshClock();
  const day = dayOnShow(useShownDay.getState().day, clock.today);
  const atUsualTime = (type: MealType, isOwn: boolean): FormStart => {
    const instant = mealInstant(reminders[type], day, clock);
    const isNow = instant === floorToMinute(clock.now);
    return { meal: { type, isOwn }, instant: isNow ? undefined : instant };
  };
  if (asked) return atUsualTime(asked, true);
  if (day === clock.today) return {};

  const days = shownDays();
  const empty = MAIN_MEALS.find((meal) => mealOn(days, day, meal).length === 0);
  if (empty) return atUsualTime(empty, false);
  return { instant: chooseWall({ day, time: wallAt(clock.now, clock.zone).time }, clock).instant };
}

/** Opens the form on the day that Today shows, and for one of its meals if that is given. */
export function useOpenAdd(): (mealType?: MealType) => void {
  const navigation = useNavigation();
  const reminders = useReminders();
  return (mealType) => navigation.navigate('Entry', startFor(reminders, mealType));
}
