import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from './filePicker.types';

export const filePicker: FilePicker = {
  async pick() {
    // By default the picker reads the whole file, whatever its size.
    const { assets } = await getDocumentAsync({ base64: false });
    const [asset] = assets ?? [];
    if (!asset?.file) return null;
    URL.revokeObjectURL(asset.uri);
    const { file } = asset;
    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  removeCopies() {},
};
