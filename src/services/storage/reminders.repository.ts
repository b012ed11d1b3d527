import type { Reminder } from '@/types/journal.types';

import { putRows, type Columns, type Sql } from './sql';
import type { ReminderRepository } from './storage.types';

type ReminderRow = Omit<Reminder, 'enabled'> & { enabled: number };

const COLUMNS: Columns<Reminder> = {
  mealType: (reminder) => reminder.mealType,
  enabled: (reminder) => Number(reminder.enabled),
  time: (reminder) => reminder.time,
  notificationId: (reminder) => reminder.notificationId,
};

export function createReminderRepository(sql: Sql): ReminderRepository {
  return {
    async list() {
      const columns = Object.keys(COLUMNS).join(', ');
      const rows = await sql.query<ReminderRow>(`SELECT ${columns} FROM reminders`);
      return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
    },
    put: (reminders) => putRows(sql, 'reminders', COLUMNS, reminders),
  };
}
