import {detailChoices} from '../../catalog/Details';
import {Hint, Label} from '../../controls/Label';
import {useSleepRisk} from '../../device/awake';
import {Box, selfContained, StyleSheet} from '../../device/plain';
import {hasChoices} from '../../record/Offers';
import {useOffers} from '../../state/Offers';
import {useRecords, useSettings} from '../../state/Records';
import {widths} from '../../theme/Breakpoints';
import {colours} from '../../theme/Colours';
import {shapes, TARGET} from '../../theme/Shapes';
import {showElapsed} from '../../time/Display';
import {words} from '../../wording';
import {ArrestState} from './ArrestState';
import {CHOICE_GAP, Choices, choicesOf, rowWidthOf, TimeLeft} from './Choices';
import {nameRow, useRow} from './Rows';
import {stripQuestions} from './StripQuestion';
import {stripTints} from './StripTints';

const PADDING = 5;
const CAPTION_WIDTH = 132;
const STATE_LINE = 22;
const PHONE_HEIGHT = STATE_LINE + TARGET + 2 * PADDING + 2;

const idle = {kind: 'rest'};

/** The slot, which is all one to the strip while it has nothing to tap. */
const useSlot = () => useOffers(({slot}) => (slot.kind === 'question' || slot.kind === 'choices' ? slot : idle));

function SleepRisk() {
  const risk = useSleepRisk();
  return (
    risk && (
      <Label testID="sleep-risk" dense centred size={14} colour={colours.brown}>
        {words.sleepRisk[risk]}
      </Label>
    )
  );
}

function TabletCaption({slot}) {
  const row = useRow(slot.entryId);
  const name = row ? nameRow(row) : words.events[slot.type];
  return (
    <Box style={styles.caption}>
      <Label strong dense size={15} lines={2}>
        {row && !row.unsaved ? words.live.saved(name) : name}
      </Label>
      <Hint dense>{words.live.choices[slot.type].caption}</Hint>
    </Box>
  );
}

/** A tablet's strip: the choices for an entry, or a question, or else the state of the arrest. */
export function TabletStrip({metrics: {stripWidth, stripHeight}}) {
  const slot = useSlot();
  const presets = useSettings((settings) => settings.energyPresetsJ);
  const room = stripWidth - 2 * PADDING;
  const Question = stripQuestions[slot.question];
  const open = hasChoices(slot.type);
  const captioned = open && rowWidthOf(choicesOf(slot.type, presets)) + CAPTION_WIDTH <= room;
  return (
    <Box
      testID="energy-strip"
      style={[
        styles.place,
        selfContained,
        {height: stripHeight},
        styles[slot.question],
        open && stripTints(slot.type).strip,
      ]}
    >
      {open && (
        <Box style={[styles.content, styles.beside]}>
          {captioned && <TabletCaption slot={slot} />}
          <Choices slot={slot} width={captioned ? room - CAPTION_WIDTH : room} />
          <TimeLeft slot={slot} />
        </Box>
      )}
      {Question && (
        <Box style={[styles.content, styles.spaced]}>
          <ArrestState size={18} />
          <Question narrow={stripWidth < widths.textBesideControls} />
        </Box>
      )}
      {!open && !Question && (
        <Box style={styles.resting}>
          <ArrestState centred size={28} />
          <SleepRisk />
        </Box>
      )}
    </Box>
  );
}

function PhoneCaption({slot}) {
  const row = useRow(slot.entryId);
  const name = row ? nameRow(row) : words.events[slot.type];
  return (
    <Label testID="strip-entry" strong dense size={14} lines={1} style={shapes.shrink}>
      {row ? `${showElapsed(row.startedAt, row.entry.at)} ${name}` : name}
    </Label>
  );
}

function NotSaved() {
  return (
    useRecords(({troubled}) => troubled) && (
      <Label testID="storage-notice" strong dense size={14} colour={colours.red}>
        {words.marks.notSaved}
      </Label>
    )
  );
}

/** A phone's strip, where the state stays in view over whatever else it holds. At rest it has room for a `notice`. */
export function PhoneStrip({metrics: {stripWidth}, notice}) {
  const slot = useSlot();
  const presets = useSettings((settings) => settings.energyPresetsJ);
  const room = stripWidth - 2 * PADDING;
  const wraps = ['shock', ...Object.keys(detailChoices)].some((type) => rowWidthOf(choicesOf(type, presets)) > room);
  const height = PHONE_HEIGHT + (wraps ? TARGET + CHOICE_GAP : 0);
  const Question = stripQuestions[slot.question];
  const open = hasChoices(slot.type);
  return (
    <Box
      testID="energy-strip"
      style={[styles.place, selfContained, {height}, styles[slot.question], open && stripTints(slot.type).strip]}
    >
      {slot === idle ? (
        <Box style={styles.resting}>
          <ArrestState centred size={22} />
          <SleepRisk />
          {notice}
        </Box>
      ) : (
        <Box style={styles.content}>
          <Box style={styles.stateLine}>
            <ArrestState size={15} />
            {slot.entryId && <PhoneCaption slot={slot} />}
            <NotSaved />
          </Box>
          {open && <Choices slot={slot} width={room} />}
          {Question && <Question narrow />}
          {slot.entryId && <TimeLeft slot={slot} />}
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  place: {borderRadius: 10, overflow: 'hidden', backgroundColor: colours.section},
  stopTimer: {backgroundColor: colours.paleGreen},
  deviceClock: {backgroundColor: colours.cream},
  content: {flex: 1, padding: PADDING, paddingBottom: PADDING + 2},
  beside: {flexDirection: 'row'},
  spaced: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 16, paddingHorizontal: 12},
  resting: {flex: 1, justifyContent: 'center'},
  caption: {width: CAPTION_WIDTH, justifyContent: 'center', paddingLeft: 8},
  stateLine: {height: STATE_LINE, flexDirection: 'row', justifyContent: 'space-between', gap: 10, paddingHorizontal: 4},
});
