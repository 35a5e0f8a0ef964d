import {compareEntries, inTimelineOrder} from '../Entries';
import {compareText, toMs} from '../Instants';
import {findRepeats} from '../Marks';
import {closeEvents, eventsByKind, singlesOf} from './Events';
import {groupBy} from './Lists';
import {toleranceOf} from './matching/Match';
import {SAME_OFFSET_MS} from './matching/Offset';
import {withNeighbour} from './Neighbours';
import {recorderOf} from './Recorders';
import {isDeletedCopy, nudged} from './Stamps';
import {detailCount} from './Versions';

/** The types whose counts a merge must get right. */
export const countedTypes = ['shock', 'adrenaline', 'amiodarone'];

/** Nothing here depends on the device or on `at`, so every device keeps the same entry, even after a clock move. */
export const survivorFirst = (a, b) =>
  detailCount(b) - detailCount(a) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

/** Takes the lists of ids that the user parted. Returns whether two entries may still be one event. */
export function unlessParted(parted) {
  const lists = groupBy(
    parted.flatMap((ids) => ids.map((id) => ({id, ids}))),
    ({id}) => id,
  );
  return (a, b) => !lists.get(a.id)?.some(({ids}) => ids.includes(b.id));
}

const isLive = (entry) => !entry.deleted;
const anyTwo = (entries, test) => entries.some((a, index) => entries.some((b, n) => n > index && test(a, b)));
const differ = (a, b) => Boolean(a && b) && a !== b;
const wordsOf = ({text}) => text?.trim().toLowerCase();
const disagree = (a, b) => differ(a.energyJ, b.energyJ) || differ(wordsOf(a), wordsOf(b));
const haveOneName = (a, b) => recorderOf(a) === recorderOf(b);

/** Takes entries. Returns the ms from the earliest to the latest. */
export function gapOf(entries) {
  const times = entries.map(({at}) => toMs(at));
  return Math.max(...times) - Math.min(...times);
}

const pairOf = (entries, doubt) => ({
  key: entries
    .map(({id}) => id)
    .sort()
    .join(),
  type: entries[0].type,
  entries,
  doubt: anyTwo(entries, disagree) ? 'details' : doubt,
});

// Both taps of a double tap stay, or the one that is left would no longer show as a repeat, and yet count.
function survivorOrderIn(events) {
  const entries = countedTypes.includes(events[0].entries[0].type) ? events.flatMap((event) => event.entries) : [];
  const repeats = findRepeats(inTimelineOrder(entries));
  const doubled = new Set([...repeats.keys(), ...Array.from(repeats.values(), ({id}) => id)]);
  const [isDoubled, doubler] = [({id}) => doubled.has(id), ({id}) => repeats.get(id)?.id ?? id];
  return (a, b) =>
    isDoubled(b) - isDoubled(a) || (isDoubled(a) ? compareText(doubler(a), doubler(b)) : survivorFirst(a, b));
}

// Where shocks come in stacks, a wide pair is as likely to be two shocks of which each recorder missed one.
function comesInStacks(events) {
  const {type} = events[0].entries[0];
  return (
    countedTypes.includes(type) && events.some(({ms}, n) => n > 0 && ms - events[n - 1].ms <= 2 * toleranceOf(type))
  );
}

/**
 * Takes entries, how their recorders stand (see `standingOf`) and the parted lists of ids. Returns
 * - `pairs`: `{key, type, entries, doubt}` for each event that still counts more than once, in time order,
 *   with the entry to keep first. `doubt` is why it is put to the user ('details', 'clocks', 'oneName' or 'crowded'),
 *   or null;
 * - `strays`: entries in no pair that are within 3 s of another recorder's, as a second tap is;
 * - `flaggedIds`: the Set of possible duplicates, which is both of those;
 * - `kinds`: the events of each kind (see Events.js), with the deleted copies.
 */
export function findPairs(entries, {groupOf, isDoubtful}, parted) {
  const mayJoin = unlessParted(parted);
  const pairs = [];
  const [matchedIds, flaggedIds] = [new Set(), new Set()];
  function addPair(live, doubt) {
    pairs.push(pairOf(live, doubt));
    live.forEach(({id}) => flaggedIds.add(id));
  }
  const areOnDoubtfulClocks = (a, b) => isDoubtful(recorderOf(a), recorderOf(b));
  function doubtAbout(live, isStacked) {
    if (anyTwo(live, haveOneName)) {
      return 'oneName';
    }
    return anyTwo(live, areOnDoubtfulClocks) ? 'clocks' : isStacked && gapOf(live) > SAME_OFFSET_MS ? 'crowded' : null;
  }
  // A deleted copy keeps its place, or its survivor would pair again with the next entry of that recorder.
  const singles = singlesOf(entries.filter((entry) => isLive(entry) || isDeletedCopy(entry)));
  const kinds = eventsByKind(singles, groupOf, mayJoin);
  for (const events of kinds) {
    const [isStacked, order] = [comesInStacks(events), survivorOrderIn(events)];
    for (const event of events.filter((one) => one.entries.length > 1)) {
      const live = event.entries.filter(isLive);
      if (live.length > 1) {
        addPair(live.sort(order), doubtAbout(live, isStacked));
      } else if (live.length === 1) {
        matchedIds.add(live[0].id);
      }
    }
  }
  // What is left within 3 s is notes in other words, and second taps beside an entry that has had its copy.
  const close = withNeighbour(singles.filter((single) => isLive(single.entries[0])));
  const left = close.filter((single) => !flaggedIds.has(single.entries[0].id));
  const isUnexplained = (a, b) => mayJoin(a, b) && !(matchedIds.has(a.id) && matchedIds.has(b.id));
  for (const event of closeEvents(left, isUnexplained).filter((one) => one.entries.length > 1)) {
    addPair(event.entries.sort(survivorFirst), 'crowded');
  }
  const partedIds = new Set(parted.flat());
  const strays = left
    .flatMap((single) => single.entries)
    .filter(({id}) => !flaggedIds.has(id) && !matchedIds.has(id) && !partedIds.has(id));
  strays.forEach(({id}) => flaggedIds.add(id));
  return {pairs: pairs.sort((a, b) => compareEntries(a.entries[0], b.entries[0])), flaggedIds, strays, kinds};
}

/** Takes a pair with its `keptId`. Returns the entries to write: the copies deleted, and it completed. */
export function keepOne({entries, keptId}) {
  const kept = entries.find(({id}) => id === keptId);
  const copies = entries.filter((entry) => entry !== kept);
  const completing = (field) => kept[field] ?? copies.find((copy) => copy[field] !== null)?.[field] ?? null;
  const details = {energyJ: completing('energyJ'), text: completing('text')};
  const completed = detailCount(details) > detailCount(kept) ? [nudged(kept, details)] : [];
  return [...completed, ...copies.map((copy) => nudged(copy, {deleted: true}))];
}
