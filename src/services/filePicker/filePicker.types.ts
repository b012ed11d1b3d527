export interface PickedFile {
  name: string;
  /** In bytes, known without reading the file. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Null if the user backs out. Any file can be picked: a filter would hide some backups. */
  pick(): Promise<PickedFile | null>;
  /** Removes the app's own copies of what was picked, and never the user's file. */
  removeCopies(): void;
}
