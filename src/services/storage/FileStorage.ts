/** The app's media files, addressed by file name and excluded from cloud backup. */
export interface FileStorage {
  /** A `file://` URI that is valid for this launch of the app. */
  getUri(fileName: string): string;
  hasFile(fileName: string): Promise<boolean>;
  /** Moves a temporary file into the storage. A failure leaves it at `sourceUri`. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** Ignores a missing file. */
  removeFile(fileName: string): Promise<void>;
  /** Removes every stored file, and temporary media that was never imported. */
  removeAllFiles(): Promise<void>;
}
