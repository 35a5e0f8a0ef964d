import {countedTypes} from './Pairs';

/** How many of some entries are of a type and neither deleted nor among `leftOutIds`. */
export const countOf = (entries, type, leftOutIds) =>
  entries.filter((entry) => entry.type === type && !entry.deleted && !leftOutIds?.has(entry.id)).length;

/** The shocks and doses as `{type, count}`, by `countOf`. Amiodarone is left out if unused. */
export const countsOf = (entries, leftOutIds) =>
  countedTypes
    .map((type) => ({type, count: countOf(entries, type, leftOutIds)}))
    .filter(({type, count}) => count > 0 || type !== 'amiodarone');
