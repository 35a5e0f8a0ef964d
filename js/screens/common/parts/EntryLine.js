import {EventIcon} from '../../../controls/EventIcon';
import {Hint, Label} from '../../../controls/Label';
import {Tag} from '../../../controls/Tag';
import {Box, StyleSheet} from '../../../device/plain';
import {widths} from '../../../theme/Breakpoints';
import {colours} from '../../../theme/Colours';
import {shapes} from '../../../theme/Shapes';
import {showClock, showElapsed} from '../../../time/Display';
import {words} from '../../../wording';
import {detailOf} from './Naming';

// A `view` is `{width, clock24h, start?}`: the row's width, and the case's start (ms) if elapsed times are shown.
// A mark is `{text, tone}`, as a Tag takes it.

const TEXT = 17;
const PADDING = 12;
const GAP = 10;
const ICON = 26;

/** A note is its text alone, and a timer's end recedes, so that the events stand out. */
function Wording({entry, name}) {
  const detail = detailOf(entry).replace(/\s+/g, ' ');
  if (entry.type === 'note' && detail !== '') {
    return (
      <Label size={TEXT} style={shapes.shrink}>
        {detail}
      </Label>
    );
  }
  const look = entry.type === 'timer_end' ? {size: 15, colour: colours.muted} : {size: TEXT};
  return (
    <Label strong={!look.colour} {...look} style={shapes.shrink}>
      {name}
      {detail !== '' && <Label {...look}>{`\u2002 ${detail}`}</Label>}
    </Label>
  );
}

/** One entry in a list: its times, icon, name, detail and marks. It is as high as those need. */
export function EntryLine({entry, name = words.events[entry.type], marks, view}) {
  const stacked = view.width < widths.rowOnOneLine;
  const recedes = entry.type === 'timer_end';
  return (
    <Box style={[styles.line, !recedes && styles.full]}>
      <Box style={!stacked && styles.times}>
        <Label colour={recedes ? colours.muted : colours.text} style={view.clock24h ? styles.clock24 : styles.clock12}>
          {showClock(entry.at, view.clock24h)}
        </Label>
        {view.start !== undefined && (
          <Hint size={stacked ? 14 : 16} style={styles.elapsed}>
            {showElapsed(view.start, entry.at)}
          </Hint>
        )}
      </Box>
      <Box style={styles.iconColumn}>
        <EventIcon type={entry.type} size={recedes || entry.type === 'note' ? 20 : ICON} />
      </Box>
      <Box style={styles.content}>
        <Wording entry={entry} name={name} />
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

const styles = StyleSheet.create({
  line: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: PADDING,
    paddingVertical: 5,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  full: {minHeight: 54, paddingVertical: 7},
  times: {flexDirection: 'row', gap: GAP},
  clock24: {minWidth: 68},
  clock12: {minWidth: 94},
  elapsed: {minWidth: 66},
  iconColumn: {width: ICON, alignItems: 'center'},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    rowGap: 3,
  },
  marks: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 3},
  mark: {maxWidth: '100%'},
  band: {paddingVertical: 6, paddingHorizontal: PADDING, backgroundColor: colours.section},
});
