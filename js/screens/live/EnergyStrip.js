import {StyleSheet, View} from 'react-native';
import {SECOND, timings} from '../../catalog/Limits';
import {Hint, Label} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {useQuestion} from '../../controls/Questions';
import {Tile} from '../../controls/Tile';
import {Box, selfContained} from '../../device/plain';
import {useSpokenAlert} from '../../device/speech';
import {shockNumber} from '../../record/Ticker';
import {useTickingNow} from '../../state/Clock';
import {chooseEnergy} from '../../state/EntryActions';
import {askToStopTimer, usePanel} from '../../state/Panel';
import {activeRecord, useRecords, useSettings} from '../../state/Records';
import {resetTimer} from '../../state/TimerActions';
import {colours} from '../../theme/Colours';
import {shapes, TARGET} from '../../theme/Shapes';
import {words} from '../../wording';

const PADDING = 6;
const GAP = 5;
const CAPTION_WIDTH = 132;

/** Shortens once a second. A bar that glides keeps the browser drawing, which makes every tap meanwhile later. */
function TimeLeft({openedAt}) {
  const spent = Math.floor((useTickingNow(openedAt) - openedAt) / SECOND) * SECOND;
  return (
    <View style={[styles.timeLeft, {width: `${100 * Math.min(1, Math.max(0, 1 - spent / timings.energyStripMs))}%`}]} />
  );
}

/** Fits the presets into the strip: in one row if they can be, and after a caption if that fits too. */
function arrange(count, {stripWidth, stripHeight, phone}) {
  const room = stripWidth - 2 * PADDING + GAP;
  const rows = count * (TARGET + GAP) > room ? 2 : 1;
  const columns = Math.ceil(count / rows);
  const captioned = !phone && columns * (TARGET + 2 * GAP) + CAPTION_WIDTH <= room;
  const tileWidth = Math.floor((room - (captioned ? CAPTION_WIDTH : 0)) / columns - GAP);
  return {captioned, tileWidth, height: stripHeight + (rows - 1) * (TARGET + GAP)};
}

function Caption({entryId}) {
  const text = useRecords((data) => {
    const {entries} = activeRecord(data);
    const shock = entries.findLast(({id}) => id === entryId);
    const name = shock ? words.live.shock(shockNumber(shock, entries)) : words.events.shock;
    return shock && !data.unsavedIds.has(entryId) ? words.live.shockSaved(name) : name;
  });
  return (
    <Box style={styles.caption}>
      <Label strong dense lines={1}>
        {text}
      </Label>
      <Hint dense size={15}>
        {words.live.chooseEnergy}
      </Hint>
    </Box>
  );
}

function Energies({strip, presets, captioned, tileWidth, phone}) {
  const textProps = {size: Math.min(phone ? 22 : 26, Math.floor(tileWidth / 3.4)), colour: colours.text, dense: true};
  return (
    <Box role="group" aria-label={words.live.chooseEnergy} style={styles.open}>
      {captioned && <Caption entryId={strip.entryId} />}
      <Box style={styles.energies}>
        {presets.map((joules) => (
          <Tile
            key={joules}
            testID={`energy-${joules}`}
            text={words.common.joules(joules)}
            textProps={textProps}
            waits
            onTap={() => chooseEnergy(strip, joules)}
            style={[styles.energy, {width: tileWidth}]}
          />
        ))}
      </Box>
      <TimeLeft openedAt={strip.openedAt} />
    </Box>
  );
}

function StopTimerQuestion() {
  useSpokenAlert(words.live.stopTimerQuestion);
  return (
    <Box role="alert" testID="dialog" style={styles.question}>
      <Label strong dense size={17} style={shapes.fill}>
        {words.live.stopTimerQuestion}
      </Label>
      <Pill testID="cancel" text={words.live.keepTimer} onTap={() => askToStopTimer(false)} style={styles.answer} />
      <Pill testID="confirm" text={words.live.stopTimer} kind="filled" onTap={resetTimer} />
    </Box>
  );
}

/**
 * A place of fixed size for the energies after a shock, or else the question after ROSC. It is inert at rest,
 * when it can hold a `notice`.
 */
export function EnergyStrip({metrics, notice}) {
  const strip = usePanel((panel) => panel.strip);
  const asks = usePanel((panel) => panel.asksToStopTimer && !panel.resting);
  const inDialog = useQuestion((question) => question !== null);
  const presets = useSettings((settings) => settings.energyPresetsJ);
  const {height, ...arrangement} = arrange(presets.length, metrics);
  return (
    <View testID="energy-strip" style={[styles.place, selfContained, {height}]}>
      {strip ? (
        <Energies strip={strip} presets={presets} phone={metrics.phone} {...arrangement} />
      ) : asks && !inDialog ? (
        <StopTimerQuestion />
      ) : (
        <>
          <Hint dense centred>
            {words.live.stripAtRest}
          </Hint>
          {notice && <View style={StyleSheet.absoluteFill}>{notice}</View>}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {justifyContent: 'center', borderRadius: 10, overflow: 'hidden', backgroundColor: colours.section},
  open: {flex: 1, flexDirection: 'row', padding: PADDING, paddingBottom: PADDING + 4, backgroundColor: colours.cream},
  caption: {width: CAPTION_WIDTH, justifyContent: 'center', paddingLeft: 8},
  energies: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: GAP},
  energy: {paddingHorizontal: 0},
  timeLeft: {position: 'absolute', left: 0, bottom: 0, height: 4, backgroundColor: colours.brown},
  question: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    backgroundColor: colours.paleGreen,
  },
  answer: {paddingHorizontal: 12, flexShrink: 1},
});
