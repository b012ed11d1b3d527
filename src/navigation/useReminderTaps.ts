import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { reminderId } from '@/actions/reminder.actions';
import { mealStart } from '@/lib/mealStart';
import { dayAt } from '@/lib/time/zone';
import { useReminders } from '@/queries/reminders.queries';
import { notifier } from '@/services/notifier/notifier.service';
import { refreshClock } from '@/stores/clock.store';
import { noteTouch } from '@/stores/idle.store';
import { showDay } from '@/stores/shownDay.store';
import { MEAL_TYPES } from '@/types/journal.types';
import type { Instant } from '@/types/time.types';

/** A tapped reminder opens the form for its meal, on the day that it came. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const reminders = useReminders();
  const openForm = useEffectEvent((id: string, cameAt: Instant): void => {
    const meal = MEAL_TYPES.find((type) => reminderId(type) === id);
    if (!meal) return;
    noteTouch();
    showDay(null);
    const clock = refreshClock();
    const start = mealStart(reminders[meal], dayAt(cameAt, clock.zone), clock);
    const isFormOpen = navigation.getState()?.routes.at(-1)?.name === 'Entry';
    // A form that holds anything asks before it is replaced, as it does before it closes.
    navigation.dispatch(StackActions[isFormOpen ? 'replace' : 'push']('Entry', start));
  });
  useEffect(() => notifier.onTap((id, cameAt) => openForm(id, cameAt)), []);
}
