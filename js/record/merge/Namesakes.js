// A file names its devices, so one that was merged from two devices of one name arrives as one recorder's entries.
// That recorder gives itself away by logging event after event twice.
import {SECOND, timings} from '../../catalog/Limits';
import {groupBy, sumOf} from './Lists';
import {recorderOf, THIS_DEVICE} from './Recorders';
import {isDeletedCopy} from './Stamps';

// Two people's taps for one event are at most this far apart.
const ECHO_MS = 10 * SECOND;

// Less than this could be one person's slips, or stacked shocks.
const FEWEST_KINDS = 2;
const FEWEST_ECHOES = 3;
const LEAST_SHARE = 0.05;

const tellsOfEvent = (entry) => entry.type !== 'timer_end' && (!entry.deleted || isDeletedCopy(entry));

// A double tap is no sign of a second device, unless one of the two was deleted as the other's copy.
function isEcho({entries, ms}, index, all) {
  const gapMs = index > 0 ? ms - all[index - 1].ms : Infinity;
  if (gapMs > ECHO_MS) {
    return false;
  }
  const [first, second] = [all[index - 1].entries[0], entries[0]];
  return (gapMs > timings.repeatMs || first.deleted !== second.deleted) && tellsOfEvent(first) && tellsOfEvent(second);
}

function isSeveralDevices(kinds) {
  const lengthOf = (lists) => sumOf(lists, ({length}) => length);
  const echoes = kinds.map((singles) => singles.filter(isEcho)).filter(({length}) => length > 0);
  return echoes.length >= FEWEST_KINDS && lengthOf(echoes) >= Math.max(FEWEST_ECHOES, LEAST_SHARE * lengthOf(kinds));
}

/**
 * Takes lists of single events (see Events.js) in time order, one for each kind and recorder. Returns the Set of the
 * recorders that seem to be several devices of one name.
 */
export function sharedRecordersIn(lists) {
  const recorders = groupBy(lists, ([{entries}]) => recorderOf(entries[0]));
  recorders.delete(THIS_DEVICE);
  return new Set([...recorders.keys()].filter((id) => isSeveralDevices(recorders.get(id))));
}

/** Takes one of those lists. Returns it as several, in none of which an event is twice. */
export function byDevice(singles) {
  const lists = [];
  for (const single of singles) {
    const list = lists.find((some) => single.ms - some.at(-1).ms > ECHO_MS);
    if (list) {
      list.push(single);
    } else {
      lists.push([single]);
    }
  }
  return lists;
}
