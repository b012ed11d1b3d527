// From a CSV's text to its rows, each with its line and its cells by column.
import Papa from 'papaparse';

import type { Refusal } from '@/types/backup.types';

import {
  hasMoreThan,
  MAX_ROWS,
  MAX_VALUES,
  refuseFile,
  TOO_MANY_ROWS,
  TOO_MANY_VALUES,
} from './format';

/** What every release has exported. A column that the export gains must stay optional here. */
export const NEEDED_COLUMNS = [
  'date',
  'time',
  'meal',
  'name',
  'portion',
  'unit',
  'calories',
] as const;
export type CsvColumn = (typeof NEEDED_COLUMNS)[number];

export interface CsvRow {
  line: number;
  lastLine: number;
  cells: string[];
  /** Why its cells can't be trusted to stand under their columns. */
  fault?: string;
}

export interface CsvTable {
  kind: 'table';
  rows: CsvRow[];
  cell: (row: CsvRow, column: CsvColumn) => string;
}

/** A title or notes may stand above the header, but not without end. */
const HEADER_LINES = 100;
const HEADER_REACH = 50_000;

const columnName = (cell: string): string => cell.trim().replaceAll('"', '').toLowerCase();

function findHeader(text: string): {
  index: number;
  line: string;
  separator: string;
  names: string[];
  missing: string[];
} {
  return text
    .slice(0, HEADER_REACH)
    .split('\n', HEADER_LINES)
    .map((line, index) => {
      const { data, meta } = Papa.parse<string[]>(line);
      const names = (data[0] ?? []).map(columnName);
      const missing = NEEDED_COLUMNS.filter((column) => !names.includes(column));
      return { index, line, separator: meta.delimiter, names, missing };
    })
    .reduce((best, next) => (next.missing.length < best.missing.length ? next : best));
}

/** A quote opens a field only straight after the separator, so the spaces between must go. */
function closeUp(text: string, separator: string): string {
  const quotedOrGap = new RegExp(`"[^"]*"|([${separator}]) +(?=")`, 'g');
  return text.replace(quotedOrGap, (match, before?: string) => before ?? match);
}

export function readTable(file: string): CsvTable | Refusal {
  if (['\n', '\r'].some((end) => hasMoreThan(2 * MAX_ROWS, end, file))) {
    return refuseFile(TOO_MANY_ROWS);
  }
  const text = file.replace(/\r\n?/g, '\n');
  const { index, line: header, separator, names, missing } = findHeader(text);
  if (missing.length > 0) {
    const columns = missing.length === 1 ? 'column' : 'columns';
    return refuseFile(
      `This file is not a backup or a CSV from this app: it is missing the ${columns} ${missing.join(', ')}.`,
    );
  }
  const twice = NEEDED_COLUMNS.find(
    (column) => names.indexOf(column) !== names.lastIndexOf(column),
  );
  if (twice) return refuseFile(`This CSV has two columns named ${twice}. Remove one of them.`);
  if (hasMoreThan(MAX_VALUES, separator, text)) return refuseFile(TOO_MANY_VALUES);

  const below = text.slice(text.split('\n', index + 1).join('\n').length + 1);
  const body = header.includes(`${separator} `) ? closeUp(below, separator) : below;
  const { data, errors } = Papa.parse<string[]>(body, {
    delimiter: separator,
    newline: '\n',
    preview: MAX_ROWS + 2,
  });
  // The last line end is followed by one empty row.
  if (data.length > MAX_ROWS + 1) return refuseFile(TOO_MANY_ROWS);
  const misquoted = new Set(errors.map(({ row }) => row));
  const namedWidth = names.findLastIndex((name) => name !== '') + 1;

  const faultOf = (cells: string[], position: number): string | undefined => {
    if (misquoted.has(position)) return 'A quotation mark is out of place';
    if (cells.length > names.length && cells.slice(namedWidth).some((cell) => cell.trim())) {
      return 'It has more cells than the header. Put quotes around a value that holds the separator';
    }
    const isLast = position === data.length - 1;
    return isLast && cells.length < namedWidth ? 'The file is cut short here' : undefined;
  };
  // Exports that were joined into one file repeat the header.
  const isHeader = (cells: string[]): boolean =>
    names.every((name, position) => name === columnName(cells[position] ?? ''));

  const rows: CsvRow[] = [];
  let lastLine = index + 1;
  data.forEach((cells, position) => {
    const line = lastLine + 1;
    const content = cells.join('');
    lastLine = line + (content.includes('\n') ? content.split('\n').length - 1 : 0);
    // An open quote runs to the end of the file, and takes its last line end along.
    if (position === data.length - 1 && content.endsWith('\n')) lastLine--;
    if (!/[\p{L}\p{N}]/u.test(content) || isHeader(cells)) return;
    rows.push({ line, lastLine, cells, fault: faultOf(cells, position) });
  });
  const cell: CsvTable['cell'] = ({ cells }, column) => cells[names.indexOf(column)]?.trim() ?? '';
  return { kind: 'table', rows, cell };
}
