import fc from 'fast-check';

import { anyJournal, anyMutationOf, csvOf, journalOf, read, TODAY } from '@test/support/backups';
import { SEED } from '@test/support/time';

import { planRestore } from './planRestore';
import { writeBackup } from './writeBackup';

const numRuns = Number(process.env.FUZZ_RUNS ?? 600);
const journal = fc
  .sample(anyJournal, { seed: SEED, numRuns: 50, unbiased: true })
  .find((one) => Object.values(one).every((part) => part.length !== 0) && one.entries.length > 3);

async function expectSound(bytes) {
  let reading = await read(bytes);
  if (reading.kind === 'question')
    reading = await read(bytes, { dateOrder: reading.choices[0].order });
  if (reading.kind === 'refused') return expect(reading.message).toMatch(/^[A-Z].{10,200}\.$/);

  for (const { place, cause } of reading.unreadable)
    expect(`${place}|${cause}`).toMatch(/^.{5,150}\|.{5,250}$/);
  planRestore(journal, reading, { zone: 'Europe/Berlin', today: TODAY });
  if (reading.entries.length === 0) return;
  // Whatever is let in must be fit to back up and restore again.
  const { entries, favorites = [] } = reading;
  const again = await read(writeBackup(journalOf({ entries, favorites }), TODAY));
  expect(again).toMatchObject({ entries, favorites, unreadable: [] });
}

test.each([
  ['backup', writeBackup(journal, TODAY)],
  ['CSV', csvOf(journal.entries)],
])('a damaged %s is refused, or gives only sound rows', (_, text) =>
  fc.assert(fc.asyncProperty(anyMutationOf(text), expectSound), { seed: SEED, numRuns }),
);

test.each(['"', '"a', ',', '\n', ' ', '1', '[', '{"a":', '\u0301\u0323'])(
  'a flood of %j gets an answer, alone, in a CSV and in a backup',
  async (scrap) => {
    const flood = scrap.repeat(100_000 / scrap.length);
    const { entries } = journal;
    await expectSound(flood);
    await expectSound(csvOf(entries) + flood);
    await expectSound(`${csvOf(entries)}${Array(7).fill(flood).join(',')}\n`);
    const flooded = { ...entries[0], id: 'a', name: flood, portionAmount: flood };
    await expectSound(writeBackup(journalOf({ entries: [...entries, flooded] }), TODAY));
  },
);
