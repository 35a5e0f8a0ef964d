import {inTimelineOrder, reviseEntry} from './Entries';
import {findRepeats} from './Marks';

/** The entry that a repeat repeats, with the energy or detail that only the repeat was given. */
function heirOf(repeat, entries, now) {
  const first = findRepeats(inTimelineOrder(entries.filter(({type}) => type === repeat.type))).get(repeat.id);
  const inherited = ['energyJ', 'text'].filter((field) => first?.[field] === null && repeat[field] !== null);
  return inherited.length > 0
    ? [reviseEntry(first, Object.fromEntries(inherited.map((field) => [field, repeat[field]])), now)]
    : [];
}

/**
 * The entries to store when a user changes one of `entries` at `now` (ms). After a double tap the strip belongs to the
 * repeat, so deleting that hands on what was chosen.
 */
export const correctedEntries = (entries, entry, changes, now) => [
  reviseEntry(entry, changes, now),
  ...(changes.deleted ? heirOf(entry, entries, now) : []),
];
