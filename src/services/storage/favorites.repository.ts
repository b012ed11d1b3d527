import type { Favorite } from '@/types/journal.types';

import { writeRow } from './sql';
import type { FavoriteRepository, SqlConnection } from './storage.types';

export function createFavoriteRepository(db: SqlConnection): FavoriteRepository {
  return {
    list: () => db.getAllAsync<Favorite>('SELECT * FROM favorites', []),

    async get(id) {
      return (await db.getAllAsync<Favorite>('SELECT * FROM favorites WHERE id = ?', [id]))[0];
    },

    put: (favorite) => writeRow(db, 'REPLACE INTO favorites', { ...favorite }),

    async remove(id) {
      await db.runAsync('DELETE FROM favorites WHERE id = ?', [id]);
    },

    async countUse(id, change, lastUsedAt) {
      await db.runAsync(
        'UPDATE favorites SET useCount = useCount + ?, lastUsedAt = ? WHERE id = ?',
        [change, lastUsedAt, id],
      );
    },
  };
}
