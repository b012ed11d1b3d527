import { MEALS } from '@/lib/meals';
import { dayOnShow } from '@/lib/time/days';
import { dayNameInSentence } from '@/lib/time/labels';
import { dayAt } from '@/lib/time/zone';
import { useClock } from '@/stores/clock.store';
import { useSettings } from '@/stores/settings.store';
import { useShownDay } from '@/stores/shownDay.store';
import type { EntryDraft } from '@/types/journal.types';

type Placed = Pick<EntryDraft, 'instant' | 'mealType' | 'edited'>;

/** The day goes without saying only if it is today, on the screen, and where the entry was. */
export function dayToName({ instant, edited }: Placed): string | null {
  const clock = useClock.getState();
  const day = dayAt(instant, clock.zone);
  const shown = dayOnShow(useShownDay.getState().day, clock.today);
  const isPlain = [clock.today, shown, edited?.dayKey ?? day].every((other) => other === day);
  return isPlain ? null : dayNameInSentence(day, clock);
}

/** Where an entry can be found, to end a toast such as "Saved to …". */
export function placeOf(placed: Placed): string {
  const { column, group } = MEALS[placed.mealType];
  const isShown = useSettings.getState().visibleColumns.includes(column);
  return dayToName(placed) ?? (isShown ? group : `${group}, which is hidden on Today`);
}
