import {tickerLength} from '../catalog/Defaults';
import {compareEntries, inTimelineOrder} from './Entries';
import {findRepeats} from './Marks';

/** The place of a shock among a case's shocks, from 1. */
export function shockNumber(shock, entries) {
  let number = 1;
  for (const entry of entries) {
    if (entry.type === 'shock' && !entry.deleted && compareEntries(entry, shock) < 0) {
      number += 1;
    }
  }
  return number;
}

/**
 * Takes a case's entries in the order of storing and returns the ticker's rows, newest first: what was logged on this
 * device, whatever its time. `undoable` holds the ids that still offer Undo or Restore; an undone one keeps its row.
 */
export function tickerRows(entries, undoable) {
  // One more than is shown, since the last row may repeat the entry before it.
  const latest = [];
  for (let index = entries.length - 1; index >= 0 && latest.length <= tickerLength; index--) {
    const entry = entries[index];
    if (entry.here && (!entry.deleted || undoable[entry.id])) {
      latest.push(entry);
    }
  }
  const repeats = findRepeats(inTimelineOrder(latest));
  return latest.slice(0, tickerLength).map((entry) => ({
    entry,
    number: entry.type === 'shock' && !entry.deleted ? shockNumber(entry, entries) : null,
    repeat: repeats.has(entry.id),
    undoable: Boolean(undoable[entry.id]),
  }));
}
