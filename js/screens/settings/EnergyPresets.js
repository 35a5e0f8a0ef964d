import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {Field} from '../../controls/Field';
import {Label} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {Tile} from '../../controls/Tile';
import {Icon} from '../../device/icons';
import {Box, StyleSheet} from '../../device/plain';
import {ask} from '../../prompts/Questions';
import {readAddedPreset, readEnergy, withoutPreset} from '../../record/TypedInput';
import {changeSettings} from '../../state/PreferenceActions';
import {useSettings} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';

const storePresets = (energyPresetsJ) => changeSettings({energyPresetsJ});

/** Asks before the screen is left with a preset that could be added and has not been. */
function useAddBeforeLeaving(text, presets) {
  const navigation = useNavigation();
  const {value} = readAddedPreset(text, presets);
  usePreventRemove(Boolean(value), async ({data}) => {
    const answer = await ask({
      title: words.settings.addBeforeLeaving(words.common.joules(readEnergy(text).value)),
      confirm: words.settings.addPreset,
      other: words.common.discard,
    });
    if (answer === true) {
      storePresets(value);
    }
    if (answer) {
      navigation.dispatch(data.action);
    }
  });
}

export function EnergyPresets() {
  const presets = useSettings((settings) => settings.energyPresetsJ);
  const [text, setText] = useState('');
  const [problem, setProblem] = useState(null);
  const [removed, setRemoved] = useState([]);
  const lastRemoved = removed.findLast((joules) => !presets.includes(joules));
  useAddBeforeLeaving(text, presets);

  /** Takes a result of record/TypedInput. Returns whether it was stored. */
  function store(result) {
    setProblem(result.problem);
    if (!result.problem) {
      storePresets(result.value);
    }
    return !result.problem;
  }
  function add() {
    if (store(readAddedPreset(text, presets))) {
      setText('');
    }
  }
  function remove(joules) {
    if (store(withoutPreset(presets, joules))) {
      setRemoved([...removed, joules]);
    }
  }
  function undo() {
    store(readAddedPreset(String(lastRemoved), presets));
  }
  function type(typed) {
    setText(typed);
    setProblem(null);
  }

  return (
    <>
      <Box style={shapes.wrap}>
        {presets.map((joules) => (
          <Tile
            key={joules}
            testID="energy-preset"
            name={words.settings.removePreset(words.common.joules(joules))}
            text={words.common.joules(joules)}
            textProps={{size: 18, colour: colours.text}}
            onTap={() => remove(joules)}
            style={styles.preset}
          >
            <Icon name="close" size={18} color={colours.muted} />
          </Tile>
        ))}
      </Box>
      <Field
        testID="new-preset"
        label={words.settings.newPreset}
        hint={words.settings.presetsHint}
        value={text}
        problem={problem}
        keyboardType="number-pad"
        onChangeText={type}
        onSubmitEditing={add}
      >
        <Pill testID="add-preset" text={words.settings.addPreset} onTap={add} />
      </Field>
      {lastRemoved && (
        <Box style={shapes.row}>
          <Label role="status" style={shapes.fill}>
            {words.settings.presetRemoved(words.common.joules(lastRemoved))}
          </Label>
          <Pill testID="restore-preset" icon="undo" text={words.settings.undoRemoval} single onTap={undo} />
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preset: {flexDirection: 'row-reverse', gap: 8, paddingHorizontal: 12},
});
