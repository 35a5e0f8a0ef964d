import {detailChoices} from '../../catalog/Details';
import {SECOND} from '../../catalog/Limits';
import {Tile} from '../../controls/Tile';
import {Box, StyleSheet} from '../../device/plain';
import {inChunksOf} from '../../record/Chunks';
import {useTickingNow} from '../../state/Clock';
import {chooseDetail} from '../../state/EntryActions';
import {useSettings} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {clamp, TARGET} from '../../theme/Shapes';
import {words} from '../../wording';
import {stripTints} from './StripTints';

export const CHOICE_GAP = 4;
const SMALLEST_TEXT = 14;
const CHARACTER_WIDTH = 0.53;
const EDGES = 4;

// A choice is `{text, testID, detail, characters}`, where `characters` is the length of its longest line.

const energyChoice = (energyJ) => ({
  text: words.common.joules(energyJ),
  testID: `energy-${energyJ}`,
  detail: {energyJ},
  characters: 5.5,
});

const textChoice = (text) => ({
  text,
  testID: 'detail',
  detail: {text},
  characters: text.length < 9 ? text.length : Math.max(...text.split(' ').map((word) => word.length)),
});

export const choicesOf = (type, presets) =>
  type === 'shock' ? presets.map(energyChoice) : detailChoices[type].map(textChoice);

const widthOf = ({characters}, size) => Math.max(TARGET, characters * size * CHARACTER_WIDTH + EDGES);

/** The least width that holds some choices in one row. */
export const rowWidthOf = (choices, size = SMALLEST_TEXT) =>
  choices.reduce((sum, choice) => sum + widthOf(choice, size) + CHOICE_GAP, -CHOICE_GAP);

/** Shortens once a second. A bar that glides keeps the browser drawing, which makes every tap meanwhile later. */
export function TimeLeft({slot: {type, openedAt, until}}) {
  const spent = Math.floor((useTickingNow(openedAt) - openedAt) / SECOND) * SECOND;
  const width = `${clamp(100 - (100 * spent) / (until - openedAt), 0, 100)}%`;
  return <Box style={[styles.timeLeft, stripTints(type).timeLeft, {width}]} />;
}

/**
 * The energies or details for the strip's entry, in one row of a `width` if they fit and else in two. They are keyed by
 * place, so that the next entry's choices reuse the tiles. The `name` then tells a double tap that a tile has changed.
 */
export function Choices({slot, width}) {
  const all = choicesOf(
    slot.type,
    useSettings((settings) => settings.energyPresetsJ),
  );
  const rows = inChunksOf(rowWidthOf(all) > width ? Math.ceil(all.length / 2) : all.length, all);
  const fits = (size) => rows.every((row) => rowWidthOf(row, size * 1.15) <= width);
  const size = [19, 16].find(fits) ?? SMALLEST_TEXT;
  return (
    <Box role="group" aria-label={words.live.choices[slot.type].caption} style={styles.rows}>
      {rows.map((row, line) => (
        <Box key={line} style={styles.row}>
          {row.map((choice, place) => (
            <Tile
              key={place}
              testID={choice.testID}
              text={choice.text}
              name={choice.text}
              textProps={{size, colour: colours.text, dense: true}}
              waits
              onTap={() => chooseDetail(slot, choice.detail)}
              style={[styles.choice, {minWidth: widthOf(choice, size)}]}
            />
          ))}
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  rows: {flex: 1, gap: CHOICE_GAP},
  row: {flex: 1, flexDirection: 'row', gap: CHOICE_GAP},
  choice: {flex: 1, paddingHorizontal: 0, borderWidth: 1},
  timeLeft: {position: 'absolute', left: 0, bottom: 0, height: 3},
});
