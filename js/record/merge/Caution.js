import {MINUTE, timings} from '../../catalog/Limits';
import {isLoggedHere} from '../Entries';
import {toIso, toMs} from '../Instants';
import {standingOf} from './Clocks';
import {areOfSeveralDevices} from './Events';
import {highest} from './Lists';
import {memoryOf} from './Memory';
import {countedTypes, findPairs} from './Pairs';
import {isFromElsewhere, recorderOf} from './Recorders';

/** The entries up to the last that came from elsewhere. What was logged here since is news to every other recorder. */
export const broughtTogether = (entries) => entries.slice(0, entries.findLastIndex(isFromElsewhere) + 1);

// Takes the events of one kind. If recorders on unsettled clocks each logged one that the others lack, those may be
// one.
function unaccountedIn(events, groupOf) {
  const groupsIn = (entries) => new Set(entries.map((entry) => groupOf(recorderOf(entry)))).size;
  const entriesOf = (some) => some.flatMap(({entries}) => entries);
  const standing = events.filter(({entries}) => entries.some(({deleted}) => !deleted));
  const everyEntry = entriesOf(standing);
  const groupCount = groupsIn(everyEntry);
  const isPartlyLogged = ({entries}) => entries.length < groupCount || groupsIn(entries) < groupCount;
  const isInDoubt = groupCount > 1 && groupsIn(entriesOf(standing.filter(isPartlyLogged))) > 1;
  return isInDoubt ? everyEntry.filter(({deleted}) => !deleted) : [];
}

// Two notes in different words are flagged, but neither repeats the other.
const isOpen = ({type, doubt}) => type !== 'note' || doubt !== 'details';

// A case is reopened on the device's clock, which a merge may have moved this device's earlier entries away from.
function isOnTwoClocks(entries) {
  const taps = entries.filter((entry) => isLoggedHere(entry) && !entry.addedLater && entry.type !== 'note');
  return Math.abs(taps[0]?.movedMs) > timings.duplicateMs && taps.some(({movedMs, deleted}) => !movedMs && !deleted);
}

/**
 * Takes entries in the order of storing, how many the user confirmed, and what is in doubt. Returns null if their
 * counts can be taken as they stand, or else `{reason, types}`: why not ('clocks', 'pairs' or 'reopened'), and the
 * event types whose counts are in doubt.
 */
export function cautionAbout(entries, confirmedCount, {unaccounted, pairs, strays = []}) {
  const inQuestion = [...unaccounted, ...strays, ...pairs.filter(isOpen).flatMap((pair) => pair.entries)];
  const confirmed = new Set(entries.slice(0, confirmedCount));
  if (inQuestion.every((entry) => confirmed.has(entry))) {
    return isOnTwoClocks(entries) ? {reason: 'reopened', types: []} : null;
  }
  return {reason: unaccounted.length > 0 ? 'clocks' : 'pairs', types: [...new Set(inQuestion.map(({type}) => type))]};
}

const isSame = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

// Returns `recall(inputs, work)`, which does the work only if the inputs differ from the last call's.
function lastResult() {
  let last;
  return (inputs, work) => {
    last = last && isSame(inputs, last.inputs) ? last : {inputs, result: work()};
    return last.result;
  };
}

const [lastPairing, lastOfRecord] = [lastResult(), lastResult()];

// Leaves out what was logged here too late to pair with anything, so that a tap does not change the question.
function withinReach(entries) {
  const together = broughtTogether(entries);
  if (together.length === entries.length) {
    return entries;
  }
  const lastAt = highest(together.filter(isFromElsewhere), ({at}) => at)?.at;
  const reach = lastAt && toIso(toMs(lastAt) + MINUTE);
  return together.concat(entries.slice(together.length).filter(({at}) => at <= reach));
}

/**
 * Takes entries in the order of storing, their case, its memory and, if it is known, how their recorders stand. Returns
 * the results of `findPairs`, with `unaccounted`, the shocks and doses that unsettled clocks leave in doubt, and the
 * `caution`. A record that was stored as it was planned is not paired again.
 */
export function assess(entries, details, memory, knownStanding) {
  const {origins, links, parted, confirmedCount} = memory;
  const known = JSON.stringify([details.startedAt, details.endedAt, origins, links, parted]);
  const reached = withinReach(entries);
  const {unaccounted, ...found} = lastPairing([known].concat(reached), () => {
    const standing = knownStanding ?? standingOf(broughtTogether(reached), details, memory);
    const {kinds, ...paired} = findPairs(reached, standing, parted);
    const counted = kinds.filter(([event]) => countedTypes.includes(event.entries[0].type));
    return {...paired, unaccounted: counted.flatMap((events) => unaccountedIn(events, standing.groupOf))};
  });
  return {...found, unaccounted, caution: cautionAbout(entries, confirmedCount, {unaccounted, pairs: found.pairs})};
}

const nothingInDoubt = {pairs: [], flaggedIds: new Set(), unaccounted: [], caution: null};

/** Takes a stored record. Returns what `assess` makes of it. Asking again costs next to nothing. */
export const assessRecord = ({details, entries}) =>
  lastOfRecord([entries, details.merging, details.startedAt, details.endedAt], () =>
    entries.some(isFromElsewhere) && areOfSeveralDevices(entries)
      ? assess(entries, details, memoryOf(details))
      : nothingInDoubt,
  );

/** Takes pairs. Returns how many entries are surplus if each is one event. */
export const surplusOf = (pairs) => pairs.reduce((count, {entries}) => count + entries.length - 1, 0);
