// Laws of merging, over random histories on three devices whose clocks differ.
import fc from 'fast-check';
import {createEntry} from '../record/Entries';
import {toIso, toMs} from '../record/Instants';
import {isDeletedCopy} from '../record/merge/Stamps';
import {undoableMerge} from '../record/merge/UndoMerge';
import {START} from './support/GeneratedArrests';
import {answering, comparable, expectSameEntries, fileWith, MergingDevice} from './support/MergingDevice';
import {numberedId} from './support/RecordFiles';
import {seededRandom} from './support/SeededRandom';

const step = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({kind: fc.constant(kind), on: fc.nat(2), ...fields}),
});
const answer = fc.oneof(fc.constantFrom('move', 'move', 'keep'), fc.integer({min: -90, max: 90}));

const history = fc.record({
  aheadS: fc.array(fc.oneof(fc.integer({min: -60, max: 60}), fc.integer({min: -3600, max: 3600})), {
    minLength: 3,
    maxLength: 3,
  }),
  sharedCase: fc.boolean(),
  oneName: fc.boolean(),
  order: fc.shuffledSubarray([0, 1, 2], {minLength: 3}),
  steps: fc.array(
    fc.oneof(
      step('log', 8, {
        type: fc.constantFrom('shock', 'adrenaline', 'rhythm_check', 'airway', 'access', 'rosc', 'timer_end'),
        alsoOn: fc.subarray([0, 1, 2]),
        afterS: fc.integer({min: 1, max: 90}),
      }),
      step('undoOrRestore', 2, {pick: fc.nat()}),
      step('edit', 2, {pick: fc.nat(), byS: fc.constantFrom(0, -20, 45), energyJ: fc.constantFrom(null, 150, 200)}),
      step('export', 2, {}),
      step('merge', 3, {
        pick: fc.nat(),
        answer,
        overrides: fc.constantFrom(0, 0, 1, 3),
        keepsOne: fc.boolean(),
        parts: fc.constantFrom(0, 0, 1),
      }),
      step('deleteCopies', 1, {}),
      step('undoMerge', 1, {}),
    ),
    {minLength: 20, maxLength: 70, size: 'max'},
  ),
});

function decide(target, file, {answer: how, overrides = 0, keepsOne, parts}) {
  const against = ({id, preselected}) => [id, preselected === 'stored' ? 'incoming' : 'stored'];
  const versions = Object.fromEntries(target.plan(file).conflicts.slice(0, overrides).map(against));
  const plan = target.plan(file, {versions});
  const byHand = {moves: new Map(plan.clocks.slice(1).map(({id}) => [id, how * 1000]))};
  const {moves} = Number.isInteger(how) ? byHand : answering(plan, how);
  const parted = target.plan(file, {versions, moves}).pairs.slice(0, parts);
  return {versions, moves, keepsOne, pairs: Object.fromEntries(parted.map(({key}) => [key, 'both']))};
}

// Plays a history. `merge(device, file, decisions)` performs each merge, so that a law can watch it.
function play({aheadS, sharedCase, oneName, steps}, merge = (target, ...rest) => target.merge(...rest)) {
  let now = START;
  const files = [];
  const devices = (oneName ? ['A', 'A', 'C'] : ['A', 'B', 'C']).map((name, n) => {
    const own = sharedCase ? {createdOn: 'A'} : {id: numberedId(n), createdOn: name};
    const device = new MergingDevice(name, fileWith([], own), {clock: () => now + aheadS[n] * 1000});
    return Object.assign(device, {newId: seededRandom(n).id});
  });
  const revise = (target, {pick}, changesTo) => {
    const entry = target.entries[pick % target.entries.length];
    return entry && target.revise(entry.id, changesTo(entry));
  };
  const actions = {
    log(target, {on, alsoOn, type, afterS}) {
      now += afterS * 1000;
      for (const one of new Set([on, ...alsoOn].map((n) => devices[n]))) {
        one.log(createEntry({id: one.newId(), type, at: one.clock(), now: one.clock(), source: one.name}));
      }
    },
    undoOrRestore: (target, given) => revise(target, given, ({deleted}) => ({deleted: !deleted})),
    edit: (target, given) =>
      revise(target, given, ({at}) => ({at: toIso(toMs(at) + given.byS * 1000), energyJ: given.energyJ})),
    export: (target) => files.push(target.export()),
    merge(target, given) {
      const file = files[given.pick % (files.length + 2)] ?? devices[(given.on + 1 + (given.pick % 2)) % 3].export();
      merge(target, file, decide(target, file, given));
    },
    deleteCopies: (target) => target.deleteCopies(),
    undoMerge: (target) => undoableMerge(target.record) && target.undoMerge(),
  };
  for (const given of steps) {
    now += 700;
    actions[given.kind](devices[given.on], given);
  }
  return devices;
}

function gatherAndShare(devices, order) {
  const [hub, ...others] = order.map((n) => devices[n]);
  others.forEach((other) => hub.mergeMoving(other.export()));
  others.forEach((other) => other.merge(hub.export()));
}

// A device that parted a pair restores an entry that another deleted as its copy, which takes a round to spread.
const withoutParting = (given) => ({...given, steps: given.steps.map((one) => ({...one, parts: 0}))});

// Shrinking a history takes many minutes.
const holds = (seed, law) =>
  fc.assert(fc.property(history, law), {seed, endOnFailure: true, numRuns: Number(process.env.MERGE_RUNS ?? 40)});

test('merging a file twice asks nothing and changes nothing', () => {
  holds(2, (given) => {
    play(given, (target, file, decisions) => {
      target.merge(file, decisions);
      expect(target.plan(file).unanswered).toBe(false);
      expect(target.merge(file)).toMatchObject({entries: [], result: {changesAnything: false}});
    });
  });
});

test('once one device has merged the others and they its result, all hold the same entries', () => {
  holds(3, (given) => {
    const devices = play(withoutParting(given));
    gatherAndShare(devices, given.order);
    devices.forEach((one) => expectSameEntries(one, devices[0]));
  });
});

test('no entry is lost, and none changes its type, source or creation', () => {
  holds(4, (given) => {
    play(given, (target, file, decisions) => {
      const lasting = (entries) => entries.map(({id, type, source, createdAt}) => [id, type, source, createdAt].join());
      const before = lasting([...target.entries, ...file.entries]);
      target.merge(file, decisions);
      const after = new Set(lasting(target.entries));
      expect(before.filter((entry) => !after.has(entry))).toEqual([]);
    });
  });
});

test('an undone entry returns only with a warning, or as the copy of one that went', () => {
  let returns = 0;
  holds(5, (given) => {
    play(given, (target, file, decisions) => {
      const undone = target.entries.filter((entry) => entry.deleted && !isDeletedCopy(entry));
      const {conflicts} = target.plan(file, decisions);
      target.merge(file, decisions);
      for (const entry of undone.filter(({id}) => !target.find(id).deleted)) {
        expect(conflicts.find(({id}) => id === entry.id).warning).toBe('bringsBack');
        returns += 1;
      }
    });
  });
  expect(returns).toBeGreaterThan(0);
});

test('deleting copies on every device leaves at least one of each pair', () => {
  const idsOf = ({entries}) => entries.map(({id}) => id);
  let pairCount = 0;
  holds(6, (given) => {
    const devices = play(withoutParting(given));
    gatherAndShare(devices, given.order);
    const pairs = devices.flatMap((one) => one.plan(null).pairs);
    devices.forEach((one) => one.deleteCopies());
    gatherAndShare(devices, given.order);
    // One device may count a third recorder's entry to the same event, and keep that.
    const idsWith = ({entries}) => pairs.filter((pair) => entries.some(({id}) => pair.key.includes(id))).flatMap(idsOf);
    for (const one of devices) {
      expect(pairs.filter((pair) => idsWith(pair).every((id) => one.find(id).deleted))).toEqual([]);
    }
    pairCount += pairs.length;
  });
  expect(pairCount).toBeGreaterThan(0);
});

test('Undo merge gives back the record as it was', () => {
  let undoings = 0;
  const stateOf = (one) => [comparable(one), {...one.export().case, updatedAt: null}, one.caution];
  holds(7, (given) => {
    play(given, (target, file, decisions) => {
      const before = stateOf(target);
      if (target.merge(file, decisions).cause) {
        target.undoMerge();
        expect(stateOf(target)).toEqual(before);
        undoings += 1;
        target.merge(file, decisions);
      }
    });
  });
  expect(undoings).toBeGreaterThan(0);
});
