import type { PastTarget } from '@/types/journal.types';

import { putRows, type Columns, type Sql } from './sql';
import type { TargetRepository } from './storage.types';

const COLUMNS: Columns<PastTarget> = { until: (row) => row.until, target: (row) => row.target };

export function createTargetRepository(sql: Sql): TargetRepository {
  return {
    list: () => sql.query<PastTarget>('SELECT until, target FROM targets ORDER BY until'),
    put: (targets) => putRows(sql, 'targets', COLUMNS, targets),
    removeFrom: (day) => sql.run('DELETE FROM targets WHERE until >= ?', [day]),
  };
}
