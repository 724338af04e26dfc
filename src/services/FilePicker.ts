/** Random access to a file of any size. */
export interface ReadableFile {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile extends ReadableFile {
  name: string;
  /** The app's temporary copy. The caller deletes it through `TemporaryFiles`. */
  uri: string;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
