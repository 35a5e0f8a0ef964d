// What real people make of an invented arrest: late taps, misses, clocks that differ and cases of their own.
import {createCase} from '../../record/Cases';
import {createEntry} from '../../record/Entries';
import {toIso} from '../../record/Instants';
import {START} from './GeneratedArrests';

const counted = ['shock', 'adrenaline', 'amiodarone'];

/**
 * One device's `{case, entries, seen, aheadS}`, where `seen` has the events that it logged. It watches from `fromS` to
 * `toS`, and its case runs from `startS` to `endS` (null while Active), all in true time.
 */
export function recordOf(random, events, recorder) {
  const {name, aheadS, fromS = 0, toS = Infinity, startS = fromS, endS} = recorder;
  const {lateS = () => random.between(1, 8), misses = ({type}) => (counted.includes(type) ? 0.1 : 0.25)} = recorder;
  const onClock = (s) => Math.round(START + (s + aheadS) * 1000);
  const begun = createCase({
    id: random.id(),
    startedAt: onClock(startS),
    now: onClock(toS < 1e9 ? toS : 0),
    deviceName: name,
  });
  const theCase = endS === null ? begun : {...begun, status: 'closed', endedAt: toIso(onClock(endS))};
  const seen = events.filter((event) => event.s >= fromS && event.s <= toS && !random.chance(misses(event)));
  const entries = seen.map(({s, type, text}) => {
    const at = onClock(s + lateS());
    const energyJ = type === 'shock' && random.chance(0.8) ? 200 : null;
    const now = at + random.whole(60, 300);
    return createEntry({id: random.id(), caseId: theCase.id, type, text, energyJ, at, now, source: name});
  });
  return {case: theCase, entries, seen, aheadS};
}

const lengthOf = (events) => events.at(-1).s;

// In a third of arrests each, all start and end their cases together, the others join and end a little late, or the
// cases' starts and ends are so loose that they say nothing about the clocks.
function together(random, events, names, withinS) {
  const endS = lengthOf(events) + random.between(15, 40);
  const spanOf = random.pick([
    () => ({fromS: 0, endS}),
    (index) => ({fromS: index && random.between(0, 60), endS: endS + random.between(0, 120)}),
    () => ({fromS: 0, startS: random.between(-90, 0), endS: endS + random.between(0, 600)}),
  ]);
  return names.map((name, index) => ({name, aheadS: index && random.between(-withinS, withinS), ...spanOf(index)}));
}

// One in five forgets to end the first case until the arrest is over, or sets the second's start back to its beginning.
function handingOver(random, events, overlapS) {
  const [first, second] = together(random, events, ['Tablet', 'Phone'], 300);
  const cutS = random.between(0.25, 0.75) * (lengthOf(events) - overlapS);
  const toS = cutS + overlapS;
  return [
    {...first, toS, endS: random.chance(0.2) ? first.endS : toS + random.between(10, 60)},
    {...second, fromS: cutS, startS: random.chance(0.2) ? 0 : cutS - random.between(0, 20)},
  ];
}

function fewEntries(random, events) {
  const [first, second] = together(random, events, ['Tablet', 'Phone'], 300);
  const from = random.whole(0, events.length - 3);
  const pool = random.pick([events, events.slice(from, from + 4), events.filter(({type}) => counted.includes(type))]);
  const few = Array.from({length: random.whole(1, 3)}, () => random.pick(pool.length > 0 ? pool : events));
  const startS = random.pick([0, Math.min(...few.map(({s}) => s)) - 10]);
  return [first, {...second, fromS: 0, startS, misses: (event) => Number(!few.includes(event))}];
}

/** Who records, for each row of the accuracy table: functions from a seeded source and an arrest to its recorders. */
export const teams = {
  two: (random, events) => together(random, events, ['Tablet', 'Phone'], 300),
  oneName: (random, events) => together(random, events, ['Tablet', 'Tablet'], 300),
  three: (random, events) => together(random, events, ['Tablet', 'Phone', 'Spare'], 300),
  farApart: (random, events) => together(random, events, ['Tablet', 'Phone'], 7200),
  handover: (random, events) => handingOver(random, events, 0),
  overlap: (random, events) => handingOver(random, events, 120),
  few: fewEntries,
  swapping: (random, events) => together(random, events, ['Tablet', 'Phone'], 300),
  relayed: (random, events) => together(random, events, ['Tablet', 'Tablet', 'Phone'], 300),
  relayedWhole: (random, events) => together(random, events, ['Tablet', 'Tablet', 'Phone'], 300),
};
