import type { Favorite } from '@/types/journal.types';

import { FOOD_COLUMNS, selectFoods } from './foodColumns';
import { putRows, type Columns, type Sql } from './sql';
import type { FavoriteRepository, SqlValue } from './storage.types';

const COLUMNS: Columns<Favorite> = {
  id: (favorite) => favorite.id,
  ...FOOD_COLUMNS,
  mealType: (favorite) => favorite.mealType,
  useCount: (favorite) => favorite.useCount,
  lastUsedAt: (favorite) => favorite.lastUsedAt,
  updatedAt: (favorite) => favorite.updatedAt,
};
const SELECT = 'SELECT * FROM favorites';

export function createFavoriteRepository(sql: Sql): FavoriteRepository {
  const select = (statement: string, params?: SqlValue[]): Promise<Favorite[]> =>
    selectFoods(sql, Object.keys(COLUMNS), statement, params);
  return {
    list: () => select(SELECT),
    get: async (id) => (await select(`${SELECT} WHERE id = ?`, [id]))[0],
    put: (favorites) => putRows(sql, 'favorites', COLUMNS, favorites),
    remove: (id) => sql.run('DELETE FROM favorites WHERE id = ?', [id]),
  };
}
