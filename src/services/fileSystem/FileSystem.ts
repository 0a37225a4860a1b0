export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileSystem {
  /** Opens the system's file picker. Resolves to null if the candidate cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `text` as UTF-8 and opens the share sheet for that file. */
  shareCsvFile(fileName: string, text: string): Promise<void>;
  /** Removes the app's copies of exported and imported files. */
  removeCachedFiles(): Promise<void>;
}
