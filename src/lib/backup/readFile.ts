import type { Pace, ParsedFile, Refusal } from '@/types/backup.types';

import { textOf } from './fileText';
import { FORMAT, refuseFile } from './format';
import { readBackup } from './readBackup';
import { readCsv, type CsvOptions } from './readCsv';

const MAX_MEGABYTES = 100;
const WANTED = 'Choose a backup or a CSV from this app.';

/** Asked before a file is read. */
export function refusalOfSize(bytes: number): Refusal | null {
  return bytes > MAX_MEGABYTES * 1_000_000
    ? refuseFile(`This file is over the limit of ${MAX_MEGABYTES} MB. ${WANTED}`)
    : null;
}

/** Goes by the content alone: names and types get lost between apps. */
export async function readFile(
  bytes: Uint8Array,
  options: CsvOptions,
  pace: Pace,
): Promise<ParsedFile> {
  const { text, hasLostLetters } = textOf(bytes);
  const start = text.slice(0, 1000).trimStart();
  if (text.trim() === '') return refuseFile(`This file is empty. ${WANTED}`);
  if (start.startsWith('%PDF')) return refuseFile(`A PDF can't be restored. ${WANTED}`);
  if (start.startsWith('PK\x03\x04')) {
    return refuseFile('This is a workbook or a zip file. Save it as “CSV UTF-8”, or unzip it.');
  }
  if (/^(\{|\[\s*[{\]])/.test(start) || start.includes(`"${FORMAT}"`)) {
    return hasLostLetters
      ? refuseFile('This backup has garbled letters. Use the original, or save it as UTF-8.')
      : readBackup(text, pace);
  }

  const parsed = await readCsv({ text, hasLostLetters }, options, pace);
  return parsed.kind === 'refused' && start.includes('\0')
    ? refuseFile(`This file is not text: it may be a photo or another kind of file. ${WANTED}`)
    : parsed;
}
