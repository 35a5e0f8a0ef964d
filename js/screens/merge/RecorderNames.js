import {recorderOf, THIS_DEVICE} from '../../record/merge/Recorders';
import {words} from '../../wording';
import {isolated} from '../../wording/Isolation';

/** What to call the recorder of an entry, so that two devices of one name can be told apart. */
export function recorderName(entry) {
  const id = recorderOf(entry);
  if (id === THIS_DEVICE) {
    return words.merge.sides.stored;
  }
  return id === entry.source ? isolated(id) : words.clocks.namesake(isolated(entry.source), id + 1);
}

/** What to call the recorder of one of a plan's clocks. */
export const clockName = ({rows}) => recorderName(rows[0].entry);
