import { readdirSync, readFileSync } from 'node:fs';

import type { TableRow } from '@/lib/foods/tableRow';

import { readFoodLine } from './readList';
import { readUsda } from './usda';

const LISTS = 'foods';
export const TABLE_FILE = 'src/lib/foods/table.json';

/** The text of the table, one food a line, and each fault of the lists with its place. */
export function buildTable(): { json: string; count: number; problems: string[] } {
  const usda = readUsda();
  const rows: TableRow[] = [];
  const problems: string[] = [];
  const owners = new Map<string, string>();

  function claimNames([names, keys]: TableRow, place: string): void {
    names.split(';').forEach((name, index) => {
      const dialects = /@(US|GB)$/.exec(name)?.slice(1) ?? ['US', 'GB'];
      const claims = dialects.map((dialect) => `${keys.split(';')[index]}@${dialect}`);
      const owner = claims.map((claim) => owners.get(claim)).find(Boolean);
      if (owner) problems.push(`${place}: "${name}" is already a name at ${owner}`);
      claims.forEach((claim) => owners.set(claim, place));
    });
  }

  for (const file of readdirSync(LISTS).sort()) {
    readFileSync(`${LISTS}/${file}`, 'utf8')
      .split('\n')
      .forEach((line, index) => {
        if (line.trim() === '' || line.startsWith('#')) return;
        const place = `${LISTS}/${file}:${index + 1}`;
        try {
          const row = readFoodLine(line, usda);
          claimNames(row, place);
          rows.push(row);
        } catch (error) {
          problems.push(`${place}: ${error instanceof Error ? error.message : String(error)}`);
        }
      });
  }
  const json = `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`;
  return { json, count: rows.length, problems };
}
