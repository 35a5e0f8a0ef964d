import {useState} from 'react';
import {limits} from '../../catalog/Limits';
import {Field, showProblems} from '../../controls/Field';
import {Pill} from '../../controls/Pill';
import {Tile} from '../../controls/Tile';
import {Box} from '../../device/plain';
import {ask} from '../../prompts/Questions';
import {groupPhrases, isSameGroup} from '../../record/Phrases';
import {readText} from '../../record/TypedInput';
import {newId} from '../../state/Ids';
import {deletePhrase, savePhrase} from '../../state/PhraseActions';
import {useRecords} from '../../state/Records';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {leave, unlessLeft} from '../common/frame/Leaving';
import {RouteSheet} from '../common/frame/RouteSheet';

/** Adds a phrase, or renames, regroups or deletes the one named by `phraseId`. */
export function PhraseFormSheet({navigation, route}) {
  const phrases = useRecords((data) => data.phrases);
  const groups = groupPhrases(phrases).map(({group}) => group);
  const blank = {text: '', group: groups[0] ?? words.phrases.firstGroup};
  const [original] = useState(phrases.find(({id}) => id === route.params.phraseId) ?? blank);
  const [typed, setTyped] = useState(original);
  const [required, setRequired] = useState(false);
  const text = readText(typed.text, limits.phraseLength, {required});
  const group = readText(typed.group, limits.groupLength, {required});

  const save = unlessLeft(navigation, () => {
    setRequired(true);
    if (text.value && group.value) {
      const id = original.id ?? newId();
      savePhrase({id, text: text.value, group: group.value});
      navigation.popTo('PhraseEditor', {followed: id});
    } else {
      showProblems();
    }
  });

  async function remove() {
    if (
      await ask({title: words.phrases.deleteTitle, body: original.text, confirm: words.common.delete, danger: true})
    ) {
      deletePhrase(original.id);
      leave(navigation);
    }
  }

  const field = (name, {problem}) => ({
    testID: `phrase-${name}`,
    label: words.phrases[name],
    value: typed[name],
    problem,
    onChangeText: (value) => setTyped({...typed, [name]: value}),
    onSubmitEditing: save,
  });
  const footer = (
    <>
      {original.id && <Pill testID="phrase-delete" kind="danger" text={words.common.delete} onTap={remove} />}
      <Pill testID="phrase-save" kind="filled" text={words.common.save} onTap={save} />
    </>
  );
  return (
    <RouteSheet
      title={original.id ? words.phrases.editOne : words.phrases.add}
      changed={typed.text !== original.text || typed.group !== original.group}
      footer={footer}
    >
      <Field {...field('text', text)} autoFocus={!original.id} />
      <Field {...field('group', group)} />
      <Box role="radiogroup" aria-label={words.phrases.groups} style={shapes.wrap}>
        {groups.map((name) => (
          <Tile
            key={name}
            text={name}
            selected={isSameGroup(name, group.value ?? '')}
            onTap={() => setTyped({...typed, group: name})}
            style={shapes.shrink}
          />
        ))}
      </Box>
    </RouteSheet>
  );
}
