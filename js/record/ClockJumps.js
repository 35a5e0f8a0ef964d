import {isLoggedHere, reviseEntry} from './Entries';
import {toIso, toMs} from './Instants';

// An Active case's `clockJumps` are the changes of this device's clock that it has not followed, each
// `{at (ms, on the case's clock), byMs, noteId, acknowledged?}`.

/** How far the device's clock is ahead of the case's, in ms. */
export const totalJump = (jumps) => (jumps ?? []).reduce((sum, {byMs}) => sum + byMs, 0);

/** The last instant (ms) at which this device is known to have been recording a case, or -Infinity. */
export function lastRecordedAt({details, entries, timer}, deviceName) {
  const own = [
    entries.findLast(isLoggedHere)?.createdAt,
    timer.startedAt,
    details.createdOn === deviceName && details.startedAt,
  ];
  return Math.max(...own.filter(Boolean).map(toMs));
}

/**
 * The edits that put a case on the device's clock, as if it had followed each jump. That is right after sleep, which
 * is no jump at all. `describe(byMs)` words a jump's note anew, and `now` is the device's present.
 */
export function followingDeviceClock({details: {clockJumps}, entries, timer}, describe, now) {
  const jumpBefore = (iso) => totalJump(clockJumps.filter(({at}) => at <= toMs(iso)));
  const moved = (iso) => toIso(toMs(iso) + jumpBefore(iso));

  function follow(entry) {
    const noted = clockJumps.find(({noteId}) => noteId === entry.id);
    if (noted) {
      return reviseEntry(entry, {at: moved(entry.at), text: describe(noted.byMs)}, now);
    }
    const byMs = isLoggedHere(entry) && !entry.addedLater ? jumpBefore(entry.createdAt) : 0;
    return byMs === 0 ? [] : reviseEntry(entry, {at: toIso(toMs(entry.at) + byMs)}, now);
  }

  return {
    details: {clockJumps: null},
    entries: entries.flatMap(follow),
    timer: {...timer, startedAt: timer.startedAt && moved(timer.startedAt)},
  };
}
