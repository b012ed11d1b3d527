import { useEffect, useRef, useState } from 'react';

import type { FoodForm } from '@/components/food-form/useFoodForm';
import { chooseWall, isRefusedAsFuture, type TimeChoice } from '@/lib/time/choice';
import { instantOf, offsetOf, wallAt } from '@/lib/time/zone';
import { refreshClock, useClock } from '@/stores/clock.store';
import type { Entry } from '@/types/journal.types';
import type { Clock, WallTime } from '@/types/time.types';

export interface EatenTime extends TimeChoice {
  clock: Clock;
  wall: WallTime;
  edited: Entry | undefined;
  /** Whether the user has moved it from where the form put it. */
  isChanged: boolean;
  isFuture: boolean;
  choose: (choice: TimeChoice) => void;
  /** Like `choose`, but keeps the meal that a shortcut set. */
  move: (choice: TimeChoice) => void;
  /** Like `choose`, but a new entry then counts as unchanged. */
  restart: (choice: TimeChoice) => void;
  pick: (half: Partial<WallTime>) => void;
}

/** The form's date and time. A blank form follows the clock, and holds still once it is touched. */
export function useEatenTime(edited: Entry | undefined, form: FoodForm['form']): EatenTime {
  const clock = useClock();
  const [untouched, setUntouched] = useState(edited ? instantOf(edited.eatenAt) : clock.now);
  const [choice, setChoice] = useState<TimeChoice | null>(null);
  const isHeld = useRef(edited !== undefined);

  useEffect(() => {
    const stops = [
      form.subscribe({
        formState: { isDirty: true },
        callback: ({ isDirty }) => (isHeld.current ||= isDirty === true),
      }),
      useClock.subscribe(({ now }) => isHeld.current || setUntouched(now)),
    ];
    refreshClock();
    return () => stops.forEach((stop) => stop());
  }, [form]);

  const choose = (next: TimeChoice): void => {
    isHeld.current = true;
    setChoice(next);
  };
  const shown = choice ?? { instant: untouched };
  const wall = wallAt(shown.instant, clock.zone);
  const move = (next: TimeChoice): void => choose({ ...next, mealType: choice?.mealType });

  return {
    ...shown,
    clock,
    wall,
    edited,
    isChanged: shown.instant !== untouched,
    isFuture: isRefusedAsFuture(shown.instant, clock.now, edited),
    choose,
    pick(half) {
      const picked = { ...wall, ...half };
      // Confirming the shown time must not switch to its twin in a repeated hour.
      const isSame = picked.day === wall.day && picked.time === wall.time;
      const ownOffset = edited && offsetOf(edited.eatenAt);
      move(isSame ? shown : chooseWall(picked, refreshClock(), ownOffset));
    },
    move,
    restart(next) {
      if (!edited) setUntouched(next.instant);
      choose(next);
    },
  };
}
