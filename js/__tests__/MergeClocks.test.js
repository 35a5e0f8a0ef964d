import {firstLogged} from '../record/History';
import {toIso, toMs} from '../record/Instants';
import {lastLogged} from '../record/LastLogged';
import {surplusOf} from '../record/merge/Caution';
import {noOffers} from '../record/Offers';
import {denseEvents, recordedBy, START} from './support/GeneratedArrests';
import {
  answering,
  deviceWith,
  expectSameEntries,
  fileWith,
  holding,
  MergingDevice,
  offersOf,
} from './support/MergingDevice';
import {numberedId, tapped} from './support/RecordFiles';
import {seededRandom} from './support/SeededRandom';

const [TABLET, PHONE] = ['Tablet 4KD7', 'Phone 9QX2'];

const offers = (device, file) => offersOf(device.plan(file));
const answer = (given) => ({moves: new Map([[PHONE, given]])});

describe('a phone whose clock is 40 s ahead', () => {
  let tablet, phone, original, move;
  const movedBy = (device, entry) => toMs(device.find(entry.id).at) - toMs(entry.at);
  const movesOf = (entries) => [...new Set(entries.map((entry) => movedBy(tablet, entry)))];
  const ofType = (type) => original.entries.find((entry) => entry.type === type);
  const firstOf = (count) => ({...original, entries: original.entries.slice(0, count)});
  const outcome = (device) => [device.count('adrenaline'), device.caution?.reason ?? null];

  beforeEach(() => {
    [tablet, phone] = [deviceWith('pea-tablet'), deviceWith('pea-phone')];
    original = phone.export();
    move = offers(tablet, original)[0].moveMs;
  });

  test('the merge waits for an answer and shows the evidence', () => {
    const plan = tablet.plan(original);
    expect([-39000, -40000, -41000, -42000]).toContain(move);
    expect([plan.added.length, plan.pairs.length, plan.unanswered]).toEqual([20, 0, true]);
    expect(offersOf(plan)).toEqual([
      {name: PHONE, moveMs: move, count: 20, reason: 'found', evidence: {of: 20, ifMoved: 19, unmoved: 0}},
    ]);
  });

  test('kept, the counts carry the caution, and the move can still be made without the file', () => {
    expect(tablet.plan(original, answer('keep')).unanswered).toBe(false);
    tablet.merge(original, answer('keep'));
    expect([...outcome(tablet), tablet.plan(original).unanswered]).toEqual([6, 'clocks', false]);
    tablet.mergeByMainButtons(null);
    expect([...outcome(tablet), movesOf(original.entries)]).toEqual([3, null, [move]]);
  });

  test('moved, the entries keep their creation, one note records it, and the copies can be deleted', () => {
    const {entries, result} = tablet.mergeMoving(original);
    const airway = ofType('airway');
    expect(tablet.export().entries).toContainEqual({
      ...airway,
      caseId: tablet.caseId,
      at: toIso(toMs(airway.at) + move),
      editedAt: '2026-03-12T14:05:40.001Z',
    });
    expect(entries.filter(({type}) => type === 'note')).toMatchObject([
      {source: TABLET, text: `20 from ${PHONE} moved ${move} ms`},
    ]);
    expect([result.moves, surplusOf(tablet.plan(null).pairs)]).toMatchObject([
      [{name: PHONE, count: 20, moveMs: move}],
      19,
    ]);
    tablet.deleteCopies();
    expect(['adrenaline', 'rosc', 'airway'].map((type) => tablet.count(type))).toEqual([3, 1, 1]);
    expect(offers(tablet, original)).toEqual([]);
  });

  test('a move by hand is reported, stands against the evidence, and can be corrected', () => {
    tablet.merge(original, answer('keep'));
    expect(tablet.merge(original, answer(-15000)).result.moves).toMatchObject([{count: 20, moveMs: -15000}]);
    expect(offers(tablet, original)).toEqual([]);
    expect(tablet.plan(original).conflicts).toEqual([]);
    expect(new Set(phone.plan(tablet.export()).conflicts.map(({cause}) => cause))).toEqual(new Set(['move']));
    tablet.merge(null, {...answer(-25000), keepsOne: true});
    expect([...outcome(tablet), movesOf(original.entries)]).toEqual([3, null, [-40000]]);
  });

  test('entries merged before there was evidence move with the rest', () => {
    tablet.mergeByMainButtons(firstOf(2));
    tablet.mergeByMainButtons(original);
    expect([...outcome(tablet), movesOf(original.entries)]).toEqual([3, null, [move]]);
  });

  test.each([false, true])(
    'the aligned result goes there and back with no question (one of each kept: %s)',
    (keepsOne) => {
      tablet.mergeMoving(original, {keepsOne});
      expect(offers(phone, tablet.export())).toEqual([]);
      phone.merge(tablet.export());
      expectSameEntries(phone, tablet);
      expect([offers(tablet, phone.export()), tablet.merge(phone.export()).entries]).toEqual([[], []]);
    },
  );

  test('the phone’s start and end move with its entries, once, and move back with Undo merge', () => {
    tablet.mergeByMainButtons(original);
    const spanMoves = () =>
      ['startedAt', 'endedAt'].map((field) => toMs(phone.details[field]) - toMs(original.case[field]));
    phone.merge(tablet.export());
    phone.merge(tablet.export());
    expect([spanMoves(), ...outcome(phone)]).toEqual([[move, move], 3, null]);
    phone.undoMerge();
    expect(spanMoves()).toEqual([0, 0]);
  });

  test('an undo, a correction and a new entry on the phone win, and are offered the same move', () => {
    tablet.mergeMoving(original);
    const [dose, airway, late] = [ofType('adrenaline'), ofType('airway'), tapped(1, PHONE, 'rearrest', 900)];
    phone.revise(dose.id, {deleted: true});
    phone.revise(airway.id, {at: toIso(toMs(airway.at) + 15000)});
    phone.log(late);
    expect(offers(tablet, phone.export())).toMatchObject([{reason: 'remembered', moveMs: move, count: 2}]);
    expect(tablet.mergeMoving(phone.export()).entries).toHaveLength(3);
    expect([dose, airway, late].map((entry) => movedBy(tablet, entry))).toEqual([move, move + 15000, move]);
    expect(tablet.find(dose.id).deleted).toBe(true);
    expect(tablet.mergeMoving(phone.export()).entries).toEqual([]);
  });

  test('a dose whose survivor the phone undoes, on its own clock, falls back on the deleted copy', () => {
    phone.revise(ofType('adrenaline').id, {text: '1 mg IV'});
    tablet.mergeByMainButtons(phone.export());
    phone.clock = () => tablet.clock() + 60000;
    phone.revise(ofType('adrenaline').id, {deleted: true});
    tablet.merge(phone.export());
    expect([tablet.find(ofType('adrenaline').id).deleted, ...outcome(tablet)]).toEqual([true, 3, null]);
  });

  test('later entries that are left unmoved bring the caution back', () => {
    tablet.mergeByMainButtons(firstOf(14));
    tablet.merge(original, {...answer('keep'), keepsOne: true});
    expect(outcome(tablet)).toEqual([4, 'clocks']);
  });

  test.each([
    [20, 'stored'],
    [60, 'incoming'],
  ])('of two corrections stamped %i s apart, the clocks decide for %s', (laterS, side) => {
    tablet.mergeMoving(original);
    const {id} = ofType('airway');
    tablet.revise(id, {text: 'Bag-mask'});
    phone.clock = () => tablet.clock() + laterS * 1000;
    phone.revise(id, {text: 'Tracheal tube'});
    expect(tablet.plan(phone.export()).conflicts.find((conflict) => conflict.id === id).preselected).toBe(side);
    tablet.mergeMoving(phone.export());
    phone.merge(tablet.export());
    expectSameEntries(phone, tablet);
  });

  test('what the phone corrects after taking the aligned times is not moved again', () => {
    tablet.mergeMoving(original);
    phone.merge(tablet.export());
    phone.revise(ofType('airway').id, {at: toIso(START + 500000)});
    phone.revise(ofType('access').id, {text: 'Left arm'});
    expect(offers(tablet, phone.export())).toEqual([]);
  });

  test('the phone is offered the move for what it logged since its export', () => {
    tablet.mergeByMainButtons(firstOf(14));
    expect(offers(phone, tablet.export())).toMatchObject([{name: PHONE, moveMs: expect.closeTo(move, -4), count: 6}]);
    phone.mergeByMainButtons(tablet.export());
    expect([...outcome(phone), offers(tablet, phone.export())]).toEqual([3, null, []]);
  });

  test('two devices that each moved the other end on one clock', () => {
    const tabletOriginal = tablet.export();
    tablet.mergeByMainButtons(original);
    phone.mergeByMainButtons(tabletOriginal);
    const {conflicts} = tablet.plan(phone.export());
    expect(conflicts.filter(({stored, incoming}) => stored.deleted && incoming.deleted)).toEqual([]);
    tablet.mergeByMainButtons(phone.export());
    expect(offers(phone, tablet.export())).toEqual([]);
    phone.merge(tablet.export());
    expectSameEntries(phone, tablet);
    expect([outcome(tablet), outcome(phone)]).toEqual([
      [3, null],
      [3, null],
    ]);
    const [first] = tabletOriginal.entries;
    expect(toMs(tablet.find(first.id).at) - toMs(tablet.details.startedAt)).toBe(5000);
  });

  test('in a shared case the phone moves its own entries, onto the clock of the case', () => {
    phone = new MergingDevice(PHONE, {case: tablet.export().case, entries: original.entries});
    expect(offers(phone, tablet.export())).toMatchObject([{name: PHONE, moveMs: move}]);
    expect(phone.mergeMoving(tablet.export()).result.caseMoveMs).toBe(0);
    expect(offers(tablet, phone.export())).toEqual([]);
    tablet.merge(phone.export());
    phone.log(tapped(1, PHONE, 'rearrest', 4000));
    expect(offers(tablet, phone.export())).toMatchObject([{reason: 'remembered', moveMs: move, count: 1}]);
  });

  describe('while both record in one Active case', () => {
    const ownMoves = (device, entries) => [...new Set(entries.map((entry) => movedBy(device, entry)))];
    let tablets;
    beforeEach(() => {
      const active = {...tablet.export().case, status: 'active', endedAt: null};
      tablet = new MergingDevice(TABLET, {case: active, entries: tablet.export().entries});
      phone = new MergingDevice(PHONE, {case: active, entries: original.entries});
      tablets = tablet.export();
    });

    test('each keeps its own clock, and the start keeps its place among the entries, however often they swap', () => {
      for (let swap = 0; swap < 3; swap += 1) {
        const files = [tablet.export(), phone.export()];
        tablet.mergeByMainButtons(files[1]);
        phone.mergeByMainButtons(files[0]);
        expect([ownMoves(tablet, tablets.entries), ownMoves(phone, original.entries)]).toEqual([[0], [0]]);
        for (const device of [tablet, phone]) {
          const sinceStartMs = toMs(device.find(tablets.entries[0].id).at) - toMs(device.details.startedAt);
          expect([sinceStartMs, ...outcome(device)]).toEqual([5000, 3, null]);
        }
      }
    });

    test('taps after a reopening are in doubt until entries that were moved meanwhile are on their clock', () => {
      phone.correct({status: 'closed', endedAt: original.case.endedAt});
      phone.mergeByMainButtons({...tablets, case: phone.export().case});
      phone.correct({status: 'active', endedAt: null});
      expect([ownMoves(phone, original.entries), phone.caution]).toEqual([[move], null]);
      const at = toIso(toMs(original.case.endedAt) + 600000);
      phone.log({...original.entries[0], id: numberedId(999), type: 'rearrest', at, createdAt: at});
      expect([phone.caution, phone.plan(null).caution]).toEqual(Array(2).fill({reason: 'reopened', types: []}));
      expect(phone.plan(null, answering(phone.plan(null))).caution).toBeNull();
      phone.mergeMoving(null);
      expect([ownMoves(phone, original.entries), phone.caution]).toEqual([[0], null]);
    });

    test('an aligned file is offered one move, onto the clock that the Live panel runs on', () => {
      tablet.mergeByMainButtons(phone.export());
      expect(offers(phone, tablet.export())).toMatchObject([{reason: 'live', moveMs: -move}, {moveMs: -move}]);
    });
  });

  test('an entry that was moved as it arrived still shows when it was first logged', () => {
    tablet.mergeMoving(original);
    const {id, at} = ofType('airway');
    expect(firstLogged(tablet.record, tablet.find(id))).toMatchObject({at, editedAt: null});
    tablet.revise(id, {at: toIso(toMs(at) + 5000)});
    expect(firstLogged(tablet.record, tablet.find(id))).toMatchObject({at, editedAt: null});
  });

  test('the ticker shows the same events after its entries have been deleted as copies', () => {
    const shown = () => lastLogged(phone.entries, noOffers).map(({type, deleted}) => [type, deleted]);
    const before = shown();
    phone.mergeByMainButtons(tablet.export());
    expect([shown(), original.entries.slice(-5).some(({id}) => phone.find(id).deleted)]).toEqual([before, true]);
  });

  test.each([3, 10, 18])('a phone renamed after %i entries is moved whole, on either device', (count) => {
    const entries = original.entries.map((entry, index) => (index < count ? entry : {...entry, source: 'Renamed'}));
    const renamed = new MergingDevice('Renamed', {case: tablet.export().case, entries});
    renamed.mergeMoving(tablet.export());
    expect(new Set(entries.map((entry) => movedBy(renamed, entry)))).toEqual(new Set([move]));
    tablet.mergeMoving({...original, entries});
    expect(movesOf(entries)).toEqual([expect.closeTo(move, -3.7)]);
  });

  test('a third device that overlaps only the phone follows it', () => {
    const afterwards = (source, first, aheadS) =>
      ['rearrest', 'adrenaline', 'amiodarone', 'termination'].map((type, n) =>
        tapped(first + n, source, type, 900 + n * 70 + aheadS),
      );
    const watch = afterwards('Watch', 11, -200);
    tablet.mergeMoving({...original, entries: [...original.entries, ...afterwards(PHONE, 1, 40), ...watch]});
    expect(movesOf(watch)).toEqual([move + 240000]);
  });

  test('a move that release 1.0.0 stored is still offered for later entries', () => {
    const typedLater = {editedAt: toIso(START + 999000), createdAt: toIso(START + 998000)};
    const moved = {...ofType('airway'), ...typedLater, at: toIso(toMs(ofType('airway').at) - 40000)};
    const clockMoves = [
      {source: PHONE, moveMs: -40000, lastMs: -40000, noteId: numberedId(9), seenUpTo: moved.createdAt},
    ];
    const stored = holding([...tablet.export().entries, moved], {clockMoves});
    const file = fileWith([moved, ofType('rosc')]);
    expect(offers(stored, file)).toMatchObject([{reason: 'remembered', moveMs: -40000, count: 1}]);
  });
});

test('devices of one name in one case are told apart by what each file lacks', () => {
  const [a, b] = ['a', 'b'].map((side) => deviceWith(`one-name-${side}`).export());
  const desk = new MergingDevice('Desk', a, {logged: false});
  desk.mergeByMainButtons({...b, case: a.case});
  expect([desk.count('shock'), desk.count('adrenaline'), desk.caution]).toEqual([8, 4, null]);
});

test('the parts of a split export are one recorder’s, in any order', () => {
  const {case: theCase, entries} = deviceWith('late-taps-a').export();
  const [first, second, third] = [[0, 15], [15, 30], [30]].map((range) => ({
    case: theCase,
    entries: entries.slice(...range),
  }));
  const desk = new MergingDevice('Desk', third, {logged: false});
  [first, second].forEach((file, index) => desk.merge({...file, part: {number: index + 1, count: 3}}));
  expect([desk.plan(null).clocks.length, desk.caution]).toEqual([1, null]);
});

test('the offset is found in 5,000 dense entries, and none between unrelated ones', () => {
  const random = seededRandom('dense');
  const types = ['shock', 'adrenaline', 'cpr_start', 'rhythm_check', 'airway', 'access', 'rosc'];
  const [events, unrelated] = [0, 1].map(() => denseEvents(random, 5000, types));
  const device = holding(recordedBy(random, TABLET, events));
  const fileOf = (story) => fileWith(recordedBy(random, PHONE, story, {aheadS: 333}));
  expect(Math.abs(offers(device, fileOf(events))[0].moveMs + 333000)).toBeLessThanOrEqual(1000);
  expect(offers(device, fileOf(unrelated))).toEqual([]);
});
