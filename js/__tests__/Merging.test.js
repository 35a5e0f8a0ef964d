import {inTimelineOrder} from '../record/Entries';
import {toIso} from '../record/Instants';
import {surplusOf} from '../record/merge/Caution';
import {undoableMerge} from '../record/merge/UndoMerge';
import {START} from './support/GeneratedArrests';
import {
  comparable,
  deviceWith,
  expectSameEntries,
  fileWith,
  holding,
  MergingDevice,
  offersOf,
} from './support/MergingDevice';
import {fixtureRecord, tapped} from './support/RecordFiles';

const LATER = toIso(START + 600000);
const copy = (name) => deviceWith(`copy-${name}`, {logged: false});

describe('two copies of one case', () => {
  test('the preview sorts the file into new, skipped and conflicting', () => {
    const plan = copy('a').plan(copy('b').export());
    expect([
      plan.added.length,
      plan.skipped.length,
      surplusOf(plan.pairs),
      offersOf(plan),
      plan.detailConflicts,
    ]).toEqual([3, 6, 1, [], []]);
    expect(plan.conflicts.map(({stored, differences, preselected}) => [stored.type, differences, preselected])).toEqual(
      [
        ['shock', ['energyJ'], 'incoming'],
        ['access', ['at'], 'stored'],
        ['adrenaline', ['deleted'], 'stored'],
        ['airway', ['deleted'], 'incoming'],
      ],
    );
  });

  test('either way round gives the same 13 entries', () => {
    const [a, b] = [copy('a'), copy('b')];
    expect(a.merge(copy('b').export()).result).toMatchObject({addedCount: 3, changedCount: 2});
    b.merge(copy('a').export());
    expect([a.entries.length, inTimelineOrder(a.entries).length]).toEqual([13, 11]);
    expect([a.count('shock'), a.count('adrenaline')]).toEqual([3, 1]);
    expectSameEntries(a, b);
    a.deleteCopies();
    expect([a.count('shock'), a.caution]).toEqual([2, null]);
  });

  test('overriding every pre-selection lasts, here and on the other device', () => {
    const [a, b] = [copy('a'), copy('b')];
    a.clock = () => 0;
    const file = b.export();
    const {conflicts} = a.plan(file);
    const other = ({preselected}) => (preselected === 'stored' ? 'incoming' : 'stored');
    a.merge(file, {versions: Object.fromEntries(conflicts.map((conflict) => [conflict.id, other(conflict)]))});
    expect(a.merge(file).entries).toEqual([]);
    b.merge(a.export());
    for (const conflict of conflicts) {
      expect(b.find(conflict.id)).toEqual({...conflict[other(conflict)], editedAt: expect.any(String)});
    }
  });
});

describe('versions', () => {
  const shock = (fields) => tapped(1, 'Tablet', 'shock', 10, fields);

  test.each([
    [{deleted: true}, {energyJ: 200}, 'stored'],
    [{energyJ: 200}, {deleted: true}, 'incoming'],
    [{energyJ: 200}, {}, 'stored'],
    [{text: 'Pads moved'}, {}, 'stored'],
    [{energyJ: 200}, {energyJ: 150}, 'incoming'],
  ])('on equal stamps %j against %j pre-selects %s', (stored, incoming, preselected) => {
    expect(holding([shock(stored)]).plan(fileWith([shock(incoming)])).conflicts).toMatchObject([{preselected}]);
  });

  test('a difference of stamps alone is skipped, keeping the later stamp', () => {
    const device = holding([shock()]);
    const file = fileWith([shock({editedAt: LATER})]);
    expect(device.plan(file)).toMatchObject({skipped: [{}], conflicts: []});
    expect(device.merge(file).entries).toEqual([shock({editedAt: LATER})]);
    expect(device.merge(fileWith([shock()])).entries).toEqual([]);
  });

  test('local keys are no difference, and outlast an incoming version', () => {
    const device = holding([shock({here: true})]);
    expect(device.merge(fileWith([shock()])).entries).toEqual([]);
    device.merge(fileWith([shock({energyJ: 200})]));
    expect(device.entries).toMatchObject([{here: true, energyJ: 200}]);
  });

  test('a change that brings back an entry comes first, marked', () => {
    const dose = tapped(2, 'Tablet', 'adrenaline', 20);
    const device = holding([shock(), {...dose, deleted: true, editedAt: toIso(START + 300000)}]);
    const file = fileWith([shock({energyJ: 150}), {...dose, editedAt: LATER}]);
    const warnings = (versions) => device.plan(file, {versions}).conflicts.map(({id, warning}) => [id, warning]);
    expect(warnings({})).toEqual([
      [dose.id, 'bringsBack'],
      [shock().id, null],
    ]);
    expect(warnings({[dose.id]: 'stored'})[0]).toEqual([dose.id, null]);
  });

  test('the message counts no hidden entry', () => {
    const undone = {deleted: true, editedAt: LATER};
    const file = fileWith([shock({...undone, energyJ: 200}), tapped(2, 'Phone', 'rosc', 20, undone)]);
    expect(holding([shock({deleted: true})]).merge(file).result).toMatchObject({addedCount: 0, changedCount: 0});
  });
});

describe('the case’s own details', () => {
  const corrections = {
    label: 'Bed 9',
    training: false,
    startedAt: toIso(START - 60000),
    endedAt: toIso(START + 700000),
  };
  const preselections = (device, file) => device.plan(file).detailConflicts.map(({preselected}) => preselected);
  let origin, desk;
  beforeEach(() => {
    origin = deviceWith('pea-tablet');
    desk = new MergingDevice('Desk', origin.export(), {logged: false});
  });

  test.each(Object.entries(corrections))(
    'a corrected %s reaches the other copy, and an older file does not revert it',
    (field, value) => {
      for (const [corrector, other] of [
        [desk, origin],
        [deviceWith('pea-tablet'), deviceWith('pea-tablet', {logged: false})],
      ]) {
        const older = other.export();
        corrector.correct({[field]: value});
        expect(preselections(corrector, older)).toEqual(['stored']);
        expect(other.merge(corrector.export()).result.fields).toEqual([field]);
        other.merge(older);
        expect([other.details[field], preselections(corrector, other.export())]).toEqual([value, []]);
      }
    },
  );

  test('a copy imported after a correction is not reverted by a file from before it', () => {
    const older = origin.export();
    origin.correct({label: 'Bed 9'});
    expect(preselections(new MergingDevice('Desk', origin.export(), {logged: false}), older)).toEqual(['stored']);
  });

  test('of two corrections the later is pre-selected, and turning it down lasts', () => {
    desk.correct({label: 'Bed 8'});
    origin.clock = () => START + 7200000;
    origin.correct({label: 'Bed 9'});
    expect([preselections(desk, origin.export()), preselections(origin, desk.export())]).toEqual([
      ['incoming'],
      ['stored'],
    ]);
    desk.merge(origin.export(), {details: {label: 'stored'}});
    expect(preselections(desk, origin.export())).toEqual(['stored']);
  });

  describe('of a case imported while Active', () => {
    const final = fixtureRecord('pea-tablet.json');
    const midway = fileWith(final.entries.slice(0, 9), {
      status: 'active',
      endedAt: null,
      updatedAt: toIso(START + 263000),
    });

    test('its final file closes it, and Undo merge makes it Active again', () => {
      const device = new MergingDevice('Desk', midway, {logged: false});
      device.merge(final);
      expect(device.details).toMatchObject({status: 'closed', endedAt: final.case.endedAt});
      device.undoMerge();
      expect(device.details).toMatchObject({status: 'active', endedAt: null});
    });

    test('unless this device has logged in it since', () => {
      const device = new MergingDevice('Desk', midway, {logged: false});
      device.log(tapped(1, 'Desk', 'shock', 300));
      device.merge(final);
      expect(device.details.status).toBe('active');
    });

    test('the earlier file reopens the Closed case only by choice, and only if no other is Active', () => {
      expect(origin.plan(midway, {mayReopen: false}).detailConflicts).toEqual([]);
      expect(origin.plan(midway, {mayReopen: true}).details.status).toBe('closed');
      expect(origin.plan(midway, {mayReopen: true, details: {endedAt: 'incoming'}}).details.status).toBe('active');
    });
  });

  test('another case’s details are not taken', () => {
    const {result} = origin.mergeMoving({...fixtureRecord('pea-phone.json')});
    expect([result.fields, origin.export().case]).toEqual([
      [],
      {...fixtureRecord('pea-tablet.json').case, updatedAt: expect.any(String)},
    ]);
  });
});

describe('Undo merge', () => {
  let tablet, before, file;
  beforeEach(() => {
    [tablet, file] = [deviceWith('pea-tablet'), fixtureRecord('pea-phone.json')];
    before = comparable(tablet);
  });

  test('leaves the record as it was, with no tombstone, and the merge can be made again', () => {
    tablet.mergeByMainButtons(file);
    const merged = comparable(tablet).filter(({type}) => type !== 'note');
    tablet.undoMerge();
    expect([comparable(tablet), undoableMerge(tablet.record), tablet.details.merging]).toEqual([
      before,
      undefined,
      undefined,
    ]);
    tablet.mergeByMainButtons(file);
    expect(comparable(tablet).filter(({type}) => type !== 'note')).toEqual(merged);
  });

  test('takes back the move and the deletion of copies that followed it', () => {
    tablet.merge(file);
    tablet.mergeByMainButtons(null);
    expect(tablet.count('adrenaline')).toBe(3);
    tablet.undoMerge();
    expect(comparable(tablet)).toEqual(before);
  });

  test('keeps what was logged or corrected since', () => {
    tablet.mergeByMainButtons(file);
    const [airway, access] = ['airway', 'access'].map((type) => tablet.entries.find((entry) => entry.type === type));
    tablet.revise(airway.id, {text: 'Tracheal tube'});
    tablet.revise(access.id, {text: 'IO'});
    tablet.log(tapped(1, tablet.name, 'rearrest', 700));
    tablet.undoMerge();
    expect(tablet.entries).toHaveLength(before.length + 2);
    expect([tablet.find(airway.id).text, tablet.find(access.id).text, tablet.count('adrenaline')]).toEqual([
      'Tracheal tube',
      'IO',
      3,
    ]);
  });

  test('brings back an entry that was deleted by hand as the copy of one that goes', () => {
    const own = tablet.entries.find(({type}) => type === 'adrenaline');
    tablet.mergeMoving(file);
    tablet.revise(own.id, {deleted: true});
    tablet.undoMerge();
    expect([tablet.count('adrenaline'), tablet.find(own.id).deleted]).toEqual([3, false]);
  });

  test('does not bring back a dose whose survivor the user deleted', () => {
    const phone = deviceWith('pea-phone');
    phone.mergeByMainButtons(tablet.export());
    const survivor = phone.entries.find(({id, type, deleted}) => type === 'adrenaline' && !deleted && tablet.find(id));
    phone.revise(survivor.id, {deleted: true});
    phone.undoMerge();
    expect(phone.count('adrenaline')).toBe(2);
  });

  test('leaves a copy deleted if its survivor was corrected and so stays, and still knows that recorder', () => {
    const [phone, tablets] = [deviceWith('pea-phone'), tablet.export()];
    phone.mergeByMainButtons(tablets);
    const isSurvivor = ({id, type, deleted}) => type === 'adrenaline' && !deleted && tablet.find(id);
    const {id, at} = phone.entries.find(isSurvivor);
    phone.revise(id, {at: toIso(Date.parse(at) + 90000)});
    expect([phone.undoMerge().result, phone.count('adrenaline')]).toEqual([1, 3]);
    phone.mergeByMainButtons(tablets);
    expect([phone.plan(null).clocks.length, phone.count('adrenaline'), phone.caution]).toEqual([2, 3, null]);
  });

  test('a merge that changed nothing does not hide the one before it', () => {
    tablet.mergeByMainButtons(file);
    tablet.mergeByMainButtons(file);
    tablet.undoMerge();
    expect(comparable(tablet)).toEqual(before);
  });
});
