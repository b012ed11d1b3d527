import { DAY, offsetSpans } from '@/lib/time/zone';
import type { Stretch } from '@/types/time.types';

import { createMetaRepository } from './meta.repository';
import type { Sql } from './sql';

/** From each first entry to the last within 90 days of it, so that empty years are stepped over. */
const STRETCHES = `
  WITH RECURSIVE starts(first) AS (
    SELECT min(instant) FROM entries
    UNION ALL
    SELECT (SELECT min(instant) FROM entries WHERE instant > first + ?1) FROM starts
    WHERE first IS NOT NULL
  )
  SELECT first, (SELECT max(instant) FROM entries WHERE instant <= first + ?1) AS last
  FROM starts WHERE first IS NOT NULL`;

const DAY_KEY = `date((instant + ?1) / 1000.0, 'unixepoch')`;

/** Makes every day key that of `zone`. Does nothing if they are already. */
export async function moveToZone(sql: Sql, zone: string): Promise<void> {
  const meta = createMetaRepository(sql);
  if ((await meta.get('zone')) === zone) return;

  const stretches = await sql.query<Stretch>(STRETCHES, [90 * DAY]);
  for (const { start, end, offset } of offsetSpans(stretches, zone)) {
    await sql.run(
      `UPDATE entries SET dayKey = ${DAY_KEY}
       WHERE instant >= ?2 AND instant < ?3 AND dayKey <> ${DAY_KEY}`,
      [offset, start, end],
    );
  }
  await meta.set('zone', zone);
}
