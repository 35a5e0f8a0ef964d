import {addCounts, countEvents, countsUpTo, intervalWarning, standingEnd, stateEntry} from '../record/Counters';
import {after, sampleEntry} from './support/Samples';

it('counts types, not notes or deleted entries, in any order', () => {
  const last = sampleEntry('adrenaline', 200);
  const entries = [
    last,
    sampleEntry('adrenaline', 20),
    sampleEntry('adrenaline', 300, {deleted: true}),
    sampleEntry('shock', 30),
    sampleEntry('note', 400, {text: 'Shock'}),
    sampleEntry('note', 500, {text: 'ROSC'}),
  ];
  expect(countEvents(entries)).toEqual({
    events: 5,
    numbers: {adrenaline: 2, shock: 1, note: 2},
    latest: {adrenaline: last, shock: entries[3], note: entries[5]},
  });
  expect(addCounts(countEvents(entries.slice(0, 1)), countEvents(entries.slice(1)))).toEqual(countEvents(entries));
});

it('finds the latest rhythm in a check or a note, past a check that names none', () => {
  const note = sampleEntry('note', 20, {text: 'VF confirmed'});
  const entries = [sampleEntry('rhythm_check', 30), note, sampleEntry('rhythm_check', 10, {text: 'PEA'})];
  expect(countEvents(entries).latestFinding).toBe(note);
  expect(addCounts(countEvents(entries.slice(0, 2)), countEvents(entries.slice(2))).latestFinding).toBe(note);
});

it.each([
  [[], undefined, undefined],
  [['shock'], undefined, undefined],
  [['cpr_start', 'cpr_pause', 'shock'], undefined, 'cpr_pause'],
  [['cpr_start', 'rosc', 'adrenaline'], 'rosc', 'rosc'],
  [['adrenaline', 'termination', 'airway', 'cpr_pause'], 'termination', 'termination'],
  ...['rearrest', 'cpr_start', 'shock'].map((type) => [['cpr_pause', 'rosc', type], undefined, type]),
])('after %j the standing end is %s, and the state is told by %s', (types, end, state) => {
  const counts = countEvents(types.map((type, index) => sampleEntry(type, index)));
  expect([standingEnd(counts)?.type, stateEntry(counts)?.type]).toEqual([end, state]);
});

it('tells the state from what has happened by now, not from a merged entry that is ahead', () => {
  const entries = [sampleEntry('cpr_start', 10), sampleEntry('rosc', 300, {here: false})];
  const stateAt = (seconds) => stateEntry(countsUpTo({entries, counts: countEvents(entries)}, after(seconds))).type;
  expect([20, 300].map(stateAt)).toEqual(['cpr_start', 'rosc']);
});

it('warns from 30 s before the interval, and not once the arrest is over', () => {
  const at = (ms) => intervalWarning(ms, 180, false);
  expect([149999, 150000, 180000, 180001].map(at)).toEqual([null, 'near', 'near', 'past']);
  expect(intervalWarning(999000, 180, true)).toBeNull();
});
