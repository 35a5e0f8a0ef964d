import {SECOND, timings} from '../catalog/Limits';

const later = (a, b) => (a > b ? a : b);

/**
 * Takes entries in any order. Returns how many events, shocks and doses they hold, and the times (ISO, or '') of the
 * last dose, the last end of the arrest and the last sign of one.
 */
export function countEvents(entries) {
  const live = entries.filter((entry) => !entry.deleted);
  const timesOf = (...types) => live.filter((entry) => types.includes(entry.type)).map((entry) => entry.at);
  const doses = timesOf('adrenaline');
  return {
    events: live.length,
    shocks: timesOf('shock').length,
    doses: doses.length,
    lastDose: doses.reduce(later, ''),
    lastEnd: timesOf('rosc', 'termination').reduce(later, ''),
    lastSign: timesOf('rearrest', 'cpr_start', 'shock', 'adrenaline').reduce(later, ''),
  };
}

/** The counts of two sets of entries taken together. */
export const addCounts = (a, b) => ({
  events: a.events + b.events,
  shocks: a.shocks + b.shocks,
  doses: a.doses + b.doses,
  lastDose: later(a.lastDose, b.lastDose),
  lastEnd: later(a.lastEnd, b.lastEnd),
  lastSign: later(a.lastSign, b.lastSign),
});

export const isArrestOver = ({lastEnd, lastSign}) => lastEnd > lastSign;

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
