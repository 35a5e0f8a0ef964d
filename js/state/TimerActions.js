import {AppState} from 'react-native';
import {create} from 'zustand';
import {SECOND, timings} from '../catalog/Limits';
import {cancelAlert, scheduleAlert} from '../device/alerts';
import {playTone, prepareTone} from '../device/tone';
import {finished, hasRunOut, paused, restarted, started, stopped, withDuration, zeroOf} from '../record/Countdown';
import {editCase} from '../storage/Changes';
import {entryMadeHere} from './EntryActions';
import {timerEndId} from './Ids';
import {askToStopTimer, offerUndo} from './Panel';
import {activeRecord, briefly, recordChange, repository, useRecords} from './Records';

/** Counts the times that a timer has reached zero with the app open. The flash follows it. */
export const useAlarmCount = create(() => 0);

/** If the running timer has reached zero: marks it done, logs that at the computed time, and sounds if it is recent. */
export function settleTimer() {
  const data = repository().latest();
  const timer = activeRecord(data)?.timer;
  const now = Date.now();
  if (!timer || !hasRunOut(timer, now)) {
    return;
  }
  const {caseId} = timer;
  const done = {timer: finished(timer)};
  if (data.settings.logTimerEnd) {
    const entry = entryMadeHere({id: timerEndId(timer), caseId, type: 'timer_end', at: zeroOf(timer)});
    const isLogged = ({entries}) => entries.some(({id}) => id === entry.id);
    repository().keep(recordChange(caseId, (record) => (isLogged(record) ? done : {...done, added: [entry]})));
    offerUndo(entry.id);
  } else {
    repository().keep(editCase(caseId, () => done));
  }
  askToStopTimer(false);
  if (now - zeroOf(timer) < timings.staleAlarmMs) {
    useAlarmCount.setState((count) => count + 1);
    if (data.settings.soundOn) {
      playTone();
    }
  }
}

function changeTimer(change) {
  settleTimer();
  const timer = change(activeRecord(repository().latest()).timer);
  askToStopTimer(false);
  prepareTone();
  return briefly(repository().keep(editCase(timer.caseId, () => ({timer}))));
}

// These act on the Active case's timer. `at` is the touch-down, in ms.
export const restartTimer = (at) => changeTimer((timer) => restarted(timer, at));
export const setTimerDuration = (at, durationS) => changeTimer((timer) => withDuration(timer, durationS, at));
export const startTimer = (at) => changeTimer((timer) => started(timer, at));
export const pauseTimer = (at) => changeTimer((timer) => paused(timer, at));
export const resetTimer = () => changeTimer(stopped);

/**
 * Watches the Active case's timer on every screen, and keeps the background alert in step with it.
 * `alert` has that alert's wording. Returns a function that stops watching.
 */
export function watchTimer(alert) {
  let watched = null;
  let atZero = null;
  let poll = null;

  function follow(data) {
    const timer = activeRecord(data)?.timer;
    const zero = timer?.status === 'running' ? zeroOf(timer) : null;
    const {soundOn} = data.settings;
    if (watched?.zero === zero && watched.soundOn === soundOn) {
      return;
    }
    watched = {zero, soundOn};
    clearTimeout(atZero);
    clearInterval(poll);
    if (zero !== null) {
      atZero = setTimeout(settleTimer, Math.min(zero - Date.now(), timer.durationS * SECOND));
      // A timeout stops during sleep and knows nothing of a changed clock.
      poll = setInterval(settleTimer, SECOND / 4);
      scheduleAlert({...alert, at: zero, sound: soundOn});
    } else if (timer?.status !== 'done') {
      cancelAlert();
    }
  }

  settleTimer();
  follow(useRecords.getState());
  const unsubscribe = useRecords.subscribe(follow);
  const resume = AppState.addEventListener('change', settleTimer);
  return () => {
    unsubscribe();
    resume?.remove();
    clearTimeout(atZero);
    clearInterval(poll);
  };
}
