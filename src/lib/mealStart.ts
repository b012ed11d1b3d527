import type { FormStart } from '@/types/form.types';
import type { Reminder } from '@/types/journal.types';
import type { Clock, DayKey } from '@/types/time.types';

import { mealInstant } from './time/choice';
import { floorToMinute } from './time/zone';

/** The form for one meal of a day: at that meal's time, or following the clock if that is now. */
export function mealStart(meal: Reminder, day: DayKey, clock: Clock): FormStart {
  const instant = mealInstant(meal, day, clock);
  const isNow = instant === floorToMinute(clock.now);
  return { meal: { type: meal.mealType, isOwn: false }, instant: isNow ? undefined : instant };
}
