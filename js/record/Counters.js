import {SECOND, timings} from '../catalog/Limits';

const endsArrest = new Set(['rosc', 'termination']);
const showsArrest = new Set(['rearrest', 'cpr_start', 'shock', 'adrenaline']);

/**
 * Takes a case's entries in any order and returns what the header shows: the two counts, the last dose (ISO or null)
 * and whether the latest sign is that the arrest is over.
 */
export function countEvents(entries) {
  let shocks = 0;
  let doses = 0;
  let lastDose = '';
  let lastEnd = '';
  let lastSign = '';
  for (const {type, at, deleted} of entries) {
    if (deleted) {
      continue;
    }
    if (type === 'shock') {
      shocks += 1;
    } else if (type === 'adrenaline') {
      doses += 1;
      lastDose = at > lastDose ? at : lastDose;
    }
    if (at > lastSign && showsArrest.has(type)) {
      lastSign = at;
    } else if (at > lastEnd && endsArrest.has(type)) {
      lastEnd = at;
    }
  }
  return {shocks, doses, lastDose: lastDose || null, arrestOver: lastEnd > lastSign};
}

/**
 * Returns 'near', 'past' or null for the time since the last dose. It is null once the arrest is over, because red
 * beside a patient with a pulse reads as a prompt to dose.
 */
export function intervalWarning(sinceMs, intervalS, arrestOver) {
  const left = intervalS * SECOND - sinceMs;
  if (arrestOver || left > timings.nearIntervalMs) {
    return null;
  }
  return left < 0 ? 'past' : 'near';
}
