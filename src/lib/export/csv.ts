import Papa from 'papaparse';

import type { DocumentWriter } from '@/types/export.types';

import { instantOf, wallAt } from '../time/zone';

export const CSV_COLUMNS = ['date', 'time', 'meal', 'name', 'portion', 'unit', 'calories'] as const;

/** Without the byte-order mark, Excel garbles accents. */
const HEADER = `\ufeff${CSV_COLUMNS.join(',')}`;
/** A name that already looks escaped is escaped too, so that reading it back is never in doubt. */
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;
const CRLF = '\r\n';

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

export function createCsvWriter(zone: string): DocumentWriter {
  const chunks = [HEADER];
  return {
    add(entries) {
      if (entries.length === 0) return;
      const rows = entries.map(({ eatenAt, mealType, name, portionAmount, unit, calories }) => {
        const { day, time } = wallAt(instantOf(eatenAt), zone);
        return [day, time, mealType, name, portionAmount, unit, calories];
      });
      chunks.push(Papa.unparse(rows, { newline: CRLF, escapeFormulae: FORMULA_START }));
    },
    finish: () => chunks.join(CRLF) + CRLF,
  };
}
