import {StyleSheet} from 'react-native';
import {EventIcon} from '../../controls/EventIcon';
import {Hint, Label} from '../../controls/Label';
import {Tag} from '../../controls/Tag';
import {linesFor, widthOf} from '../../controls/TextSize';
import {Box} from '../../device/plain';
import {toMs} from '../../record/Instants';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {showClock, showSpan} from '../../time/Display';
import {words} from '../../wording';
import {detailOf} from './Naming';

// A `view` is `{width, clock24h, start?}`: the row's width, and the case's start (ms) if elapsed times are shown.
// A mark is `{text, tone}`, as a Tag takes it.

const TEXT = 17;
const LINE = Math.round(TEXT * 1.2);
const MARK_LINE = 25;
const PADDING = 12;
const GAP = 10;
const ICON = 26;
const ELAPSED = 60;

const stacksTimes = (view) => view.width < 560;
const clockWidth = ({clock24h}) => (clock24h ? 68 : 94);

/** How a row lays out: the lines of its text, whether its marks fit beside that, and its height. */
export function measureLine({entry, marks}, view) {
  const times = clockWidth(view) + (view.start === undefined || stacksTimes(view) ? 0 : ELAPSED + GAP);
  const room = view.width - 2 * PADDING - times - ICON - 2 * GAP;
  const textWidth = widthOf(`${words.events[entry.type]}  ${detailOf(entry)}`, TEXT);
  const marksWidth = marks.reduce((sum, {text}) => sum + widthOf(text, 14) + 26, 0);
  const marksBeside = textWidth + marksWidth <= room;
  const lines = linesFor(textWidth, room);
  const markLines = marksBeside
    ? 0
    : Math.min(marks.length, Math.ceil(marksWidth / (marksWidth > room ? room * 0.7 : room)));
  return {lines, marksBeside, height: Math.max(54, 14 + lines * LINE + markLines * MARK_LINE)};
}

/** One entry in a list: its times, icon, label, detail and marks. */
export function EntryLine({entry, marks, view}) {
  const {lines, marksBeside} = measureLine({entry, marks}, view);
  const detail = detailOf(entry).replace(/\s+/g, ' ');
  return (
    <Box style={styles.line}>
      <Box style={!stacksTimes(view) && styles.times}>
        <Label style={view.clock24h ? styles.clock24 : styles.clock12}>{showClock(entry.at, view.clock24h)}</Label>
        {view.start !== undefined && (
          <Hint size={stacksTimes(view) ? 14 : 16} style={styles.elapsed}>
            {showSpan(toMs(entry.at) - view.start)}
          </Hint>
        )}
      </Box>
      <EventIcon type={entry.type} size={ICON} />
      <Box style={marksBeside ? styles.beside : styles.beneath}>
        <Label strong size={TEXT} lines={lines} style={shapes.shrink}>
          {words.events[entry.type]}
          {detail !== '' && <Label size={TEXT}>{`\u2002 ${detail}`}</Label>}
        </Label>
        {marks.length > 0 && (
          <Box style={styles.marks}>
            {marks.map((mark) => (
              <Tag key={mark.text} {...mark} style={styles.mark} />
            ))}
          </Box>
        )}
      </Box>
    </Box>
  );
}

/** A grey band that heads some rows of a list. */
export const ListBand = ({text}) => (
  <Box style={styles.band}>
    <Label strong role="heading" aria-level={2} size={14}>
      {text}
    </Label>
  </Box>
);

export const BAND_HEIGHT = 30;

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: PADDING,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  times: {flexDirection: 'row', gap: GAP},
  clock24: {minWidth: clockWidth({clock24h: true})},
  clock12: {minWidth: clockWidth({clock24h: false})},
  elapsed: {minWidth: ELAPSED},
  beside: {flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  beneath: {flex: 1, gap: 3},
  marks: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 3},
  mark: {maxWidth: '100%'},
  band: {flex: 1, justifyContent: 'center', paddingHorizontal: PADDING, backgroundColor: colours.section},
});
