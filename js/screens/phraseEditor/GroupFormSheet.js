import {useState} from 'react';
import {limits} from '../../catalog/Limits';
import {Field} from '../../controls/Field';
import {Pill} from '../../controls/Pill';
import {isSameGroup} from '../../record/Phrases';
import {readText} from '../../record/TypedInput';
import {renameGroup} from '../../state/PhraseActions';
import {useRecords} from '../../state/Records';
import {words} from '../../wording';
import {leave, unlessLeft} from '../common/frame/Leaving';
import {RouteSheet} from '../common/frame/RouteSheet';

/** Renames the phrases' `group`. */
export function GroupFormSheet({navigation, route}) {
  const {group} = route.params;
  const [typed, setTyped] = useState(group);
  const {value, problem} = readText(typed, limits.groupLength, {required: true});
  const isTaken = useRecords(({phrases}) => phrases.some((phrase) => isSameGroup(phrase.group, value ?? '')));
  const joins = isTaken && !isSameGroup(group, value);

  const save = unlessLeft(navigation, () => {
    if (value) {
      renameGroup(group, value);
      leave(navigation);
    }
  });

  return (
    <RouteSheet
      title={words.phrases.renameGroup}
      changed={typed !== group}
      footer={
        <Pill testID="group-save" kind="filled" text={joins ? words.phrases.join : words.common.save} onTap={save} />
      }
    >
      <Field
        autoFocus
        selectTextOnFocus
        testID="group-name"
        label={words.phrases.group}
        hint={joins && words.phrases.joinHint}
        value={typed}
        problem={problem}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </RouteSheet>
  );
}
