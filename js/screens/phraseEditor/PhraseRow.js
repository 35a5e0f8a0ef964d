import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Label} from '../../controls/Label';
import {IconButton} from '../../controls/Pill';
import {Target} from '../../controls/Target';
import {Icon} from '../../device/icons';
import {movePhrase} from '../../state/PreferenceActions';
import {colours} from '../../theme/Colours';
import {shapes, TARGET} from '../../theme/Shapes';
import {words} from '../../wording';

/** A row that cannot be dragged yet. */
const Still = ({handle, style, children}) => (
  <View style={style}>
    {handle}
    {children}
  </View>
);

/** Every row of the editor is `height` high, headings too, so the length of a drag says how many it passed. */
export const PhraseRow = memo(function Row({id, text, height, onEdit, Draggable = Still}) {
  const handle = (
    <View style={[shapes.centre, styles.handle]}>
      <Icon name="drag" size={28} color={colours.muted} />
    </View>
  );
  return (
    <Draggable
      handle={handle}
      onDrop={(distance) => movePhrase(id, Math.round(distance / height))}
      style={[styles.row, {height}]}
    >
      <Target testID="phrase-row" name={words.phrases.editNamed(text)} onTap={() => onEdit(id)} style={styles.text}>
        <Label dense lines={3} size={text.length > 50 ? 14 : 16} style={shapes.shrink}>
          {text}
        </Label>
        <Icon name="pencil-outline" size={20} color={colours.teal} />
      </Target>
      <IconButton
        testID="phrase-up"
        icon="arrow-up"
        name={words.phrases.moveUp(text)}
        onTap={() => movePhrase(id, -1)}
      />
      <IconButton
        testID="phrase-down"
        icon="arrow-down"
        name={words.phrases.moveDown(text)}
        onTap={() => movePhrase(id, 1)}
      />
    </Draggable>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 6, borderTopWidth: 1, borderTopColor: colours.line},
  handle: {width: TARGET, height: TARGET},
  text: {flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8},
});
