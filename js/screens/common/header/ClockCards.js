import {memo} from 'react';
import {StatusCard} from '../../../controls/StatusCard';
import {Tile} from '../../../controls/Tile';
import {present} from '../../../device/clock';
import {Icon} from '../../../device/icons';
import {StyleSheet} from '../../../device/plain';
import {countsUpTo, intervalWarning, standingEnd} from '../../../record/Counters';
import {toMs} from '../../../record/Instants';
import {useTickingNow} from '../../../state/Clock';
import {useActive, useSettings} from '../../../state/Records';
import {holdTimerEnd, restartTimer} from '../../../state/TimerActions';
import {colours} from '../../../theme/Colours';
import {showClock, showPreset, showSpan} from '../../../time/Display';
import {words} from '../../../wording';
import {useAge} from '../parts/Age';
import {useTimerReading} from '../parts/TimerReading';

// Each card follows only its own part of the record, so that a tap repaints only what it changed.

function WallClock({bare}) {
  const clock24h = useSettings((settings) => settings.clock24h);
  const apart = useActive(({details}) => Boolean(details.clockJumps));
  const time = showClock(useTickingNow(0), clock24h);
  return bare ? time : words.live[apart ? 'caseTime' : 'now'](time);
}

export function Elapsed({size, narrow}) {
  const start = toMs(useActive((record) => record.details.startedAt));
  const now = useTickingNow(start);
  return (
    <StatusCard
      title={words.live.elapsed}
      value={showSpan(Math.max(0, now - start))}
      caption={<WallClock bare={narrow} />}
      size={size}
      testID="elapsed-card"
      valueTestID="elapsed"
      style={styles.elapsed}
    />
  );
}

const RunButton = memo(function RunTile({durationS, idle, phone}) {
  const text = `${idle ? words.timer.start : words.timer.restart} ${showPreset(durationS)}`;
  return (
    <Tile
      testID="timer-restart"
      name={words.timer.named(text)}
      text={text}
      textProps={{size: 14, dense: true}}
      waits
      onTap={restartTimer}
      whileHeld={holdTimerEnd}
      style={[styles.run, phone && styles.smallRun]}
      pressedStyle={styles.pressedRun}
    >
      {!phone && <Icon name={idle ? 'play' : 'restart'} size={28} color={colours.teal} />}
    </Tile>
  );
});

export function Countdown({size, phone}) {
  const timer = useActive((record) => record.timer);
  const {reading, caption} = useTimerReading(timer);
  return (
    <StatusCard
      title={words.timer.title}
      value={reading}
      caption={caption}
      size={size}
      tone={{running: 'running', done: 'done'}[timer.status]}
      testID="timer-card"
      valueTestID="countdown"
      style={styles.timer}
    >
      <RunButton durationS={timer.durationS} idle={timer.status === 'idle'} phone={phone} />
    </StatusCard>
  );
}

export function SinceAdrenaline({size, phone}) {
  const lastDose = useActive(({counts}) => counts.latest.adrenaline?.at ?? null);
  const {adrenalineIntervalS, clock24h} = useSettings((settings) => settings);
  const since = useAge(lastDose);
  const warning = useActive((record) =>
    since === null ? null : intervalWarning(since, adrenalineIntervalS, standingEnd(countsUpTo(record, present()))),
  );
  const captions = lastDose ? words.live.lastDose(showClock(lastDose, clock24h), warning) : [words.live.noDoseYet];
  return (
    <StatusCard
      title={words.live.sinceAdrenaline}
      value={since !== null ? showSpan(since) : words.live.noDose}
      caption={captions.join(phone ? '\n' : ' · ')}
      size={size}
      inline={phone}
      tone={warning}
      testID="since-adrenaline"
      style={styles.since}
    />
  );
}

const styles = StyleSheet.create({
  elapsed: {flex: 100, minWidth: 82},
  timer: {flex: 145, minWidth: 142},
  since: {flex: 125, minWidth: 152},
  run: {
    alignSelf: 'stretch',
    width: '36%',
    maxWidth: 104,
    marginVertical: 6,
    marginRight: 8,
    paddingHorizontal: 0,
    backgroundColor: colours.selected,
    borderColor: colours.teal,
    boxShadow: 'none',
  },
  smallRun: {width: '30%', minWidth: 56, maxWidth: 64, marginVertical: 3, marginRight: 5},
  pressedRun: {backgroundColor: colours.page},
});
