// An event is what one or more recorders logged of one happening: `{entries, ms}`, with one entry a device.
import {timings} from '../../catalog/Limits';
import {compareText, toMs} from '../Instants';
import {groupBy} from './Lists';
import {kindOf, matchTimes, pairsOf, toleranceOf} from './matching/Match';
import {byDevice} from './Namesakes';
import {recorderOf} from './Recorders';

// Beyond this many recorders, which only a machine-made file has, possible duplicates are flagged but not paired.
const MOST_RECORDERS = 12;

const byTime = (a, b) => a.ms - b.ms || compareText(a.entries[0].id, b.entries[0].id);

function joined(first, second, toleranceMs, mayJoin) {
  const [events, others] = [[...first], [...second]];
  const [ours, theirs] = [first, second].map((some) => some.map(({ms}) => ms));
  for (const {a, b} of pairsOf(matchTimes(ours, theirs, toleranceMs))) {
    if (first[a].entries.every((x) => second[b].entries.every((y) => mayJoin(x, y)))) {
      const entries = [...first[a].entries, ...second[b].entries];
      events[a] = {entries, ms: ours[a] + ((theirs[b] - ours[a]) * second[b].entries.length) / entries.length};
      others[b] = null;
    }
  }
  return events.concat(others.filter(Boolean)).sort(byTime);
}

// The order of joining follows the entries and not the device, so that every device finds the same events.
function joinAll(lists, toleranceMs, mayJoin) {
  const ordered = lists.map((list) => list.sort(byTime)).sort(([a], [b]) => byTime(a, b));
  const paired = ordered.slice(0, MOST_RECORDERS).reduce((all, list) => joined(all, list, toleranceMs, mayJoin));
  return paired.concat(...ordered.slice(MOST_RECORDERS));
}

const listsBy = (items, keyOf) => [...groupBy(items, keyOf).values()];
const eventsOf = (own) => own.map((entry) => ({entries: [entry], ms: toMs(entry.at)})).sort(byTime);
const eventsByDevice = (entries, shared) =>
  listsBy(entries, recorderOf).flatMap((own) =>
    shared.has(recorderOf(own[0])) ? byDevice(eventsOf(own)) : [eventsOf(own)],
  );

/**
 * Takes entries, how their recorders stand (see `standingOf`) and `mayJoin(a, b)` for two entries. Returns a list of events for each
 * kind. Entries pair widely between settled clocks, and within 3 s otherwise.
 */
export const eventsByKind = (entries, {groupOf, shared}, mayJoin) =>
  listsBy(entries, kindOf).map((ofKind) => {
    const settled = listsBy(ofKind, (entry) => groupOf(recorderOf(entry)));
    const within = settled.map((some) => joinAll(eventsByDevice(some, shared), toleranceOf(some[0].type), mayJoin));
    return joinAll(within, timings.duplicateMs, mayJoin);
  });

/** Takes entries and `mayJoin`. Returns the events that they make by type alone, within 3 s. */
export const closeEvents = (entries, mayJoin) =>
  listsBy(entries, ({type}) => type).flatMap((ofType) =>
    joinAll(listsBy(ofType, recorderOf).map(eventsOf), timings.duplicateMs, mayJoin),
  );
