import * as v from 'valibot';
import {inTimelineOrder} from '../record/Entries';
import {toIso, toMs} from '../record/Instants';
import {findDuplicates} from '../record/merge/Duplicates';
import {clockMovesSchema} from '../record/merge/KnownMoves';
import {START} from './support/GeneratedArrests';
import {acceptingMoves, comparable, MergingDevice} from './support/MergingDevice';
import {fixtureRecord, numberedId, tapped} from './support/RecordFiles';

const TABLET = 'Tablet 4KD7';
const PHONE = 'Phone 9QX2';
const LATER = toIso(START + 600000);

const holding = (entries) => new MergingDevice(TABLET, {case: fixtureRecord('pea-tablet.json').case, entries});
const countOf = (device, type) => inTimelineOrder(device.entries).filter((entry) => entry.type === type).length;
const expectSameEntries = (a, b) => expect(comparable(a.entries)).toEqual(comparable(b.entries));

describe('two copies of one case', () => {
  const copy = (name) => new MergingDevice(TABLET, fixtureRecord(`copy-${name}.json`));

  test('the preview sorts the file into new, skipped and conflicting', () => {
    const plan = copy('a').plan(copy('b').export());
    expect([plan.added.length, plan.skippedCount, plan.clockQuestions.length]).toEqual([3, 6, 0]);
    expect(plan.duplicates.countByType).toEqual({shock: 1});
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
    expect(a.merge(copy('b').export())).toHaveLength(5);
    b.merge(copy('a').export());
    expect([a.entries.length, inTimelineOrder(a.entries).length]).toEqual([13, 11]);
    expect([countOf(a, 'shock'), countOf(a, 'adrenaline')]).toEqual([3, 1]);
    expectSameEntries(a, b);
  });

  test('overriding every pre-selection lasts, here and on the other device', () => {
    const [a, b] = [copy('a'), copy('b')];
    a.clock = () => 0;
    const file = b.export();
    const {conflicts} = a.plan(file);
    const other = ({preselected}) => (preselected === 'stored' ? 'incoming' : 'stored');
    a.merge(file, {versions: Object.fromEntries(conflicts.map((conflict) => [conflict.id, other(conflict)]))});
    expect(a.merge(file)).toEqual([]);
    b.merge(a.export());
    for (const conflict of conflicts) {
      expect(b.find(conflict.id)).toEqual({...conflict[other(conflict)], editedAt: expect.any(String)});
    }
  });
});

describe('versions', () => {
  const shock = (fields) => tapped(1, TABLET, 'shock', 10, fields);

  test.each([
    [{deleted: true}, {energyJ: 200}, 'stored'],
    [{energyJ: 200}, {deleted: true}, 'incoming'],
    [{energyJ: 200}, {}, 'stored'],
    [{energyJ: 200}, {energyJ: 150}, 'incoming'],
  ])('on equal stamps %j against %j pre-selects %s', (stored, incoming, preselected) => {
    expect(holding([shock(stored)]).plan([shock(incoming)]).conflicts).toMatchObject([{preselected}]);
  });

  test('a difference of stamps alone is skipped, keeping the later stamp', () => {
    const device = holding([shock()]);
    expect(device.plan([shock({editedAt: LATER})])).toMatchObject({skippedCount: 1, conflicts: []});
    expect(device.merge([shock({editedAt: LATER})])).toEqual([shock({editedAt: LATER})]);
    expect(device.merge([shock()])).toEqual([]);
  });

  test('local keys are no difference, and outlast an incoming version', () => {
    const device = holding([shock({here: true})]);
    expect(device.merge([shock()])).toEqual([]);
    expect(device.merge([shock({energyJ: 200})])).toEqual([shock({here: true, energyJ: 200})]);
  });

  test('a change that brings back an entry or leaves neither of a pair comes first, marked', () => {
    const undone = {deleted: true, editedAt: toIso(START + 300000)};
    const [edited, dose, ours, theirs] = [
      shock(),
      tapped(2, TABLET, 'adrenaline', 20),
      tapped(3, TABLET, 'rosc', 30),
      tapped(4, PHONE, 'rosc', 31),
    ];
    const device = holding([edited, {...dose, ...undone}, ours, {...theirs, ...undone}]);
    const file = [{...edited, energyJ: 150}, {...dose, editedAt: LATER}, {...ours, ...undone}, theirs];
    const warnings = (versions) => device.plan(file, {versions}).conflicts.map(({id, warning}) => [id, warning]);
    expect(warnings({})).toEqual([
      [dose.id, 'bringsBack'],
      [ours.id, 'leavesNeither'],
      [edited.id, null],
      [theirs.id, null],
    ]);
    expect(warnings({[dose.id]: 'stored'})[0]).toEqual([dose.id, null]);
  });

  test('deleting one copy of a pair raises no warning', () => {
    const [ours, theirs] = [tapped(3, TABLET, 'rosc', 30), tapped(4, PHONE, 'rosc', 31)];
    const plan = holding([ours, theirs]).plan([{...theirs, deleted: true, editedAt: LATER}]);
    expect(plan.conflicts).toMatchObject([{chosen: 'incoming', warning: null}]);
  });
});

describe('a phone whose clock is 40 s ahead', () => {
  let tablet, phone, original, move;
  const questions = (device, file) => device.plan(file).clockQuestions;
  const movedBy = (device, entry) => toMs(device.find(entry.id).at) - toMs(entry.at);
  const ofType = (type) => original.find((entry) => entry.type === type);

  beforeEach(() => {
    tablet = new MergingDevice(TABLET, fixtureRecord('pea-tablet.json'));
    phone = new MergingDevice(PHONE, fixtureRecord('pea-phone.json'));
    original = phone.export();
    move = questions(tablet, original)[0].moveMs;
  });

  test('the merge waits for an answer and shows the evidence', () => {
    const plan = tablet.plan(original);
    expect([-39000, -40000, -41000, -42000]).toContain(move);
    expect(plan.added).toHaveLength(20);
    expect(plan.unanswered).toBe(true);
    expect(plan.clockQuestions).toEqual([
      {
        source: PHONE,
        against: TABLET,
        moveMs: move,
        reason: 'found',
        total: 20,
        pairedIfMoved: 19,
        pairedUnmoved: 0,
        answered: false,
      },
    ]);
    expect(plan.movableSources).toEqual([{source: PHONE, entryCount: 20, moveMs: 0, suggestedMs: move}]);
  });

  test('kept, nothing is flagged; the same file does not ask again but can still be moved', () => {
    expect(tablet.plan(original, {moves: {[PHONE]: 0}}).unanswered).toBe(false);
    tablet.merge(original, {moves: {[PHONE]: 0}});
    expect([countOf(tablet, 'adrenaline'), findDuplicates(tablet.entries).count]).toEqual([6, 0]);
    expect(tablet.plan(original)).toMatchObject({clockQuestions: [], movableSources: [{suggestedMs: move}]});
    expect(tablet.plan(original, {moves: {[PHONE]: move}}).duplicates.count).toBe(19);
  });

  test('moved, the copies are flagged and can be deleted', () => {
    const written = tablet.mergeAccepting(original);
    const airway = ofType('airway');
    expect(tablet.find(airway.id)).toEqual({
      ...airway,
      caseId: tablet.case.id,
      at: toIso(toMs(airway.at) + move),
      editedAt: '2026-03-12T14:05:40.001Z',
    });
    expect(written.filter(({type}) => type === 'note')).toMatchObject([
      {source: TABLET, text: `20 from ${PHONE} moved ${move} ms`},
    ]);
    expect(v.parse(clockMovesSchema, tablet.clockMoves)).toEqual(tablet.clockMoves);
    expect(findDuplicates(tablet.entries)).toMatchObject({count: 19, countByType: {adrenaline: 3}});
    tablet.deleteCopies();
    expect(['adrenaline', 'rosc', 'airway'].map((type) => countOf(tablet, type))).toEqual([3, 1, 1]);
    expect(questions(tablet, original)).toEqual([]);
  });

  test.each([-41000, -15000])('merging twice with a move of %i ms moves once', (moveMs) => {
    tablet.merge(original, {moves: {[PHONE]: moveMs}});
    expect(tablet.plan(original).conflicts.map(({clockMoveOnly}) => clockMoveOnly)).toEqual(Array(20).fill(true));
    expect(tablet.merge(original, {moves: {[PHONE]: moveMs}})).toEqual([]);
  });

  test('a wrong amount set by hand can be corrected', () => {
    tablet.merge(original, {moves: {[PHONE]: -20000}});
    const [{suggestedMs}] = tablet.plan(original).movableSources;
    tablet.merge(original, {moves: {[PHONE]: suggestedMs}});
    expect(movedBy(tablet, original[0])).toBe(move);
    expect(tablet.clockMoves).toMatchObject([{source: PHONE, moveMs: move}]);
  });

  test('entries merged before there was evidence move with the rest', () => {
    tablet.merge(original.slice(0, 2));
    tablet.mergeAccepting(original);
    expect(original.map((entry) => movedBy(tablet, entry))).toEqual(Array(20).fill(move));
  });

  test.each([false, true])('the aligned result goes there and back with no question (copies deleted: %s)', (tidy) => {
    tablet.mergeAccepting(original);
    if (tidy) {
      tablet.deleteCopies();
    }
    expect(questions(phone, tablet.export())).toEqual([]);
    phone.merge(tablet.export());
    expectSameEntries(phone, tablet);
    expect(questions(tablet, phone.export())).toEqual([]);
    expect(tablet.merge(phone.export())).toEqual([]);
  });

  test('an undo, a correction and a new entry on the phone win, and are offered the same move', () => {
    tablet.mergeAccepting(original);
    const [dose, airway, late] = [ofType('adrenaline'), ofType('airway'), tapped(1, PHONE, 'rearrest', 900)];
    phone.revise(dose.id, {deleted: true});
    phone.revise(airway.id, {at: toIso(toMs(airway.at) + 15000)});
    phone.write([late]);
    expect(questions(tablet, phone.export())).toMatchObject([{reason: 'remembered', moveMs: move, total: 2}]);
    expect(tablet.mergeAccepting(phone.export())).toHaveLength(3);
    expect([dose, airway, late].map((entry) => movedBy(tablet, entry))).toEqual([move, move + 15000, move]);
    expect(tablet.find(dose.id).deleted).toBe(true);
    expect(tablet.mergeAccepting(phone.export())).toEqual([]);
  });

  test('what the phone corrects after taking the aligned times is not moved again', () => {
    tablet.mergeAccepting(original);
    phone.merge(tablet.export());
    phone.revise(ofType('airway').id, {at: toIso(START + 500000)});
    phone.revise(ofType('access').id, {text: 'Left arm'});
    expect(questions(tablet, phone.export())).toEqual([]);
  });

  test('the phone is offered the move for what it logged since its export', () => {
    tablet.mergeAccepting(original.slice(0, 14));
    expect(questions(phone, tablet.export())).toMatchObject([
      {source: PHONE, moveMs: move, total: 6, pairedIfMoved: 6},
    ]);
    phone.mergeAccepting(tablet.export());
    expect(findDuplicates(phone.entries).count).toBe(19);
    expect(questions(tablet, phone.export())).toEqual([]);
  });

  test('two devices that each moved the other end on one clock', () => {
    const tabletOriginal = tablet.export();
    tablet.mergeAccepting(original);
    phone.mergeAccepting(tabletOriginal);
    expect(questions(tablet, phone.export())).toContainEqual(
      expect.objectContaining({source: TABLET, reason: 'movedBothWays', moveMs: move, pairedIfMoved: 19}),
    );
    tablet.mergeAccepting(phone.export());
    expect(movedBy(tablet, tabletOriginal[0])).toBe(0);
    expect(findDuplicates(tablet.entries).countByType.adrenaline).toBe(3);
    expect(questions(phone, tablet.export())).toEqual([]);
    phone.merge(tablet.export());
    expectSameEntries(phone, tablet);
  });

  test('in a shared case the phone moves its own entries, onto the clock of the case', () => {
    phone.case = tablet.case;
    expect(questions(phone, tablet.export())).toMatchObject([{source: PHONE, moveMs: move}]);
    phone.mergeAccepting(tablet.export());
    expect(questions(tablet, phone.export())).toEqual([]);
    tablet.merge(phone.export());
    phone.write([tapped(1, PHONE, 'rearrest', 4000)]);
    expect(questions(tablet, phone.export())).toMatchObject([{reason: 'remembered', moveMs: move, total: 1}]);
  });

  test('a third device that overlaps only the phone follows it', () => {
    const afterwards = (source, first, aheadS) =>
      ['rearrest', 'adrenaline', 'amiodarone', 'termination'].map((type, n) =>
        tapped(first + n, source, type, 900 + n * 70 + aheadS),
      );
    const file = [...original, ...afterwards(PHONE, 1, 40), ...afterwards('Watch', 11, -300)];
    expect(acceptingMoves(tablet.plan(file)).moves).toEqual({[PHONE]: move, Watch: move + 340000});
    expect(acceptingMoves(tablet.plan(file, {moves: {[PHONE]: 0}})).moves.Watch).toBe(340000);
    tablet.mergeAccepting(file);
    expect(
      movedBy(
        tablet,
        file.find(({id}) => id === numberedId(11)),
      ),
    ).toBe(move + 340000);
  });
});
