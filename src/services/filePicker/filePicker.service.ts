import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from './filePicker.types';

/** iOS hands over a picked file as a copy in the app's `tmp/<bundle id>-Inbox`. */
function inboxes(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  return temporary.exists ? temporary.list().filter(({ name }) => name.endsWith('-Inbox')) : [];
}

export const filePicker: FilePicker = {
  async pick() {
    // Android would copy a file of any size on its main thread, and can read it where it is.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: asset.size ?? file.size, read: () => file.bytes() };
  },

  removeCopies() {
    for (const folder of [new Directory(Paths.cache, 'DocumentPicker'), ...inboxes()]) {
      if (folder.exists) folder.delete();
    }
  },
};
