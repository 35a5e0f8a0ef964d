import {Box, StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {shapes} from '../theme/Shapes';
import {Label} from './Label';

const tones = StyleSheet.create({
  running: {boxShadow: '0 0 6px 2px rgba(27, 122, 51, 0.45)'},
  done: {backgroundColor: colours.teal},
  caution: {backgroundColor: colours.sand},
  near: {backgroundColor: colours.amber},
  past: {backgroundColor: colours.red},
});

/**
 * A figure under its title, with a caption beneath, or beside it when `inline`. `tone` is one of `tones`; the
 * warnings among them need the caption to say so in words. The children stand to the right.
 */
export function StatusCard({title, value, caption, size, inline, tone, valueTestID, style, children, ...props}) {
  const ink = tone === 'done' || tone === 'past' ? colours.page : colours.text;
  return (
    <Box {...props} style={[shapes.card, styles.card, tones[tone], style]}>
      <Box accessible style={styles.figure}>
        <Label strong dense centred size={14} lines={1} colour={ink}>
          {title}
        </Label>
        <Box style={inline ? styles.inline : shapes.centre}>
          {/* A card has room for h:mm:ss. */}
          <Label
            strong
            dense
            size={Math.floor(size * Math.min(1, (inline ? 5 : 7) / `${value}`.length))}
            colour={ink}
            testID={valueTestID}
          >
            {value}
          </Label>
          {caption !== undefined && (
            <Label
              strong
              dense
              size={14}
              colour={tone && tone !== 'running' ? ink : colours.muted}
              style={styles.caption}
            >
              {caption}
            </Label>
          )}
        </Box>
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingVertical: 2},
  figure: {flex: 1, alignItems: 'center'},
  inline: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  caption: {minHeight: 17},
});
