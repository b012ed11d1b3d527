import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { MEAL_ICONS } from '@/components/mealIcons';
import { wantedTime, type WhenState } from '@/lib/form/when';
import { MEALS } from '@/lib/meals';
import { chooseMeal, chooseMinutesAgo, chooseYesterday, type TimeChoice } from '@/lib/time/choice';
import { momentLabel, shortDayLabel, timeLabel } from '@/lib/time/labels';
import { wallAt } from '@/lib/time/zone';
import { refreshClock, useClock } from '@/stores/clock.store';
import { useReminders } from '@/stores/reminders.store';

/** Dinner first, since last night's is the meal most often logged late. */
const CHIP_MEALS = ['dinner', 'lunch', 'breakfast'] as const;

interface TimeChipsProps {
  when: WhenState;
  /** What "Same as last" would set. */
  last: TimeChoice | null;
  onChoose: (choice: TimeChoice) => void;
}

export function TimeChips({ when, last, onChoose }: TimeChipsProps): ReactElement {
  const clock = useClock();
  const reminders = useReminders();
  const wordsOf = ({ instant }: TimeChoice): [day: string, time: string] => {
    const { day, time } = wallAt(instant, clock.zone);
    return [shortDayLabel(day, clock), timeLabel(time, clock)];
  };
  const lookOf = ({ instant }: TimeChoice): 'chosen' | 'outlined' =>
    when.setBy === 'chosen' && instant === when.instant ? 'chosen' : 'outlined';
  const ago = (minutes: number, title: string): ReactElement => (
    <Chip
      title={title}
      caption="ago"
      aria-label={`${title} ago`}
      look={lookOf(chooseMinutesAgo(minutes, clock))}
      onPress={() => onChoose(chooseMinutesAgo(minutes, refreshClock()))}
    />
  );

  return (
    <>
      {last && (
        <Chip
          title="Same as last"
          caption={wordsOf(last).join(' ')}
          aria-label={`Same as last, ${momentLabel(last.instant, clock)}`}
          look={lookOf(last)}
          onPress={() => onChoose(last)}
        />
      )}
      {ago(30, '30 min')}
      {!last && ago(60, '1 h')}
      {CHIP_MEALS.map((meal) => {
        const choice = chooseMeal(reminders[meal], when.instant, clock);
        const [day, time] = wordsOf(choice);
        return (
          <Chip
            key={meal}
            icon={MEAL_ICONS[meal]}
            title={day}
            caption={time}
            aria-label={`${MEALS[meal].name}, ${momentLabel(choice.instant, clock)}`}
            look={lookOf(choice)}
            onPress={() => onChoose(choice)}
          />
        );
      })}
      {/* It gives way to "Same as last", so that last night's dinner stays in view. */}
      {last && ago(60, '1 h')}
      <Chip
        title="Yesterday"
        caption="same time"
        aria-label="Yesterday"
        onPress={() => onChoose(chooseYesterday(wantedTime(when, clock.zone), refreshClock()))}
      />
    </>
  );
}
