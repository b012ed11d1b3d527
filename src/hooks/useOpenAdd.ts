import { useNavigation } from '@react-navigation/native';

import { mealToFill } from '@/lib/dayMeals';
import { mealAt, shownMeals } from '@/lib/meals';
import { mealStart } from '@/lib/mealStart';
import { chooseWall } from '@/lib/time/choice';
import { dayOnShow } from '@/lib/time/days';
import { wallAt } from '@/lib/time/zone';
import { currentReminders } from '@/queries/reminders.queries';
import { shownDays } from '@/queries/week.queries';
import { refreshClock } from '@/stores/clock.store';
import { useSettings } from '@/stores/settings.store';
import { useShownDay } from '@/stores/shownDay.store';
import type { FormStart } from '@/types/form.types';
import type { MealType } from '@/types/journal.types';

function startFor(asked?: MealType): FormStart {
  const clock = refreshClock();
  const day = dayOnShow(useShownDay.getState().day, clock.today);
  if (!asked && day === clock.today) return {};

  const { time } = wallAt(clock.now, clock.zone);
  const shown = shownMeals(useSettings.getState().visibleColumns);
  const type = asked ?? mealToFill({ day, days: shownDays(), shown, present: mealAt(time) });
  return type
    ? mealStart(currentReminders()[type], day, clock)
    : { instant: chooseWall({ day, time }, clock).instant };
}

/** Opens the form on the day that Today shows, and for one of its meals if that is given. */
export function useOpenAdd(): (mealType?: MealType) => void {
  const navigation = useNavigation();
  return (mealType) => navigation.navigate('Entry', startFor(mealType));
}
