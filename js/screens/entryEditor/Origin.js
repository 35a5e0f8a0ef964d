import {Hint} from '../../controls/Label';
import {showDayAndClock} from '../../time/Display';
import {words} from '../../wording';
import {isolated} from '../../wording/Isolation';

/** Where and when an entry was made. */
export function Origin({entry, clock24h}) {
  return <Hint>{words.entryEditor.madeOn(isolated(entry.source), showDayAndClock(entry.createdAt, clock24h))}</Hint>;
}
