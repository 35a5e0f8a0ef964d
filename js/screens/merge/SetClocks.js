import {useMemo, useState} from 'react';
import {SECOND} from '../../catalog/Limits';
import {Field, Labelled} from '../../controls/Field';
import {Hint} from '../../controls/Label';
import {RowList} from '../../controls/RowList';
import {Tile} from '../../controls/Tile';
import {Box, StyleSheet} from '../../device/plain';
import {sharedEvents} from '../../record/merge/SharedEvents';
import {useSettings} from '../../state/Records';
import {shapes} from '../../theme/Shapes';
import {showClock} from '../../time/Display';
import {words} from '../../wording';
import {detailOf} from '../common/parts/Naming';
import {readMove} from './Planning';
import {clockName} from './RecorderNames';

/** The clocks of a plan that can be set against the first. One that made only a note or two has nothing to set. */
export const settableClocks = ({clocks}) =>
  clocks.slice(1).filter(({rows}) => rows.length > 2 || rows.some(({entry}) => entry.type !== 'note'));

const Choices = ({label, children}) => (
  <Labelled label={label}>
    <Box role="radiogroup" aria-label={label} style={shapes.wrap}>
      {children}
    </Box>
  </Labelled>
);

function Amount({clock, typed, onType}) {
  const {moveMs, problem} = readMove(typed);
  const name = clockName(clock);
  const direction = (testID, text, sign) => (
    <Tile
      {...{testID, text}}
      selected={typed.sign === sign}
      onTap={() => onType({...typed, sign})}
      style={styles.chip}
    />
  );
  return (
    <Field
      testID="clock-amount"
      label={words.clocks.amountField(name)}
      hint={moveMs === undefined ? words.clocks.amountHint : words.clocks.willMove(name, moveMs)}
      value={typed.text}
      problem={problem}
      keyboardType="numbers-and-punctuation"
      onChangeText={(text) => onType({...typed, text})}
      style={styles.amount}
    >
      <Box role="radiogroup" aria-label={words.clocks.direction} style={shapes.row}>
        {direction('clock-earlier', words.clocks.earlier, -1)}
        {direction('clock-later', words.clocks.later, 1)}
      </Box>
    </Field>
  );
}

function asTyped(moveMs) {
  const seconds = Math.round(moveMs / SECOND);
  return {text: String(Math.abs(seconds)), sign: seconds > 0 ? 1 : -1};
}

/** Sets a recorder's clock against the one that stays: by an amount, or by one event that both logged. */
export function SetClocks({plan, answers, onAnswer, overview}) {
  const clock24h = useSettings((settings) => settings.clock24h);
  const settable = settableClocks(plan);
  const [{id, type, picks = []}, setPicking] = useState({});
  const [stays, clock] = [plan.clocks[0], settable.find((other) => other.id === id) ?? settable[0]];
  const shared = useMemo(() => sharedEvents(stays, clock), [stays, clock]);
  const sides = shared.get(type) ?? [[], []];

  function pick(pickedType, picked) {
    setPicking({id: clock.id, type: pickedType, picks: picked});
    if (picked[0] && picked[1]) {
      onAnswer(clock.id, asTyped(picked[0].ms - picked[1].ms));
    }
  }
  function onType(typed) {
    setPicking({id: clock.id});
    onAnswer(clock.id, typed);
  }
  const rows = Array.from({length: Math.max(sides[0].length, sides[1].length)}, (_, index) => ({
    key: String(index),
    index,
  }));
  const renderRow = ({index}) => (
    <Box style={styles.sides}>
      {[stays, clock].map((owner, side) => {
        const timed = sides[side][index];
        return timed ? (
          <Tile
            key={side}
            testID={side === 0 ? 'shared-ours' : 'shared-theirs'}
            text={[clockName(owner), showClock(timed.ms, clock24h), detailOf(timed.entry)].filter(Boolean).join(' · ')}
            selected={picks[side]?.entry.id === timed.entry.id}
            onTap={() => pick(type, side === 0 ? [timed, picks[1]] : [picks[0], timed])}
            style={styles.side}
          />
        ) : (
          <Box key={side} style={styles.noSide} />
        );
      })}
    </Box>
  );
  const answer = answers.get(clock.id);
  const untyped = clock.shiftMs === null ? {text: '', sign: -1} : asTyped(clock.shiftMs - clock.baseMs);
  const header = (
    <>
      {overview}
      <Box testID="set-clocks" style={styles.form}>
        {settable.length > 1 && (
          <Choices label={words.clocks.whichDevice}>
            {settable.map((other) => (
              <Tile
                key={other.rows[0].entry.id}
                testID="clock-recorder"
                text={clockName(other)}
                selected={other === clock}
                onTap={() => setPicking({id: other.id})}
                style={styles.chip}
              />
            ))}
          </Choices>
        )}
        <Amount clock={clock} typed={answer?.sign ? answer : untyped} onType={onType} />
        {shared.size > 0 && (
          <Choices label={words.clocks.sharedEvent}>
            {Array.from(shared.keys(), (option) => (
              <Tile
                key={option}
                testID={`shared-${option}`}
                text={words.events[option]}
                selected={option === type}
                onTap={() => pick(option, [])}
                style={styles.chip}
              />
            ))}
          </Choices>
        )}
        {shared.size > 0 && <Hint>{words.clocks.sharedHint}</Hint>}
      </Box>
    </>
  );
  return <RowList {...{rows, renderRow, header}} focusable />;
}

const styles = StyleSheet.create({
  form: {gap: 12, paddingHorizontal: 12, paddingBottom: 12},
  amount: {maxWidth: 520},
  chip: {paddingHorizontal: 12},
  sides: {flexDirection: 'row', gap: 12, paddingHorizontal: 12, paddingVertical: 5},
  side: {flex: 1, paddingVertical: 6},
  noSide: {flex: 1, marginHorizontal: 10},
});
