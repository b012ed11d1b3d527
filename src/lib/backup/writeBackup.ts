import type { Journal } from '@/types/backup.types';
import type { PastTarget } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { FORMAT, GARBLED, VERSION } from './format';

const FOOD = ['id', 'name', 'portionAmount', 'unit', 'calories', 'basis', 'amount', 'isLabel'];

/** Only these keys are written, at any depth, so nothing derived or tied to a device slips in. */
const KEYS = {
  settings: [
    'dailyTarget',
    'theme',
    'visibleColumns',
    'sectionOrder',
    'goalNudgeEnabled',
    'goalNudgePercent',
  ],
  pastTargets: ['until', 'target'],
  reminders: ['mealType', 'enabled', 'time'],
  favorites: [...FOOD, 'mealType', 'useCount', 'lastUsedAt'],
  entries: [...FOOD, 'mealType', 'eatenAt', 'createdAt', 'updatedAt'],
} satisfies Record<keyof Journal, string[]>;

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
  // Escaped, so that the bare character in a file always means damage.
  return `{\n${members.join(',\n')}\n}\n`.replaceAll(GARBLED, '\\ufffd');
}
