import {timings} from '../../catalog/Limits';
import {reviseEntry} from '../Entries';
import {compareText} from '../Instants';
import {sumOf} from './Lists';
import {idsWithNeighbour, timedByType} from './Neighbours';

// More entries of one type than anyone can log in 3 s. It keeps a machine-made burst from taking quadratic time.
const LARGEST_BURST = 32;

const details = ['energyJ', 'text'];
const detailCount = (entry) => sumOf(details, (field) => Number(entry[field] !== null));
const covers = (a, b) => details.every((field) => b[field] === null || b[field] === a[field]);
const identical = (a, b) => covers(a, b) && covers(b, a);
const agreeing = (a, b) => covers(a, b) || covers(b, a);

// Nothing here depends on the device or on `at`, so every device keeps the same copy, even after a clock move.
const survivorFirst = (a, b) =>
  detailCount(b) - detailCount(a) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

// Joins groups, given in time order, into groups that span at most 3 s and hold one entry a source.
function gather(groups, belongTogether) {
  const gathered = [];
  let firstOpen = 0;
  for (const group of groups) {
    firstOpen = Math.max(firstOpen, gathered.length - LARGEST_BURST);
    while (firstOpen < gathered.length && group.from - gathered[firstOpen].from > timings.duplicateMs) {
      firstOpen += 1;
    }
    const fits = (open) =>
      open.entries.length < LARGEST_BURST &&
      group.to - open.from <= timings.duplicateMs &&
      open.entries.every((a) => group.entries.every((b) => a.source !== b.source)) &&
      belongTogether(open.entries[0], group.entries[0]);
    let index = firstOpen;
    while (index < gathered.length && !fits(gathered[index])) {
      index += 1;
    }
    const open = gathered[index];
    gathered[index] = open
      ? {
          from: open.from,
          to: Math.max(open.to, group.to),
          entries: open.entries.concat(group.entries).sort(survivorFirst),
        }
      : group;
  }
  return gathered;
}

/**
 * Takes a case's entries. Returns its possible duplicates:
 * - `flaggedIds`: the Set of entries with one of the same type, from another source, within 3 s;
 * - `groups`: the entries taken for one event, a pair or one a source, with the one to keep first;
 * - `count` and `countByType`: how many entries are surplus if each group is one event;
 * - `copies`: the surplus entries that say nothing more than the one kept.
 */
export function findDuplicates(entries) {
  const live = entries.filter((entry) => !entry.deleted);
  const lists = live.some((entry) => entry.source !== live[0].source) ? timedByType(live) : [];
  const flaggedIds = idsWithNeighbour(lists);
  const singles = lists.map((list) =>
    list.filter(({entry}) => flaggedIds.has(entry.id)).map(({entry, ms}) => ({from: ms, to: ms, entries: [entry]})),
  );
  // Equal details pair first, so that two phrases logged close together on both devices do not pair crosswise.
  const agreed = singles.map((list) => gather(gather(list, identical), agreeing));
  const groups = agreed
    .flatMap((list) => gather(list, () => true))
    .map((group) => group.entries)
    .filter((group) => group.length > 1);
  const countByType = {};
  for (const group of groups) {
    countByType[group[0].type] = (countByType[group[0].type] ?? 0) + group.length - 1;
  }
  return {
    flaggedIds,
    groups,
    count: sumOf(groups, (group) => group.length - 1),
    countByType,
    copies: agreed.flat().flatMap((group) => group.entries.slice(1)),
  };
}

/** Takes a case's entries and the present in ms. Returns the entries to write: the copies, deleted. */
export const deleteCopies = (entries, now) =>
  findDuplicates(entries).copies.map((copy) => reviseEntry(copy, {deleted: true}, now));
