import {SECOND, timings} from '../catalog/Limits';
import {compareEntries} from './Entries';
import {toIso} from './Instants';
import {rhythmOf} from './Rhythms';

/** The later of two entries, either of which may be missing. */
const later = (a, b) => (a && b ? (compareEntries(a, b) > 0 ? a : b) : (a ?? b));

/**
 * Takes entries in any order. Returns how many `events` they hold, by type their `numbers` and the `latest` entry, and
 * the entry with the `latestFinding` of a rhythm.
 */
export function countEvents(entries) {
  const counts = {events: 0, numbers: {}, latest: {}, latestFinding: undefined};
  for (const entry of entries.filter(({deleted}) => !deleted)) {
    counts.events += 1;
    counts.numbers[entry.type] = (counts.numbers[entry.type] ?? 0) + 1;
    counts.latest[entry.type] = later(counts.latest[entry.type], entry);
    counts.latestFinding = rhythmOf(entry) ? later(counts.latestFinding, entry) : counts.latestFinding;
  }
  return counts;
}

/** The counts of two sets of entries taken together. */
export function addCounts(a, b) {
  const numbers = {...a.numbers};
  const latest = {...a.latest};
  for (const type in b.numbers) {
    numbers[type] = (numbers[type] ?? 0) + b.numbers[type];
    latest[type] = later(latest[type], b.latest[type]);
  }
  return {events: a.events + b.events, numbers, latest, latestFinding: later(a.latestFinding, b.latestFinding)};
}

/** A record's counts without any entries that a merge has put after `now` (ms), which say nothing of the present. */
export function countsUpTo({counts, entries}, now) {
  const limit = toIso(now + timings.aheadMs);
  const isAhead = ({at}) => at > limit;
  return Object.values(counts.latest).some(isAhead) ? countEvents(entries.filter((entry) => !isAhead(entry))) : counts;
}

export const endsOfArrest = ['rosc', 'termination'];
export const signsOfArrest = ['rearrest', 'cpr_start', 'shock'];

const latestOf = ({latest}, types) => types.map((type) => latest[type]).reduce(later);

/** The ROSC or Termination that no Re-arrest, CPR start or Shock has followed, if there is one. */
export function standingEnd(counts) {
  const last = latestOf(counts, [...endsOfArrest, ...signsOfArrest]);
  return endsOfArrest.includes(last?.type) ? last : undefined;
}

/**
 * The entry that last said how the arrest stands, if any has. A shock says so only where nothing else has since ROSC.
 */
export function stateEntry(counts) {
  const last = latestOf(counts, [...endsOfArrest, 'rearrest', 'cpr_start', 'cpr_pause']);
  return standingEnd(counts) ?? (endsOfArrest.includes(last?.type) ? counts.latest.shock : last);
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
