import {tileRows} from '../../catalog/EventTypes';
import {Hint, leadings} from '../../controls/Label';
import {present} from '../../device/clock';
import {Box, selfContained, StyleSheet} from '../../device/plain';
import {countsUpTo, stateEntry} from '../../record/Counters';
import {hasChoices} from '../../record/Offers';
import {rhythmOf} from '../../record/Rhythms';
import {useActive} from '../../state/Records';
import {enlarged, useTextScale} from '../../theme/TextScale';
import {showSpan} from '../../time/Display';
import {words} from '../../wording';
import {useAge} from '../common/parts/Age';
import {detailOf} from '../common/parts/Naming';

const LINES = 2;
// The mean width of a character, for the font's size.
const CHARACTER_WIDTH = 0.5;

export const recalls = (type) => hasChoices(type) || type === 'cpr_pause';

// A tile with nothing to recall keeps the room if its row has any, so that their names line up.
const typesWithRoom = tileRows.filter((row) => row.some(recalls)).flat();

function recalledEntry(type, record) {
  const {counts} = record;
  if (type === 'cpr_pause') {
    const entry = stateEntry(countsUpTo(record, present()));
    return entry?.type === type ? entry : undefined;
  }
  return type === 'rhythm_check' ? counts.latestFinding : counts.latest[type];
}

function Recalled({type, size, characters}) {
  const entry = useActive((record) => recalledEntry(type, record));
  const count = useActive(({counts}) => counts.numbers[type]);
  const age = useAge(entry?.at);
  let text = '';
  if (entry && type === 'cpr_pause') {
    text = words.live.pausedFor(showSpan(age));
  } else if (entry) {
    const what = type === 'rhythm_check' ? rhythmOf(entry) : words.live.recall(count, detailOf(entry));
    // A detail that needs both lines takes the age's place.
    text = what.length > characters || age === null ? what : `${what}\n${words.live.ago(showSpan(age))}`;
  }
  return (
    <Hint testID={`recall-${type}`} dense centred size={size} lines={LINES}>
      {text}
    </Hint>
  );
}

/** The reserved lines of a tile, which say how many of its entries there are, the last one's detail, and its age. */
export function Recall({type, metrics: {recallText: size, tileWidth}}) {
  const scaled = enlarged(size, useTextScale(), 'dense');
  const characters = (tileWidth - 8) / (scaled * CHARACTER_WIDTH);
  if (!typesWithRoom.includes(type)) {
    return null;
  }
  return (
    <Box style={[styles.place, selfContained, {height: LINES * Math.round(scaled * leadings.usual)}]}>
      {recalls(type) && <Recalled {...{type, size, characters}} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  place: {alignSelf: 'stretch'},
});
