// What a restore will do, and has done, in words.
import type { RestorePlan, Summary } from '@/types/backup.types';
import type { Calendar } from '@/types/time.types';

import { plural } from '../plural';
import { fullDateLabel } from '../time/labels';
import { changesAnything, daysOf } from './planRestore';

const entries = (count: number): string => plural(count, 'entry', 'entries');

export function summaryOf(plan: RestorePlan, calendar: Calendar): Summary {
  const { newEntries, editedEntries, alreadyThere, newFavorites, mergedFavorites } = plan;
  const canRestore = changesAnything(plan);
  const days = [...daysOf(newEntries, calendar.zone)].sort();
  const ends = new Set([...days.slice(0, 1), ...days.slice(-1)]);
  const counted: [count: number, text: (count: number) => string][] = [
    [alreadyThere, (n) => `${entries(n)} already in your journal`],
    [editedEntries.length, (n) => `${entries(n)} to update with a later edit`],
    [newFavorites.length, (n) => `${plural(n, 'favorite')} to add`],
    [mergedFavorites.length, (n) => `${plural(n, 'favorite')} to update`],
    [Object.keys(plan.settings).length, (n) => `${plural(n, 'setting')} to take over`],
    [plan.reminders.length, (n) => `${plural(n, 'reminder')} to take over`],
  ];
  const none = canRestore ? 'No entries to add' : 'Nothing to add';
  return {
    canRestore,
    headline: newEntries.length > 0 ? `${entries(newEntries.length)} to add` : none,
    span: [...ends].map((day) => fullDateLabel(day, calendar)).join(' – ') || null,
    details: counted.filter(([count]) => count > 0).map(([count, text]) => text(count)),
  };
}

export function resultOf(plan: RestorePlan): string {
  const entryCount = plan.newEntries.length + plan.editedEntries.length;
  const favoriteCount = plan.newFavorites.length + plan.mergedFavorites.length;
  const parts = [
    ...(entryCount > 0 ? [entries(entryCount)] : []),
    ...(favoriteCount > 0 ? [plural(favoriteCount, 'favorite')] : []),
  ];
  if (parts.length > 0) return `Restored ${parts.join(' and ')}`;
  return changesAnything(plan) ? 'Restored your settings' : 'Nothing to add';
}
