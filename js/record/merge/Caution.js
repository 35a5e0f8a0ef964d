import {MINUTE} from '../../catalog/Limits';
import {isLoggedHere} from '../Entries';
import {toIso, toMs} from '../Instants';
import {standingOf} from './Clocks';
import {highest} from './Lists';
import {memoryOf} from './Memory';
import {countedTypes, findPairs} from './Pairs';
import {hasSeveralRecorders, recorderOf} from './Recorders';

/** The entries up to the last that came from elsewhere. What was logged here since is news to every other recorder. */
export const broughtTogether = (entries) =>
  entries.slice(0, entries.findLastIndex((entry) => !isLoggedHere(entry)) + 1);

// Takes the events of one kind. If recorders on unsettled clocks each logged one that the others lack, those may be one.
function unaccountedIn(events, groupOf, loggedSince) {
  const groupsIn = (entries) => new Set(entries.map((entry) => groupOf(recorderOf(entry)))).size;
  const standing = events.filter(({entries}) => entries.some((entry) => !entry.deleted && !loggedSince.has(entry)));
  const everyEntry = standing.flatMap(({entries}) => entries);
  const groupCount = groupsIn(everyEntry);
  const partlyLogged = standing.filter(({entries}) => groupsIn(entries) < groupCount);
  return groupsIn(partlyLogged.flatMap(({entries}) => entries)) > 1 ? everyEntry.filter(({deleted}) => !deleted) : [];
}

// Two notes in different words are flagged, but neither repeats the other.
const isOpen = ({type, doubt}) => type !== 'note' || doubt !== 'details';

/** Takes entries in the order of storing, how many the user confirmed, and what is in doubt. Returns their caution. */
export function cautionAbout(entries, confirmedCount, {unaccounted, pairs, strays = []}) {
  const inQuestion = [...unaccounted, ...strays, ...pairs.filter(isOpen).flatMap((pair) => pair.entries)];
  const confirmed = new Set(entries.slice(0, confirmedCount));
  const types = [...new Set(inQuestion.map(({type}) => type))];
  const isConfirmed = inQuestion.every((entry) => confirmed.has(entry));
  return isConfirmed ? null : {reason: unaccounted.length > 0 ? 'clocks' : 'pairs', types};
}

/**
 * Takes entries in the order of storing, how their recorders stand and the case's memory. Returns the results of
 * `findPairs`, with `unaccounted`, the shocks and doses that unsettled clocks leave in doubt, and the `caution`.
 */
export function assess(entries, standing, {parted, confirmedCount}) {
  const found = findPairs(entries, standing, parted);
  const loggedSince = new Set(entries.slice(broughtTogether(entries).length));
  const unaccounted = found.kinds
    .filter(([event]) => countedTypes.includes(event.entries[0].type))
    .flatMap((events) => unaccountedIn(events, standing.groupOf, loggedSince));
  return {...found, unaccounted, caution: cautionAbout(entries, confirmedCount, {unaccounted, pairs: found.pairs})};
}

const nothingInDoubt = {pairs: [], flaggedIds: new Set(), unaccounted: [], caution: null};

// Leaves out what was logged here too late to pair with anything, so that a tap does not change the question.
function withinReach(entries) {
  const together = broughtTogether(entries);
  const lastAt = highest(together, (entry) => (isLoggedHere(entry) ? '' : entry.at))?.at;
  const reach = lastAt && toIso(toMs(lastAt) + MINUTE);
  return together.concat(entries.slice(together.length).filter(({at}) => at <= reach));
}

const isSame = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);
let last = {inputs: []};

/** Takes a stored record. Returns what `assess` makes of it. Asking again costs next to nothing. */
export function assessRecord({details, entries}) {
  const question = [entries, details.merging, details.startedAt, details.endedAt];
  if (!isSame(question, last.question ?? [])) {
    const considered = hasSeveralRecorders(entries) ? withinReach(entries) : [];
    const inputs = question.slice(1).concat(considered);
    const work = () => {
      const memory = memoryOf(details);
      return assess(considered, standingOf(broughtTogether(entries), details, memory), memory);
    };
    const result = isSame(inputs, last.inputs) ? last.result : considered.length > 0 ? work() : nothingInDoubt;
    last = {question, inputs, result};
  }
  return last.result;
}

/**
 * Takes a stored record. Returns null if its counts can be taken as they stand, or else `{reason, types}`: why not
 * ('clocks' or 'pairs'), and the event types whose counts are in doubt.
 */
export const cautionOf = (record) => assessRecord(record).caution;

/** Takes pairs. Returns how many entries are surplus if each is one event. */
export const surplusOf = (pairs) => pairs.reduce((count, {entries}) => count + entries.length - 1, 0);
