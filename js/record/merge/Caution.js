import {findDuplicates} from './Duplicates';

const known = new WeakMap();

/** Takes a stored record. Returns its possible duplicates: `{flaggedIds, count, countByType}`. */
export function duplicatesOf({entries}) {
  if (!known.has(entries)) {
    known.set(entries, findDuplicates(entries));
  }
  return known.get(entries);
}

/**
 * Takes a stored record. Returns null if its counts can be taken as they stand, or else `{reason, types, entryIds}`:
 * why not ('pairs' or 'clocks'), the event types whose counts are in doubt, and the entries in question.
 */
export function cautionOf(record) {
  const {count, countByType, flaggedIds} = duplicatesOf(record);
  return count > 0 ? {reason: 'pairs', types: Object.keys(countByType), entryIds: [...flaggedIds]} : null;
}
