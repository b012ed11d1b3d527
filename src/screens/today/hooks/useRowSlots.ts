import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Entry } from '@/types/journal.types';

interface RowSlots {
  /** The ids that each meal had when its day was shown. */
  firstIds: Partial<Record<Entry['mealType'], string[]>>;
  /** Whether the day last changed in sight. Only then is anything that moves worth animating. */
  hasChanged: boolean;
}

/**
 * Lets one day's rows be drawn in the views of the day before, which is far cheaper than new ones:
 * they are keyed by the place that they had at first. A row that comes later is keyed by its id.
 */
export function useRowSlots(day: string, entries: Entry[] | undefined): RowSlots {
  const [first, setFirst] = useState({ day, entries });
  if (first.day !== day) setFirst({ day, entries });

  const isCovered = !useIsFocused();
  const [uncovered, setUncovered] = useState(entries);
  if ((isCovered || first.day !== day) && uncovered !== entries) setUncovered(entries);

  const firstIds: RowSlots['firstIds'] = {};
  for (const { id, mealType } of first.entries ?? [])
    firstIds[mealType] = [...(firstIds[mealType] ?? []), id];
  return { firstIds, hasChanged: entries !== uncovered };
}
