import {cycleS} from '../catalog/Defaults';
import {SECOND} from '../catalog/Limits';
import {toIso, toMs} from './Instants';

// A TimerState that is running or done ends at startedAt + durationS. Resuming moves startedAt to keep that true.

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

/** The whole seconds that the timer shows at `now`, always from 0 to its duration. */
export function secondsLeft(timer, now) {
  if (timer.status !== 'running') {
    return timer.remainingS;
  }
  return Math.min(timer.durationS, Math.max(0, Math.ceil((zeroOf(timer) - now) / SECOND)));
}

/** Runs the timer for a full duration from `now`. */
export const restarted = (timer, now) => ({
  ...timer,
  startedAt: toIso(now),
  remainingS: timer.durationS,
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
    return {...timer, startedAt: toIso(now - (timer.durationS - timer.remainingS) * SECOND), status: 'running'};
  }
  return timer.status === 'running' ? timer : restarted(timer, now);
}

export const paused = (timer, now) =>
  timer.status === 'running'
    ? {...timer, startedAt: null, remainingS: secondsLeft(timer, now), status: 'paused'}
    : timer;

export const stopped = (timer) => idleTimer(timer.caseId, timer.durationS);

export const hasRunOut = (timer, now) => timer.status === 'running' && now >= zeroOf(timer);

export const finished = (timer) => ({...timer, remainingS: 0, status: 'done'});
