import {StyleSheet} from 'react-native';
import {Label} from '../../controls/Label';
import {linesFor, widthOf} from '../../controls/TextSize';
import {Box} from '../../device/plain';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {BAND_HEIGHT, ListBand} from '../common/EntryLine';

/** The space at each side of the report. */
export const MARGIN = 16;

const TEXT = 16;
const LINE = Math.round(TEXT * 1.2);
const ELAPSED = 76;

const clockWidth = (clock24h) => (clock24h ? 76 : 100);

/** Takes a row of `describeEntries` and `{width, clock24h}`. */
export function heightOfRow({day, name, detail, remarks}, {width, clock24h}) {
  if (day) {
    return BAND_HEIGHT;
  }
  const room = width - 2 * MARGIN - clockWidth(clock24h) - ELAPSED;
  return 15 + LINE * linesFor(widthOf(`${name}  ${detail}  ${remarks}`, TEXT), room);
}

export function ReportRow({row: {day, clock, elapsed, name, detail, remarks}, view}) {
  return day ? (
    <ListBand text={day} />
  ) : (
    <Box testID="report-row" style={styles.row}>
      <Label style={view.clock24h ? styles.clock24 : styles.clock12}>{clock}</Label>
      <Label colour={colours.muted} style={styles.elapsed}>
        {elapsed}
      </Label>
      <Label style={shapes.fill}>
        {name !== '' && <Label strong>{`${name}\u2002`}</Label>}
        {detail}
        {remarks !== '' && <Label colour={colours.muted}>{` [${remarks}]`}</Label>}
      </Label>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  clock24: {minWidth: clockWidth(true)},
  clock12: {minWidth: clockWidth(false)},
  elapsed: {minWidth: ELAPSED},
});
