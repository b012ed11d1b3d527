import { execFileSync } from 'node:child_process';

const BACKUP = '{"format":"offline-food-journal-backup","version":1,"entries":[';
const HEADER = 'date,time,meal,name,portion,unit,calories\n';
const FLOODS = [
  ['[', '{},', '{}]', 'not a backup'],
  [BACKUP, '{},', '{}]}', 'limit of 500000 rows'],
  [BACKUP, '[', '', 'limit of 500000 rows'],
  [BACKUP, '0,', '0]}', 'limit of 6000000 values'],
  [HEADER, ',', '', 'limit of 6000000 values'],
  [HEADER, '\r', 'x', 'limit of 500000 rows'],
];

const SCRIPT = `
  const { readFile } = require('./src/lib/backup/readFile');
  (async () => {
    for (const [start, scrap, end] of ${JSON.stringify(FLOODS)}) {
      const bytes = Buffer.concat([Buffer.from(start), Buffer.alloc(99e6, scrap), Buffer.from(end)]);
      console.log((await readFile(bytes, { zone: 'UTC', now: 0 }, async () => {})).message);
    }
  })();`;

test('99 MB of empty objects, or of any other small value, is refused within a heap of 512 MB', () => {
  const options = ['--max-old-space-size=512', '--require', 'tsx/cjs', '--eval', SCRIPT];
  const messages = execFileSync(process.execPath, options, { encoding: 'utf8' }).trim().split('\n');
  expect(messages).toEqual(FLOODS.map(([, , , cause]) => expect.stringContaining(cause)));
});
