import {Fragment, memo} from 'react';
import {EventIcon} from '../../controls/EventIcon';
import {Label} from '../../controls/Label';
import {Tag} from '../../controls/Tag';
import {StyleSheet} from '../../device/plain';
import {stampOf} from '../../record/Entries';
import {contentFields, showField} from '../../record/EntryFields';
import {colours} from '../../theme/Colours';
import {showClockBeside, showExactClock} from '../../time/Dates';
import {words} from '../../wording';
import {isolated} from '../../wording/Isolation';
import {Side, SideBySide} from './SideBySide';

/** An instant, with as much as it takes to tell it from the other version's. */
export function showApart(instant, other, clock24h) {
  const withinOneSecond = instant !== other && instant.slice(0, 19) === other.slice(0, 19);
  return withinOneSecond ? showExactClock(instant, clock24h) : showClockBeside(other, instant, clock24h);
}

// Its time, what it has, and whatever differs.
const isWorthShowing = (entry, field, differences) =>
  differences.includes(field) || (field !== 'type' && field !== 'source' && Boolean(entry[field]));

function Version({conflict, side, clock24h, onChoose}) {
  const {differences, chosen, later} = conflict;
  const [entry, other] =
    side === 'stored' ? [conflict.stored, conflict.incoming] : [conflict.incoming, conflict.stored];
  const say = {words, showTime: (at) => showApart(at, other.at, clock24h)};
  const name = words.merge.sides[side];
  const stamp = showClockBeside(entry.at, stampOf(entry), clock24h);
  const ink = chosen === side ? colours.teal : colours.text;
  return (
    <Side
      testID={`choose-${side}`}
      name={later === side ? words.merge.later(name) : name}
      hint={(entry.editedAt ? words.merge.editedAt : words.merge.savedAt)(stamp)}
      selected={chosen === side}
      onTap={() => onChoose('versions', conflict.id, side)}
    >
      {contentFields
        .filter((field) => isWorthShowing(entry, field, differences))
        .map((field, index) => (
          <Fragment key={field}>
            {index > 0 && ' · '}
            <Label strong size={17} colour={ink} style={differences.includes(field) && styles.different}>
              {isolated(showField(entry, field, say))}
            </Label>
          </Fragment>
        ))}
    </Side>
  );
}

/** Both versions of an entry, with what differs underlined. A tap chooses the one to keep. */
export const ConflictRow = memo(function Row({item: conflict, view: {clock24h}, onChoose}) {
  const {stored, differences, warning, cause} = conflict;
  const tone = warning === 'oneStays' ? 'caution' : 'alarm';
  return (
    <SideBySide
      testID="conflict-row"
      icon={<EventIcon type={stored.type} size={24} />}
      title={words.events[stored.type]}
      remark={words.merge.causes[cause] ?? words.merge.differs(differences.map((field) => words.fields.names[field]))}
      mark={
        warning && (
          <Tag testID="conflict-warning" tone={tone} text={words.merge.warnings[warning]} style={styles.mark} />
        )
      }
    >
      {['stored', 'incoming'].map((side) => (
        <Version key={side} {...{conflict, side, clock24h, onChoose}} />
      ))}
    </SideBySide>
  );
});

const styles = StyleSheet.create({
  different: {textDecorationLine: 'underline'},
  mark: {flexShrink: 1},
});
