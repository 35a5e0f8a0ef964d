import {cancelAlert, scheduleAlert} from '../device/alerts';
import {onDeviceClock} from '../device/clock';
import {zeroOf} from '../record/Countdown';
import {activeRecord, useRecords} from './Records';

/** Keeps the background alert in step with the Active case's timer. `alert` has its wording. Returns an unsubscribe. */
export function followTimerWithAlert(alert) {
  let scheduled = null;

  function follow(data) {
    const timer = activeRecord(data)?.timer;
    const at = timer?.status === 'running' ? onDeviceClock(zeroOf(timer)) : null;
    const sound = data.settings.soundOn;
    if (scheduled?.at === at && scheduled.sound === sound) {
      return;
    }
    scheduled = {at, sound};
    if (at !== null) {
      scheduleAlert({...alert, ...scheduled});
    } else if (timer?.status !== 'done') {
      cancelAlert();
    }
  }

  follow(useRecords.getState());
  return useRecords.subscribe(follow);
}
