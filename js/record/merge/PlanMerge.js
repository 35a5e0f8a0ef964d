import {compareEntries, stampOf} from '../Entries';
import {toMs} from '../Instants';
import {detailsAfter, listDetailConflicts, movedCase} from './CaseDetails';
import {assess, broughtTogether, cautionAbout} from './Caution';
import {standingOf} from './Clocks';
import {listConflicts} from './Conflicts';
import {highest, middleOf} from './Lists';
import {movedRows, planMoves} from './Moves';
import {isDeletedCopy, nudged} from './Stamps';
import {findLastOfPairs} from './Survivors';

function withMoves(rows, clocks) {
  const moved = new Map();
  for (const clock of clocks) {
    movedRows(clock).forEach((row, index) => row !== clock.rows[index] && moved.set(clock.rows[index], row));
  }
  return rows.map((row) => moved.get(row) ?? row);
}

// How far the entries of the device that began the case end up from where one side, 'stored' or 'incoming', had them.
function caseMoveOf(clocks, rows, side) {
  const owner = clocks.find(({ownsCase}) => ownsCase);
  if (!owner || (owner.shiftMs ?? owner.baseMs) === (side === 'stored' ? owner.storedMs : owner.fileMs)) {
    return 0;
  }
  const ids = new Set(owner.rows.map(({entry}) => entry.id));
  const gaps = rows.filter((row) => ids.has(row[side]?.id)).map((row) => toMs(row.entry.at) - toMs(row[side].at));
  return middleOf(gaps.filter(Boolean)) ?? 0;
}

/** A version that stands against the stamps must outrank both, or the next merge reverses it. */
const outranking = ({entry, stored, incoming}, changes) =>
  nudged({...entry, editedAt: stampOf(highest([entry, stored, incoming].filter(Boolean), stampOf))}, changes);

function standingEntry(row, lastRows) {
  if (lastRows.has(row) && row.entry.deleted && !row.conflict?.isChoice) {
    return outranking(row, {deleted: false});
  }
  return row.conflict?.againstStamps ? outranking(row) : row.entry;
}

// A device that deleted its other copies and left this pair may know that both happened.
function withDoubtsFrom(file, pairs) {
  const liveThere = new Set(
    file?.entries.some(isDeletedCopy) ? file.entries.filter(({deleted}) => !deleted).map(({id}) => id) : [],
  );
  return pairs.map((pair) =>
    !pair.doubt && pair.entries.every(({id}) => liveThere.has(id)) ? {...pair, doubt: 'leftOpen'} : pair,
  );
}

// `keptId` is null for a pair that stays as it is.
function decidePair(pair, choice) {
  const isParted = choice === 'both';
  const chosen = pair.entries.find(({id}) => id === choice) ?? (pair.doubt ? null : pair.entries[0]);
  return {...pair, isParted, keptId: isParted ? null : (chosen?.id ?? null)};
}

/**
 * Plans a merge and changes nothing. Takes the result of `compareRecords` and the user's decisions:
 * `{moves, pairs, details, mayReopen}`. `moves` is as `planMoves` takes it, `pairs` has 'both' or the id to keep by
 * each pair's key, and `details` the side by field. Returns
 * - `added` and `skipped`, in timeline order, `conflicts` (see `listConflicts`) and `detailConflicts`;
 * - `clocks` (see `planMoves`), `standing` (see `standingOf`) and `unanswered`, while the file `hasNews` and an
 *   offered move has no answer;
 * - `pairs` (see `findPairs`), each with `isParted` and `keptId`, `flaggedIds` and `unaccounted` (see `assess`);
 * - the case's `details`, and its `entries` with both of each pair;
 * - `copyIds`, of the entries that go if one of each pair is kept, and the `caution` (see `assess`) that is then left.
 */
export function planMerge(comparison, decisions = {}) {
  const {record, file, isOtherCase, findings, memory: known} = comparison;
  const {clocks, links} = planMoves(comparison.clocks, known.links, findings, decisions.moves ?? new Map());
  const rows = withMoves(comparison.rows, clocks);
  const caseMoveMs = caseMoveOf(clocks, rows, 'stored');
  const ours = {...record, details: movedCase(record.details, caseMoveMs)};
  const theirs = file && !isOtherCase && {...file, case: movedCase(file.case, caseMoveOf(clocks, rows, 'incoming'))};
  const detailConflicts = theirs ? listDetailConflicts(ours, theirs, known.outdated, decisions) : [];
  const details = detailsAfter(ours.details, detailConflicts);

  const standing = standingOf(broughtTogether(rows.map(({entry}) => entry)), details, {...known, links});
  const lastOfPairs = findLastOfPairs(rows, standing.groupOf, known.parted);
  const lastRows = new Set(lastOfPairs.map(({last}) => last));
  const entries = rows.map((row) => standingEntry(row, lastRows));
  const changesTheCounted = rows.some(
    ({stored}, index) => stored && (stored.at !== entries[index].at || stored.deleted > entries[index].deleted),
  );
  const confirmedCount = changesTheCounted ? 0 : known.confirmedCount;
  const found = assess(entries, details, {...known, links, confirmedCount}, standing);

  const pairs = withDoubtsFrom(file, found.pairs).map((pair) => decidePair(pair, decisions.pairs?.[pair.key]));
  const copyIds = new Set();
  pairs.forEach(({keptId, entries: some}) => some.forEach(({id}) => keptId && id !== keptId && copyIds.add(id)));
  const turnedDown = detailConflicts.filter(({chosen, isOutdated}) => chosen === 'stored' && !isOutdated);
  const memory = {
    ...known,
    links,
    confirmedCount,
    parted: [...known.parted, ...pairs.filter(({isParted}) => isParted).map((pair) => pair.entries.map(({id}) => id))],
    outdated: [...known.outdated, ...turnedDown.map(({field, incoming}) => ({field, value: incoming}))],
  };
  // Deleting copies leaves every event as it was matched. Parting a pair can leave its entries unaccounted for.
  const {unaccounted} = pairs.some(({isParted}) => isParted) ? assess(entries, details, memory, standing) : found;
  const caution = cautionAbout(entries, confirmedCount, {
    unaccounted: unaccounted.filter(({id}) => !copyIds.has(id)),
    pairs: pairs.filter(({keptId, isParted}) => !keptId && !isParted),
    strays: found.strays.filter(({type}) => type !== 'note'),
  });
  const hasNews = rows.some(({arrives}) => arrives);
  const conflicts = listConflicts(rows, lastOfPairs);
  const conflictIds = new Set(conflicts.map(({id}) => id));
  const isSkipped = ({id}, index) => rows[index].stored && rows[index].incoming && !conflictIds.has(id);
  return {
    comparison,
    added: entries.slice(record.entries.length).sort(compareEntries),
    skipped: entries.filter(isSkipped).sort(compareEntries),
    conflicts,
    detailConflicts,
    clocks,
    standing,
    caseMoveMs,
    hasNews,
    unanswered: hasNews && clocks.some(({offer, answer}) => offer && answer === undefined),
    pairs,
    flaggedIds: found.flaggedIds,
    unaccounted: found.unaccounted,
    details,
    memory,
    entries,
    copyIds,
    caution,
  };
}
