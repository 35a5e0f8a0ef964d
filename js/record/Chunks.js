/** Splits items into arrays of a length. The last may be shorter. */
export const inChunksOf = (length, items) =>
  Array.from({length: Math.ceil(items.length / length)}, (_, at) => items.slice(at * length, (at + 1) * length));
