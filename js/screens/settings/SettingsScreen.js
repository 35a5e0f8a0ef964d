import {useEffect} from 'react';
import {limits} from '../../catalog/Limits';
import {FormScroller} from '../../controls/FormScroller';
import {Hint, Label} from '../../controls/Label';
import {OutlinedSection} from '../../controls/OutlinedSection';
import {Pill} from '../../controls/Pill';
import {Toggle} from '../../controls/Toggle';
import {Box, StyleSheet} from '../../device/plain';
import {playTone, prepareTone} from '../../device/tone';
import {readText} from '../../record/TypedInput';
import {changeSettings} from '../../state/PreferenceActions';
import {useSettings} from '../../state/Records';
import {words} from '../../wording';
import {useBackAction} from '../common/frame/BackAction';
import {leave} from '../common/frame/Leaving';
import {Screen} from '../common/frame/Screen';
import {Title} from '../common/frame/Title';
import {useAlertStatus} from '../common/notices/AlertStatus';
import {AdrenalineInterval} from './AdrenalineInterval';
import {EnergyPresets} from './EnergyPresets';
import {SettingField} from './SettingField';

const SettingsGroup = ({title, children}) => (
  <OutlinedSection title={title} style={styles.section}>
    <Box style={styles.fields}>{children}</Box>
  </OutlinedSection>
);

function SettingToggle({setting, ...props}) {
  const value = useSettings((settings) => settings[setting]);
  return <Toggle {...props} value={value} onChange={(on) => changeSettings({[setting]: on})} />;
}

function BackgroundAlerts() {
  const {status, request} = useAlertStatus();
  const canChange = ['unasked', 'inexact', 'denied'].includes(status);
  return (
    <Box style={styles.alerts}>
      <Label strong>{words.alerts.title}</Label>
      <Hint testID="alert-status">{words.alerts.status[status]}</Hint>
      {canChange && !request && <Hint>{words.alerts.afterCase}</Hint>}
      {canChange && request && (
        <Pill icon="bell-outline" text={words.alerts.allow} onTap={request} style={styles.button} />
      )}
    </Box>
  );
}

export function SettingsScreen({navigation}) {
  useEffect(() => prepareTone(), []);
  const back = useBackAction(() => leave(navigation));
  const phrases = {
    text: words.phrases.edit,
    short: words.phrases.title,
    icon: 'message-text',
    testID: 'edit-phrases',
    onTap: () => navigation.navigate('PhraseEditor'),
  };
  return (
    <Screen actions={[phrases]} lastActions={[back]}>
      <Title text={words.settings.title} />
      <FormScroller contentStyle={styles.sections}>
        <SettingsGroup title={words.settings.presets}>
          <EnergyPresets />
        </SettingsGroup>
        <SettingsGroup title={words.settings.interval}>
          <AdrenalineInterval />
        </SettingsGroup>
        <SettingsGroup title={words.settings.timer}>
          <SettingToggle setting="soundOn" testID="sound-on" label={words.settings.sound} />
          <Pill
            testID="play-tone"
            icon="volume-high"
            text={words.settings.hear}
            onTap={playTone}
            style={styles.button}
          />
          <SettingToggle setting="logTimerEnd" testID="log-timer-end" label={words.settings.logTimerEnd} />
          <BackgroundAlerts />
        </SettingsGroup>
        <SettingsGroup title={words.settings.device}>
          <SettingField
            testID="device-name"
            setting="deviceName"
            label={words.settings.deviceName}
            hint={words.settings.deviceNameHint}
            read={(text) => readText(text, limits.deviceNameLength, {required: true})}
          />
          <SettingToggle setting="clock24h" testID="clock-24h" label={words.settings.clock24h} />
        </SettingsGroup>
      </FormScroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {flexDirection: 'row', flexWrap: 'wrap', gap: 14, padding: 14, paddingTop: 0},
  section: {flexGrow: 1, flexShrink: 1, flexBasis: '40%', minWidth: 320, paddingHorizontal: 16, paddingBottom: 16},
  fields: {gap: 12},
  alerts: {gap: 6},
  button: {alignSelf: 'flex-start'},
});
