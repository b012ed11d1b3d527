// Follows expo-document-picker 57: src/index.ts, DocumentPickerModule.kt and its .swift twin.
import { Platform } from 'react-native';

import { cache } from './files';

const TEMPORARY = 'file:///app/tmp';
const COPIES = 'file:///cache/DocumentPicker';

/** `open` holds the options and the promise of the picker that is up. */
export const picker = {};

export function resetPicker() {
  Object.assign(picker, { open: null, count: 0 });
}

export const documentPicker = {
  getDocumentAsync: ({ type = '*/*', copyToCacheDirectory = true } = {}) =>
    new Promise((resolve, reject) => {
      if (picker.open) throw new Error('Different document picking in progress');
      picker.open = { types: [type].flat(), copyToCacheDirectory, resolve, reject };
    }),
};

function close() {
  const { open } = picker;
  picker.open = null;
  return open;
}

export const cancelPicker = () => close().resolve({ canceled: true, assets: null });

export const failPicker = () => close().reject(new Error('Failed to read the selected document'));

/** The user taps a file. On Android, a provider may give null as its `size`. */
export function pickDocument(content, details = {}) {
  const { name = 'backup.json', mimeType = 'application/json' } = details;
  const { size = Buffer.byteLength(content) } = details;
  const { types, copyToCacheDirectory, resolve } = close();
  if (!types.includes('*/*') && !types.includes(mimeType)) throw new Error('It is greyed out');

  const id = ++picker.count;
  const copyTo = (folder) => {
    cache.folders.add(folder);
    cache.files.set(`${folder}/${id}`, content);
    return `${folder}/${id}`;
  };
  let uri = `content://documents/${id}`;
  if (Platform.OS === 'android') cache.documents.set(uri, content);
  else {
    // The system makes a copy, which the library leaves there when it makes its own.
    cache.folders.add(TEMPORARY);
    uri = copyTo(`${TEMPORARY}/app.example.journal-Inbox`);
  }
  if (copyToCacheDirectory) uri = copyTo(COPIES);
  resolve({ canceled: false, assets: [{ uri, name, mimeType, size, lastModified: Date.now() }] });
}
