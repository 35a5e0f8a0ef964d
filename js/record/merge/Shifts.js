// An entry's shift is how far its time stands from its recorder's own clock. This device keeps it, as the local
// `movedMs`, for what it moves or takes in. A file has no place for it, but a tap is created at its own time, so a
// moved one shows its shift as the distance between the two.
import {SECOND, timings} from '../../catalog/Limits';
import {toIso, toMs} from '../Instants';
import {highest, listsBy, middleOf} from './Lists';
import {recorderOf} from './Recorders';
import {isOnlyNudged, nudged} from './Stamps';

const lagOf = (entry) => toMs(entry.at) - toMs(entry.createdAt);
const isAbout = (ms, otherMs) => Math.abs(ms - otherMs) <= timings.duplicateMs;

/** Takes an entry, its shift and another. Returns it at that other shift. */
export const shifted = (entry, fromMs, toShiftMs) =>
  nudged(entry, {at: toIso(toMs(entry.at) + toShiftMs - fromMs), movedMs: toShiftMs});

function commonestMove(shifts) {
  return highest(listsBy(shifts.filter(Boolean), Number), (same) => same.length)?.[0] ?? 0;
}

// A move takes all that its recorder had logged, which tells it from a few times that were corrected alike, and from
// the move of another device of the same name.
function moveShownBy(own) {
  const moved = own.filter((entry) => isOnlyNudged(entry) && Math.abs(lagOf(entry)) > SECOND);
  if (moved.length === 0) {
    return 0;
  }
  const moveMs = middleOf(moved.map(lagOf));
  const alike = moved.filter((entry) => isAbout(lagOf(entry), moveMs));
  const until = highest(alike, ({createdAt}) => createdAt)?.createdAt;
  const leftAny = own.some(({createdAt, editedAt}) => editedAt === null && createdAt <= until);
  return alike.length >= Math.min(2, own.length) && !leftAny ? SECOND * Math.round(moveMs / SECOND) || 0 : 0;
}

/** Takes one recorder's stored entries and the case. Returns the recorder's shift. Release 1.0.0 kept `clockMoves`. */
export function storedShiftOf(own, {clockMoves}) {
  const kept = own.filter(({movedMs}) => movedMs !== undefined);
  return kept.length > 0
    ? commonestMove(kept.map(({movedMs}) => movedMs))
    : (clockMoves?.find(({source}) => source === own[0]?.source && recorderOf(own[0]) === source)?.moveMs ??
        moveShownBy(own));
}

// A time that was typed or corrected was read beside its recorder's other entries, and so shares their shift.
function likelyShift(entry, recorderMs) {
  const lagMs = recorderMs && lagOf(entry);
  return isAbout(lagMs, 0) && Math.abs(lagMs) <= Math.abs(lagMs - recorderMs) ? 0 : recorderMs;
}

/**
 * Takes one recorder's rows (see `matchVersions`) and the stored case. Returns `{shifts, storedMs, fileMs, baseMs}`:
 * the shift of each row's standing version, and the recorder's shift here, in the file and after the merge.
 */
export function readShifts(rows, details) {
  const [stored, incoming] = ['stored', 'incoming'].map((side) => rows.map((row) => row[side]).filter(Boolean));
  const storedMs = storedShiftOf(stored, details);
  const shownMs = moveShownBy(incoming);
  const fileMs = shownMs && storedMs && isAbout(shownMs, storedMs) ? storedMs : shownMs;
  const shifts = rows.map((row) =>
    row.entry.at === row.stored?.at
      ? (row.stored.movedMs ?? likelyShift(row.stored, storedMs))
      : likelyShift(row.entry, fileMs),
  );
  const wasMovedBack = () => rows.some((row) => row.conflict && row.arrives && isOnlyNudged(row.entry));
  return {shifts, storedMs, fileMs, baseMs: commonestMove(shifts) || (wasMovedBack() ? 0 : storedMs)};
}
