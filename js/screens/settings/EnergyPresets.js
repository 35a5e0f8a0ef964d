import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Field} from '../../controls/Field';
import {Pill} from '../../controls/Pill';
import {Tile} from '../../controls/Tile';
import {Icon} from '../../device/icons';
import {readAddedPreset, withoutPreset} from '../../record/TypedInput';
import {changeSettings} from '../../state/PreferenceActions';
import {useSettings} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';

export function EnergyPresets() {
  const presets = useSettings((settings) => settings.energyPresetsJ);
  const [typed, setTyped] = useState({text: ''});

  function store({value, problem}, textAfter) {
    setTyped({text: problem ? typed.text : textAfter, problem});
    if (!problem) {
      changeSettings({energyPresetsJ: value});
    }
  }
  const add = () => store(readAddedPreset(typed.text, presets), '');

  return (
    <>
      <View style={shapes.wrap}>
        {presets.map((joules) => (
          <Tile
            key={joules}
            testID="energy-preset"
            name={words.settings.removePreset(words.common.joules(joules))}
            text={words.common.joules(joules)}
            textProps={{size: 18, colour: colours.text}}
            onTap={() => store(withoutPreset(presets, joules), typed.text)}
            style={styles.preset}
          >
            <Icon name="close" size={18} color={colours.muted} />
          </Tile>
        ))}
      </View>
      <Field
        testID="new-preset"
        label={words.settings.newPreset}
        hint={words.settings.presetsHint}
        value={typed.text}
        problem={typed.problem}
        keyboardType="number-pad"
        onChangeText={(text) => setTyped({text})}
        onSubmitEditing={add}
      >
        <Pill testID="add-preset" text={words.settings.addPreset} onTap={add} />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  preset: {flexDirection: 'row-reverse', gap: 8, paddingHorizontal: 12},
});
