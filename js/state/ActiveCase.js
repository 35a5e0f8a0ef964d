import {AppState} from 'react-native';
import {tickerLength} from '../catalog/Defaults';
import {SECOND} from '../catalog/Limits';
import {present, steadyClock, takeJumps} from '../device/clock';
import {isLoggedHere, stampOf} from '../record/Entries';
import {toMs} from '../record/Instants';
import {noteJump, resumeCaseClock} from './ClockActions';
import {expireOffers, offersDeadline, tellOffers, useOffers, withdrawOffers} from './Offers';
import {activeRecord, repository, useRecords} from './Records';
import {endTimerIfDue, timerDeadline} from './TimerActions';

// A timeout stops during sleep and knows nothing of a changed clock, so none is trusted for longer than this.
const LONGEST_WAIT_MS = SECOND / 2;

const timeToDeadline = () => Math.min(offersDeadline(), timerDeadline()) - present();

/** After a launch, gives the newest entries what is left of their time for Undo. */
function resumeUndo() {
  const own = activeRecord(repository().latest()).entries.filter(isLoggedHere);
  for (const entry of own.slice(-4 * tickerLength)) {
    tellOffers({type: 'madeUndoable', entry, from: Math.min(toMs(stampOf(entry)), present())});
  }
}

/**
 * Runs what happens by itself in the Active case, on whichever screen: one timeout meets the deadlines of the offers
 * and the timer, and watches the device's clock. `describeJump(byMs)` words the note for a change of that. Returns a
 * function that stops it all.
 */
export function runActiveCase(describeJump) {
  const caseId = repository().latest().activeId;
  let timeout = null;

  function schedule() {
    clearTimeout(timeout);
    timeout = setTimeout(meetDeadlines, Math.min(timeToDeadline(), LONGEST_WAIT_MS));
  }

  const scheduleIfSoon = () => timeToDeadline() < LONGEST_WAIT_MS && schedule();

  function meetDeadlines() {
    expireOffers();
    // The case's end may be waiting to be written.
    if (repository().latest().activeId === caseId) {
      takeJumps().forEach((jump) => noteJump(jump, describeJump));
      endTimerIfDue();
    }
    schedule();
  }

  const releaseClock = steadyClock();
  resumeCaseClock(describeJump);
  resumeUndo();
  meetDeadlines();
  const resume = AppState.addEventListener('change', meetDeadlines);
  const onRecordChange = () => {
    tellOffers({type: 'timePassed'});
    scheduleIfSoon();
  };
  const unsubscribes = [useOffers.subscribe(scheduleIfSoon), useRecords.subscribe(onRecordChange)];
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    resume?.remove();
    clearTimeout(timeout);
    releaseClock();
    withdrawOffers();
  };
}
