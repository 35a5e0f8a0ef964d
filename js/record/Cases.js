import {limits} from '../catalog/Limits';
import {inTimelineOrder} from './Entries';
import {toIso, toMs} from './Instants';
import {SCHEMA_VERSION} from './Schema';

/** Builds an Active Case. `startedAt` and `now` are in ms. */
export function createCase({id, label = null, training = false, startedAt, now, deviceName}) {
  return {
    id,
    label,
    training,
    startedAt: toIso(startedAt),
    endedAt: null,
    status: 'active',
    createdOn: deviceName,
    updatedAt: toIso(now),
    schemaVersion: SCHEMA_VERSION,
  };
}

/** The changes that close a case at an instant (ISO), or at its start if that is later. */
const closingAt = (details, end) => ({
  status: 'closed',
  endedAt: end > details.startedAt ? end : details.startedAt,
  reopened: null,
});

/** The changes that close a case whose end nobody recorded: it ends at its last entry. */
export const closingAtLastEntry = (details, entries) =>
  closingAt(details, inTimelineOrder(entries).at(-1)?.at ?? details.startedAt);

/** Only one case is Active. Another that says so was unreadable when that one began, and ends at its last change. */
export const withOneActive = (details, activeId) =>
  details.status === 'active' && details.id !== activeId
    ? {...details, ...closingAt(details, details.updatedAt)}
    : details;

/** The changes that End case makes. A case that was reopened only for a look gets its earlier end back. */
export function ending(details, entries, now) {
  const {reopened} = details;
  const extendsCase = (entry) =>
    entry.here && !entry.deleted && entry.createdAt >= reopened.at && entry.at > reopened.endedAt;
  return closingAt(details, reopened?.endedAt && !entries.some(extendsCase) ? reopened.endedAt : toIso(now));
}

/** The changes that Reopen case makes. */
export const reopening = (details, now) => ({
  status: 'active',
  endedAt: null,
  reopened: {at: toIso(now), endedAt: details.endedAt},
});

/** The instant (ms) at which a case ends, which is the present while it is Active. Never before its start. */
export function endOf(details, now) {
  const end = details.status === 'active' ? now : toMs(details.endedAt ?? details.updatedAt);
  return Math.max(end, toMs(details.startedAt));
}

/** The length of a case in ms. */
export const durationOf = (details, now) => endOf(details, now) - toMs(details.startedAt);

/** How many events fall after a Closed case's end. Notes do not count, since one is often made afterwards. */
export const countAfterEnd = ({status, endedAt}, entries) =>
  status === 'closed' ? entries.filter(({at, type, deleted}) => at > endedAt && type !== 'note' && !deleted).length : 0;

/** The first and last time (ISO) that an entry of a case may be given. */
export const entryTimeLimits = (details, now) => ({
  first: toIso(toMs(details.startedAt) - limits.entryBeforeStartMs),
  last: toIso(now),
});

/** Takes a time (ISO) and `entryTimeLimits`. Returns the name of the rule that it breaks, or null. */
export function entryTimeProblem(at, {first, last}) {
  if (at > last) {
    return 'future';
  }
  return at < first ? 'longBeforeStart' : null;
}

// Each of these takes instants in ms and returns the name of the rule that they break, or null.

export function newStartProblem(startedAt, now) {
  if (startedAt > now) {
    return 'future';
  }
  return startedAt < now - limits.startBackMs ? 'startTooEarly' : null;
}

export function correctedStartProblem(startedAt, endedAt, now) {
  if (startedAt > now) {
    return 'future';
  }
  return endedAt !== null && startedAt > endedAt ? 'startAfterEnd' : null;
}

export function correctedEndProblem(startedAt, endedAt, now) {
  if (endedAt > now) {
    return 'future';
  }
  return endedAt < startedAt ? 'endBeforeStart' : null;
}
