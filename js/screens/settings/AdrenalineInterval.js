import {useState} from 'react';
import {intervalPresetsS} from '../../catalog/Defaults';
import {limits} from '../../catalog/Limits';
import {Tile} from '../../controls/Tile';
import {Box} from '../../device/plain';
import {readSeconds} from '../../record/TypedInput';
import {changeSettings} from '../../state/PreferenceActions';
import {useSettings} from '../../state/Records';
import {shapes} from '../../theme/Shapes';
import {showPreset} from '../../time/Display';
import {words} from '../../wording';
import {SettingField} from './SettingField';

export function AdrenalineInterval() {
  const intervalS = useSettings((settings) => settings.adrenalineIntervalS);
  // A tile replaces whatever was typed, by making the field anew.
  const [picks, setPicks] = useState(0);
  const pick = (adrenalineIntervalS) => {
    changeSettings({adrenalineIntervalS});
    setPicks(picks + 1);
  };
  return (
    <>
      <Box role="radiogroup" aria-label={words.settings.interval} style={shapes.row}>
        {intervalPresetsS.map((seconds) => (
          <Tile
            key={seconds}
            testID={`interval-${seconds}`}
            text={showPreset(seconds)}
            textProps={{size: 18}}
            selected={seconds === intervalS}
            onTap={() => pick(seconds)}
            style={shapes.fill}
          />
        ))}
      </Box>
      <SettingField
        key={picks}
        testID="adrenaline-interval"
        setting="adrenalineIntervalS"
        label={words.settings.intervalField(limits.adrenalineIntervalS)}
        read={(text) => readSeconds(text, limits.adrenalineIntervalS)}
        keyboardType="number-pad"
      />
    </>
  );
}
