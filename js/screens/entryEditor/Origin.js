import {Hint, Label} from '../../controls/Label';
import {Icon} from '../../device/icons';
import {Box, StyleSheet} from '../../device/plain';
import {firstLogged} from '../../record/History';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {showClockBeside, showDayAndClock} from '../../time/Dates';
import {words} from '../../wording';
import {isolated} from '../../wording/Isolation';
import {detailOf} from '../common/parts/Naming';

/** What a corrected entry said at first, as far as this device knows. */
export function FirstVersion({record, entry, clock24h}) {
  const first = firstLogged(record, entry);
  return (
    first && (
      <Box accessible testID="first-logged" style={[shapes.row, styles.first]}>
        <Icon name="history" size={22} color={colours.muted} />
        <Label size={15} style={shapes.shrink}>
          <Label strong size={15}>
            {first.editedAt === null ? words.entryEditor.firstLogged : words.entryEditor.earlier}
          </Label>
          {[showClockBeside(entry.at, first.at, clock24h), detailOf(first)].filter(Boolean).join(' · ')}
        </Label>
      </Box>
    )
  );
}

/** Where and when an entry was made. */
export function Making({entry, clock24h}) {
  return <Hint>{words.entryEditor.madeOn(isolated(entry.source), showDayAndClock(entry.createdAt, clock24h))}</Hint>;
}

const styles = StyleSheet.create({
  first: {paddingHorizontal: 12, paddingVertical: 8, borderRadius: 8, backgroundColor: colours.section},
});
