import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

/** An empty directory that is deleted after the last test of the file. */
export function createTestDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'almanac-'));
  directories.push(directory);
  return directory;
}
