/** "5,000". */
export const grouped = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 entry", "5,000 entries". */
export const counted = (count, one, many = `${one}s`) => `${grouped(count)} ${count === 1 ? one : many}`;

export const entries = (count) => counted(count, 'entry', 'entries');

/** "a", "a and b", "a, b and c". */
export const listed = (items) => [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
