import {useCallback, useEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {quickPhraseCount} from '../../catalog/Defaults';
import {Hint} from '../../controls/Label';
import {Message} from '../../controls/Message';
import {Heading} from '../../controls/Panel';
import {withHeadings} from '../../record/Phrases';
import {useRecords} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {words} from '../../wording';
import {useBackAction} from '../common/BackAction';
import {leave} from '../common/InFront';
import {Screen} from '../common/Screen';
import {Title} from '../common/Title';
import {PhraseRow} from './PhraseRow';

const ROW_HEIGHT = 56;

/** Dragging needs Reanimated, which a browser loads only here. The arrows work without it. */
function useDraggable() {
  const [loaded, setLoaded] = useState({});
  useEffect(() => {
    import('./Draggable').then(setLoaded, () => {});
  }, []);
  return loaded.Draggable;
}

export function PhraseEditorScreen({navigation}) {
  const Draggable = useDraggable();
  const rows = withHeadings(useRecords((data) => data.phrases));
  const edit = useCallback((phraseId) => navigation.navigate('PhraseForm', {phraseId}), [navigation]);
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
        <ScrollView>
          <Hint centred style={styles.hint}>
            {words.phrases.editorHint(quickPhraseCount)}
          </Hint>
          {rows.map(({id, text, group}) =>
            id ? (
              <PhraseRow key={id} id={id} text={text} height={ROW_HEIGHT} onEdit={edit} Draggable={Draggable} />
            ) : (
              <View key={group} style={styles.group}>
                <Heading dense lines={2}>
                  {group}
                </Heading>
              </View>
            ),
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: 14, paddingBottom: 10},
  group: {height: ROW_HEIGHT, justifyContent: 'center', paddingHorizontal: 14, backgroundColor: colours.section},
});
