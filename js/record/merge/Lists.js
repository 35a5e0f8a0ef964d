/** Takes items and a function that gives each a key. Returns a Map from key to items, in their order. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** As `groupBy`, but returns the lists alone. */
export const listsBy = (items, keyOf) => [...groupBy(items, keyOf).values()];

/** Takes items and a function that gives each a number. Returns the total. */
export const sumOf = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

/** Takes items and a function that ranks each. Returns the first of the highest rank, or undefined if there is none. */
export const highest = (items, rankOf) =>
  items.reduce((best, item) => (rankOf(item) > rankOf(best) ? item : best), items[0]);

/** Takes numbers. Returns the middle one in order of size, or undefined if there is none. */
export const middleOf = (numbers) => [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];

/** Takes items with an `id`, and later versions of some. Returns the items with those in their places. */
export function overlaid(items, changed) {
  const byId = new Map(changed.map((item) => [item.id, item]));
  return items.map((item) => byId.get(item.id) ?? item);
}
