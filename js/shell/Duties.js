import {useEffect, useLayoutEffect} from 'react';
import {SECOND} from '../catalog/Limits';
import {tellClearOfTiles} from '../controls/Toasts';
import {keepAwake} from '../device/awake';
import {clearOldFiles} from '../device/files';
import {prepareTone} from '../device/tone';
import {startOffline} from '../device/updates';
import {runActiveCase} from '../state/ActiveCase';
import {followTimerWithAlert} from '../state/BackgroundAlert';
import {listCasesAhead} from '../state/CaseActions';
import {useRecords} from '../state/Records';
import {words} from '../wording';

function reportTrouble({troubled}, before) {
  if (troubled !== before.troubled) {
    tellClearOfTiles(troubled ? words.storage.writeFailed : words.storage.allSaved);
  }
}

/** What the open app does whichever screen is showing. */
export function useDuties() {
  const activeId = useRecords((data) => data.activeId);
  const recording = activeId !== null;
  // Before the first paint, which must show the case's own clock.
  useLayoutEffect(() => (activeId ? runActiveCase(words.deviceClock.keptNote) : undefined), [activeId]);
  useEffect(() => {
    if (recording) {
      prepareTone();
      return keepAwake();
    }
  }, [recording]);
  useEffect(() => followTimerWithAlert(words.timer.alert), []);
  useEffect(() => useRecords.subscribe(reportTrouble), []);
  useEffect(() => {
    clearOldFiles();
    startOffline();
    const afterFirstScreen = setTimeout(listCasesAhead, SECOND / 4);
    return () => clearTimeout(afterFirstScreen);
  }, []);
}
