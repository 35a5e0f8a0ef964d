import {inTimelineOrder} from '../record/Entries';
import {findRepeats} from '../record/Marks';
import {assessRecord, surplusOf} from '../record/merge/Caution';
import {matchTimes, pairsOf} from '../record/merge/matching/Match';
import {deviceWith, expectSameEntries, fileWith, holding, MergingDevice, offersOf} from './support/MergingDevice';
import {fixtureRecord, numberedId, tapped} from './support/RecordFiles';

const ids = (...numbers) => numbers.map(numberedId);
const counts = (device) => [device.count('shock'), device.count('adrenaline')];
const deletedBy = (edit) => edit.entries.filter(({deleted}) => deleted).map(({id}) => id);
const duplicatesOf = (record) => ({...assessRecord(record), count: surplusOf(assessRecord(record).pairs)});
const deletedIds = (entries) => deletedBy(holding(entries).deleteCopies()).sort();

/**
 * A device with A's entries and a file with B's, after a story that both logged alike and that settles their clocks.
 */
function settled(ours, theirs) {
  const story = (first, source) =>
    ['cpr_start', 'access', 'airway', 'amiodarone'].map((type, n) => tapped(first + n, source, type, n * 70));
  return [
    holding([...story(100, 'A'), ...ours], {createdOn: 'A'}),
    fileWith([...story(200, 'B'), ...theirs], {createdOn: 'A'}),
  ];
}

describe('matching', () => {
  const matched = (first, second) =>
    pairsOf(matchTimes(...[first, second].map((times) => times.map((s) => s * 1000)), 30000))
      .map(({a, b}) => [first[a], second[b]])
      .reverse();

  test('one close pair is preferred to two wide ones', () => expect(matched([0, 15], [16, 31])).toEqual([[15, 16]]));

  test('pairs keep their order', () =>
    expect(matched([0, 9], [5, 14])).toEqual([
      [0, 5],
      [9, 14],
    ]));

  test('a burst in one instant pairs one to one', () =>
    expect(matched(Array(2000).fill(0), Array(2000).fill(0))).toHaveLength(2000));
});

describe('within 3 s, whatever the clocks', () => {
  test.each([
    ['3 s apart', tapped(2, 'B', 'shock', 13), 1],
    ['just over 3 s apart', tapped(2, 'B', 'shock', 13.001), 0],
    ['of one source', tapped(2, 'A', 'shock', 11), 0],
    ['of one name, one of them logged here', tapped(2, 'A', 'shock', 11, {here: true}), 1],
    ['of two types', tapped(2, 'B', 'airway', 11), 0],
    ['of which one is deleted', tapped(2, 'B', 'shock', 11, {deleted: true}), 0],
  ])('two entries %s', (_, other, count) => {
    const found = duplicatesOf(holding([tapped(1, 'A', 'shock', 10), other]).record);
    expect([found.count, found.flaggedIds.size]).toEqual([count, 2 * count]);
  });

  test('the entry with a detail survives, then the earlier, then the lower id', () => {
    expect(deletedIds([tapped(1, 'A', 'shock', 10), tapped(2, 'B', 'shock', 11, {energyJ: 200})])).toEqual(ids(1));
    expect(deletedIds([tapped(1, 'A', 'shock', 11), tapped(2, 'B', 'shock', 10)])).toEqual(ids(1));
    expect(deletedIds([tapped(2, 'A', 'shock', 10), tapped(1, 'B', 'shock', 10)])).toEqual(ids(2));
  });

  test('the survivor is completed from its copy and keeps its time, and a correction made elsewhere still wins', () => {
    const [first, second] = [
      tapped(1, 'A', 'shock', 10, {energyJ: 150}),
      tapped(2, 'B', 'shock', 11, {text: 'Pads moved'}),
    ];
    const [device, elsewhere] = [holding([first, second]), holding([first], {})];
    elsewhere.clock = () => Date.parse(first.createdAt) + 5000;
    elsewhere.revise(first.id, {energyJ: 200});
    device.deleteCopies();
    expect(device.find(first.id)).toMatchObject({at: first.at, energyJ: 150, text: 'Pads moved', deleted: false});
    device.merge(elsewhere.export());
    expect(device.find(first.id).energyJ).toBe(200);
  });

  test.each([
    [{energyJ: 150}, {energyJ: 200}],
    [{text: 'Left arm'}, {text: 'Right arm'}],
  ])('a pair with %j and %j is put to the user', (a, b) => {
    const device = holding([tapped(1, 'A', 'shock', 10, a), tapped(2, 'B', 'shock', 11, b)]);
    expect(deletedBy(device.deleteCopies())).toEqual([]);
    expect(device.caution).toEqual({reason: 'pairs', types: ['shock']});
    const [{key}] = device.plan(null).pairs;
    expect(deletedBy(device.merge(null, {keepsOne: true, pairs: {[key]: numberedId(2)}}))).toEqual(ids(1));
    expect([device.find(numberedId(2)), device.caution]).toMatchObject([b, null]);
  });

  test('phrases pair by their words, and two in different words are flagged without a caution', () => {
    const note = (number, source, s, text) => tapped(number, source, 'note', s, {text});
    expect(
      deletedIds([note(1, 'A', 0, 'VF'), note(2, 'B', 1, 'Swap'), note(3, 'A', 2, 'Swap'), note(4, 'B', 3, 'VF')]),
    ).toEqual(ids(3, 4));
    const {record} = holding([note(1, 'A', 0, 'VF'), note(2, 'B', 1, 'Swap')]);
    expect([duplicatesOf(record).count, assessRecord(record).caution]).toEqual([1, null]);
  });

  test('an event on three devices keeps one entry', () => {
    const entries = [tapped(1, 'A', 'rosc', 10), tapped(2, 'B', 'rosc', 11), tapped(3, 'C', 'rosc', 12)];
    expect(duplicatesOf(holding(entries).record).count).toBe(2);
    expect(deletedIds(entries)).toEqual(ids(2, 3));
  });

  test('two taps on one device are not both taken for copies of one on another', () => {
    const device = holding([tapped(1, 'A', 'shock', 10), tapped(2, 'B', 'shock', 11), tapped(3, 'B', 'shock', 12.5)]);
    expect(duplicatesOf(device.record).flaggedIds.size).toBe(3);
    expect(device.plan(null).caution.types).toEqual(['shock']);
    expect(deletedBy(device.deleteCopies())).toEqual(ids(2));
    expect([deletedBy(device.deleteCopies()), device.caution.reason]).toEqual([[], 'pairs']);
  });
});

describe('between settled clocks', () => {
  test.each([
    ['rhythm_check', 20],
    ['shock', 30],
    ['adrenaline', 60],
  ])('a %s pairs within %i s', (type, withinS) => {
    const countAfter = (gapS) => {
      const [device, file] = settled([tapped(1, 'A', type, 400)], [tapped(2, 'B', type, 400 + gapS)]);
      device.mergeByMainButtons(file);
      return [device.count(type), device.caution];
    };
    expect([countAfter(withinS), countAfter(withinS + 1)]).toEqual([
      [1, null],
      [2, null],
    ]);
  });

  test('a survivor does not go on to pair with the next of a stack of shocks', () => {
    const [device, file] = settled(
      [tapped(1, 'A', 'shock', 400)],
      [tapped(2, 'B', 'shock', 402), tapped(3, 'B', 'shock', 418)],
    );
    device.mergeByMainButtons(file);
    expect([device.plan(null).pairs, device.count('shock'), device.caution]).toEqual([[], 2, null]);
  });

  test('a wide pair in a stack of shocks is put to the user', () => {
    const shocks = (first, source, times) => times.map((s, n) => tapped(first + n, source, 'shock', s));
    const [device, file] = settled(shocks(1, 'A', [400, 440]), shocks(11, 'B', [420, 441]));
    device.mergeByMainButtons(file);
    expect([device.count('shock'), device.plan(null).pairs[0].doubt, device.caution.types]).toEqual([
      3,
      'crowded',
      ['shock'],
    ]);
  });

  test('so is one far from the stack, since each recorder may have missed one of another', () => {
    const shocks = (first, source, times) => times.map((s, n) => tapped(first + n, source, 'shock', s));
    const [device, file] = settled(shocks(1, 'A', [400, 420, 900]), shocks(11, 'B', [401, 421, 920]));
    device.mergeByMainButtons(file);
    expect([device.count('shock'), device.plan(null).pairs[0].key]).toEqual([4, ids(3, 13).join()]);
  });

  test.each([
    ['one device', [404]],
    ['both devices', [403.5, 404]],
  ])('a double tap on %s still shows as one after the copies have gone', (_, theirTimes) => {
    const theirs = theirTimes.map((s, n) => tapped(11 + n, 'B', 'shock', s, n ? {} : {energyJ: 200}));
    const [device, file] = settled([tapped(1, 'A', 'shock', 400), tapped(2, 'A', 'shock', 400.4)], theirs);
    device.mergeByMainButtons(file);
    const shocks = inTimelineOrder(device.entries).filter(({type}) => type === 'shock');
    expect([shocks.length, findRepeats(shocks).size, shocks.some(({energyJ}) => energyJ)]).toEqual([2, 1, true]);
  });

  test('Both happened parts a pair for good, and the other device is asked before it deletes one', () => {
    const [device, file] = settled([tapped(1, 'A', 'shock', 400)], [tapped(2, 'B', 'shock', 402)]);
    const {key} = device.plan(file).pairs.find(({type}) => type === 'shock');
    device.merge(file, {keepsOne: true, pairs: {[key]: 'both'}});
    device.mergeByMainButtons(file);
    expect([device.count('shock'), device.caution, duplicatesOf(device.record).flaggedIds.size]).toEqual([2, null, 0]);

    const other = new MergingDevice('B', file);
    other.mergeByMainButtons(device.export());
    expect(other.count('shock')).toBe(2);
    other.deleteCopies();
    device.mergeByMainButtons(other.export());
    expect([other.count('shock'), device.count('shock')]).toEqual([1, 2]);
  });
});

describe('the reference records', () => {
  test.each([
    ['late-taps', true],
    ['late-taps', false],
    ['one-name', true],
    ['one-name', false],
  ])('%s has 8 shocks and 4 doses on both devices (logged here: %s)', (name, logged) => {
    const [a, b] = ['a', 'b'].map((side) => deviceWith(`${name}-${side}`, {logged}));
    expect(offersOf(a.plan(b.export()))).toEqual([]);
    a.mergeByMainButtons(b.export());
    b.mergeByMainButtons(a.export());
    const third = new MergingDevice('Desk', a.export(), {logged: false});
    expect([a, b, third].map((device) => [...counts(device), device.caution])).toEqual(Array(3).fill([8, 4, null]));
    expectSameEntries(a, b);
  });

  test.each([
    ['late-taps-a', 'late-taps-b'],
    ['pea-tablet', 'pea-phone'],
  ])('on %s, %s reads as nothing new once its copies are deleted and its times moved', (own, other) => {
    const [device, file] = [deviceWith(own), fixtureRecord(`${other}.json`)];
    expect(device.mergeByMainButtons(file).result.copyCount).toBeGreaterThan(0);
    const {added, conflicts, pairs, skipped} = device.plan(file);
    expect([added, conflicts, pairs, skipped.length]).toEqual([[], [], [], file.entries.length]);
  });

  test('keeping both of each pair keeps the caution until the copies are deleted', () => {
    const device = deviceWith('late-taps-a');
    device.merge(fixtureRecord('late-taps-b.json'));
    expect([...counts(device), device.caution.reason]).toEqual([15, 7, 'pairs']);
    device.deleteCopies();
    expect([...counts(device), device.caution]).toEqual([8, 4, null]);
  });

  test('a handover is not moved, keeps its counts, and carries the caution until they are confirmed', () => {
    const [device, file] = [deviceWith('handover-a'), fixtureRecord('handover-b.json')];
    expect(offersOf(device.plan(file))).toEqual([]);
    device.mergeByMainButtons(file);
    expect([...counts(device), device.caution]).toMatchObject([2, 2, {reason: 'clocks', types: ['adrenaline']}]);
    device.merge(null, {confirms: true});
    device.log(tapped(1, device.name, 'adrenaline', 1e8));
    device.mergeByMainButtons(file);
    expect(device.caution).toBeNull();
    device.merge({...file, entries: [...file.entries, tapped(2, 'Phone 9QX2', 'shock', 2e8)]});
    expect(device.caution.types).toContain('shock');
  });
});

const everyMinute = Array.from({length: 24}, (_, n) => [['cpr_start', 'airway', 'access', 'cpr_pause'][n % 4], 60 * n]);
const tapsOn = (name, taps, firstNumber = 0) => taps.map(([type, s], n) => tapped(firstNumber + n, name, type, s));

describe('a file that was merged from two devices of one name', () => {
  function third() {
    const {case: theCase, entries} = fixtureRecord('one-name-a.json');
    const own = entries.map((entry, n) => ({...entry, id: numberedId(n), source: 'Phone'}));
    return new MergingDevice('Phone', {case: {...theCase, id: numberedId(999), createdOn: 'Phone'}, entries: own});
  }
  function merged(keepsOne) {
    const relay = deviceWith('one-name-a');
    relay.merge(fixtureRecord('one-name-b.json'), {keepsOne});
    return relay.export();
  }
  const decideAll = (device) => {
    const pairs = Object.fromEntries(device.plan(null).pairs.map(({key, entries}) => [key, entries[0].id]));
    device.merge(null, {keepsOne: true, pairs});
  };

  test('with both copies is cautioned where it is imported, until its pairs are decided', () => {
    const desk = new MergingDevice('Desk', merged(false), {logged: false});
    expect(desk.caution.types).toEqual(expect.arrayContaining(['shock', 'adrenaline']));
    expect(deletedBy(desk.deleteCopies())).toEqual([]);
    decideAll(desk);
    expect([...counts(desk), desk.caution]).toEqual([8, 4, null]);
  });

  test('with both copies is cautioned where it is merged', () => {
    const device = third();
    device.mergeByMainButtons(merged(false));
    expect(device.caution.types).toEqual(expect.arrayContaining(['shock', 'adrenaline']));
    decideAll(device);
    expect([...counts(device), device.caution]).toEqual([8, 4, null]);
  });

  test('with one of each gives the right counts', () => {
    const device = third();
    device.mergeByMainButtons(merged(true));
    expect([...counts(device), device.caution]).toEqual([8, 4, null]);
  });

  test('is seen where they overlapped for a few events', () => {
    const twice = everyMinute.slice(10, 13).map(([type, s]) => [type, s + 4]);
    expect(holding(tapsOn('A', [...everyMinute, ...twice])).caution).toMatchObject({reason: 'pairs'});
  });
});

describe('one other device is not taken for two', () => {
  const again = (places, afterS) => places.map((n) => [everyMinute[n][0], everyMinute[n][1] + afterS]);
  const stack = [200, 209, 218, 227].map((s) => ['shock', s]);

  test.each([
    ['double taps and stacked shocks', [...again([0, 1, 2], 0.5), ...stack]],
    ['stacked shocks and one second tap', [...again([4], 2), ...stack]],
    ['scattered second taps', again([0, 6, 13, 20], 3)],
  ])('by its %s', (_, more) => {
    expect(holding(tapsOn('A', [...everyMinute, ...more])).caution).toBeNull();
  });

  test('by double taps of which a merge deleted one', () => {
    const device = new MergingDevice('A', fileWith(tapsOn('A', everyMinute)));
    device.mergeByMainButtons(fileWith(tapsOn('B', [...everyMinute, ...again([0, 1, 2], 0.5), ...stack], 100)));
    expect([device.count('shock'), device.caution?.types.includes('shock')]).toEqual([4, false]);
  });
});

describe('the caution', () => {
  test('a second device with one shock and one dose, 40 s ahead, is not passed as final', () => {
    const device = deviceWith('late-taps-a');
    const few = ['shock', 'adrenaline'].map((type, n) => {
      const at = new Date(Date.parse(device.entries.find((entry) => entry.type === type).at) + 40000).toISOString();
      return tapped(n, 'Phone', type, 0, {at, createdAt: at});
    });
    device.mergeByMainButtons(fileWith(few));
    expect(device.caution).toMatchObject({reason: 'clocks', types: ['shock', 'adrenaline']});
    device.merge(null, {keepsOne: true, moves: new Map([['Phone', -40000]])});
    expect([...counts(device), device.caution]).toEqual([8, 4, null]);
  });

  test('what is logged here after a file came in cannot repeat it', () => {
    const device = holding([tapped(1, 'A', 'shock', 10)]);
    device.log(tapped(2, 'Here', 'shock', 130));
    expect(device.caution).toBeNull();
  });

  test('two recorders on one clock do not vouch for a third', () => {
    const [device, file] = settled([tapped(1, 'A', 'adrenaline', 400)], [tapped(2, 'B', 'adrenaline', 402)]);
    device.mergeByMainButtons(file);
    device.mergeByMainButtons(fileWith([tapped(3, 'C', 'adrenaline', 500)]));
    expect([device.caution.reason, device.plan(null).unaccounted.map(({id}) => id)]).toEqual(['clocks', ids(1, 3)]);
  });
});

describe('one of a pair always survives', () => {
  let a, b, doses;
  beforeEach(() => {
    [a, b] = ['a', 'b'].map((side) => deviceWith(`late-taps-${side}`));
    a.merge(b.export());
    b.merge(a.export());
    doses = a.plan(null).pairs.find(({type}) => type === 'adrenaline').entries;
  });
  const standing = (device) => doses.filter(({id}) => !device.find(id).deleted).map(({id}) => id);

  test('when each device deletes a different one by hand', () => {
    a.revise(doses[0].id, {deleted: true});
    b.revise(doses[1].id, {deleted: true});
    const files = [a.export(), b.export()];
    expect(b.plan(files[0]).conflicts.map(({warning}) => warning)).toEqual(['oneStays', 'oneStays']);
    a.merge(files[1]);
    b.merge(files[0]);
    expect(standing(a)).toEqual([doses[0].id]);
    expectSameEntries(a, b);
  });

  test('unless the user chooses to leave neither, which is marked', () => {
    a.revise(doses[1].id, {deleted: true});
    b.revise(doses[0].id, {deleted: true});
    const versions = {[doses[0].id]: 'incoming'};
    expect(a.plan(b.export(), {versions}).conflicts.map(({warning}) => warning)).toContain('leavesNeither');
    a.merge(b.export(), {versions});
    expect([standing(a), a.merge(b.export()).entries]).toEqual([[], []]);
  });

  test('a deleted copy returns if its survivor is undone on the other device', () => {
    a.deleteCopies();
    b.revise(doses[0].id, {deleted: true});
    a.merge(b.export());
    expect(standing(a)).toEqual([doses[1].id]);
  });

  test('but not if whoever deleted the survivor had seen both', () => {
    a.deleteCopies();
    a.revise(doses[0].id, {deleted: true});
    b.merge(a.export());
    expect(standing(b)).toEqual([]);
  });
});

test('a dose that is tapped just after another recorder’s was merged in, on an unsettled clock, is in doubt', () => {
  const device = new MergingDevice('A', fileWith([tapped(1, 'A', 'cpr_start', 0)], {status: 'active', endedAt: null}));
  device.merge(fileWith([tapped(2, 'B', 'adrenaline', 105)]));
  expect(device.caution).toBeNull();
  device.log(tapped(3, 'A', 'adrenaline', 120));
  expect(device.caution).toEqual({reason: 'clocks', types: ['adrenaline']});
});
