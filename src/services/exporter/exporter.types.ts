/** In points. */
export const PAGE_MARGIN = 42;

export interface Exporter {
  /** The margin that the report's own CSS must set on this platform. */
  cssPageMargin: number;
  /** All resolve alike whether the user sends the file or cancels. */
  shareCsv(fileName: string, text: string): Promise<void>;
  shareBackup(fileName: string, text: string): Promise<void>;
  sharePdf(fileName: string, html: string, signal: AbortSignal): Promise<void>;
  /**
   * Writes into a folder that the user picks, and resolves to false if they back out. Only on
   * Android, whose share sheet may offer no way to save a file.
   */
  saveBackup?: (fileName: string, text: string) => Promise<boolean>;
  removeFiles(): Promise<void>;
}
