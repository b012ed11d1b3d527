import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { filePicker } from '../filePicker/filePicker.service';
import { PAGE_MARGIN, type Exporter } from './exporter.types';

const FOLDER = 'exports';
const LIBRARY_FOLDERS = ['Print', 'expo-sharing-tmp'];
const JSON_TYPE = 'application/json';
const A4 = { width: 595, height: 842 };
/** expo-print never answers if its web view dies. */
const PRINT_TIMEOUT = 180_000;

function exportFile(fileName: string): File {
  const folder = new Directory(Paths.cache, FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, fileName);
}

async function shareText(fileName: string, text: string, options: SharingOptions): Promise<void> {
  const file = exportFile(fileName);
  file.create({ overwrite: true });
  // Synchronous in this SDK, and a promise from the next.
  await file.write(text);
  await shareAsync(file.uri, options);
}

async function saveToFolder(fileName: string, text: string): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return false;
  // If the name is taken, Android numbers the new file, so an earlier backup is never harmed.
  const file = folder.createFile(fileName, JSON_TYPE);
  try {
    await file.write(text);
    return true;
  } catch (error) {
    // Half a file would pass for a backup.
    file.delete();
    throw error;
  }
}

export const exporter: Exporter = {
  // iOS takes margins only as an option, and Android only from CSS.
  cssPageMargin: Platform.OS === 'ios' ? 0 : PAGE_MARGIN,

  shareCsv: (fileName, text) =>
    shareText(fileName, text, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),

  shareBackup: (fileName, text) =>
    shareText(fileName, text, { mimeType: JSON_TYPE, UTI: 'public.json' }),

  saveBackup: Platform.OS === 'android' ? saveToFolder : undefined,

  async sharePdf(fileName, html, signal) {
    const margins = {
      top: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: PAGE_MARGIN,
      left: PAGE_MARGIN,
    };
    let isLate = false;
    const print = async (): Promise<File | void> => {
      const { uri } = await printToFileAsync({ html, ...A4, margins, textZoom: 100 });
      // Printing can't be stopped, and by now the journal may have been erased.
      return signal.aborted || isLate ? new File(uri).delete() : new File(uri);
    };
    const printed = await pTimeout(print(), { milliseconds: PRINT_TIMEOUT }).finally(
      () => (isLate = true),
    );
    if (!printed) return;
    const file = exportFile(fileName);
    await printed.move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  // Not called after sharing, since the receiving app may read the file later.
  async removeFiles() {
    for (const name of [FOLDER, ...LIBRARY_FOLDERS]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
    filePicker.removeCopies();
  },
};
