import * as v from 'valibot';
import {SECOND, timings} from '../../catalog/Limits';
import {stampOf} from '../Entries';
import {toIso, toMs} from '../Instants';
import {FEWEST_PAIRS} from './ClockSearch';
import {groupBy, highest} from './Lists';

/**
 * What a stored case remembers of each source whose times were moved:
 * - `moveMs`: what takes that source's clock to this record's;
 * - `lastMs` and `noteId`: the last move made on this device and its note, or null if it was made on another;
 * - `seenUpTo`: the latest `createdAt` among the entries that the user has decided on.
 */
export const clockMovesSchema = v.array(
  v.object({
    source: v.string(),
    moveMs: v.number(),
    lastMs: v.nullable(v.number()),
    noteId: v.nullable(v.string()),
    seenUpTo: v.string(),
  }),
);

/** Takes an entry and ms. Returns it moved, stamped only 1 ms later so that a real change elsewhere still wins. */
export const moveEntry = (entry, moveMs) => ({
  ...entry,
  at: toIso(toMs(entry.at) + moveMs),
  editedAt: toIso(toMs(stampOf(entry)) + 1),
});

/** Takes entries. Returns the latest `createdAt` among them. */
export const latestCreation = (entries) => highest(entries, (entry) => entry.createdAt)?.createdAt ?? '';

const isAbout = (ms, targetMs) => Math.abs(ms - targetMs) <= timings.duplicateMs;
const gapMs = (from, to) => toMs(to.at) - toMs(from.at);
const lagMs = (entry) => toMs(entry.at) - toMs(entry.createdAt);
const hasOnlyBeenMoved = (entry) => entry.editedAt !== null && toMs(entry.editedAt) - toMs(entry.createdAt) === 1;
const isAsTapped = (entry) => entry.editedAt === null || (!hasOnlyBeenMoved(entry) && isAbout(lagMs(entry), 0));

// How far from its own clock the file has taken this entry, or null if the row shows no move.
function moveShownBy({entry, stored, arrives, overridden}, memory) {
  if (!arrives || overridden) {
    return null;
  }
  if (!stored) {
    const moved = hasOnlyBeenMoved(entry) && !isAbout(lagMs(entry), 0);
    return moved ? Math.round(lagMs(entry) / SECOND) * SECOND : null;
  }
  // Back at its tap time, an entry was either changed where the move is unknown or, stamped as a move is, moved back.
  const stampedAsMove = toMs(stampOf(entry)) - toMs(stampOf(stored)) === 1;
  if (entry.at === stored.at || (isAsTapped(entry) && !isAsTapped(stored) && !stampedAsMove)) {
    return null;
  }
  return gapMs(stored, entry) + (isAsTapped(stored) ? 0 : (memory?.moveMs ?? 0));
}

// Several entries that the file has moved by one amount show a move made on another device.
function moveInFile(rows, memory) {
  const byMove = groupBy(rows, (row) => moveShownBy(row, memory));
  byMove.delete(null);
  const [moveMs, moved] = highest(Array.from(byMove), ([, some]) => some.length) ?? [0, []];
  return moved.length >= FEWEST_PAIRS ? {moveMs, rows: moved} : null;
}

function awaitsMove({entry, stored, incoming, conflict, arrives, overridden}, memory, file) {
  if (overridden) {
    return false;
  }
  const beatsMovedVersion = conflict !== null && gapMs(entry, arrives ? stored : incoming) === memory.moveMs;
  if (!arrives) {
    return (beatsMovedVersion && file.showsMove) || (entry.createdAt > memory.seenUpTo && isAsTapped(entry));
  }
  // A time typed on a device that had not yet seen the move was read from that device's own clock.
  const looksMoved = entry.at === stored?.at || hasOnlyBeenMoved(entry) || isAbout(lagMs(entry), memory.moveMs);
  return beatsMovedVersion || isAsTapped(entry) || !(looksMoved || file.showsMove || file.holdsNote);
}

/**
 * Takes one source's rows, the case's clock moves and the Set of the file's ids. Returns `{memory, offer}`: what is
 * known of that source's clock once the file is read, and the `{moveMs, rows, movesBack}` to offer; each may be null.
 */
export function recallMove(source, rows, clockMoves, fileIds) {
  const remembered = clockMoves.find((move) => move.source === source) ?? null;
  const shown = moveInFile(rows, remembered);
  const seenUpTo = remembered?.seenUpTo ?? latestCreation(rows.flatMap((row) => row.incoming ?? []));
  const memory = shown
    ? {source, lastMs: null, noteId: null, seenUpTo, ...remembered, moveMs: shown.moveMs}
    : remembered;
  if (!memory?.moveMs) {
    return {memory, offer: null};
  }
  // Two devices that each moved the other's entries would swap clocks, and be as far apart as before.
  const isMirror = (move) =>
    move.source !== source && move.noteId !== null && !fileIds.has(move.noteId) && isAbout(move.moveMs, -shown.moveMs);
  if (shown?.rows.some((row) => row.stored) && clockMoves.some(isMirror)) {
    return {memory, offer: {moveMs: -shown.moveMs, rows: shown.rows, movesBack: true}};
  }
  const file = {showsMove: shown !== null, holdsNote: memory.noteId === null || fileIds.has(memory.noteId)};
  const waiting = rows.filter((row) => awaitsMove(row, memory, file));
  const matters = waiting.some((row) => !row.entry.deleted || (row.arrives && remembered));
  return {memory, offer: matters ? {moveMs: memory.moveMs, rows: waiting, movesBack: false} : null};
}
