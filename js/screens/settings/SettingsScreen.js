import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {limits} from '../../catalog/Limits';
import {FormScroller} from '../../controls/FormScroller';
import {Hint, Label} from '../../controls/Label';
import {Panel} from '../../controls/Panel';
import {Pill} from '../../controls/Pill';
import {Toggle} from '../../controls/Toggle';
import {playTone, prepareTone} from '../../device/tone';
import {readText} from '../../record/TypedInput';
import {changeSettings} from '../../state/PreferenceActions';
import {useSettings} from '../../state/Records';
import {words} from '../../wording';
import {useAlertStatus} from '../common/AlertStatus';
import {useBackAction} from '../common/BackAction';
import {leave} from '../common/InFront';
import {Screen} from '../common/Screen';
import {Title} from '../common/Title';
import {AdrenalineInterval} from './AdrenalineInterval';
import {EnergyPresets} from './EnergyPresets';
import {SettingField} from './SettingField';

const Section = ({title, children}) => (
  <Panel title={title} style={styles.section}>
    <View style={styles.fields}>{children}</View>
  </Panel>
);

function SettingToggle({setting, ...props}) {
  const value = useSettings((settings) => settings[setting]);
  return <Toggle {...props} value={value} onChange={(on) => changeSettings({[setting]: on})} />;
}

function BackgroundAlerts() {
  const {status, request} = useAlertStatus();
  const canChange = ['unasked', 'inexact', 'denied'].includes(status);
  return (
    <View style={styles.alerts}>
      <Label strong>{words.alerts.title}</Label>
      <Hint testID="alert-status">{words.alerts.status[status]}</Hint>
      {canChange && !request && <Hint>{words.alerts.afterCase}</Hint>}
      {canChange && request && (
        <Pill icon="bell-outline" text={words.alerts.allow} onTap={request} style={styles.button} />
      )}
    </View>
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
        <Section title={words.settings.presets}>
          <EnergyPresets />
        </Section>
        <Section title={words.settings.interval}>
          <AdrenalineInterval />
        </Section>
        <Section title={words.settings.timer}>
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
        </Section>
        <Section title={words.settings.device}>
          <SettingField
            testID="device-name"
            setting="deviceName"
            label={words.settings.deviceName}
            hint={words.settings.deviceNameHint}
            read={(text) => readText(text, limits.deviceNameLength, {required: true})}
          />
          <SettingToggle setting="clock24h" testID="clock-24h" label={words.settings.clock24h} />
        </Section>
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
