import { writeFileSync } from 'node:fs';

import { buildTable, TABLE_FILE } from './buildTable';

const { json, count, problems } = buildTable();
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
writeFileSync(TABLE_FILE, json);
console.log(`${count} foods are in ${TABLE_FILE}`);
