import type { Favorite } from '@/types/journal.types';

import { FOOD_COLUMNS, withBasis, type FoodRow } from './foodColumns';
import { putRows, type Columns, type Sql } from './sql';
import type { FavoriteRepository, SqlValue } from './storage.types';

const COLUMNS: Columns<Favorite> = {
  id: (favorite) => favorite.id,
  ...FOOD_COLUMNS,
  mealType: (favorite) => favorite.mealType,
  useCount: (favorite) => favorite.useCount,
  lastUsedAt: (favorite) => favorite.lastUsedAt,
};
const SELECT = `SELECT ${Object.keys(COLUMNS).join(', ')} FROM favorites`;

export function createFavoriteRepository(sql: Sql): FavoriteRepository {
  const select = async (statement: string, params?: SqlValue[]): Promise<Favorite[]> =>
    (await sql.query<FoodRow<Favorite>>(statement, params)).map(withBasis);
  return {
    list: () => select(SELECT),
    get: async (id) => (await select(`${SELECT} WHERE id = ?`, [id]))[0],
    put: (favorites) => putRows(sql, 'favorites', COLUMNS, favorites),
    remove: (id) => sql.run('DELETE FROM favorites WHERE id = ?', [id]),
  };
}
