import {useEffect, useState} from 'react';
import {afterPaint} from '../../device/AfterPaint';
import {loadLaterParts} from '.';

const AFTER_ARRIVAL_MS = 500;
const PAUSE_MS = 10;

const stepsOf = ({routes, lists}) => [routes.Phrases, lists.cases, routes.NewCase, routes.Timeline, lists.long];

/** Fetches the later parts once the launch is over. Runs the likeliest one at a time, so that no tap waits long. */
export function useWarmUp() {
  const [parts, setParts] = useState(null);
  useEffect(() => afterPaint(() => loadLaterParts().then(setParts)), []);
  useEffect(() => {
    const waiting = parts ? stepsOf(parts) : [];
    let timeout = setTimeout(function next() {
      waiting.shift()?.();
      timeout = waiting.length > 0 ? setTimeout(next, PAUSE_MS) : null;
    }, AFTER_ARRIVAL_MS);
    return () => clearTimeout(timeout);
  }, [parts]);
}
