import {closingAtLastEntry} from '../record/Cases';
import {restarted} from '../record/Countdown';
import {reviseEntry} from '../record/Entries';
import {toIso} from '../record/Instants';
import {addCase, editCase, editSettings, removeCase} from '../storage/Changes';
import {describeUnsaved, takeOverUnsaved} from '../storage/Unsaved';
import {ids, launch, pass, recording, relaunch} from './support/Launches';
import {createMemoryStore} from './support/MemoryStore';
import {after, sampleCase, sampleEntry, START} from './support/Samples';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Adds what a case lacks of a file's entries, as a merge does. */
const merging = (caseId, file) =>
  editCase(caseId, ({entries}) => ({entries: file.filter(({id}) => !ids(entries).includes(id)), cause: 'merge'}));

describe('a damaged entry', () => {
  it.each([
    ['type', 'nose'],
    ['id', 'not an id'],
    ['at', '2026-13-11T10:00:01.000Z'],
    ['energyJ', '200'],
    ['deleted', undefined],
  ])('with the %s %j hides no other, is kept, and is made good by a file', async (field, value) => {
    const {store, id, entries, log} = await recording(3);
    const file = [...entries];
    const spoilt = {...entries[1], [field]: value};
    store.rows.set(`entries:${id}`, JSON.stringify(entries.with(1, spoilt)));
    const app = await launch(store);
    expect(app.shown.records[id]).toMatchObject({entries: [entries[0], entries[2]], faults: {entries: 1}});

    log(app);
    await app.saveOnce(merging(id, file));
    expect(store.rows.get(`entries:${id}`)).toContain(JSON.stringify(spoilt));
    for (const {shown} of [app, await relaunch(store)]) {
      expect(ids(shown.records[id].entries).sort()).toEqual(ids(entries).sort());
      expect(shown.records[id].faults.entries).toBe(0);
    }
  });
});

it('shows the entries beside one that is no entry at all', async () => {
  const {store, id, entries} = await recording(2);
  store.rows.set(`entries:${id}`, JSON.stringify([null, entries[1]]));
  expect((await launch(store)).shown.records[id]).toMatchObject({entries: [entries[1]], faults: {entries: 1}});
});

describe('a lost page', () => {
  it.each([
    ['damaged', (rows, key) => rows.set(key, '[{"id":')],
    ['emptied', (rows, key) => rows.set(key, '[]')],
    ['missing', (rows, key) => rows.delete(key)],
  ])('that is %s is reported until its own entries are back', async (_, spoil) => {
    const {store, id, entries, make} = await recording(150);
    spoil(store.rows, `entries:${id}:1`);
    const app = await launch(store);
    const lacking = async () => (await relaunch(store)).shown.records[id].faults.entries;
    await app.saveOnce(
      merging(
        id,
        Array.from({length: 50}, (__, index) => make(index)),
      ),
    );
    expect(await lacking()).toBe(100);
    await app.saveOnce(merging(id, entries));
    expect([app.shown.records[id].faults.entries, await lacking()]).toEqual([0, 0]);
    await app.saveOnce(editCase(id, () => ({removed: ids(entries.slice(100)), cause: 'undo merge'})));
    expect(await lacking()).toBe(100);
  });
});

it('stops reporting a damaged timer or settings once they have been set anew', async () => {
  const {store, id} = await recording(1);
  ['settings', `timer:${id}`].forEach((key) => store.rows.set(key, '{'));
  const app = await launch(store);
  const faults = () => [app.shown.faults.settings, app.shown.records[id].faults.timer];
  expect(faults()).toEqual(['damaged', 'damaged']);
  await app.saveWithRetry(editSettings({soundOn: false}));
  await app.saveWithRetry(editCase(id, ({timer}) => ({timer: restarted(timer, START)})));
  expect(faults()).toEqual([null, null]);
});

describe('the queue', () => {
  it('resolves saveOnce with its result, and runs that once though a case is opened during its write', async () => {
    const {store, app: first, id, make} = await recording();
    const other = sampleCase({status: 'closed'});
    await first.saveWithRetry(addCase(other));
    const app = await launch(store);
    store.delayMs = 100;
    const edit = jest.fn(() => ({entries: [make(1)], result: 'merged'}));
    const result = app.saveOnce(editCase(id, edit));
    await app.openCase(other.id);
    await pass(100);
    expect(await result).toBe('merged');
    expect(edit).toHaveBeenCalledTimes(1);
    expect(Object.keys(app.shown.records)).toContain(other.id);
    expect(app.shown.records[id].entries).toEqual((await relaunch(store)).shown.records[id].entries);
  });

  it('goes on after a change throws during a reload', async () => {
    const {store, app, id, entries, log} = await recording(1);
    const reloaded = app.open();
    const fickle = jest.fn(() => JSON.parse('{')).mockImplementationOnce((data) => data);
    const outcome = app.saveWithRetry(fickle).catch((error) => error.name);
    log();
    await reloaded;
    log();
    await pass(2000);
    expect(await outcome).toBe('SyntaxError');
    expect(app.troubled).toBe(false);
    expect((await relaunch(store)).shown.records[id].entries).toEqual(entries);
  });

  it.each(['saveWithRetry', 'saveOnce'])('goes on after a change given to %s throws', async (method) => {
    const {store, app, id, entries, log} = await recording(1);
    await expect(app[method](() => JSON.parse('{'))).rejects.toThrow(SyntaxError);
    log();
    await pass();
    expect((await relaunch(store)).shown.records[id].entries).toEqual(entries);
  });

  it('goes on after the screen throws', async () => {
    const {store, id, entries, log} = await recording(1);
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await launch(store, {onChange: () => JSON.parse('{')});
    log(app);
    await app.idle();
    expect((await relaunch(store)).shown.records[id].entries).toEqual(entries);
    expect(logged).toHaveBeenCalled();
    logged.mockRestore();
  });
});

describe('deleting the Active case', () => {
  it('leaves it whole and Active if the removal fails', async () => {
    const {store, app, id, entries} = await recording(3);
    store.removeMany = () => Promise.reject(new Error('disk I/O error'));
    await expect(app.saveOnce(removeCase(id))).rejects.toThrow('I/O');
    for (const {shown} of [app, await relaunch(store)]) {
      expect(shown).toMatchObject({activeId: id, records: {[id]: {entries}}});
    }
  });

  it('works on a disk too full for any write', async () => {
    const {store, app, id} = await recording(3);
    store.setMany = () => Promise.reject(new Error('database or disk is full'));
    await app.saveOnce(removeCase(id));
    for (const {shown} of [app, await relaunch(store)]) {
      expect(shown).toMatchObject({activeId: null, faults: {cases: false}});
    }
  });
});

describe('storage that is erased under the app', () => {
  it('gets the open case again, history and all, and the rest is counted as lost', async () => {
    const {store, app: first, id, entries, log} = await recording(150);
    await first.saveWithRetry(addCase(sampleCase({status: 'closed'})));
    const app = await launch(store);
    await app.saveWithRetry(editCase(id, () => ({details: {label: 'Bay 2'}, cause: 'edit'})));
    await app.listCases();
    await app.checkForErasure();
    expect(app.shown.faults.erased).toBeUndefined();

    store.rows.clear();
    log(app);
    await pass();
    await app.checkForErasure();
    await app.idle();
    await app.listCases();
    expect(app.shown.faults.erased).toEqual({lostCases: 1});
    expect(ids(app.shown.listing)).toEqual([id]);
    const {settings, phrases, records} = app.shown;
    expect((await relaunch(store)).shown).toMatchObject({activeId: id, settings, phrases, records: {[id]: {entries}}});
    expect(store.rows.get(`history:${id}`)).toBe(JSON.stringify(records[id].history[0]));
  });

  it('keeps the open case through further looks while it cannot be written again', async () => {
    const {store, app, id, entries} = await recording(5);
    store.rows.clear();
    store.failWrites = true;
    await app.checkForErasure();
    await pass(1000);
    await app.open();
    expect(app).toMatchObject({troubled: true, shown: {activeId: id}});
    store.failWrites = false;
    await pass(1000);
    expect((await relaunch(store)).shown).toMatchObject({activeId: id, records: {[id]: {entries}}});
  });
});

describe('unsaved changes that another launch takes over', () => {
  /** Makes changes while writes fail. Returns them as they are passed on, and a launch on a copy of the store. */
  async function strand({store, app}, ...changes) {
    store.failWrites = true;
    changes.forEach(app.saveWithRetry);
    await pass();
    const takeOver = takeOverUnsaved(JSON.parse(JSON.stringify(describeUnsaved(app.saved, app.shown))));
    return {takeOver, next: await launch(createMemoryStore(new Map(store.rows)))};
  }

  it('give the same case, timer and settings, however often', async () => {
    const first = await recording(2);
    const {app, id, entries, make} = first;
    const {takeOver, next} = await strand(
      first,
      editCase(id, ({timer}) => ({added: [make(5)], timer: restarted(timer, START)})),
      editCase(id, () => ({entries: [reviseEntry(entries[0], {deleted: true}, after(9))], details: {label: 'Bay 2'}})),
      editSettings({soundOn: false}),
    );
    await next.saveWithRetry(takeOver);
    await next.saveWithRetry(takeOver);
    const {details, timer, entries: shown} = app.shown.records[id];
    expect(next.shown).toMatchObject({settings: app.shown.settings, records: {[id]: {details, timer, entries: shown}}});
  });

  it('end one case and start the next', async () => {
    const first = await recording(1);
    const started = sampleCase({updatedAt: toIso(after(60))});
    const shock = sampleEntry('shock', 61, {caseId: started.id});
    const {takeOver, next} = await strand(
      first,
      editCase(first.id, ({details, entries}) => ({details: closingAtLastEntry(details, entries)})),
      addCase(started, [shock]),
    );
    await next.saveWithRetry(takeOver);
    expect(next.shown).toMatchObject({
      activeId: started.id,
      records: {[first.id]: {details: {status: 'closed'}}, [started.id]: {entries: [shock]}},
    });
  });

  it('undo nothing that was done since', async () => {
    const first = await recording();
    const {id} = first;
    const [shock, dose] = ['shock', 'adrenaline'].map((type) => sampleEntry(type, 5, {caseId: id}));
    const {takeOver, next} = await strand(
      first,
      editCase(id, ({timer}) => ({added: [shock, dose], timer: restarted(timer, START), details: {label: 'Old'}})),
    );
    const entries = [{...shock, energyJ: 200}, reviseEntry(dose, {deleted: true}, after(9))];
    await next.saveWithRetry(
      editCase(id, ({timer}) => ({entries, timer: restarted(timer, after(9)), details: {label: 'New'}})),
    );
    const {timer} = next.shown.records[id];
    await next.saveWithRetry(takeOver);
    expect(next.shown.records[id]).toMatchObject({entries, timer, details: {label: 'New'}});
  });

  it('do not close a case that was started since', async () => {
    const first = await recording();
    const stranded = sampleCase({updatedAt: toIso(after(60))});
    const {takeOver, next} = await strand(first, addCase(stranded));
    const later = sampleCase({updatedAt: toIso(after(120))});
    await next.saveWithRetry(addCase(later));
    await next.saveWithRetry(takeOver);
    expect(next.shown).toMatchObject({activeId: later.id, records: {[stranded.id]: {details: {status: 'closed'}}}});
  });
});

it('reads many cases with their unsaved entries, and keeps none open', async () => {
  const {store, app: first, id, entries, log} = await recording(1);
  const others = Array.from({length: 120}, () => sampleCase({status: 'closed'}));
  await Promise.all(others.map((details) => first.saveWithRetry(addCase(details))));
  store.unreadableKeys.add(`case:${others[0].id}`);
  const app = await launch(store);
  store.failWrites = true;
  log(app);
  await app.listCases();
  const lines = [id, ...ids(others)].map((caseId) => app.shown.listing.find((line) => line.id === caseId));
  const visited = [];
  await app.visitCases(lines, (record) => visited.push(record));
  const [active, unreadable, ...rest] = visited;
  expect([active.entries, unreadable]).toEqual([entries, null]);
  expect(rest.map(({details}) => details)).toMatchObject(others.slice(1));
  expect(Object.keys(app.shown.records)).toEqual([id]);
});
