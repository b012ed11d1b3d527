import type { Sql } from './sql';
import type { MetaRepository } from './storage.types';

export function createMetaRepository(sql: Sql): MetaRepository {
  return {
    get: async (key) =>
      (await sql.query<{ value: string }>('SELECT value FROM meta WHERE key = ?', [key]))[0]?.value,
    set: (key, value) => sql.run('REPLACE INTO meta (key, value) VALUES (?, ?)', [key, value]),
  };
}
