/** Splits items into rows of a length. The last may be shorter. */
export const inRowsOf = (length, items) =>
  Array.from({length: Math.ceil(items.length / length)}, (_, row) => items.slice(row * length, (row + 1) * length));
