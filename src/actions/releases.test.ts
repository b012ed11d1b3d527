// Each folder of test/releases was written by that release, and is never written again.
import { readFileSync } from 'node:fs';

import { prepare } from '@test/support/stores';

import { loadHistory } from './history.queries';
import { loadFavorites } from './journal.queries';
import { useNotificationState } from './notifications.store';
import { useSettings } from './settings.store';
import { startUp } from './startup.store';

test('what 1.0.0 stored opens whole', async () => {
  await prepare({
    file: readFileSync('test/releases/1.0.0/journal.db'),
    settings: readFileSync('test/releases/1.0.0/settings.json', 'utf8'),
  });
  await startUp();

  const muesli = { name: 'Müsli, "fein" 🥣', portionAmount: 0.25, unit: 'kg', calories: 310 };
  const water = { name: 'Water', portionAmount: 500, unit: 'ml', calories: null };
  const made = (id, at) => ({ id, createdAt: at, updatedAt: at });
  expect((await loadHistory('', 10)).entries).toMatchObject([
    {
      ...muesli,
      ...made('bd363ee0-f432-4fcb-af8d-57c059b36103', '2026-06-10T10:40:02.562Z'),
      mealType: 'lunch',
      eatenAt: '2026-06-10T12:40:00+02:00',
      dayKey: '2026-06-10',
    },
    {
      ...water,
      ...made('ec4b405e-feae-4663-b07d-d3e78fbbdc23', '2026-06-10T10:40:00.817Z'),
      mealType: 'dinner',
      eatenAt: '2026-06-09T19:00:00+02:00',
      dayKey: '2026-06-09',
    },
    {
      ...muesli,
      ...made('7a69230d-bc8c-40dd-b46e-cf4a6fbcf910', '2026-06-08T20:00:00.996Z'),
      mealType: 'snack',
      eatenAt: '2026-06-09T08:00:00+12:00',
      dayKey: '2026-06-08',
    },
  ]);
  expect((await loadHistory('musli', 10)).entries).toHaveLength(2);
  expect(await loadFavorites()).toMatchObject([
    { ...muesli, mealType: 'snack', useCount: 1, lastUsedAt: '2026-06-10T10:40:02.562Z' },
  ]);
  expect(useNotificationState.getState().reminders.dinner).toMatchObject({
    enabled: false,
    time: '20:15',
  });
  expect(useSettings.getState()).toMatchObject({
    dailyTarget: 500,
    theme: 'dark',
    visibleColumns: ['breakfast', 'lunch', 'dinner', 'snacks', 'calories', 'time'],
    sectionOrder: ['stats', 'ring', 'meals'],
    goalNudgeEnabled: true,
    goalNudgePercent: 60,
    lastNudgeDay: '2026-06-10',
  });
});
