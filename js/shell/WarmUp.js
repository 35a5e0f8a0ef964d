import {useEffect} from 'react';
import {showDate} from '../time/Display';

const AFTER_LAUNCH_MS = 600;
const PAUSE_MS = 10;

const steps = [
  () => require('../screens/phrases/PhrasesSheet'),
  () => require('../screens/timeline/TimelineScreen'),
  () => require('../screens/cases/CasesScreen'),
  () => require('../controls/LongList'),
  () => showDate(0),
];

/** Runs the lists' modules once the launch is over, one at a time, so that neither it nor a tap waits for them. */
export function useWarmUp() {
  useEffect(() => {
    const waiting = [...steps];
    let timeout = setTimeout(function next() {
      waiting.shift()();
      timeout = waiting.length > 0 ? setTimeout(next, PAUSE_MS) : null;
    }, AFTER_LAUNCH_MS);
    return () => clearTimeout(timeout);
  }, []);
}
