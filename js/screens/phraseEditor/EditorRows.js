import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Label} from '../../controls/Label';
import {IconButton} from '../../controls/Pill';
import {Target} from '../../controls/Target';
import {Icon} from '../../device/icons';
import {useRevealed} from '../../device/reveal';
import {dragPhrase, moveGroup, movePhrase} from '../../state/PhraseActions';
import {colours} from '../../theme/Colours';
import {shapes, TARGET} from '../../theme/Shapes';
import {words} from '../../wording';

// A row calls `onFollow` with its key when an arrow moves it. While it is followed it has a `place`, and is scrolled
// into view whenever that changes.

/** Headings and phrases are equally high, so the length of a drag says how many rows it passed. */
const ROW_HEIGHT = 56;

/** A row that cannot be dragged yet. */
const Still = ({handle, style, children}) => (
  <View style={style}>
    {handle}
    {children}
  </View>
);

const Arrows = ({kind, name, onStep}) => (
  <>
    <IconButton
      single
      testID={`${kind}-up`}
      icon="arrow-up"
      name={words.phrases.moveUp(name)}
      onTap={() => onStep(-1)}
    />
    <IconButton
      single
      testID={`${kind}-down`}
      icon="arrow-down"
      name={words.phrases.moveDown(name)}
      onTap={() => onStep(1)}
    />
  </>
);

const Pencil = () => <Icon name="pencil-outline" size={20} color={colours.teal} />;

export const GroupRow = memo(function Row({group, place, onEdit, onFollow}) {
  const name = words.phrases.groupNamed(group);
  function step(by) {
    onFollow(group);
    moveGroup(group, by);
  }
  return (
    <View ref={useRevealed(place)} collapsable={false} style={[styles.row, styles.group]}>
      <Target testID="group-row" name={words.phrases.renameNamed(name)} onTap={() => onEdit(group)} style={styles.text}>
        <Label strong dense lines={2} size={18} colour={colours.teal} style={shapes.shrink}>
          {group}
        </Label>
        <Pencil />
      </Target>
      <Arrows kind="group" name={name} onStep={step} />
    </View>
  );
});

export const PhraseRow = memo(function Row({id, text, place, onEdit, onFollow, Draggable = Still}) {
  const handle = (
    <View ref={useRevealed(place)} collapsable={false} style={[shapes.centre, styles.handle]}>
      <Icon name="drag" size={28} color={colours.muted} />
    </View>
  );
  function step(by) {
    onFollow(id);
    movePhrase(id, by);
  }
  return (
    <Draggable
      handle={handle}
      onDrop={(distance) => dragPhrase(id, Math.round(distance / ROW_HEIGHT))}
      style={styles.row}
    >
      <Target testID="phrase-row" name={words.phrases.editNamed(text)} onTap={() => onEdit(id)} style={styles.text}>
        <Label dense lines={3} size={text.length > 50 ? 14 : 16} style={shapes.shrink}>
          {text}
        </Label>
        <Pencil />
      </Target>
      <Arrows kind="phrase" name={text} onStep={step} />
    </Draggable>
  );
});

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  group: {paddingLeft: 14, backgroundColor: colours.section},
  handle: {width: TARGET, height: ROW_HEIGHT - 1},
  text: {flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8},
});
