import {SECOND} from '../../catalog/Limits';
import {IconButton, Pill} from '../../controls/Pill';
import {Tile} from '../../controls/Tile';
import {present} from '../../device/clock';
import {Box, StyleSheet} from '../../device/plain';
import {entryTimeLimits} from '../../record/Cases';
import {toMs} from '../../record/Instants';
import {setUndone, shiftEntry} from '../../state/EntryActions';
import {closeChoices} from '../../state/Offers';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {nameRow} from './Rows';

const stepsS = [-10, -30, -60];

function Steps({row: {entry, startedAt}}) {
  const earliest = toMs(entryTimeLimits({startedAt}, present()).first);
  return stepsS.map((seconds) => (
    <Tile
      key={seconds}
      testID={`shift${seconds}`}
      text={words.timeEntry.step(seconds)}
      textProps={{size: 15, dense: true}}
      disabled={toMs(entry.at) + seconds * SECOND < earliest}
      onTap={() => shiftEntry(entry, seconds * SECOND)}
      style={styles.step}
    />
  ));
}

/** Moves a ticker row's entry to an earlier time, or deletes it. On one line where it is `compact`. */
export function Correction({row, compact, style}) {
  const group = {role: 'group', 'aria-label': words.live.correct(nameRow(row)), testID: 'correction'};
  const remove = {testID: 'correction-delete', onTap: () => setUndone(row.entry, true)};
  const close = {testID: 'correction-close', onTap: closeChoices};
  return compact ? (
    <Box {...group} style={[shapes.row, style]}>
      <Steps row={row} />
      <IconButton {...remove} icon="delete-outline" colour={colours.red} name={words.common.delete} />
      <IconButton {...close} icon="close" name={words.common.close} />
    </Box>
  ) : (
    <Box {...group} style={styles.stacked}>
      <Box style={shapes.row}>
        <Steps row={row} />
      </Box>
      <Box style={shapes.row}>
        <Pill {...remove} kind="danger" text={words.common.delete} style={shapes.fill} />
        <Pill {...close} kind="filled" text={words.common.close} style={shapes.fill} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  stacked: {gap: 14, padding: 4},
  step: {flex: 1, paddingHorizontal: 0},
});
