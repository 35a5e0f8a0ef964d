import {inTimelineOrder} from '../record/Entries';
import {measure} from '../record/measures/Measures';
import {endingOf} from '../record/measures/Phases';
import {cycledArrest} from './support/GeneratedArrests';
import {fixtureRecord} from './support/RecordFiles';
import {after, sampleCase, sampleEntry, START} from './support/Samples';
import {seededRandom} from './support/SeededRandom';

const PAUSES_AND_FRACTION = ['fraction', 'longestPause', 'shockPauses'];
const iso = (seconds) => new Date(after(seconds)).toISOString();
const secondsOf = (at) => (at - START) / 1000;

const measured = (record, now = 0) => measure(record, inTimelineOrder(record.entries), now);

/** A case from taps such as 'start 10, pause 130, rosc 140'. It is Closed at `endS`, or else Active. */
function told(taps, endS, fields) {
  const entries = taps.split(', ').map((tap) => {
    const [name, seconds] = tap.split(' ');
    return sampleEntry({start: 'cpr_start', pause: 'cpr_pause', check: 'rhythm_check'}[name] ?? name, Number(seconds));
  });
  return {details: sampleCase({...(endS && {status: 'closed', endedAt: iso(endS)}), ...fields}), entries};
}

const gapsOf = ({gaps}) => gaps.map(({kind, at}) => `${kind} ${secondsOf(at)}`);
const phasesOf = ({phases}) => phases.map(({kind, from, to}) => `${kind} ${secondsOf(from)}-${secondsOf(to)}`);
const without = (record, dropped) => ({...record, entries: record.entries.filter((entry) => entry !== dropped)});
const isSwitch = ({type}) => type === 'cpr_start' || type === 'cpr_pause';

function expectRightOrWithheld(record, dropped) {
  const {measures: right} = measured(record);
  const {measures, withheld} = measured(without(record, dropped));
  const expected = Object.entries(right).map(([name, value]) => [name, withheld.has(name) ? null : value]);
  expect({dropped, measures}).toEqual({dropped, measures: Object.fromEntries(expected)});
}

describe('the case across midnight', () => {
  const file = fixtureRecord('vf-midnight.json');
  const record = {details: file.case, entries: file.entries};

  it('gives its known figures', () => {
    const {measures, phases, start, end, events, rhythms, ending, gaps} = measured(record);
    expect(measures).toMatchObject({
      firstCpr: 50000,
      firstShock: 135000,
      firstAdrenaline: 290000,
      arrestTime: (17 * 60 + 54) * 1000,
      fraction: 935 / 1019,
      longestPause: {ms: 18000, at: Date.parse('2026-03-11T23:58:28Z')},
      shockPauses: [10, 10, 18, 10, 10].map((seconds) => ({ms: seconds * 1000})),
      doseIntervals: [{ms: 255000}, {ms: 240000}],
    });
    expect(phases.map(({kind, from, to}) => [kind, (to - from) / 1000])).toEqual([
      ['arrest', 664],
      ['rosc', 426],
      ['rearrest', 410],
      ['rosc', 60],
    ]);
    expect(['shock', 'adrenaline', 'rosc'].map((type) => events(type).length)).toEqual([5, 4, 2]);
    expect([end - start, rhythms[0].name, ending.at, gaps]).toEqual([1560000, 'VF', '2026-03-12T00:17:00.000Z', []]);
  });

  it('keeps each measure right or withholds it, with one gap, whichever CPR start or pause is missed', () => {
    const switches = record.entries.filter(isSwitch);
    expect(switches).toHaveLength(16);
    for (const dropped of switches) {
      expectRightOrWithheld(record, dropped);
      const {gaps, measures} = measured(without(record, dropped));
      expect(gaps.map(({fix}) => fix.type)).toEqual([dropped.type]);
      expect(measures).toMatchObject({firstShock: 135000, arrestTime: 1074000});
    }
  });

  it('has no gap once the correction that a gap offers is made', () => {
    const turns = record.entries.filter((entry) => isSwitch(entry) || /rosc|rearrest/.test(entry.type));
    for (const dropped of turns) {
      const lacking = without(record, dropped);
      const {type = 'rosc', at} = measured(lacking).gaps.at(-1).fix;
      const added = {...dropped, type, at: new Date(at).toISOString()};
      const {gaps} = measured({...lacking, entries: [...lacking.entries, added]});
      expect({dropped, gaps}).toEqual({dropped, gaps: []});
    }
  });
});

it('keeps each measure of a generated arrest right or withholds it, whichever CPR start or pause is missed', () => {
  for (let seed = 0; seed < 20; seed += 1) {
    const events = cycledArrest(seededRandom(`measures ${seed}`));
    const record = told(events.map(({type, s}) => `${type} ${s}`).join(', '), Math.ceil(events.at(-1).s));
    expect(measured(record).gaps).toEqual([]);
    record.entries.filter(isSwitch).forEach((dropped) => expectRightOrWithheld(record, dropped));
  }
});

it.each([
  ['start 0, start 120, pause 240, rosc 250', ['twoStarts 0'], PAUSES_AND_FRACTION],
  ['start 0, pause 120, pause 160, rosc 170', ['twoPauses 120'], PAUSES_AND_FRACTION],
  ['start 0, check 120, shock 126, start 130, rosc 250', ['duringCpr 120'], PAUSES_AND_FRACTION],
  ['start 0, shock 114, pause 120, start 130, rosc 250', ['duringCpr 114'], PAUSES_AND_FRACTION],
  ['start 0, pause 301, rosc 310', ['longRun 0'], PAUSES_AND_FRACTION],
  ['start 0, pause 120, start 181, rosc 250', ['longPause 120'], PAUSES_AND_FRACTION],
  ['start 0, pause 120, termination 250', ['longPause 120'], PAUSES_AND_FRACTION],
  ['pause 120, start 130, rosc 250', ['noFirstStart 120'], ['firstCpr', ...PAUSES_AND_FRACTION]],
  ['start 0, rosc 100, rearrest 200, pause 320, rosc 330', ['noStart 320'], PAUSES_AND_FRACTION],
  ['start 0, rosc 100, start 200, rosc 330', ['noRearrest 200'], ['arrestTime']],
  ['start 0, rosc 100, shock 106, rosc 330', ['noRearrest 106'], ['arrestTime']],
  ['start 0, rosc 100, start 103, pause 220, rosc 230', ['noRearrest 103'], ['arrestTime']],
  ['start 0, rosc 100, adrenaline 200, rosc 330', ['twoRoscs 330'], ['arrestTime']],
  ['start 0, termination 100, start 200, rosc 330', ['afterTermination 200'], ['arrestTime']],
  ['start 0, pause 100, rearrest 300, start 305, rosc 330', ['noRosc 300'], ['arrestTime', 'fraction']],
  ['start 0, pause 120, start 130', ['noEnding 900'], ['arrestTime', 'fraction']],
  ['start 0, rosc 100, adrenaline 950', ['afterEnd 900'], []],
  ['start -6, rosc 100', ['beforeStart -6'], ['firstCpr', 'firstShock', 'firstAdrenaline', 'arrestTime']],
  ['start 0, pause 90, shock 95, shock 95.3, rosc 100', ['repeat 95'], ['shockPauses']],
  ['start 0, adrenaline 20, adrenaline 30, rosc 100', ['repeat 30'], ['doseIntervals']],
])('finds the gap in %s', (taps, gaps, withheld) => {
  const result = measured(told(taps, 900));
  expect([gapsOf(result), [...result.withheld]]).toEqual([gaps, withheld]);
  withheld.forEach((name) => expect(result.measures[name]).toBeNull());
});

it.each([
  ['start 0, pause 300, start 360, rosc 400', {longestPause: {ms: 60000}, fraction: 340 / 400}],
  ['start 0, check 115, pause 120, shock 125, start 130, rosc 200', {shockPauses: [{ms: 10000}]}],
  ['start 0, shock 117, pause 120, start 128, rosc 200', {shockPauses: [{ms: 8000}]}],
  ['start 0, pause 120, start 129, shock 134, rosc 200', {shockPauses: [{ms: 9000}]}],
  ['start 0, start 1, pause 120, pause 121, start 130, rosc 200', {longestPause: {ms: 10000}, fraction: 0.95}],
  ['start 0, start 120, pause 124, pause 190, rosc 200', {longestPause: {ms: 4000}, fraction: 0.93}],
  ['start 0, rosc 100, pause 103', {fraction: 1, arrestTime: 100000}],
  ['start 0, pause 90, rosc 100, shock 105', {shockPauses: [{ms: 10000}], arrestTime: 100000}],
  ['start 0, rosc 100, start 200, rearrest 205, rearrest 206, rosc 300', {arrestTime: 195000, fraction: 1}],
  ['rearrest 10, shock 20, start 25, rosc 100, rosc 101', {arrestTime: 100000, shockPauses: null}],
  ['start -5, rosc 100', {firstCpr: -5000, arrestTime: 100000, fraction: 1}],
  ['start 0, adrenaline 60, rosc 100, adrenaline 200', {doseIntervals: null, longestPause: null, firstShock: null}],
])('finds no gap in %s', (taps, measures) => {
  expect(measured(told(taps, 900))).toMatchObject({gaps: [], measures});
});

it('takes CPR after ROSC for arrest, and leads to a Re-arrest that was logged late', () => {
  const record = told('start 0, rosc 100, start 200, rearrest 230, termination 400', 500);
  const result = measured(record);
  expect(phasesOf(result)).toEqual(['arrest 0-100', 'rosc 100-200', 'rearrest 200-400', 'terminated 400-500']);
  expect(result.gaps).toMatchObject([{kind: 'noRearrest', fix: {entryId: record.entries[3].id}}]);
});

it('works from whole seconds, so that the phases add up to the total', () => {
  const result = measured(told('shock 60.1, rosc 100.2, rearrest 150.9, rosc 200.1', 300.05, {startedAt: iso(0.9)}));
  expect(phasesOf(result)).toEqual(['arrest 0-100', 'rosc 100-150', 'rearrest 150-200', 'rosc 200-300']);
  expect(result.measures).toMatchObject({firstShock: 60000, arrestTime: 150000});
});

it('measures an Active case up to the present', () => {
  const record = told('start 0, pause 120');
  expect(measured(record, after(150))).toMatchObject({gaps: [], measures: {arrestTime: 150000, fraction: 0.8}});
  expect(gapsOf(measured(record, after(181)))).toEqual(['longPause 120']);
});

it('lets a confirmed pause stand until its times change', () => {
  const record = told('start 0, pause 120, start 200, rosc 400', 400);
  const confirmedGaps = [measured(record).gaps[0].confirmKey];
  const details = {...record.details, confirmedGaps};
  expect(measured({...record, details})).toMatchObject({
    gaps: [],
    confirmed: [{kind: 'longPause'}],
    measures: {longestPause: {ms: 80000}, fraction: 0.8},
  });
  expect(gapsOf(measured({...told('start 0, pause 120, start 300, rosc 400'), details}))).toEqual(['longPause 120']);
});

it('withholds all but the first times while a merge leaves a count in doubt', () => {
  const record = told('start 0, pause 100, shock 105, start 110, rosc 200', 200);
  record.entries.push(sampleEntry('shock', 106, {source: 'Phone', here: false}));
  const {gaps, measures, doubts} = measured(record);
  expect(gaps).toMatchObject([{kind: 'caution'}]);
  expect(Object.keys(measures).filter((name) => measures[name] !== null)).toEqual(['firstCpr', 'firstShock']);
  expect([doubts('shock'), doubts('rosc')]).toEqual([true, false]);
});

it('doubts every count, and asks for no new entry, while two recorders’ clocks are unsettled', () => {
  const record = told('start 0, pause 100, shock 105, start 110, rosc 200', 400);
  const other = told('start 170, pause 270, shock 275').entries;
  record.entries.push(...other.map((entry) => ({...entry, source: 'Phone', here: false})));
  const {gaps, doubts} = measured(record);
  expect(gaps).toMatchObject([{caution: {reason: 'clocks'}}]);
  expect(doubts('rosc')).toBe(true);
});

it('doubts the count of a repeated tap until both are confirmed', () => {
  const record = told('start 0, amiodarone 20, amiodarone 20.3, adrenaline 20.5, rosc 100', 100);
  const {gaps, doubts} = measured(record);
  expect(gaps).toMatchObject([{kind: 'repeat', fix: {entryId: record.entries[2].id}}]);
  expect([doubts('amiodarone'), doubts('adrenaline')]).toEqual([true, false]);
  const confirmed = measured({...record, details: {...record.details, confirmedGaps: [gaps[0].confirmKey]}});
  expect([confirmed.gaps, confirmed.doubts('amiodarone')]).toEqual([[], false]);
});

it('withholds every measure of a case that could not all be read', () => {
  const {withheld, measures, doubts} = measured({...told('start 0, rosc 200', 200), faults: {entries: 100}});
  expect([[...withheld].sort(), doubts('shock')]).toEqual([Object.keys(measures).sort(), true]);
});

it.each([
  ['start 0, rosc 100, adrenaline 200', 'rosc'],
  ['rosc 100, shock 103', 'rosc'],
  ['rosc 100, shock 110', null],
  ['rosc 100, rearrest 200, termination 300', 'termination'],
  ['start 0', null],
])('says how %s ended', (taps, ending) => {
  expect(endingOf(told(taps).entries.reverse())).toBe(ending);
});

it.each([
  ['start 0, rosc 100, rosc 101', [100], false],
  ['start 0, rosc 100, rearrest 102, rosc 104', [100, 104], false],
  ['start 0, rosc 100, start 200, rosc 330', [100, 330], false],
  ['start 0, rosc 100, rosc 330', [100, 330], true],
])('lists the ROSCs of %s', (taps, times, isInDoubt) => {
  const {roscs, doubts} = measured(told(taps, 900));
  expect([roscs.map(({at}) => secondsOf(at)), doubts('rosc')]).toEqual([times, isInDoubt]);
});
