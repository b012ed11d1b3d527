import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { SHIFT } from '@/hooks/useSlideIn';
import type { DayMeal } from '@/lib/dayMeals';
import { eatenTimeLabel } from '@/lib/time/labels';

import { MealHeading } from './MealHeading';
import { Offers } from './Offers';
import { SwipeRow } from './SwipeRow';
import type { DayView } from '../hooks/useDayView';

interface MealGroupProps extends DayMeal, Pick<DayView, 'day' | 'dayId' | 'isPast' | 'calendar'> {
  /** The entries that it had when its day was shown. */
  firstIds: string[] | undefined;
  glides: boolean;
}

/** Compared by value, since its lists are picked anew out of each read. */
export const MealGroup = memo(function MealGroup(props: MealGroupProps): ReactElement {
  const { mealType, day, dayId, isPast, calendar, entries, offers, firstIds, glides } = props;
  const times = entries.map(({ eatenAt }) => eatenTimeLabel(eatenAt, calendar));
  const layout = glides ? SHIFT : undefined;

  return (
    <Animated.View layout={layout}>
      <MealHeading mealType={mealType} entries={entries} dayId={dayId} isPast={isPast} />
      {offers.length > 0 && (
        <Offers offers={offers} mealType={mealType} day={day} calendar={calendar} />
      )}
      {entries.length > 0 && (
        <Card className={`p-0 ${offers.length > 0 ? 'mt-1.5' : ''}`}>
          {entries.map((entry, index) => (
            <SwipeRow
              key={firstIds?.includes(entry.id) ? firstIds.indexOf(entry.id) : entry.id}
              entry={entry}
              time={times[index]}
              showsTime={times[index] !== times[index - 1]}
              isFirst={index === 0}
              layout={layout}
            />
          ))}
        </Card>
      )}
    </Animated.View>
  );
}, isEqual);
