import type { FilePicker, PickedFile } from '@/services/FilePicker';
import type { FileSharer } from '@/services/FileSharer';
import type { TemporaryFiles } from '@/services/TemporaryFiles';

import type { FakeDisk } from './FakeDisk';

export type FakeFile = { name: string; bytes: Uint8Array; mimeType?: string };

/** Exchanges files with the machine that runs the app. */
export type FileHost = { selectFile: () => Promise<FakeFile | null>; saveFile: (file: FakeFile) => void };

const URI_PREFIX = 'file:///cache/';

/** The cache directory, the document picker and the share sheet. */
export class FakeFileSystem implements TemporaryFiles, FilePicker, FileSharer {
  readonly bytesByUri = new Map<string, Uint8Array>();
  readonly sharedFiles: FakeFile[] = [];
  /** What the picker returns. When null, the picker asks `host`, or is cancelled without one. */
  fileToPick: FakeFile | null = null;

  constructor(
    private readonly disk: FakeDisk,
    private readonly host?: FileHost,
  ) {}

  reserveUri(fileName: string): string {
    const uri = URI_PREFIX + fileName;
    this.bytesByUri.delete(uri);
    return uri;
  }

  writeBytes(uri: string, bytes: Uint8Array): void {
    if (this.disk.isFull) {
      throw new Error(`database or disk is full; uri is ${uri}`);
    }
    this.bytesByUri.set(uri, bytes);
  }

  readBytes(uri: string): Uint8Array {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) {
      throw new RangeError(`uri must name an existing file; received ${uri}`);
    }
    return bytes;
  }

  async writeText(fileName: string, text: string): Promise<string> {
    const uri = this.reserveUri(fileName);
    this.writeBytes(uri, new TextEncoder().encode(text));
    return uri;
  }

  async deleteFile(uri: string): Promise<void> {
    this.bytesByUri.delete(uri);
  }

  async deleteAllFiles(): Promise<void> {
    this.bytesByUri.clear();
  }

  async pickFile(): Promise<PickedFile | null> {
    const file = this.fileToPick ?? (await this.host?.selectFile());
    if (!file) {
      return null;
    }
    const { name, bytes } = file;
    const uri = this.reserveUri(`picked/${name}`);
    this.bytesByUri.set(uri, bytes);
    return {
      name,
      uri,
      sizeBytes: bytes.length,
      readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    };
  }

  async shareFile({ uri, mimeType }: { uri: string; mimeType: string }): Promise<void> {
    const file = { name: uri.slice(URI_PREFIX.length), bytes: this.readBytes(uri), mimeType };
    this.sharedFiles.push(file);
    this.host?.saveFile(file);
  }
}
