import {useCallback} from 'react';
import {quickPhraseCount} from '../../catalog/Defaults';
import {Hint} from '../../controls/Label';
import {loadedLater} from '../../controls/LoadedLater';
import {Message} from '../../controls/Message';
import {StyleSheet} from '../../device/plain';
import {RevealingScroller} from '../../device/reveal';
import {withHeadings} from '../../record/Phrases';
import {useRecords} from '../../state/Records';
import {words} from '../../wording';
import {useBackAction} from '../common/frame/BackAction';
import {leave} from '../common/frame/Leaving';
import {Screen} from '../common/frame/Screen';
import {Title} from '../common/frame/Title';
import {GroupRow, PhraseRow} from './EditorRows';

/** Dragging needs Reanimated, which a browser loads only here. The arrows work without it. */
const dragging = loadedLater(() => import(/* webpackChunkName: "dragging", webpackPrefetch: true */ './Draggable'));

/** The row whose key is `followed` (a phrase's id or a group's name) is kept in view. */
export function PhraseEditorScreen({navigation, route}) {
  const Draggable = dragging.useLoaded()?.Draggable;
  const rows = withHeadings(useRecords((data) => data.phrases));
  const edit = useCallback((phraseId) => navigation.navigate('PhraseForm', {phraseId}), [navigation]);
  const rename = useCallback((group) => navigation.navigate('GroupForm', {group}), [navigation]);
  const follow = useCallback((followed) => navigation.setParams({followed}), [navigation]);
  const add = {
    text: words.phrases.add,
    short: words.phrases.addShort,
    icon: 'plus',
    testID: 'add-phrase',
    onTap: () => edit(null),
  };
  const back = useBackAction(() => leave(navigation));
  return (
    <Screen actions={[add]} lastActions={[back]}>
      <Title text={words.phrases.edit} />
      {rows.length === 0 ? (
        <Message body={words.phrases.editorEmpty} />
      ) : (
        <RevealingScroller>
          <Hint centred style={styles.hint}>
            {words.phrases.editorHint(quickPhraseCount)}
          </Hint>
          {rows.map(({id, text, group}, index) => {
            const key = id ?? group;
            const shared = {place: key === route.params?.followed && index + 1, onFollow: follow};
            return id ? (
              <PhraseRow key={key} {...{id, text, Draggable}} onEdit={edit} {...shared} />
            ) : (
              <GroupRow key={key} group={group} onEdit={rename} {...shared} />
            );
          })}
        </RevealingScroller>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: 14, paddingBottom: 10},
});
