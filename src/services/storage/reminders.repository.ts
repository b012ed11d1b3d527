import type { Reminder } from '@/types/journal.types';

import { writeRow } from './sql';
import type { ReminderRepository, SqlConnection } from './storage.types';

type ReminderRow = Omit<Reminder, 'enabled'> & { enabled: number };

export function createReminderRepository(db: SqlConnection): ReminderRepository {
  return {
    async list() {
      const rows = await db.getAllAsync<ReminderRow>('SELECT * FROM reminders', []);
      return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
    },

    put: (reminder) =>
      writeRow(db, 'REPLACE INTO reminders', { ...reminder, enabled: Number(reminder.enabled) }),
  };
}
