import {addCounts, countEvents, intervalWarning, isArrestOver} from '../record/Counters';
import {sampleEntry} from './support/Samples';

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
    shocks: 1,
    doses: 2,
    lastDose: last.at,
    lastSign: last.at,
    lastEnd: '',
  });
  expect(addCounts(countEvents(entries.slice(0, 1)), countEvents(entries.slice(1)))).toEqual(countEvents(entries));
});

it.each([
  [['adrenaline', 'rosc'], true],
  [['adrenaline', 'termination', 'airway', 'cpr_pause'], true],
  ...['rearrest', 'cpr_start', 'shock', 'adrenaline'].map((type) => [['rosc', type], false]),
])('after %j the arrest is over: %s', (types, over) => {
  expect(isArrestOver(countEvents(types.map((type, index) => sampleEntry(type, index))))).toBe(over);
});

it('warns from 30 s before the interval, and not once the arrest is over', () => {
  const at = (ms) => intervalWarning(ms, 180, false);
  expect([149999, 150000, 180000, 180001].map(at)).toEqual([null, 'near', 'near', 'past']);
  expect(intervalWarning(999000, 180, true)).toBeNull();
});
