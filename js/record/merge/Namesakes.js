// A file names its devices, so one that was merged from two devices of one name arrives as one recorder's entries.
// That recorder gives itself away by logging event after event twice.
import {SECOND, timings} from '../../catalog/Limits';
import {toMs} from '../Instants';
import {groupBy, sumOf} from './Lists';
import {kindOf} from './matching/Match';
import {recorderOf, THIS_DEVICE} from './Recorders';
import {isDeletedCopy} from './Stamps';

// Two people's taps for one event are at most this far apart.
const ECHO_MS = 10 * SECOND;

// Less than this could be one person's slips, or stacked shocks.
const FEWEST_KINDS = 2;
const FEWEST_ECHOES = 3;
const LEAST_SHARE = 0.05;

// A double tap is no sign of a second device, unless one of the two was deleted as the other's copy.
function echoesIn(ofKind) {
  const timed = ofKind.map((entry) => ({entry, ms: toMs(entry.at)})).sort((a, b) => a.ms - b.ms);
  return timed.filter(({entry, ms}, index) => {
    const before = timed[index - 1];
    const gapMs = ms - before?.ms;
    return gapMs <= ECHO_MS && (gapMs > timings.repeatMs || entry.deleted !== before.entry.deleted);
  }).length;
}

function isSeveralDevices(own) {
  const telling = own.filter((entry) => entry.type !== 'timer_end' && (!entry.deleted || isDeletedCopy(entry)));
  const echoes = Array.from(groupBy(telling, kindOf).values(), echoesIn).filter(Boolean);
  const count = sumOf(echoes, Number);
  return echoes.length >= FEWEST_KINDS && count >= Math.max(FEWEST_ECHOES, LEAST_SHARE * telling.length);
}

/** Takes entries. Returns the Set of their recorders that seem to be several devices of one name. */
export function sharedRecordersIn(entries) {
  const recorders = groupBy(entries, recorderOf);
  recorders.delete(THIS_DEVICE);
  return new Set([...recorders.keys()].filter((id) => isSeveralDevices(recorders.get(id))));
}

/** Takes such a recorder's `{ms}` of one kind, in time order. Returns lists of them, in none of which an event is twice. */
export function byDevice(timed) {
  const lists = [];
  for (const item of timed) {
    const list = lists.find((some) => item.ms - some.at(-1).ms > ECHO_MS);
    if (list) {
      list.push(item);
    } else {
      lists.push([item]);
    }
  }
  return lists;
}
