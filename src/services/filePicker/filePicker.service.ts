import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from './filePicker.types';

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
    const folder = new Directory(Paths.cache, 'DocumentPicker');
    if (folder.exists) folder.delete();
  },
};
