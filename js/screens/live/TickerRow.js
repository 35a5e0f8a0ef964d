import {memo} from 'react';
import {Hint, Label} from '../../controls/Label';
import {IconButton} from '../../controls/Pill';
import {Target} from '../../controls/Target';
import {Box, StyleSheet} from '../../device/plain';
import {openCorrection, setUndone} from '../../state/EntryActions';
import {useOffers} from '../../state/Offers';
import {colours} from '../../theme/Colours';
import {shapes, TARGET} from '../../theme/Shapes';
import {showElapsed} from '../../time/Display';
import {words} from '../../wording';
import {detailOf} from '../common/parts/Naming';
import {nameRow} from './Rows';

function remarksOn({entry, repeat, unsaved}) {
  const detail = entry.type !== 'note' && (detailOf(entry) || words.live.choices[entry.type]?.add);
  return [
    unsaved && [words.marks.notSaved, colours.red],
    entry.deleted ? [words.live.undone, colours.muted] : detail && [detail, colours.teal],
    repeat && [words.marks.repeat, colours.brown],
  ].filter(Boolean);
}

/** One of `useRows`. A tap on it corrects its entry. */
export const TickerRow = memo(function Row({startedAt, lines, style, ...row}) {
  const {entry} = row;
  const undoable = useOffers(({undoUntil}) => entry.id in undoUntil);
  const name = nameRow(row);
  const remarks = remarksOn(row);
  const action = entry.deleted ? 'restore' : 'undo';
  // A long note flows on from its time, to use the row's whole width.
  const long = name.length > 28;
  const leading = long ? 'tight' : 'usual';
  const time = (
    <Hint dense size={long ? 14 : 15} leading={leading}>
      {showElapsed(startedAt, entry.at)}
    </Hint>
  );
  const content = (
    <>
      {!long && time}
      <Box style={styles.words}>
        <Label
          strong
          dense
          size={long ? 14 : 16}
          lines={lines - Math.min(remarks.length, 1)}
          colour={entry.deleted ? colours.muted : colours.text}
          leading={leading}
          style={entry.deleted && styles.undone}
        >
          {long && time}
          {long && '\u2002'}
          {name}
        </Label>
        {remarks.length > 0 && (
          <Box style={styles.remarks}>
            {remarks.map(([text, colour]) => (
              <Label key={text} strong dense size={14} lines={2} colour={colour} style={shapes.shrink}>
                {text}
              </Label>
            ))}
          </Box>
        )}
      </Box>
    </>
  );
  return (
    <Box testID="ticker-row" style={[styles.row, style]}>
      {!entry.deleted ? (
        <Target onTap={() => openCorrection(entry)} style={styles.content}>
          {content}
        </Target>
      ) : (
        <Box accessible style={styles.content}>
          {content}
        </Box>
      )}
      {undoable && (
        <IconButton
          testID={action}
          icon={entry.deleted ? 'redo' : 'undo'}
          name={words.live[action](name)}
          waits
          onTap={() => setUndone(entry, !entry.deleted)}
          style={styles.undo}
          pressedStyle={styles.pressedUndo}
        />
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TARGET},
  content: {flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 8, borderRadius: 8},
  words: {flex: 1},
  undone: {textDecorationLine: 'line-through'},
  remarks: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  undo: {backgroundColor: colours.selected},
  pressedUndo: {backgroundColor: colours.outline},
});
