import type { Journal, PortableReminder, PortableSettings } from '@/types/backup.types';
import type { EntryRecord, Favorite, PastTarget } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { BASIS_KEYS, keysOf, MEASURE_KEYS } from '../storedKeys';
import { FORMAT, VERSION } from './format';

const FOOD = {
  id: true,
  name: true,
  portionAmount: true,
  unit: true,
  calories: true,
  basis: true,
  measure: true,
  mealType: true,
} as const;
const INSIDE_FOOD = [...BASIS_KEYS, ...MEASURE_KEYS];

/** Only these keys are written, at any depth, so nothing derived or tied to a device slips in. */
const KEYS: Record<keyof Journal, string[]> = {
  settings: keysOf<PortableSettings>({
    dailyTarget: true,
    theme: true,
    visibleColumns: true,
    sectionOrder: true,
    goalNudgeEnabled: true,
    goalNudgePercent: true,
  }),
  pastTargets: keysOf<PastTarget>({ until: true, target: true }),
  reminders: keysOf<PortableReminder>({ mealType: true, enabled: true, time: true }),
  favorites: [
    ...keysOf<Favorite>({ ...FOOD, useCount: true, lastUsedAt: true, updatedAt: true }),
    ...INSIDE_FOOD,
  ],
  entries: [
    ...keysOf<EntryRecord>({ ...FOOD, eatenAt: true, createdAt: true, updatedAt: true }),
    ...INSIDE_FOOD,
  ],
};

/** Past targets at the end that equal the present one say nothing more than it does. */
function withoutEcho(pastTargets: PastTarget[], present: number | null): PastTarget[] {
  return pastTargets.slice(0, pastTargets.findLastIndex(({ target }) => target !== present) + 1);
}

export function backupFileName(today: DayKey): string {
  return `food-journal-backup-${today}.json`;
}

/** JSON with one row a line, so that a person can read and mend it. */
export function writeBackup(journal: Journal, madeOn: DayKey): string {
  const pastTargets = withoutEcho(journal.pastTargets, journal.settings.dailyTarget);
  const lists = { ...journal, pastTargets };
  const members = [
    `"format":"${FORMAT}"`,
    `"version":${VERSION}`,
    `"madeOn":"${madeOn}"`,
    `"settings":${JSON.stringify(journal.settings, KEYS.settings)}`,
    ...(['pastTargets', 'reminders', 'favorites', 'entries'] as const).map((list) => {
      const rows = lists[list].map((row) => `\n${JSON.stringify(row, KEYS[list])}`);
      return `"${list}":[${rows.join(',')}\n]`;
    }),
  ];
  return `{\n${members.join(',\n')}\n}\n`;
}
