import {
  configure,
  type Entry,
  ERR_ENCRYPTED,
  ERR_UNSUPPORTED_COMPRESSION,
  ERR_UNSUPPORTED_ENCRYPTION,
  type FileEntry,
  Reader,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-no-worker-inflate.js';

import { ImportRefusalError } from '@/importers/ImportRefusal';
import type { ReadableFile } from '@/services/FilePicker';

import { type ByteSource, HEAD_SIZE_BYTES } from './ByteSource';
import { readFileRange } from './createFileSource';

export type ArchiveEntry = ByteSource & { path: string };

// Hermes has neither web workers nor DecompressionStream. Each compressed chunk inflates into one buffer, about 20 times
// as large for Health XML, so `chunkSize` bounds the peak memory.
const ZIP_CONFIGURATION = { useWebWorkers: false, useCompressionStream: false, chunkSize: 16_384 };

class RangeReader extends Reader<ReadableFile> {
  constructor(private readonly file: ReadableFile) {
    super(file);
    this.size = file.sizeBytes;
  }

  readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return readFileRange(this.file, offset, length);
  }
}

function toRefusalError(error: unknown, entry?: Entry): ImportRefusalError {
  if (error instanceof ImportRefusalError) {
    return error;
  }
  switch (error instanceof Error && error.message) {
    case ERR_ENCRYPTED:
      return new ImportRefusalError({ reason: 'passwordRequired' });
    case ERR_UNSUPPORTED_COMPRESSION:
    case ERR_UNSUPPORTED_ENCRYPTION:
      return new ImportRefusalError({ reason: 'unsupportedArchive' }, error);
    default:
      // ZipCrypto verifies one byte, so 1 in 256 wrong passwords fails later, as an inflate or checksum error.
      return new ImportRefusalError({ reason: entry?.encrypted ? 'wrongPassword' : 'corruptFile' }, error);
  }
}

function createArchiveEntry(entry: FileEntry): ArchiveEntry {
  async function readChunks(consumeChunk: (chunk: Uint8Array) => Promise<void>): Promise<void> {
    try {
      await entry.getData(new WritableStream({ write: consumeChunk }), {
        // Closing an errored stream throws, which would replace the error of `consumeChunk`.
        preventClose: true,
        checkSignature: true,
      });
    } catch (error) {
      throw toRefusalError(error, entry);
    }
  }

  async function readHeadText(): Promise<string> {
    let headText = '';
    // Rejecting the first write stops the inflation of the rest of the entry.
    const cancellation = new ImportRefusalError({ reason: 'cancelled' });
    try {
      await readChunks(async (chunk) => {
        headText = new TextDecoder().decode(chunk.subarray(0, HEAD_SIZE_BYTES));
        throw cancellation;
      });
    } catch (error) {
      if (error !== cancellation) {
        throw error;
      }
    }
    return headText;
  }

  return { path: entry.filename, sizeBytes: entry.uncompressedSize, readChunks, readHeadText };
}

/** The files of a ZIP archive, largest first, without the metadata files that macOS adds. */
export async function listArchiveEntries(file: ReadableFile, password: string | undefined): Promise<ArchiveEntry[]> {
  configure(ZIP_CONFIGURATION);
  try {
    const entries = await new ZipReader(new RangeReader(file), { password }).getEntries();
    return entries
      .flatMap((entry) => (entry.directory || entry.filename.startsWith('__MACOSX/') ? [] : createArchiveEntry(entry)))
      .sort((first, second) => second.sizeBytes - first.sizeBytes);
  } catch (error) {
    throw toRefusalError(error);
  }
}
