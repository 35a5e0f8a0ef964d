import {StyleSheet, View} from 'react-native';
import {tileRows} from '../../catalog/EventTypes';
import {EventIcon} from '../../controls/EventIcon';
import {Field, Labelled, Problem} from '../../controls/Field';
import {Tile} from '../../controls/Tile';
import {useSettings} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';

const addable = [...tileRows.flat(), 'note'];

export function EventChoice({value, problem, onChange}) {
  return (
    <Labelled label={words.entryEditor.event}>
      <Problem problem={problem} />
      <View role="radiogroup" aria-label={words.entryEditor.event} style={shapes.wrap}>
        {addable.map((type) => (
          <Tile
            key={type}
            testID={`choose-${type}`}
            text={words.events[type]}
            textProps={{size: 15, colour: colours.text}}
            selected={type === value}
            onTap={() => onChange(type)}
            style={styles.event}
          >
            <EventIcon type={type} size={22} />
          </Tile>
        ))}
      </View>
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
      <View role="radiogroup" aria-label={words.settings.presets} style={shapes.wrap}>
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
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  event: {flexGrow: 1, flexBasis: 145, flexDirection: 'row', justifyContent: 'flex-start', gap: 6},
  energy: {flexGrow: 1},
});
