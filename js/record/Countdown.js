import {cycleS} from '../catalog/Defaults';
import {SECOND} from '../catalog/Limits';
import {endsOfArrest, signsOfArrest} from './Counters';
import {toIso, toMs} from './Instants';

// A TimerState that is running or done ends at startedAt + durationS. Resuming moves startedAt to keep that true,
// and `beganAt` stays. `endIds` names each ROSC or Termination that asks whether a running timer should stop.

/** A timer that is set to a duration and has not started. */
export const idleTimer = (caseId, durationS = cycleS) => ({
  caseId,
  durationS,
  startedAt: null,
  remainingS: durationS,
  status: 'idle',
});

/** The instant (ms) at which a running or done timer reaches zero. */
export const zeroOf = (timer) => toMs(timer.startedAt) + timer.durationS * SECOND;

const exactSecondsLeft = (timer, now) => Math.min(timer.durationS, Math.max(0, (zeroOf(timer) - now) / SECOND));

/** The whole seconds that the timer shows at `now`, always from 0 to its duration. */
export function secondsLeft(timer, now) {
  return Math.ceil(timer.status === 'running' ? exactSecondsLeft(timer, now) : timer.remainingS);
}

/** Runs the timer for a full duration from `now`. */
export const restarted = ({caseId, durationS}, now) => ({
  ...idleTimer(caseId, durationS),
  startedAt: toIso(now),
  beganAt: toIso(now),
  status: 'running',
});

/** Sets the timer to a duration. One that is running runs on, from the top. */
export function withDuration(timer, durationS, now) {
  const set = idleTimer(timer.caseId, durationS);
  return timer.status === 'running' ? restarted(set, now) : set;
}

/** Resumes a paused timer, starts an idle or done one, and leaves a running one alone. */
export function started(timer, now) {
  if (timer.status === 'paused') {
    return {
      ...timer,
      startedAt: toIso(now - Math.round((timer.durationS - timer.remainingS) * SECOND)),
      status: 'running',
    };
  }
  return timer.status === 'running' ? timer : restarted(timer, now);
}

/** The timer with its question answered. */
export const keptRunning = (timer) => (timer.endIds ? {...timer, endIds: undefined} : timer);

export const paused = (timer, now) =>
  timer.status === 'running'
    ? {...keptRunning(timer), startedAt: null, remainingS: exactSecondsLeft(timer, now), status: 'paused'}
    : timer;

export const stopped = (timer) => idleTimer(timer.caseId, timer.durationS);

export const finished = (timer) => ({...timer, remainingS: 0, status: 'done'});

/** Whether the question about stopping a running timer stands, which it does for as long as its ROSC does. */
export const asksToStop = ({status, endIds = []}, entries) =>
  status === 'running' && endIds.some((endId) => entries.findLast(({id}) => id === endId)?.deleted === false);

const isCycleUnderWay = ({status, beganAt, startedAt}, {latest}) =>
  status === 'running' && ![latest.rhythm_check, latest.shock].some((entry) => entry?.at >= (beganAt ?? startedAt));

/** A record's timer once an entry has been logged from the Live panel. */
export function afterEntry({timer, counts}, {id, type, at}, {startWithCpr}) {
  if (type === 'cpr_start' && startWithCpr && !isCycleUnderWay(timer, counts)) {
    return restarted(idleTimer(timer.caseId), toMs(at));
  }
  if (endsOfArrest.includes(type) && timer.status === 'running') {
    return {...timer, endIds: [...(timer.endIds ?? []), id]};
  }
  return signsOfArrest.includes(type) ? keptRunning(timer) : timer;
}
