import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** What decoding leaves in place of bytes that are not text. A pasted name may also hold it. */
export const GARBLED = '\ufffd';

export interface FileText {
  text: string;
  /** Whether some bytes were not text, as when the file was saved in a Windows code page. */
  hasLostLetters: boolean;
}

export function textOf(bytes: Uint8Array): FileText {
  try {
    const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
    return { text: decoder.decode(bytes), hasLostLetters: false };
  } catch (error) {
    if ((error as Error).name !== 'TypeError') throw error;
    return { text: legacyHookDecode(bytes), hasLostLetters: true };
  }
}
