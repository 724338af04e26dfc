/** Files in the app's cache directory, which is not encrypted. */
export interface TemporaryFiles {
  /** The URI at which the caller may create a file named `fileName`. No file exists there yet. */
  reserveUri(fileName: string): string;
  /** Writes UTF-8 `text` and returns the file's URI. */
  writeText(fileName: string, text: string): Promise<string>;
  /** Does nothing when the file is absent. */
  deleteFile(uri: string): Promise<void>;
  /** Also deletes what the pickers and the PDF printer left in the cache. */
  deleteAllFiles(): Promise<void>;
}
