import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SECOND} from '../../catalog/Limits';
import {StatusCard} from '../../controls/StatusCard';
import {Tile} from '../../controls/Tile';
import {Icon} from '../../device/icons';
import {intervalWarning, standingEnd} from '../../record/Counters';
import {toMs} from '../../record/Instants';
import {useTickingNow} from '../../state/Clock';
import {useActive, useSettings} from '../../state/Records';
import {restartTimer} from '../../state/TimerActions';
import {colours} from '../../theme/Colours';
import {showClock, showSpan} from '../../time/Display';
import {words} from '../../wording';
import {useTimerReading} from '../common/TimerReading';

// Each card follows only its own part of the record, so that a tap repaints only what it changed.

function Elapsed({size, terse}) {
  const start = toMs(useActive((record) => record.details.startedAt));
  const clock24h = useSettings((settings) => settings.clock24h);
  const now = useTickingNow(start);
  return (
    <StatusCard
      title={words.live.elapsed}
      value={showSpan(Math.max(0, now - start))}
      caption={terse ? undefined : words.live.from(showClock(start, clock24h))}
      size={size}
      valueTestID="elapsed"
      style={styles.clock}
    />
  );
}

const Restart = memo(function RestartTile({durationS, terse}) {
  return (
    <Tile
      testID="timer-restart"
      name={words.timer.restartName(showSpan(durationS * SECOND))}
      text={terse ? undefined : words.timer.restart}
      textProps={{size: 14, dense: true}}
      waits
      onTap={restartTimer}
      style={[styles.restart, terse && styles.smallRestart]}
      pressedStyle={styles.pressedRestart}
    >
      <Icon name="restart" size={32} color={colours.teal} />
    </Tile>
  );
});

function Countdown({size, terse}) {
  const timer = useActive((record) => record.timer);
  const {reading, caption} = useTimerReading(timer);
  return (
    <StatusCard
      title={terse && timer.status !== 'running' ? words.timer.titleWith(caption) : words.timer.title}
      value={reading}
      caption={terse ? undefined : caption}
      size={size}
      tone={{running: 'running', done: 'done'}[timer.status]}
      testID="timer-card"
      valueTestID="countdown"
      style={styles.timer}
    >
      <Restart durationS={timer.durationS} terse={terse} />
    </StatusCard>
  );
}

function SinceAdrenaline({size, terse}) {
  const lastDose = useActive(({counts}) => counts.latest.adrenaline?.at ?? null);
  const {adrenalineIntervalS, clock24h} = useSettings((settings) => settings);
  const origin = lastDose && toMs(lastDose);
  const since = Math.max(0, useTickingNow(origin) - origin);
  const warning = useActive(({counts}) => lastDose && intervalWarning(since, adrenalineIntervalS, standingEnd(counts)));
  const calmCaption = lastDose ? words.live.lastAt(showClock(lastDose, clock24h)) : words.live.noDoseYet;
  return (
    <StatusCard
      title={words.live.sinceAdrenaline}
      value={lastDose ? showSpan(since) : words.live.noDose}
      caption={words.live.warnings[warning] ?? (terse ? undefined : calmCaption)}
      size={size}
      inline={terse}
      tone={warning}
      testID="since-adrenaline"
      style={terse ? styles.wideSince : styles.since}
    />
  );
}

function Count({title, of, testID, size, terse}) {
  const count = useActive(({counts}) => counts.numbers[of] ?? 0);
  return (
    <StatusCard
      {...{title, size}}
      value={count}
      caption={terse ? undefined : ''}
      valueTestID={testID}
      style={styles.count}
    />
  );
}

/** The clocks and counters. */
export function Header({metrics: {gap, headerRows, cardHeight, clockSize, phone}}) {
  const top = {size: clockSize, terse: phone};
  const second = {size: phone ? 22 : clockSize, terse: phone};
  const clocks = [<Elapsed key="elapsed" {...top} />, <Countdown key="countdown" {...top} />];
  const counts = [
    <SinceAdrenaline key="since" {...second} />,
    <Count key="doses" title={words.live.adrenaline} of="adrenaline" testID="count-adrenaline" {...second} />,
    <Count key="shocks" title={words.live.shocks} of="shock" testID="count-shock" {...second} />,
  ];
  const rows = headerRows === 1 ? [[...clocks, ...counts]] : [clocks, counts];
  return (
    <View style={{gap, padding: gap}}>
      {rows.map((cards, index) => (
        <View key={index} style={[styles.row, {gap, minHeight: phone && index === 1 ? cardHeight - 12 : cardHeight}]}>
          {cards}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  clock: {flex: 100},
  timer: {flex: 135},
  since: {flex: 112},
  wideSince: {flex: 150},
  count: {flex: 60, minWidth: 72},
  restart: {
    alignSelf: 'stretch',
    width: '33%',
    maxWidth: 104,
    marginVertical: 8,
    marginRight: 10,
    paddingHorizontal: 0,
    backgroundColor: colours.selected,
    borderColor: colours.teal,
    boxShadow: 'none',
  },
  smallRestart: {marginVertical: 3, marginRight: 5},
  pressedRestart: {backgroundColor: colours.page},
});
