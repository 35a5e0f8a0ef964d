import {limits} from '../../catalog/Limits';
import {createEntry, reviseEntry} from '../Entries';
import {differencesBetween} from '../EntryFields';
import {changeBetween} from '../History';
import {overlaid} from './Lists';
import {memoryOf} from './Memory';
import {keepOne} from './Pairs';
import {THIS_DEVICE} from './Recorders';
import {shifted} from './Shifts';

function movesOf({clocks}) {
  const moves = clocks.map(({name, rows, shifts, shiftMs, baseMs, offer}) => ({
    name,
    isWhole: shiftMs !== baseMs,
    moveMs: shiftMs === baseMs ? offer?.moveMs : shiftMs - baseMs,
    count: shiftMs === null ? 0 : rows.filter(({entry}, index) => !entry.deleted && shifts[index] !== shiftMs).length,
  }));
  return moves.filter(({count, moveMs}) => count > 0 && moveMs);
}

function noteOn(move, {clocks, details}, {now, newId, deviceName, describeMove}) {
  const text = Array.from(describeMove(move)).slice(0, limits.noteLength).join('');
  const fields = {id: newId(), caseId: details.id, type: 'note', at: now, now, source: deviceName, text};
  const note = {...createEntry(fields), recorder: THIS_DEVICE};
  // If this device's own clock is the one corrected, so is the note, or it would later be offered for moving.
  const own = clocks.find(({id}) => id === THIS_DEVICE);
  const shiftMs = own?.shiftMs ?? own?.baseMs;
  return shiftMs ? shifted(note, 0, shiftMs) : note;
}

// What the user is told: everything that they could see change, and no entry that is hidden before and after.
function summaryOf(plan, entries, {keepsOne, moves, changedDetails}) {
  const {rows} = plan.comparison;
  const arrived = rows.filter(({stored}, index) => !stored && !plan.entries[index].deleted);
  const wasChanged = ({stored, arrives}, index) =>
    stored &&
    (arrives ? !(stored.deleted && plan.entries[index].deleted) : stored.deleted !== plan.entries[index].deleted);
  const fields = plan.detailConflicts.filter(({chosen}) => chosen === 'incoming').map(({field}) => field);
  return {
    addedCount: arrived.length,
    changedCount: rows.filter(wasChanged).length,
    moves,
    copyCount: keepsOne ? plan.copyIds.size : 0,
    partedCount: plan.pairs.filter(({isParted}) => isParted).length,
    fields,
    caseMoveMs: plan.caseMoveMs,
    changesAnything:
      entries.some(({stored, entry}) => !stored || differencesBetween(stored, entry).length > 0) ||
      Boolean(changedDetails),
  };
}

/**
 * Takes a plan and `{keepsOne, confirms, now, newId, deviceName, describeMove}`: whether one of each pair is kept and
 * the counts confirmed, and `describeMove({name, moveMs, count})` to word the note that records a move.
 * Returns the edit to store (see storage/Changes.js), whose `result` says what changed.
 * An offered move that has no answer is not made.
 */
export function settleMerge(plan, context) {
  const {record, file, rows} = plan.comparison;
  const {keepsOne, confirms, now} = context;
  // Going against the pre-selection is a user's change, and is stamped as one.
  const overridden = new Set(
    plan.conflicts.filter(({chosen, preselected}) => chosen !== preselected).map(({id}) => id),
  );
  const copies = keepsOne ? plan.pairs.filter(({keptId}) => keptId).flatMap(keepOne) : [];
  const written = overlaid(plan.entries, copies)
    .map((entry, index) => ({
      stored: rows[index].stored,
      entry: overridden.has(entry.id) ? reviseEntry(entry, {}, now) : entry,
    }))
    .filter(({stored, entry}) => entry !== stored);
  const moves = movesOf(plan);
  const notes = moves.filter(({isWhole}) => isWhole).map((move) => noteOn(move, plan, context));
  const changedDetails = changeBetween(record.details, plan.details)?.after;
  const result = summaryOf(plan, written, {keepsOne, moves, changedDetails});
  const memory = confirms ? {...plan.memory, confirmedCount: rows.length} : plan.memory;
  const remembersMore = JSON.stringify(memory) !== JSON.stringify(memoryOf(record.details));
  const tookDetails = result.fields.length > 0 && file.case.updatedAt > (record.details.detailsAsOf ?? '');
  const cause = file ? 'merge' : moves.length > 0 ? 'move' : 'copy deletion';
  return {
    entries: [...written.map(({entry}) => entry), ...notes],
    details: {
      ...changedDetails,
      ...(remembersMore && {merging: memory}),
      ...(tookDetails && {detailsAsOf: file.case.updatedAt}),
    },
    ...(result.changesAnything && {cause, note: {memoryBefore: record.details.merging}}),
    result,
  };
}
