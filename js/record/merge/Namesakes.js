// A file names its devices, so one that was merged from two devices of one name arrives as one recorder's entries.
// That recorder gives itself away by logging event after event twice.
import {SECOND, timings} from '../../catalog/Limits';
import {groupBy} from './Lists';
import {kindOf} from './matching/Match';
import {isFromElsewhere, recorderOf} from './Recorders';
import {isDeletedCopy} from './Stamps';

// Two people's taps for one event are at most this far apart.
const ECHO_MS = 10 * SECOND;

// One person's slips are few and scattered. Two people both log most events, for as long as their records overlap.
const FEWEST_ECHOED = 3;
const LEAST_SHARE = 1 / 4;
const SHORTEST_OVERLAP = 4;

const tellsOfEvent = (entry) => entry.type !== 'timer_end' && (!entry.deleted || isDeletedCopy(entry));

// A run of taps of one kind, such as a stack of shocks, is one happening. A double tap doubles it, but is no echo.
function happeningsIn(singles) {
  const happenings = [];
  const latest = new Map();
  for (const {entries, ms} of singles) {
    const kind = kindOf(entries[0]);
    const last = latest.get(kind);
    if (last && ms - last.ms <= ECHO_MS) {
      last.isDoubled = true;
      last.isEchoed ||= ms - last.ms > timings.repeatMs;
      last.ms = ms;
    } else {
      happenings.push({kind, ms, place: happenings.length, isDoubled: false, isEchoed: false});
      latest.set(kind, happenings.at(-1));
    }
  }
  return happenings;
}

const areEnough = (echoed) => echoed.length >= FEWEST_ECHOED && echoed.some(({kind}) => kind !== echoed[0].kind);

function beginsOverlap(first, index, echoed) {
  return areEnough(
    echoed.slice(index, index + SHORTEST_OVERLAP).filter(({place}) => place < first.place + SHORTEST_OVERLAP),
  );
}

function isSeveralDevices(singles) {
  const happenings = happeningsIn(singles);
  const echoed = happenings.filter(({isEchoed}) => isEchoed);
  const doubled = happenings.filter(({isDoubled}) => isDoubled);
  return areEnough(echoed) && (doubled.length >= LEAST_SHARE * happenings.length || echoed.some(beginsOverlap));
}

/** Takes `singlesOf`'s result. Returns the Set of the recorders that seem to be several devices of one name. */
export function sharedRecordersIn(singles) {
  const telling = singles.filter(({entries}) => isFromElsewhere(entries[0]) && tellsOfEvent(entries[0]));
  const recorders = groupBy(telling, ({entries}) => recorderOf(entries[0]));
  return new Set([...recorders.keys()].filter((id) => isSeveralDevices(recorders.get(id))));
}

/** Takes such a recorder's single events of one kind. Returns lists of them, in none of which an event is twice. */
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
