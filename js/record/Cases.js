import {limits} from '../catalog/Limits';
import {spanBetween, wholeSecondOf} from '../time/Seconds';
import {brokenLimit} from '../time/Limiting';
import {SCHEMA_VERSION} from './CaseFields';
import {lastEntryTime} from './CaseEnds';
import {toIso, toMs} from './Instants';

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
export const closingAt = (details, end) => ({
  status: 'closed',
  endedAt: end > details.startedAt ? end : details.startedAt,
  reopened: null,
});

/** The changes that close a case whose end nobody recorded: it ends at its last entry. */
export const closingAtLastEntry = (details, entries) =>
  closingAt(details, toIso(lastEntryTime(entries) ?? toMs(details.startedAt)));

/** Only one case is Active. Another that says so was unreadable when that one began, and ends at its last change. */
export const withOneActive = (details, activeId) =>
  details.status === 'active' && details.id !== activeId
    ? {...details, ...closingAt(details, details.updatedAt)}
    : details;

/**
 * The present (ms) for a case. One that kept its clock when the device's was set back can end ahead of the device's.
 */
export const presentFor = ({clockJumps, endedAt}, now) => (clockJumps && endedAt ? Math.max(now, toMs(endedAt)) : now);

/**
 * The changes that Reopen case makes. It goes on by a clock of its own only while the device's is still behind that.
 */
export const reopening = (details, now) => ({
  status: 'active',
  endedAt: null,
  reopened: {at: toIso(now), endedAt: details.endedAt},
  clockJumps: presentFor(details, now) > now ? details.clockJumps : null,
});

/** The instant (ms) at which a case ends, which is the present while it is Active. Never before its start. */
export function endOf(details, now) {
  const end = details.status === 'active' ? now : toMs(details.endedAt ?? details.updatedAt);
  return Math.max(end, toMs(details.startedAt));
}

/** The length of a case in ms, from the whole seconds shown. */
export const durationOf = (details, now) => spanBetween(details.startedAt, endOf(details, now));

// Limits are `{first, last, tooEarly}`: the instants (ms) between which a time must lie, and the name of the rule that
// an earlier one breaks.

export const entryTimeLimits = (details, now) => ({
  first: wholeSecondOf(details.startedAt) - limits.entryBeforeStartMs,
  last: presentFor(details, now),
  tooEarly: 'longBeforeStart',
});

export const newStartLimits = (now) => ({first: now - limits.startBackMs, last: now, tooEarly: 'startTooEarly'});

export const startLimits = (now) => ({first: -Infinity, last: now});

export const endLimits = (start, now) => ({first: start, last: now, tooEarly: 'endBeforeStart'});

/** Takes a time (ISO) and `entryTimeLimits`. Returns the name of the rule that it breaks, or null. */
export const entryTimeProblem = (at, timeLimits) => brokenLimit(toMs(at), timeLimits);
