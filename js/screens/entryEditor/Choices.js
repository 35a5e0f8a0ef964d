import {detailChoices} from '../../catalog/Details';
import {tileRows} from '../../catalog/EventTypes';
import {EventIcon} from '../../controls/EventIcon';
import {Field, Labelled, Problem} from '../../controls/Field';
import {Tile} from '../../controls/Tile';
import {Box, StyleSheet} from '../../device/plain';
import {groupPhrases} from '../../record/Phrases';
import {useRecords, useSettings} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {useRoomForText} from '../../theme/TextScale';
import {words} from '../../wording';
import {isolated} from '../../wording/Isolation';

const addable = [...tileRows.flat(), 'note'];
const plainText = {size: 15, colour: colours.text};

export function EventChoice({value, problem, onChange}) {
  const room = useRoomForText(145);
  return (
    <Labelled label={words.entryEditor.event}>
      <Problem problem={problem} />
      <Box role="radiogroup" aria-label={words.entryEditor.event} style={shapes.wrap}>
        {addable.map((type) => (
          <Tile
            key={type}
            testID={`choose-${type}`}
            text={words.events[type]}
            textProps={plainText}
            selected={type === value}
            onTap={() => onChange(type)}
            style={[styles.event, room]}
          >
            <EventIcon type={type} size={22} />
          </Tile>
        ))}
      </Box>
    </Labelled>
  );
}

/** `value` is the energy as typed, or '' for none. */
export function EnergyChoice({value, problem, onChange}) {
  const presets = useSettings((settings) => settings.energyPresetsJ);
  return (
    <>
      <Field
        testID="energy-input"
        label={words.entryEditor.energy}
        keyboardType="number-pad"
        onChangeText={onChange}
        {...{value, problem}}
      />
      <Box role="radiogroup" aria-label={words.settings.presets} style={shapes.wrap}>
        {[...presets.map(String), ''].map((joules) => (
          <Tile
            key={joules}
            testID={`choose-energy-${joules || 'none'}`}
            text={joules ? words.common.joules(joules) : words.entryEditor.noEnergy}
            selected={joules === value}
            onTap={() => onChange(joules)}
            style={styles.energy}
          />
        ))}
      </Box>
    </>
  );
}

function TextChoice({label, texts, value, onChange, testID}) {
  return (
    <Labelled label={label}>
      <Box role="radiogroup" aria-label={label} style={styles.texts}>
        {[...new Set(texts)].map((text) => (
          <Tile
            key={text}
            {...{text, testID}}
            textProps={plainText}
            selected={text.toLowerCase() === value?.toLowerCase()}
            onTap={() => onChange(text)}
            style={styles.text}
          />
        ))}
      </Box>
    </Labelled>
  );
}

/** The details that the Live panel offers for a type of entry, if it has any. */
export function DetailChoice({type, ...props}) {
  const texts = detailChoices[type];
  return texts && <TextChoice testID="choose-detail" label={words.entryEditor.detail} texts={texts} {...props} />;
}

export function PhraseChoice(props) {
  return groupPhrases(useRecords((data) => data.phrases)).map(({group, phrases}) => (
    <TextChoice
      key={group}
      testID="choose-phrase"
      label={words.entryEditor.phrasesOf(isolated(group))}
      texts={phrases.map(({text}) => text)}
      {...props}
    />
  ));
}

const styles = StyleSheet.create({
  event: {flexDirection: 'row', justifyContent: 'flex-start', gap: 6},
  energy: {flexGrow: 1},
  texts: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  text: {flexGrow: 1, flexShrink: 1, paddingVertical: 4},
});
