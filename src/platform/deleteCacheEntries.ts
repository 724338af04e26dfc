import { Paths } from 'expo-file-system';

/** Deletes the files and directories in the cache directory whose name starts with one of `namePrefixes`. */
export function deleteCacheEntries(namePrefixes: readonly string[]): void {
  Paths.cache
    .list()
    .filter((entry) => namePrefixes.some((prefix) => entry.name.startsWith(prefix)))
    .forEach((entry) => entry.delete());
}
