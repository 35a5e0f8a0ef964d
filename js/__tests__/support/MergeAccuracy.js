import {cycledArrest, raggedArrest, stackedArrest} from './GeneratedArrests';
import {MergingDevice} from './MergingDevice';
import {recordOf, teams} from './Recorders';
import {seededRandom} from './SeededRandom';

export const shapes = {cycled: cycledArrest, ragged: raggedArrest, stacked: stackedArrest};

// An event that every recorder missed is in no record, so the true count is of those that someone logged.
function mergeOne(random, arrest, team) {
  const events = arrest(random);
  const records = team(random, events).map((recorder) => recordOf(random, events, recorder));
  const [first, ...others] = random.chance(0.5) ? records : [...records].reverse();
  const device = new MergingDevice(first.case.createdOn, first);
  others.forEach((file) => device.mergeByMainButtons(file));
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
    mergeOne(seededRandom(`${seed} ${team} ${run}`), shapes[shape], teams[team]),
  );
  const share = (name) => (100 * outcomes.filter((outcome) => outcome[name]).length) / runs;
  return Object.fromEntries(Object.keys(outcomes[0]).map((name) => [name, share(name)]));
}
