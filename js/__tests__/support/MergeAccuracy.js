import {toMs} from '../../record/Instants';
import {cycledArrest, erraticArrest, raggedArrest, stackedArrest, START} from './GeneratedArrests';
import {MergingDevice} from './MergingDevice';
import {recordOf, teams} from './Recorders';
import {seededRandom} from './SeededRandom';

export const shapes = {cycled: cycledArrest, ragged: raggedArrest, stacked: stackedArrest, erratic: erraticArrest};

function mergedAfterwards(random, records) {
  const [first, ...others] = random.chance(0.5) ? records : [...records].reverse();
  const device = new MergingDevice(first.case.createdOn, first);
  others.forEach((file) => device.mergeByMainButtons(file));
  return device;
}

// Both devices export at one moment and merge each other's file: once or twice during the arrest, and again after it.
function swappedThroughout(random, records, events) {
  const momentsS = Array.from({length: random.whole(1, 2)}, () => random.between(0.1, 0.9) * events.at(-1).s);
  let nowS;
  const devices = records.map(({case: theCase, aheadS}) => {
    const begun = {case: {...theCase, status: 'active', endedAt: null}, entries: []};
    return new MergingDevice(theCase.createdOn, begun, {clock: () => Math.round(START + (nowS + aheadS) * 1000)});
  });
  for (nowS of [...momentsS.sort((a, b) => a - b), events.at(-1).s + 60]) {
    devices.forEach((device, n) => {
      const isDue = ({id, createdAt}) => toMs(createdAt) <= device.clock() && !device.find(id);
      records[n].entries.filter(isDue).forEach((entry) => device.log(entry));
    });
    const files = devices.map((device) => device.export());
    devices.forEach((device, n) => device.mergeByMainButtons(files[1 - n]));
  }
  return random.pick(devices);
}

// The first device merges the second's file, and the third is given only the result.
const relayed =
  (keepsOne) =>
  (random, [first, second, third]) => {
    const [relay, device] = [first, third].map((record) => new MergingDevice(record.case.createdOn, record));
    relay.mergeMoving(second, {keepsOne});
    device.mergeByMainButtons(relay.export());
    return device;
  };

const waysOfMerging = {swapping: swappedThroughout, relayed: relayed(true), relayedWhole: relayed(false)};

// An event that every recorder missed is in no record, so the true count is of those that someone logged.
function mergeOne(random, arrest, team) {
  const events = arrest(random);
  const records = teams[team](random, events).map((recorder) => recordOf(random, events, recorder));
  const device = (waysOfMerging[team] ?? mergedAfterwards)(random, records, events);
  const logged = [...new Set(records.flatMap(({seen}) => seen))];
  const errors = ['shock', 'adrenaline'].map(
    (type) => device.count(type) - logged.filter((event) => event.type === type).length,
  );
  const [right, cautioned] = [errors.every((error) => error === 0), device.caution !== null];
  return {right, silentlyWrong: !right && !cautioned, tooLow: errors.some((error) => error < 0), cautioned};
}

/** Merges seeded arrests by the main buttons. Returns the percentage that end `right`, `silentlyWrong`, and so on. */
export function measureAccuracy({shape, team, runs, seed}) {
  const outcomes = Array.from({length: runs}, (_, run) =>
    mergeOne(seededRandom(`${seed} ${team} ${run}`), shapes[shape], team),
  );
  const share = (name) => (100 * outcomes.filter((outcome) => outcome[name]).length) / runs;
  return Object.fromEntries(Object.keys(outcomes[0]).map((name) => [name, share(name)]));
}
