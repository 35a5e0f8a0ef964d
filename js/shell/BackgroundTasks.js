import {useEffect, useLayoutEffect} from 'react';
import {SECOND} from '../catalog/Limits';
import {keepAwake} from '../device/awake';
import {clearOldFiles} from '../device/files';
import {prepareTone} from '../device/tone';
import {startOffline} from '../device/updates';
import {tellClearOfTiles} from '../prompts/Toasts';
import {runActiveCase} from '../state/ActiveCase';
import {followTimerWithAlert} from '../state/BackgroundAlert';
import {listCasesAhead} from '../state/CaseActions';
import {useIsRecording, useRecords} from '../state/Records';
import {words} from '../wording';
import {useWarmUp} from './later/WarmUp';

function reportTrouble({troubled}, before) {
  if (troubled !== before.troubled) {
    tellClearOfTiles(troubled ? words.storage.writeFailed : words.storage.allSaved);
  }
}

function useActiveCase() {
  const activeId = useRecords((data) => data.activeId);
  // Before the first paint, which must show the case's own clock.
  useLayoutEffect(() => (activeId ? runActiveCase(words.deviceClock.keptNote) : undefined), [activeId]);
}

function useScreenAndTone() {
  const recording = useIsRecording();
  useEffect(() => (recording ? keepAwake() : undefined), [recording]);
  useEffect(() => (recording ? prepareTone() : undefined), [recording]);
}

function useTimerAlert() {
  useEffect(() => followTimerWithAlert(words.timer.alert), []);
}

function useTroubleReports() {
  useEffect(() => useRecords.subscribe(reportTrouble), []);
}

function useStartUpWork() {
  useEffect(() => {
    clearOldFiles();
    startOffline();
    const afterFirstScreen = setTimeout(listCasesAhead, SECOND / 4);
    return () => clearTimeout(afterFirstScreen);
  }, []);
}

/** What the open app does whichever screen is showing, as one hook each. */
export const backgroundTasks = [
  useActiveCase,
  useScreenAndTone,
  useTimerAlert,
  useTroubleReports,
  useStartUpWork,
  useWarmUp,
];
