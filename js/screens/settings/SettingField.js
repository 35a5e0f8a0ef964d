import {useState} from 'react';
import {Field} from '../../controls/Field';
import {changeSettings} from '../../state/PreferenceActions';
import {useSettings} from '../../state/Records';

/**
 * A typed setting that takes effect with each key. `read` is from record/TypedInput. Text that is refused stays to be
 * corrected, and the setting goes back to what it was, so that typing 601 does not leave it at 60.
 */
export function SettingField({setting, read, ...props}) {
  const stored = useSettings((settings) => settings[setting]);
  const [typed, setTyped] = useState(null);

  function onChangeText(text) {
    const before = typed?.before ?? stored;
    const {value, problem} = read(text);
    setTyped({text, problem, before});
    changeSettings({[setting]: problem ? before : value});
  }

  return (
    <Field
      {...props}
      value={typed?.text ?? String(stored)}
      problem={typed?.problem}
      onChangeText={onChangeText}
      onBlur={() => typed && !typed.problem && setTyped({text: typed.text})}
    />
  );
}
