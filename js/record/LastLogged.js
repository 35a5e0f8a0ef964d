import {tickerLength} from '../catalog/Defaults';
import {compareEntries, inTimelineOrder, isLoggedHere} from './Entries';
import {toMs} from './Instants';
import {findRepeats} from './Marks';
import {highest} from './merge/Lists';
import {kindOf, toleranceOf} from './merge/matching/Match';
import {isDeletedCopy} from './merge/Stamps';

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

// The other recorder's entry that a merge kept of the same event, if there is one.
function survivorOf(copy, entries) {
  const gapTo = ({at}) => Math.abs(toMs(at) - toMs(copy.at));
  const alike = entries.filter((entry) => entry.type === copy.type && !isLoggedHere(entry) && !isDeletedCopy(entry));
  const near = alike.filter((entry) => kindOf(entry) === kindOf(copy) && gapTo(entry) <= toleranceOf(copy.type));
  return highest(near, (entry) => -gapTo(entry));
}

/**
 * Takes a case's entries in the order of storing and returns the latest that were logged on this device, newest first
 * whatever their times. An undone one keeps its place while it offers Restore, and a `held` one waits (see Offers.js).
 * One that a merge deleted as a copy is stood in for by its survivor. There is one more than the ticker shows,
 * since its last row may repeat that one.
 */
export function lastLogged(entries, {undoUntil, held}) {
  const latest = [];
  for (let index = entries.length - 1; index >= 0 && latest.length <= tickerLength; index--) {
    const own = entries[index];
    const isCopy = isLoggedHere(own) && isDeletedCopy(own) && !undoUntil[own.id];
    const entry = isLoggedHere(own) && (isCopy ? survivorOf(own, entries) : own);
    if (entry && (!entry.deleted || undoUntil[entry.id]) && !held.includes(entry.id) && !latest.includes(entry)) {
      latest.push(entry);
    }
  }
  return latest;
}

/** Takes the result of `lastLogged` and the case's entries. Returns the ticker's rows, `{entry, number, repeat}`. */
export function tickerRows(latest, entries) {
  const repeats = findRepeats(inTimelineOrder(latest));
  return latest.slice(0, tickerLength).map((entry) => ({
    entry,
    number: entry.type === 'shock' && !entry.deleted ? shockNumber(entry, entries) : null,
    repeat: repeats.has(entry.id),
  }));
}
