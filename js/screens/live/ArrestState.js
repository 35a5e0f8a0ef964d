import {Label} from '../../controls/Label';
import {present} from '../../device/clock';
import {countsUpTo, stateEntry} from '../../record/Counters';
import {useActive} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {showSpan} from '../../time/Display';
import {words} from '../../wording';
import {useAge} from '../common/parts/Age';

const inks = {cpr_start: colours.teal, cpr_pause: colours.brown, rosc: colours.green};

/** What the record last said of the arrest, and for how long. */
export function ArrestState(props) {
  const entry = useActive((record) => stateEntry(countsUpTo(record, present())));
  const age = showSpan(useAge(entry?.at));
  return (
    <Label testID="arrest-state" strong dense lines={1} colour={entry ? inks[entry.type] : colours.muted} {...props}>
      {words.live.state(entry?.type, age)}
    </Label>
  );
}
