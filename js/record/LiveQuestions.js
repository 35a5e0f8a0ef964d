import {asksToStop} from './Countdown';

/** The question that the Live panel's strip should put about a record: 'stopTimer', 'deviceClock' or null. */
export function questionAbout({details, entries, timer}) {
  if (asksToStop(timer, entries)) {
    return 'stopTimer';
  }
  return details.clockJumps?.some(({acknowledged}) => !acknowledged) ? 'deviceClock' : null;
}
