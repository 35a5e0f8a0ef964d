import fc from 'fast-check';
import {reviseEntry} from '../record/Entries';
import {contentFields, showField} from '../record/EntryFields';
import {writeRecordFiles} from '../record/file/WriteRecordFiles';
import {firstLogged, stepsOf, takenBack} from '../record/History';
import {recordChange} from '../state/Records';
import {editCase, removeCase} from '../storage/Changes';
import {words} from '../wording';
import {ids, pass, recording, relaunch} from './support/Launches';
import {after, START} from './support/Samples';

beforeEach(() => jest.useFakeTimers({now: after(600)}));
afterEach(() => jest.useRealTimers());

const revising = (caseId, index, changes, cause = 'edit') =>
  recordChange(caseId, ({entries}) => ({entries: [reviseEntry(entries[index], changes, Date.now())], cause}));

const stored = async (store, id) => (await relaunch(store)).shown.records[id];

describe('the history', () => {
  it('is written in the same batch as a correction, and gives what was first logged after a restart', async () => {
    const {store, app, id, entries} = await recording(3);
    store.writes.length = 0;
    await app.saveWithRetry(revising(id, 1, {text: 'second'}));
    await app.saveWithRetry(revising(id, 1, {text: 'third', at: entries[0].at}));
    expect(store.writes).toEqual(Array(2).fill([`case:${id}`, `entries:${id}`, `history:${id}`]));

    const record = await stored(store, id);
    expect(record.entries.map((entry) => firstLogged(record, entry))).toEqual([null, entries[1], null]);
    expect(stepsOf(record)).toMatchObject([
      {cause: 'edit', at: '2026-03-11T10:10:00.000Z', details: null, changes: [{before: {text: 'note 1'}}]},
      {changes: [{id: entries[1].id, before: {text: 'second', at: entries[1].at}, after: {text: 'third'}}]},
    ]);
  });

  it('costs nothing for a tap, or for completing its entry', async () => {
    const {store, app, id, log} = await recording(3);
    await app.saveWithRetry(revising(id, 0, {deleted: true}, 'undo'));
    store.writes.length = 0;
    const entry = log();
    await pass();
    await app.saveWithRetry(recordChange(id, () => ({entries: [{...entry, text: 'VF'}]})));
    expect(store.writes).toEqual(Array(2).fill([`case:${id}`, `entries:${id}`]));
  });

  it('has no earlier version to show for an undo, or for a correction that was taken back', async () => {
    const {store, app, id} = await recording(2);
    await app.saveWithRetry(revising(id, 0, {deleted: true}, 'undo'));
    await app.saveWithRetry(revising(id, 1, {text: 'wrong'}));
    await app.saveWithRetry(revising(id, 1, {text: 'note 1'}));
    const record = await stored(store, id);
    expect(stepsOf(record).map(({cause}) => cause)).toEqual(['undo', 'edit', 'edit']);
    expect(record.entries.map((entry) => firstLogged(record, entry))).toEqual([null, null]);
  });

  it('keeps whole an entry that is taken out, with the details before and a note', async () => {
    const {store, app, id, entries} = await recording(2);
    const edits = {removed: ids(entries), details: {label: 'Bay 2'}, cause: 'undo merge', note: {undoes: 7}};
    await app.saveOnce(recordChange(id, () => edits));
    const record = await stored(store, id);
    expect(record).toMatchObject({entries: [], details: {eventCount: 0}, faults: {entries: 0}});
    expect(stepsOf(record)).toMatchObject([
      {note: {undoes: 7}, changes: entries.map((entry) => ({before: entry, after: null}))},
    ]);
    expect(stepsOf(record)[0].details).toEqual({before: {label: null}, after: {label: 'Bay 2'}});
  });

  it('keeps each row small when 5,000 long notes are all changed at once', async () => {
    const {store, app, id} = await recording(5000, {text: '心'.repeat(200)});
    const rewrite = ({entries}) => ({entries: entries.map((e) => ({...e, text: '臓'.repeat(200)})), cause: 'merge'});
    await app.saveOnce(recordChange(id, rewrite));
    expect(Math.max(...Array.from(store.rows.values(), (text) => Buffer.byteLength(text)))).toBeLessThan(200_000);
    expect(stepsOf(await stored(store, id))[0].changes).toHaveLength(5000);
  });

  it('is not exported, and goes with its case', async () => {
    const {store, app, id} = await recording(1);
    await app.saveWithRetry(revising(id, 0, {text: 'corrected'}));
    const {details, entries} = app.shown.records[id];
    expect(writeRecordFiles({case: details, entries}, START)[0].text).not.toContain('note 0');
    await app.saveOnce(removeCase(id));
    expect([...store.rows.keys()].filter((key) => key.includes(id))).toEqual([]);
  });

  it('offers no part of a step whose page is damaged, and goes on beside it', async () => {
    const {store, app, id, make} = await recording(1);
    const merged = Array.from({length: 150}, (_, index) => make(index));
    await app.saveOnce(recordChange(id, () => ({entries: merged, cause: 'merge'})));
    store.rows.set(`history:${id}:1`, '[{"step":');
    const next = await relaunch(store);
    await next.saveWithRetry(revising(id, 0, {text: 'corrected'}));
    const record = next.shown.records[id];
    expect(record.faults).toMatchObject({history: true, entries: 0});
    expect(stepsOf(record).map(({cause}) => cause)).toEqual(['edit']);
  });

  it('leads back to the first record, whatever was done', async () => {
    const step = fc.tuple(fc.constantFrom('edit', 'undo', 'mark', 'merge', 'remove'), fc.nat());
    await fc.assert(
      fc.asyncProperty(fc.array(step, {maxLength: 12}), async (steps) => {
        const {store, app, id, entries, make} = await recording(20);
        for (const [cause, number] of steps) {
          const edit = (record) => {
            const entry = record.entries[number % record.entries.length];
            return {
              edit: {entries: [{...entry, text: `${number}`}]},
              undo: {entries: [{...entry, deleted: !entry.deleted}]},
              mark: {entries: [{...entry, movedMs: entry.movedMs ? undefined : 5}]},
              merge: {entries: Array.from({length: number % 130}, (_, index) => make(index))},
              remove: {removed: [entry.id]},
            }[cause];
          };
          await app.saveWithRetry(editCase(id, (record) => ({...edit(record), cause})));
        }
        const record = await stored(store, id);
        const byId = new Map(record.entries.map((entry) => [entry.id, entry]));
        for (const change of stepsOf(record)
          .flatMap(({changes}) => changes)
          .reverse()) {
          byId.set(change.id, change.before && takenBack(byId.get(change.id), change));
        }
        expect([...byId.values()].filter(Boolean)).toHaveLength(entries.length);
        expect(entries.map((entry) => byId.get(entry.id))).toEqual(entries);
      }),
      {seed: 11, numRuns: 40},
    );
  });
});

describe('a change by the user', () => {
  it('marks and writes nothing if it leaves all as it was', async () => {
    const {store, app, id} = await recording(1);
    const {label, training, startedAt} = app.shown.records[id].details;
    store.writes.length = 0;
    await app.saveWithRetry(recordChange(id, () => ({details: {label, training, startedAt}, cause: 'edit'})));
    expect(store.writes).toEqual([]);
  });

  it('marks the case as changed only if an export would show it', async () => {
    const {app, id} = await recording(1);
    const detailsAfter = (details) =>
      app.saveWithRetry(recordChange(id, () => ({details}))).then(() => app.shown.records[id].details);
    expect(await detailsAfter({seen: true, unexported: false})).toMatchObject({
      unexported: false,
      updatedAt: '2026-03-11T10:00:00.000Z',
    });
    expect(await detailsAfter({label: 'Bay 2'})).toMatchObject({
      unexported: true,
      updatedAt: '2026-03-11T10:10:00.000Z',
    });
  });
});

it('shows and names every field that versions are compared by', async () => {
  const {make} = await recording();
  const say = {words, showTime: (at) => at.slice(11, 19)};
  const shock = {...make(5), type: 'shock', energyJ: 200, text: null};
  expect(contentFields.map((field) => [words.fields.names[field], showField(shock, field, say)])).toEqual([
    ['time', '10:00:05'],
    ['event', 'Shock'],
    ['energy', words.common.joules(200)],
    ['note', 'no note'],
    ['device', 'Tablet'],
    ['deletion', 'Kept'],
  ]);
});

it('gives exports that are a second apart different names', async () => {
  const {app, id} = await recording();
  const nameAt = (now) => writeRecordFiles({case: app.shown.records[id].details, entries: []}, now)[0].name;
  expect(nameAt(after(61))).toMatch(/-exported-2026-03-11-100101Z\.json$/);
  expect(nameAt(after(62))).toMatch(/-exported-2026-03-11-100102Z\.json$/);
});
