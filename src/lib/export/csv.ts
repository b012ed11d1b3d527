import Papa from 'papaparse';

import type { DocumentWriter } from '@/types/export.types';

import { instantOf, wallAt } from '../time/zone';

/** Without the byte-order mark, Excel garbles accents. */
const HEADER = '\ufeffdate,time,meal,name,portion,unit,calories';
const FORMULA_START = /^[=+\-@＝＋－＠]/;
const CRLF = '\r\n';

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
