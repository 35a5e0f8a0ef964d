import {Icon} from '../device/icons';
import {Box, StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {shapes} from '../theme/Shapes';
import {Label} from './Label';

/** A cream band that asks for a decision. The children are the answers. */
export function Callout({icon, title, body, testID, children}) {
  return (
    <Box testID={testID} style={styles.callout}>
      <Box style={styles.statement}>
        <Icon name={icon} size={32} color={colours.brown} />
        <Box style={shapes.fill}>
          <Label strong size={18}>
            {title}
          </Label>
          {body && <Label size={15}>{body}</Label>}
        </Box>
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    marginHorizontal: 12,
    marginBottom: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 10,
    backgroundColor: colours.cream,
  },
  statement: {flexGrow: 100, flexShrink: 1, flexBasis: 300, flexDirection: 'row', alignItems: 'center', gap: 12},
});
