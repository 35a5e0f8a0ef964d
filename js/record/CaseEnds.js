import {HOUR, MINUTE} from '../catalog/Limits';
import {spanBetween, wholeSecondOf} from '../time/Seconds';
import {isLoggedHere} from './Entries';
import {toMs} from './Instants';
import {areClose} from './measures/Moments';

// Where a case starts and ends, against its entries. Instants are in ms.

const FORGOTTEN_MS = 30 * MINUTE;
const IMPLAUSIBLE_LENGTH_MS = 6 * HOUR;

/** Whether an entry is part of the resuscitation. A note is often made afterwards, and a timer can outrun it. */
const isEvent = ({type, deleted}) => !deleted && type !== 'note' && type !== 'timer_end';

const timesOf = (entries) => entries.map(({at}) => toMs(at)).sort((a, b) => a - b);

/** A case's start and the times of its events, which is what a typed time is expected to lie near. */
export const eventTimesOf = ({details, entries}) => [toMs(details.startedAt), ...timesOf(entries.filter(isEvent))];

/**
 * When the recording of some entries stopped, or undefined with none: at the last event, or at the notes that followed
 * on from it. A note made long afterwards, such as a merge's, does not prolong it.
 */
export function lastEntryTime(entries) {
  const times = timesOf(entries.filter(({deleted}) => !deleted));
  const lastEvent = timesOf(entries.filter(isEvent)).at(-1) ?? times[0];
  return times.reduce((last, at) => (at > last && at - last <= FORGOTTEN_MS ? at : last), lastEvent);
}

/**
 * Takes an Active record. Returns the ends to offer for it, the likeliest first, each `{at, reason}`: 'earlier' for a
 * case that was reopened only to be looked at or annotated, 'lastEntry' for one that was left running, and 'now'.
 */
export function endsFor({details: {startedAt, reopened}, entries}, now) {
  const isSinceReopening = (entry) => Boolean(reopened) && entry.createdAt >= reopened.at;
  const extendsCase = (entry) => isLoggedHere(entry) && isSinceReopening(entry) && entry.at > reopened.endedAt;
  const telling = entries.filter((entry) => (isSinceReopening(entry) ? isEvent(entry) : !entry.deleted));
  const end = (reason, at) => ({reason, at: Math.max(at, toMs(startedAt))});
  if (reopened?.endedAt && !telling.some(extendsCase)) {
    return [end('earlier', toMs(reopened.endedAt))];
  }
  const last = lastEntryTime(telling);
  return now - last > FORGOTTEN_MS ? [end('lastEntry', last), end('now', now)] : [end('now', now)];
}

/** The first event, if it came before the case's start by more than a tap can be out. */
export function eventBeforeStart({startedAt}, ordered) {
  const first = ordered.find(isEvent);
  return first && !areClose(wholeSecondOf(first.at), wholeSecondOf(startedAt)) ? first : undefined;
}

/** How many events fall after a Closed case's end. */
export function countAfterEnd({status, endedAt}, entries) {
  const isAfter = ({at}) => at > endedAt && spanBetween(endedAt, at) > 0;
  return status === 'closed' ? entries.filter((entry) => isEvent(entry) && isAfter(entry)).length : 0;
}

/**
 * What is surprising about correcting a case's `{start, end}` from `before` to `after`. Returns `[{doubt, ms}]`, where
 * `ms` is the span in question.
 */
export function doubtsAboutSpan(entries, before, after) {
  const [first] = timesOf(entries.filter(({deleted}) => !deleted));
  const last = timesOf(entries.filter(isEvent)).at(-1);
  const length = spanBetween(after.start, after.end);
  const grows = length > spanBetween(before.start, before.end);
  return [
    after.start !== before.start && {doubt: 'startAfterFirst', ms: spanBetween(first, after.start)},
    after.end !== before.end && {doubt: 'endBeforeLast', ms: spanBetween(after.end, last)},
    grows && length > IMPLAUSIBLE_LENGTH_MS && {doubt: 'veryLong', ms: length},
  ].filter(({ms}) => ms > 0);
}

/** What is surprising about giving an entry of a case a time, as `doubtsAboutSpan` returns it. */
export function doubtsAboutEntryTime({status, endedAt}, at) {
  const ms = status === 'closed' && endedAt ? spanBetween(endedAt, at) : 0;
  return ms > HOUR ? [{doubt: 'longAfterEnd', ms}] : [];
}
