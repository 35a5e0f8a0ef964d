// Laws of merging, over random histories on three devices whose clocks differ.
import fc from 'fast-check';
import {createEntry, stampOf} from '../record/Entries';
import {toIso, toMs} from '../record/Instants';
import {findDuplicates} from '../record/merge/Duplicates';
import {START} from './support/GeneratedArrests';
import {acceptingMoves, comparable, MergingDevice} from './support/MergingDevice';
import {fixtureRecord, numberedId} from './support/RecordFiles';

const names = ['A', 'B', 'C'];
const theCase = fixtureRecord('pea-tablet.json').case;
const device = fc.nat(2);
const step = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({kind: fc.constant(kind), on: device, ...fields}),
});
const answer = fc.oneof(fc.constantFrom('move', 'move', 'keep'), fc.integer({min: -90, max: 90}));

const history = fc.record({
  aheadS: fc.array(fc.oneof(fc.integer({min: -60, max: 60}), fc.integer({min: -3600, max: 3600})), {
    minLength: 3,
    maxLength: 3,
  }),
  sharedCase: fc.boolean(),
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
      step('merge', 3, {pick: fc.nat(), answer, overrides: fc.constantFrom(0, 0, 1, 3)}),
      step('deleteCopies', 1, {}),
    ),
    {minLength: 20, maxLength: 70, size: 'max'},
  ),
});

function decide(target, file, {answer: how, overrides = 0}) {
  const against = ({id, preselected}) => [id, preselected === 'stored' ? 'incoming' : 'stored'];
  const versions = Object.fromEntries(target.plan(file).conflicts.slice(0, overrides).map(against));
  const plan = target.plan(file, {versions});
  const byHand = plan.movableSources.map(({source}) => [source, how === 'keep' ? 0 : how * 1000]);
  return {versions, moves: how === 'move' ? acceptingMoves(plan).moves : Object.fromEntries(byHand)};
}

// Plays a history. `merge(device, file, decisions)` performs each merge, so that a law can watch it.
function play({aheadS, sharedCase, steps}, merge = (target, ...rest) => target.merge(...rest)) {
  let now = START;
  const files = [];
  const devices = names.map((name, n) => {
    const own = sharedCase ? {createdOn: 'A'} : {id: numberedId(n), createdOn: name};
    return new MergingDevice(name, {case: {...theCase, ...own}, entries: []}, () => now + aheadS[n] * 1000);
  });
  const revise = (target, {pick}, changesTo) => {
    const entry = target.entries[pick % target.entries.length];
    return entry && target.revise(entry.id, changesTo(entry));
  };
  const actions = {
    log(target, {on, alsoOn, type, afterS}) {
      now += afterS * 1000;
      for (const n of new Set([on, ...alsoOn])) {
        const {name, clock, newId} = devices[n];
        devices[n].write([
          createEntry({id: newId(), caseId: devices[n].case.id, type, at: clock(), now: clock(), source: name}),
        ]);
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
  };
  for (const given of steps) {
    now += 700;
    actions[given.kind](devices[given.on], given);
  }
  return devices;
}

function gatherAndShare(devices, order) {
  const [hub, ...others] = order.map((n) => devices[n]);
  others.forEach((other) => hub.mergeAccepting(other.export()));
  others.forEach((other) => other.merge(hub.export()));
}

const holds = (seed, law) => fc.assert(fc.property(history, law), {seed, numRuns: 120});

test('export then import is the identity', () => {
  holds(1, (given) => {
    play(given).forEach((one) => expect(comparable(one.export())).toEqual(comparable(one.entries)));
  });
});

test('merging a file twice asks nothing and changes nothing', () => {
  holds(2, (given) => {
    play(given, (target, file, decisions) => {
      target.merge(file, decisions);
      const {clockMoves} = target;
      expect(target.plan(file).clockQuestions).toEqual([]);
      expect(target.merge(file)).toEqual([]);
      expect(target.clockMoves).toEqual(clockMoves);
    });
  });
});

test('once one device has merged the others and they its result, all hold the same entries', () => {
  holds(3, (given) => {
    const devices = play(given);
    gatherAndShare(devices, given.order);
    devices.forEach((one) => expect(comparable(one.entries)).toEqual(comparable(devices[0].entries)));
  });
});

test('no entry is lost, and none changes its type, source or creation', () => {
  holds(4, (given) => {
    play(given, (target, file, decisions) => {
      const lasting = (entries) => entries.map(({id, type, source, createdAt}) => [id, type, source, createdAt].join());
      const before = lasting([...target.entries, ...file]);
      target.merge(file, decisions);
      const after = new Set(lasting(target.entries));
      expect(before.filter((entry) => !after.has(entry))).toEqual([]);
    });
  });
});

test('an undone entry returns only by a later stamp or a choice, and with a warning', () => {
  let returns = 0;
  holds(5, (given) => {
    play(given, (target, file, decisions) => {
      const undone = target.entries.filter((entry) => entry.deleted);
      const {conflicts} = target.plan(file, decisions);
      target.merge(file, decisions);
      for (const entry of undone.filter(({id}) => !target.find(id).deleted)) {
        const {incoming, warning} = conflicts.find(({id}) => id === entry.id);
        expect(stampOf(incoming) > stampOf(entry) || decisions.versions[entry.id] === 'incoming').toBe(true);
        expect(warning).toBe('bringsBack');
        returns += 1;
      }
    });
  });
  expect(returns).toBeGreaterThan(0);
});

test('deleting copies on every device leaves one of each pair', () => {
  let deletions = 0;
  holds(6, (given) => {
    const devices = play(given);
    gatherAndShare(devices, given.order);
    const {groups, copies} = findDuplicates(devices[0].entries);
    devices.forEach((one) => one.deleteCopies());
    gatherAndShare(devices, given.order);
    for (const one of devices) {
      expect(groups.filter(([kept]) => one.find(kept.id).deleted)).toEqual([]);
      expect(copies.filter(({id}) => !one.find(id).deleted)).toEqual([]);
    }
    deletions += copies.length;
  });
  expect(deletions).toBeGreaterThan(0);
});
