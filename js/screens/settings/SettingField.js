import {useState} from 'react';
import {Field} from '../../controls/Field';
import {changeSettings} from '../../state/PreferenceActions';
import {useSettings} from '../../state/Records';

function strokeBetween(before, after) {
  if (after.startsWith(before)) {
    return 'adding';
  }
  return before.startsWith(after) ? 'erasing' : null;
}

/**
 * A typed setting that takes effect with each key. `read` is from record/TypedInput. Text that is refused stays to be
 * corrected, and the setting keeps its last good value. A value that a run of adding or erasing only passed through is
 * not one: typing 601 does not leave it at 60.
 */
export function SettingField({setting, read, ...props}) {
  const stored = useSettings((settings) => settings[setting]);
  const [typed, setTyped] = useState(null);

  function onChangeText(text) {
    const stroke = strokeBetween(typed?.text ?? String(stored), text);
    const lastGood = stroke && stroke === typed?.stroke ? typed.lastGood : (typed?.value ?? stored);
    const {value = lastGood, problem} = read(text);
    setTyped({text, problem, value, stroke, lastGood});
    changeSettings({[setting]: value});
  }

  return (
    <Field
      {...props}
      value={typed?.text ?? String(stored)}
      problem={typed?.problem}
      onChangeText={onChangeText}
      onBlur={() => typed && setTyped({...typed, stroke: null})}
    />
  );
}
