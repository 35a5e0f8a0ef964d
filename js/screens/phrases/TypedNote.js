import {useState} from 'react';
import {limits} from '../../catalog/Limits';
import {Field} from '../../controls/Field';
import {IconButton, Pill} from '../../controls/Pill';
import {readText} from '../../record/TypedInput';
import {useSettings} from '../../state/Records';
import {showClock} from '../../time/Display';
import {words} from '../../wording';

/**
 * The field for a note in the recorder's own words. `note` is `{at, text}`, where `at` is when the field was opened.
 * One that was left half typed does not raise the keyboard, which would cover the phrases.
 */
export function TypedNote({note, onChange, onLog}) {
  const [tried, setTried] = useState(false);
  const clock24h = useSettings((settings) => settings.clock24h);
  const {value, problem} = readText(note.text, limits.noteLength, {required: tried});
  const submit = () => (value ? onLog(value, note.at) : setTried(true));
  return (
    <Field
      autoFocus={note.text === ''}
      multiline
      numberOfLines={3}
      blurOnSubmit
      testID="note-input"
      label={words.phrases.noteAt(showClock(note.at, clock24h))}
      value={note.text}
      problem={problem}
      onChangeText={(text) => onChange({...note, text})}
      onSubmitEditing={submit}
      returnKeyType="done"
    >
      <Pill testID="note-save" kind="filled" text={words.phrases.logNote} onTap={submit} />
      <IconButton
        testID="note-discard"
        icon="delete-outline"
        name={words.live.discardNote}
        onTap={() => onChange(null)}
      />
    </Field>
  );
}
