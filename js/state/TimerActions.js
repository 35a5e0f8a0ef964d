import {create} from 'zustand';
import {timings} from '../catalog/Limits';
import {present} from '../device/clock';
import {playTone} from '../device/tone';
import {finished, keptRunning, paused, restarted, started, stopped, withDuration, zeroOf} from '../record/Countdown';
import {editCase} from '../storage/Changes';
import {timerEndId} from './Ids';
import {entryMadeHere} from './NewEntries';
import {tellOffersWith} from './Offers';
import {activeRecord, recordChange, repository} from './Records';
import {untilShownOrSlow} from './Repaints';

/** Counts the times that a timer has reached zero with the app open. The flash follows it. */
export const useAlarmCount = create(() => 0);

const activeTimer = () => activeRecord(repository().latest())?.timer;

// A control acts at its touch-down, so one touched before zero decides whether the timer reaches it.
const touchesOnControls = new Set();

/** The instant (ms) at which the running timer is due to end, or Infinity. */
export function timerDeadline() {
  const timer = activeTimer();
  const zero = timer?.status === 'running' ? zeroOf(timer) : Infinity;
  return [...touchesOnControls].some(({at}) => at < zero) ? Infinity : zero;
}

function storeEnd(timer) {
  const {caseId} = timer;
  const done = {timer: finished(timer)};
  if (!repository().latest().settings.logTimerEnd) {
    repository().saveWithRetry(editCase(caseId, () => done));
    return;
  }
  const entry = entryMadeHere({id: timerEndId(timer), caseId, type: 'timer_end', at: zeroOf(timer)});
  const add = ({entries}) => (entries.some(({id}) => id === entry.id) ? done : {...done, added: [entry]});
  tellOffersWith(repository().saveWithRetry(recordChange(caseId, add)), {type: 'appLogged', entry});
}

/** If the timer had run out by `at` (ms): marks it done, logs that at the computed time, and sounds if it is recent. */
export function endTimerIfDue(at = present()) {
  const zero = timerDeadline();
  if (at < zero) {
    return;
  }
  storeEnd(activeTimer());
  if (present() - zero < timings.staleAlarmMs) {
    useAlarmCount.setState((count) => count + 1);
    if (repository().latest().settings.soundOn) {
      playTone();
    }
  }
}

/** For the `whileHeld` of a control that changes the timer. */
export function holdTimerEnd(at) {
  const touch = {at};
  touchesOnControls.add(touch);
  return () => {
    touchesOnControls.delete(touch);
    endTimerIfDue();
  };
}

const timerAction = (change) => (at, durationS) => {
  endTimerIfDue(at);
  const edit = ({timer}) => ({timer: change(timer, at, durationS)});
  return untilShownOrSlow(repository().saveWithRetry(editCase(repository().latest().activeId, edit)));
};

// These act on the Active case's timer. Each takes the touch-down in ms, and the first also a duration in seconds.
export const setTimerDuration = timerAction((timer, at, durationS) => withDuration(timer, durationS, at));
export const restartTimer = timerAction(restarted);
export const startTimer = timerAction(started);
export const pauseTimer = timerAction(paused);
export const resetTimer = timerAction(stopped);
export const keepTimerRunning = timerAction(keptRunning);
