import {Hint, Label} from '../../../controls/Label';
import {Box, StyleSheet} from '../../../device/plain';
import {widths} from '../../../theme/Breakpoints';
import {colours} from '../../../theme/Colours';
import {useLayout} from '../../../theme/Layout';
import {shapes} from '../../../theme/Shapes';
import {TimerChip} from './TimerChip';

/** A screen's title, with the children after it. */
export function Title({text, detail, children}) {
  const narrow = useLayout().width < widths.sideBySide;
  return (
    <Box style={styles.title}>
      <Box style={shapes.shrink}>
        <Label strong centred dense role="heading" aria-level={1} size={20}>
          {text}
          {detail && !narrow && <Label dense size={20} colour={colours.muted}>{` · ${detail}`}</Label>}
        </Label>
        {detail && narrow && (
          <Hint centred dense>
            {detail}
          </Hint>
        )}
      </Box>
      {children}
      <TimerChip />
    </Box>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 56,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
});
