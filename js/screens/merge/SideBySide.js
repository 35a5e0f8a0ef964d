import {Hint, Label} from '../../controls/Label';
import {Tile} from '../../controls/Tile';
import {Icon} from '../../device/icons';
import {Box, StyleSheet} from '../../device/plain';
import {colours} from '../../theme/Colours';
import {useRoomForText} from '../../theme/TextScale';

/** One of the things that a SideBySide row chooses between. The children are its text, and `hint` is beneath that. */
export function Side({name, hint, selected, children, ...props}) {
  const ink = selected ? colours.teal : colours.text;
  return (
    <Tile {...props} selected={selected} style={[styles.side, useRoomForText(96)]}>
      <Box style={styles.name}>
        {selected && <Icon name="check" size={18} color={ink} />}
        <Label strong centred size={15} colour={ink} style={styles.shrink}>
          {name}
        </Label>
      </Box>
      {children && (
        <Label strong centred size={17} colour={ink}>
          {children}
        </Label>
      )}
      {hint && <Hint centred>{hint}</Hint>}
    </Tile>
  );
}

/** A row that chooses among its children. `remark` follows the title, and `mark` is a Tag that can take its place. */
export function SideBySide({testID, icon, title, remark, mark, children}) {
  return (
    <Box testID={testID} style={styles.row}>
      <Box style={styles.head}>
        {icon}
        <Label strong size={17}>
          {title}
        </Label>
        {mark || (
          <Hint size={16} style={styles.remark}>
            {remark}
          </Hint>
        )}
      </Box>
      <Box role="radiogroup" aria-label={title} style={styles.sides}>
        {children}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 12, paddingBottom: 12, borderTopWidth: 1, borderTopColor: colours.line},
  head: {flexDirection: 'row', alignItems: 'center', columnGap: 8, minHeight: 42, paddingVertical: 2},
  remark: {flex: 1},
  sides: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  side: {gap: 2, paddingHorizontal: 4, paddingVertical: 6},
  name: {flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%'},
  shrink: {flexShrink: 1},
});
