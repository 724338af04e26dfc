import { ImportRefusalError } from '@/importers/ImportRefusal';
import { parseBoolean } from '@/importers/scalarValues';

// Clue and Flo publish no schema, so these accessors accept any JSON value and one malformed record fails alone.

export type JsonObject = Record<string, unknown>;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportRefusalError({ reason: 'corruptFile' }, cause);
  }
}

/** Empty unless `value` is an object. */
export function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

/** Wraps a single value. Empty for null and `undefined`. */
export function toList(value: unknown): unknown[] {
  if (value === undefined || value === null) {
    return [];
  }
  return Array.isArray(value) ? value : [value];
}

/** Empty unless `value` is a string, a number or a boolean. */
export function toText(value: unknown): string {
  return value === undefined || typeof value === 'object' ? '' : String(value);
}

export function isTrue(value: unknown): boolean {
  return parseBoolean(toText(value)) === true;
}
