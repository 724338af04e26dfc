/**
 * Splits `items` into the fewest balanced rows that all satisfy `isRowValid`, with the shorter rows first.
 * When no split is valid, each item gets its own row.
 */
export function splitIntoRows<Item>(items: readonly Item[], isRowValid: (row: Item[]) => boolean): Item[][] {
  for (let rowCount = 1; rowCount < items.length; rowCount += 1) {
    const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
      items.slice(
        Math.floor((rowIndex * items.length) / rowCount),
        Math.floor(((rowIndex + 1) * items.length) / rowCount),
      ),
    );
    if (rows.every(isRowValid)) {
      return rows;
    }
  }
  return items.map((item) => [item]);
}
