import {Fragment, memo} from 'react';
import {StyleSheet} from 'react-native';
import {EventIcon} from '../../controls/EventIcon';
import {Hint, Label} from '../../controls/Label';
import {Tag} from '../../controls/Tag';
import {linesFor, widthOf} from '../../controls/TextSize';
import {Tile} from '../../controls/Tile';
import {Icon} from '../../device/icons';
import {Box} from '../../device/plain';
import {stampOf} from '../../record/Entries';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {dayOf, showClock, showDay, showExactClock} from '../../time/Display';
import {words} from '../../wording';

const sides = ['stored', 'incoming'];
const PADDING = 12;
const TEXT = 17;

/** The time of an instant, with its day if `other` is on another. */
const showBeside = (instant, other, clock24h) =>
  `${dayOf(instant) === dayOf(other) ? '' : `${showDay(instant)} `}${showClock(instant, clock24h)}`;

/** A version's time, with as much as it takes to tell it from the other version's. */
function showVersionTime({at}, other, clock24h) {
  const withinOneSecond = at !== other.at && at.slice(0, 19) === other.at.slice(0, 19);
  return withinOneSecond ? showExactClock(at, clock24h) : showBeside(at, other.at, clock24h);
}

/** A version's content as `[field, text]` pairs: its time, what it has, and whatever differs. */
function partsOf(entry, differences, time) {
  const differs = (field) => differences.includes(field);
  return Object.entries({
    at: time,
    type: differs('type') && words.events[entry.type],
    energyJ: entry.energyJ ? words.common.joules(entry.energyJ) : differs('energyJ') && words.merge.noEnergy,
    text: entry.text?.replace(/\s+/g, ' ') ?? (differs('text') && words.merge.noNote),
    source: differs('source') && entry.source,
    deleted: entry.deleted ? words.marks.deleted : differs('deleted') && words.merge.kept,
  }).filter(([, text]) => text);
}

function contentLines(conflict, view) {
  const room = (view.width - 3 * PADDING) / 2 - 16;
  const longestTime =
    conflict.stored.at.slice(0, 10) === conflict.incoming.at.slice(0, 10)
      ? '00:00:00 pm'
      : 'Wed 30 September 00:00:00 pm';
  const textOf = (side) => partsOf(conflict[side], conflict.differences, longestTime).map(([, text]) => text);
  return Math.max(...sides.map((side) => linesFor(widthOf(textOf(side).join(' · '), TEXT), room)));
}

// A row keeps room for its warning whichever version is chosen, so that choosing moves nothing.
const mayWarn = ({differences}) => differences.includes('deleted');

export const conflictHeight = (conflict, view) =>
  134 + contentLines(conflict, view) * 20 + (mayWarn(conflict) ? 14 : 0);

function Version({conflict, side, view, onChoose}) {
  const entry = conflict[side];
  const other = conflict[side === 'stored' ? 'incoming' : 'stored'];
  const chosen = conflict.chosen === side;
  const ink = chosen ? colours.teal : colours.text;
  const name = words.merge.sides[side];
  const stamp = showBeside(stampOf(entry), entry.at, view.clock24h);
  return (
    <Tile testID={`choose-${side}`} selected={chosen} onTap={() => onChoose(conflict.id, side)} style={styles.version}>
      <Box style={styles.side}>
        {chosen && <Icon name="check" size={18} color={ink} />}
        <Label strong size={15} colour={ink}>
          {stampOf(entry) > stampOf(other) ? words.merge.later(name) : name}
        </Label>
      </Box>
      <Label strong centred size={TEXT} colour={ink} lines={contentLines(conflict, view)}>
        {partsOf(entry, conflict.differences, showVersionTime(entry, other, view.clock24h)).map(
          ([field, text], index) => (
            <Fragment key={field}>
              {index > 0 && ' · '}
              <Label strong size={TEXT} colour={ink} style={conflict.differences.includes(field) && styles.different}>
                {text}
              </Label>
            </Fragment>
          ),
        )}
      </Label>
      <Hint centred lines={2}>
        {(entry.editedAt ? words.merge.editedAt : words.merge.savedAt)(stamp)}
      </Hint>
    </Tile>
  );
}

/** Both versions of an entry, with what differs underlined. A tap chooses the one to keep. */
export const ConflictRow = memo(function Row({conflict, view, onChoose}) {
  const {stored, differences, warning, clockMoveOnly} = conflict;
  const name = words.events[stored.type];
  return (
    <Box testID="conflict-row" style={styles.row}>
      <Box style={[styles.head, mayWarn(conflict) && styles.headWithWarning]}>
        <EventIcon type={stored.type} size={24} />
        <Label strong size={TEXT}>
          {name}
        </Label>
        {warning ? (
          <Tag testID="conflict-warning" tone="alarm" text={words.merge.warnings[warning]} />
        ) : (
          <Hint size={16} lines={1} style={shapes.fill}>
            {clockMoveOnly ? words.merge.movedClock : words.merge.differs(differences)}
          </Hint>
        )}
      </Box>
      <Box role="radiogroup" aria-label={name} style={styles.versions}>
        {sides.map((side) => (
          <Version key={side} {...{conflict, side, view, onChoose}} />
        ))}
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create({
  row: {flex: 1, paddingHorizontal: PADDING, paddingBottom: 14, borderTopWidth: 1, borderTopColor: colours.line},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    minHeight: 42,
  },
  headWithWarning: {minHeight: 56},
  versions: {flex: 1, flexDirection: 'row', gap: PADDING},
  version: {flex: 1, gap: 2, paddingHorizontal: 6},
  side: {flexDirection: 'row', alignItems: 'center', gap: 2},
  different: {textDecorationLine: 'underline'},
});
