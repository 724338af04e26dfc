/**
 * Reduces `text` to lowercase ASCII letters and digits, so that `Egg white`, `egg_white` and `eggWhite` are equal.
 * An accented letter loses its accent, and a letter without a decomposition, such as `ł`, is dropped.
 */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export type KeywordLookup<Value> = (text: string) => Value | undefined;

/** Compares keys through `toKeyword`. */
export function createKeywordLookup<Value>(valueByKey: Record<string, Value>): KeywordLookup<Value> {
  const valueByKeyword = new Map(Object.entries(valueByKey).map(([key, value]) => [toKeyword(key), value]));
  return (text) => valueByKeyword.get(toKeyword(text));
}

/** Turns `HotFlashes` or `hot_flashes` into `Hot flashes`. */
export function humanizeIdentifier(identifier: string): string {
  const words = identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_.\s]+/g, ' ')
    .trim()
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
