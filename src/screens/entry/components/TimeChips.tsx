import type { ReactElement } from 'react';

import { Chip, type ChipProps } from '@/components/Chip';
import { useFormPart } from '@/components/food-form/formStore';
import type { FoodForm } from '@/components/food-form/useFoodForm';
import { MEAL_ICONS } from '@/components/mealIcons';
import { isChosen, wantedTime } from '@/lib/form/when';
import { MEALS } from '@/lib/meals';
import {
  chooseMeal,
  chooseMinutesAgo,
  chooseSameAsLast,
  chooseYesterday,
  type TimeChoice,
} from '@/lib/time/choice';
import { momentLabel, shortDayLabel, timeLabel } from '@/lib/time/labels';
import { wallAt } from '@/lib/time/zone';
import { refreshClock, useClock } from '@/stores/clock.store';
import { useFormFacts } from '@/queries/form.queries';
import { useReminders } from '@/queries/reminders.queries';
import type { MealType } from '@/types/journal.types';
import type { Instant } from '@/types/time.types';

/** Lights up while the time that it `sets` is the chosen one. */
function TimeChip({
  form,
  sets,
  ...chip
}: ChipProps & { form: FoodForm; sets: Instant }): ReactElement {
  const isSet = useFormPart(form, ({ state: { when } }) => isChosen(when) && when.instant === sets);
  return <Chip {...chip} look={isSet ? 'chosen' : 'outlined'} />;
}

interface TimeChipsProps {
  form: FoodForm;
  onChoose: (choice: TimeChoice) => void;
}

export function TimeChips({ form, onChoose }: TimeChipsProps): ReactElement {
  const clock = useClock();
  const reminders = useReminders();
  const shown = useFormPart(form, ({ state: { when } }) => ({
    instant: when.instant,
    time: wantedTime(when, clock.zone),
  }));
  const last = chooseSameAsLast(useFormFacts(false)?.chosenTime ?? null, clock);
  const wordsOf = ({ instant }: TimeChoice): [day: string, time: string] => {
    const { day, time } = wallAt(instant, clock.zone);
    return [shortDayLabel(day, clock), timeLabel(time, clock)];
  };
  const ago = (minutes: number, title: string): ReactElement => (
    <TimeChip
      form={form}
      title={title}
      caption="ago"
      aria-label={`${title} ago`}
      sets={chooseMinutesAgo(minutes, clock).instant}
      onPress={() => onChoose(chooseMinutesAgo(minutes, refreshClock()))}
    />
  );
  const mealChip = (meal: MealType): ReactElement => {
    const choice = chooseMeal(reminders[meal], shown.instant, clock);
    const [day, time] = wordsOf(choice);
    return (
      <TimeChip
        form={form}
        icon={MEAL_ICONS[meal]}
        title={day}
        caption={time}
        aria-label={`${MEALS[meal].name}, ${momentLabel(choice.instant, clock)}`}
        sets={choice.instant}
        onPress={() => onChoose(choice)}
      />
    );
  };

  return (
    <>
      {last && (
        <TimeChip
          form={form}
          title="Same as last"
          caption={wordsOf(last).join(' ')}
          aria-label={`Same as last, ${momentLabel(last.instant, clock)}`}
          sets={last.instant}
          onPress={() => onChoose(last)}
        />
      )}
      {ago(30, '30 min')}
      {/* Last night's dinner is the meal most often logged late. */}
      {mealChip('dinner')}
      {ago(60, '1 h')}
      {mealChip('lunch')}
      {mealChip('breakfast')}
      <Chip
        title="Yesterday"
        caption="same time"
        aria-label="Yesterday"
        onPress={() => onChoose(chooseYesterday(shown.time, refreshClock()))}
      />
    </>
  );
}
