// An event is what one or more recorders logged of one happening: `{entries, ms}`, with one entry a device.
import {timings} from '../../catalog/Limits';
import {compareText, toMs} from '../Instants';
import {listsBy} from './Lists';
import {kindOf, matchTimes, pairsOf, toleranceOf} from './matching/Match';
import {byDevice, sharedRecordersIn} from './Namesakes';
import {recorderOf} from './Recorders';

// Beyond this many recorders, which only a machine-made file has, possible duplicates are flagged but not paired.
const MOST_RECORDERS = 12;

const byTime = (a, b) => a.ms - b.ms || compareText(a.entries[0].id, b.entries[0].id);

/** Takes entries. Returns each as an event of its own, in time order. */
export const singlesOf = (entries) => entries.map((entry) => ({entries: [entry], ms: toMs(entry.at)})).sort(byTime);

function joined(first, second, toleranceMs, mayJoin) {
  const [events, others] = [[...first], [...second]];
  const [ours, theirs] = [first, second].map((some) => some.map(({ms}) => ms));
  for (const {a, b} of pairsOf(matchTimes(ours, theirs, toleranceMs))) {
    if (first[a].entries.every((x) => second[b].entries.every((y) => mayJoin(x, y)))) {
      const entries = first[a].entries.concat(second[b].entries);
      events[a] = {entries, ms: ours[a] + ((theirs[b] - ours[a]) * second[b].entries.length) / entries.length};
      others[b] = null;
    }
  }
  return events.concat(others.filter(Boolean)).sort(byTime);
}

// The order of joining follows the entries and not the device, so that every device finds the same events.
function joinAll(lists, toleranceMs, mayJoin) {
  const ordered = lists.sort(([a], [b]) => byTime(a, b));
  const paired = ordered.slice(0, MOST_RECORDERS).reduce((all, list) => joined(all, list, toleranceMs, mayJoin));
  return ordered.length > MOST_RECORDERS ? paired.concat(...ordered.slice(MOST_RECORDERS)).sort(byTime) : paired;
}

const byRecorder = (singles) => listsBy(singles, ({entries}) => recorderOf(entries[0]));
const recorderIn = (singles) => recorderOf(singles[0].entries[0]);

/** Whether some entries seem to come from more than one device. */
export const areOfSeveralDevices = (entries) =>
  entries.some((entry) => recorderOf(entry) !== recorderOf(entries[0])) ||
  sharedRecordersIn(singlesOf(entries)).size > 0;

/**
 * Takes `singlesOf`'s result, `groupOf` (see `standingOf`) and `mayJoin(a, b)` for two entries. Returns a list of
 * events for each kind. Entries pair widely between settled clocks, and within 3 s otherwise.
 */
export function eventsByKind(singles, groupOf, mayJoin) {
  const kinds = listsBy(singles, ({entries}) => kindOf(entries[0])).map(byRecorder);
  const shared = sharedRecordersIn(singles);
  return kinds.map((recorders) => {
    const toleranceMs = toleranceOf(recorders[0][0].entries[0].type);
    const devices = recorders.flatMap((own) => (shared.has(recorderIn(own)) ? byDevice(own) : [own]));
    const settled = listsBy(devices, (own) => groupOf(recorderIn(own)));
    const within = settled.map((some) => joinAll(some, toleranceMs, mayJoin));
    return joinAll(within, timings.duplicateMs, mayJoin);
  });
}

/** Takes `singlesOf`'s result and `mayJoin`. Returns the events that they make by type alone, within 3 s. */
export const closeEvents = (singles, mayJoin) =>
  listsBy(singles, ({entries}) => entries[0].type).flatMap((ofType) =>
    joinAll(byRecorder(ofType), timings.duplicateMs, mayJoin),
  );
