import {quickPhraseCount} from '../../catalog/Defaults';
import {Tile} from '../../controls/Tile';
import {Box, StyleSheet} from '../../device/plain';
import {inChunksOf} from '../../record/Chunks';
import {logNote} from '../../state/EntryActions';
import {useRecords} from '../../state/Records';
import {widths} from '../../theme/Breakpoints';

// A phrase of up to this many characters takes one share of its row, and a longer one takes more.
const SHARE = 32;

/** The first phrases of the user's list, in rows of `columns`. */
export function QuickPhrases({metrics: {gap, width, phraseHeight, phraseLines}, columns, style}) {
  const phrases = useRecords((data) => data.phrases).slice(0, quickPhraseCount);
  return (
    <Box style={[{gap}, style]}>
      {inChunksOf(columns, phrases).map((row) => (
        <Box key={row[0].id} style={[styles.row, {gap, minHeight: phraseHeight}]}>
          {row.map(({id, text}) => (
            <Tile
              key={id}
              testID="quick-phrase"
              text={text}
              textProps={{
                size: text.length > SHARE || width < widths.largerPhrases ? 14 : 15,
                lines: phraseLines,
                dense: true,
                leading: text.length > SHARE ? 'tight' : 'usual',
              }}
              waits
              onTap={(at) => logNote(text, at)}
              style={[styles.phrase, {flex: Math.max(1, text.length / SHARE)}]}
            />
          ))}
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  phrase: {minWidth: 94, paddingHorizontal: 0},
});
