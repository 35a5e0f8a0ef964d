import {Label} from '../../controls/Label';
import {Box, StyleSheet} from '../../device/plain';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {ListBand} from '../common/parts/EntryLine';

/** The space at each side of the report. */
export const MARGIN = 16;

/** A row, as `rowDescriber` words it. */
export function ReportRow({row: {day, clock, elapsed, name, detail, remarks}, clock24h}) {
  return day ? (
    <ListBand text={day} />
  ) : (
    <Box testID="report-row" style={styles.row}>
      <Label style={clock24h ? styles.clock24 : styles.clock12}>{clock}</Label>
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
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingVertical: 7,
    marginHorizontal: MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  clock24: {minWidth: 66},
  clock12: {minWidth: 90},
  elapsed: {minWidth: 64},
});
