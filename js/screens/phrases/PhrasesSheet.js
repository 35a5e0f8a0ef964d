import {memo, useState} from 'react';
import {Hint} from '../../controls/Label';
import {Heading} from '../../controls/OutlinedSection';
import {Pill} from '../../controls/Pill';
import {useSteady} from '../../controls/Steady';
import {Tile} from '../../controls/Tile';
import {Box, StyleSheet} from '../../device/plain';
import {useOnceShown} from '../../device/stack/Showing';
import {groupPhrases} from '../../record/Phrases';
import {keepDraftNote, logNote, logTypedNote} from '../../state/EntryActions';
import {activeRecord, useRecords} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {useLayout} from '../../theme/Layout';
import {clamp, shapes} from '../../theme/Shapes';
import {useTextScale} from '../../theme/TextScale';
import {words} from '../../wording';
import {leave, unlessLeft} from '../common/frame/Leaving';
import {LiveSheet} from '../common/frame/LiveSheet';
import {TypedNote} from './TypedNote';

const SCREENFUL = 30;
const LEAST_WIDTH = 180;

const phraseText = {colour: colours.text};

const Groups = memo(function PhraseGroups({onPick}) {
  const all = useRecords((data) => data.phrases);
  // The first paint has only as many as can be in view.
  const groups = groupPhrases(all.slice(0, useOnceShown(Infinity) ?? SCREENFUL));
  const {width, railWidth} = useLayout();
  const columns = clamp(Math.floor((width + railWidth) / (LEAST_WIDTH * useTextScale().free)), 1, 6);
  if (groups.length === 0) {
    return <Hint size={16}>{words.phrases.none}</Hint>;
  }
  return groups.map(({group, phrases}) => (
    <Box key={group} style={styles.group}>
      <Heading aria-level={3} size={16}>
        {group}
      </Heading>
      <Box style={styles.phrases}>
        {phrases.map(({id, text}) => (
          <Box key={id} style={[styles.cell, {width: `${Math.floor(1000 / columns) / 10}%`}]}>
            <Tile
              testID="phrase"
              text={text}
              textProps={phraseText}
              onTap={(at) => onPick(text, at)}
              style={styles.phrase}
            />
          </Box>
        ))}
      </Box>
    </Box>
  ));
});

export function PhrasesSheet({navigation}) {
  const [note, setNote] = useState(() => activeRecord(useRecords.getState()).details.draftNote);

  function changeNote(changed) {
    setNote(changed);
    keepDraftNote(changed?.text.trim() ? {at: changed.at, text: changed.text} : null);
  }

  const logTyped = unlessLeft(navigation, (text, at) => {
    logTypedNote(text, at);
    leave(navigation);
  });
  const pick = useSteady((text, at) => {
    logNote(text, at);
    leave(navigation);
  });

  return (
    <LiveSheet title={words.phrases.title} maxWidth={1200}>
      {note ? (
        <TypedNote note={note} onChange={changeNote} onLog={logTyped} />
      ) : (
        <Box style={shapes.wrap}>
          <Pill
            testID="type-note"
            icon="pencil-outline"
            text={words.phrases.typeNote}
            onTap={(at) => setNote({at, text: ''})}
          />
          <Pill testID="edit-phrases" text={words.phrases.edit} onTap={() => navigation.navigate('PhraseEditor')} />
        </Box>
      )}
      <Groups onPick={pick} />
    </LiveSheet>
  );
}

const styles = StyleSheet.create({
  group: {gap: 8},
  phrases: {flexDirection: 'row', flexWrap: 'wrap', margin: -5},
  cell: {padding: 5},
  phrase: {flexGrow: 1, minHeight: 56, paddingVertical: 4},
});
