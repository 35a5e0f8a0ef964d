import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Hint, Label} from '../../controls/Label';
import {IconButton} from '../../controls/Pill';
import {Target} from '../../controls/Target';
import {Box} from '../../device/plain';
import {toMs} from '../../record/Instants';
import {askForEnergy, setUndone} from '../../state/EntryActions';
import {usePanel} from '../../state/Panel';
import {colours} from '../../theme/Colours';
import {TARGET} from '../../theme/Shapes';
import {showSpan} from '../../time/Display';
import {words} from '../../wording';

export function nameRow({entry, number}) {
  if (number) {
    return words.live.shock(number);
  }
  return (entry.type === 'note' && entry.text) || words.events[entry.type];
}

function remarksOn({entry, repeat, unsaved}) {
  const energy = entry.energyJ ? words.common.joules(entry.energyJ) : words.live.addEnergy;
  return [
    unsaved && [words.marks.notSaved, colours.red],
    entry.deleted && [words.live.undone, colours.muted],
    !entry.deleted && entry.type === 'shock' && [energy, colours.teal],
    repeat && [words.marks.repeat, colours.brown],
  ].filter(Boolean);
}

/** One of `tickerRows`. `echo` marks the second showing of a row that is also pinned. */
export const TickerRow = memo(function Row({startedAt, lines, echo, style, ...row}) {
  const {entry, number} = row;
  const undoable = usePanel((panel) => panel.undoable[entry.id]);
  const name = nameRow(row);
  const remarks = remarksOn(row);
  const action = entry.deleted ? 'restore' : 'undo';
  // A long note flows on from its time, to use the row's whole width.
  const long = name.length > 28;
  const time = (
    <Hint dense size={long ? 14 : 15}>
      {showSpan(toMs(entry.at) - toMs(startedAt))}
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
          style={entry.deleted && styles.undone}
        >
          {long && time}
          {long && '\u2002'}
          {name}
        </Label>
        {remarks.length > 0 && (
          <Box style={styles.remarks}>
            {remarks.map(([text, colour]) => (
              <Label key={text} strong dense size={14} colour={colour}>
                {text}
              </Label>
            ))}
          </Box>
        )}
      </Box>
    </>
  );
  return (
    <Box testID={echo ? undefined : 'ticker-row'} style={[styles.row, style]}>
      {number ? (
        <Target onTap={() => askForEnergy(entry.id)} style={styles.content}>
          {content}
        </Target>
      ) : (
        <Box accessible style={styles.content}>
          {content}
        </Box>
      )}
      {undoable && (
        <IconButton
          testID={echo ? undefined : action}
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
