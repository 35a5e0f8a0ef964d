import fc from 'fast-check';
import {startingSettings} from '../catalog/Defaults';
import {restarted} from '../record/Countdown';
import {addCase, editCase, editPhrases, editSettings, removeCase} from '../storage/Changes';
import {unsavedEntryIds} from '../storage/Differences';
import {createRepository} from '../storage/Repository';
import {ids, launch, pass, recording, relaunch} from './support/Launches';
import {createMemoryStore} from './support/MemoryStore';
import {sampleCase, sampleEntry, START} from './support/Samples';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a first launch', () => {
  it('stores the starting settings and phrases, and no case', async () => {
    const store = createMemoryStore();
    const first = await launch(store);
    expect([...store.rows.keys()].sort()).toEqual(['active', 'phrases', 'settings']);
    expect(JSON.parse(store.rows.get('settings')).energyPresetsJ).toEqual([120, 150, 200, 360]);
    const second = await relaunch(store);
    expect(second.shown.settings).toEqual(first.shown.settings);
    expect(second.shown.phrases).toEqual(first.shown.phrases);
  });

  it('knows at once that the case list is empty, and not once a case is stored', async () => {
    const store = createMemoryStore();
    const first = await launch(store);
    expect(first.shown.listing).toEqual([]);
    await first.saveWithRetry(addCase(sampleCase({status: 'closed'})));
    expect((await relaunch(store)).shown.listing).toBeNull();
  });

  it('does not fill a phrase list that the user has emptied', async () => {
    const store = createMemoryStore();
    await (await launch(store)).saveWithRetry(editPhrases(() => []));
    expect((await relaunch(store)).shown.phrases).toEqual([]);
  });
});

describe('a tap', () => {
  it('is counted with every earlier page, also after one of those has changed', async () => {
    const {app, id, entries, log} = await recording(250, {type: 'shock'});
    const shocks = () => app.latest().records[id].counts.numbers.shock;
    log();
    expect(shocks()).toBe(251);
    app.saveWithRetry(editCase(id, () => ({entries: [{...entries[0], deleted: true}]})));
    expect(shocks()).toBe(250);
    log();
    expect(shocks()).toBe(251);
  });

  it.each([
    [20, ''],
    [100, ':1'],
    [4999, ':49'],
  ])('at %d entries writes one page and the case', async (count, suffix) => {
    const {store, id, log} = await recording(count);
    store.writes.length = 0;
    log();
    await pass();
    expect(store.writes).toEqual([[`case:${id}`, `entries:${id}${suffix}`]]);
  });

  it('is shown only once it is stored', async () => {
    const {store, app, id, log} = await recording();
    store.delayMs = 500;
    const entry = log();
    await pass(499);
    expect(app.shown.records[id].entries).toEqual([]);
    await pass(1);
    expect(app.shown.records[id].entries).toEqual([entry]);
    expect(app.troubled).toBe(false);
  });

  it('survives, with 199 others and in order, against slow storage', async () => {
    const {store, id, entries, log} = await recording();
    store.delayMs = 300;
    for (let tap = 0; tap < 200; tap++) {
      log();
      await pass(20);
    }
    await pass(600);
    expect((await relaunch(store)).shown.records[id].entries).toEqual(entries);
  });

  it('is shown as unsaved after a second of waiting', async () => {
    const {store, app, id, log} = await recording(3);
    const release = store.stall();
    const entry = log();
    await pass(1000);
    expect(app.troubled).toBe(true);
    expect(app.shown.records[id].entries.at(-1)).toEqual(entry);
    expect([...unsavedEntryIds(app.saved, app.shown)]).toEqual([entry.id]);
    release();
    await pass();
    expect(app.troubled).toBe(false);
  });

  it('is kept while writes fail, and stored once they work', async () => {
    const {store, app, id, entries, log} = await recording(99);
    store.failWrites = true;
    const unsaved = [log(), log(), log()];
    await pass(5000);
    expect([...unsavedEntryIds(app.saved, app.shown)]).toEqual(ids(unsaved));
    store.failWrites = false;
    await pass(1000);
    expect(app.troubled).toBe(false);
    expect((await relaunch(store)).shown.records[id].entries).toEqual(entries);
  });

  it('waits in a tab that may not write, and lands on top of what the other tab stored', async () => {
    const {store, id, entries, log} = await recording(2);
    let mayWrite = false;
    const waiting = await launch(store, {mayWrite: () => mayWrite});
    log(waiting);
    log();
    await pass();
    const reopened = waiting.open();
    mayWrite = true;
    await reopened;
    await pass();
    expect(ids((await relaunch(store)).shown.records[id].entries).sort()).toEqual(ids(entries).sort());
  });
});

it('does not write over another tab’s entries when it takes back over and cannot read', async () => {
  const {store, app, id, entries, log} = await recording(2);
  app.standAside();
  log(await launch(store));
  await pass();
  store.failReads = true;
  await app.open();
  log();
  await pass(3000);
  expect(app.troubled).toBe(true);
  store.failReads = false;
  await pass(2000);
  expect(app.troubled).toBe(false);
  expect((await relaunch(store)).shown.records[id].entries).toEqual(entries);
});

describe('a change that is all or nothing', () => {
  it('leaves the old record whole when its write fails, and holds up no tap', async () => {
    const {store, app, id, entries, make, log} = await recording(150);
    const before = new Map(store.rows);
    store.failWrites = true;
    const merged = Array.from({length: 500}, (_, index) => make(1000 + index));
    await expect(app.saveOnce(editCase(id, () => ({entries: merged})))).rejects.toThrow('full');
    expect(store.rows).toEqual(before);
    store.failWrites = false;
    log();
    await pass();
    expect((await relaunch(store)).shown.records[id].entries).toEqual(entries);
  });

  it('sees the taps before it, and keeps the taps that come during it', async () => {
    const {store, app, id, make, log} = await recording();
    store.delayMs = 100;
    const first = log();
    const merged = make(50);
    const edit = jest.fn(() => ({entries: [merged]}));
    app.saveOnce(editCase(id, edit));
    await pass(150);
    const last = log();
    await pass(500);
    expect(edit.mock.calls[0][0].entries).toEqual([first]);
    expect((await relaunch(store)).shown.records[id].entries).toEqual([first, merged, last]);
  });

  it('removes every key of a deleted case', async () => {
    const {store, app, id} = await recording(250);
    await app.saveOnce(removeCase(id));
    expect([...store.rows.keys()].sort()).toEqual(['active', 'phrases', 'settings']);
    expect((await relaunch(store)).shown.activeId).toBeNull();
  });
});

describe('Android’s limits', () => {
  it('reads back 5,000 entries with 200-character Japanese notes', async () => {
    const {store, id, entries} = await recording(5000, {text: '心'.repeat(200)});
    expect((await relaunch(store)).shown.records[id].entries).toEqual(entries);
  });

  it('lists 1,200 cases, and launches without reading them', async () => {
    const {store, app, id} = await recording();
    await Promise.all(Array.from({length: 1199}, () => app.saveWithRetry(addCase(sampleCase({status: 'closed'})))));
    const getMany = jest.spyOn(store, 'getMany');
    const next = await launch(store);
    expect(getMany.mock.calls.flat(2).sort()).toEqual(['active', `case:${id}`, 'phrases', 'settings', `timer:${id}`]);
    await next.listCases();
    expect(next.shown.listing.filter((details) => !details.unreadable)).toHaveLength(1200);
  });
});

describe.each(['{"cut', '', 'null', '{}', '[1]', '[{"id":1}]'])('a value damaged to %j', (damage) => {
  it('in the last page is reported and kept, and recording goes on', async () => {
    const {store, id, entries, log} = await recording(150);
    store.rows.set(`entries:${id}:1`, damage);
    const app = await launch(store);
    const entry = log(app);
    await pass();
    expect(store.rows.get(`entries:${id}:1`)).toBe(damage);
    const record = (await relaunch(store)).shown.records[id];
    expect(record.entries).toEqual([...entries.slice(0, 100), entry]);
    expect(record.faults.entries).toBe(100);
  });

  it.each(['case', 'timer'])('in the %s row is kept, and the entries open', async (kind) => {
    const {store, id, entries, log} = await recording(3);
    store.rows.set(`${kind}:${id}`, damage);
    const app = await launch(store);
    expect(app.shown.records[id].faults.timer).toBe(kind === 'timer' ? 'damaged' : null);
    log(app);
    await app.saveWithRetry(editCase(id, ({timer}) => ({timer: restarted(timer, START)})));
    expect(store.rows.get(`${kind}:${id}`)).toBe(damage);
    const record = (await relaunch(store)).shown.records[id];
    expect(record).toMatchObject({entries, timer: {status: 'running'}});
    expect(Boolean(record.details.rebuilt)).toBe(kind === 'case');
  });

  it('in the settings is kept, and new settings are stored beside it', async () => {
    const {store} = await recording(1);
    store.rows.set('settings', damage);
    const app = await launch(store);
    expect(app.shown.faults.settings).toBe('damaged');
    expect(app.shown.settings.deviceName).toBe('Tablet');
    await app.saveWithRetry(editSettings({soundOn: false}));
    expect(store.rows.get('settings')).toBe(damage);
    expect((await relaunch(store)).shown.settings.soundOn).toBe(false);
  });
});

it('closes the stored Active case when another was started before storage answered', async () => {
  const {store, id} = await recording(1);
  const starting = {settings: {...startingSettings, deviceName: 'Tablet'}, phrases: []};
  const app = createRepository({driver: store, starting, onChange: () => {}});
  const next = sampleCase();
  await Promise.all([app.open(), app.saveWithRetry(addCase(next))]);
  await app.saveWithRetry(editCase(id, () => ({details: {label: 'Earlier'}})));
  expect(app.latest().records[id].details.status).toBe('closed');
  expect((await relaunch(store)).shown.activeId).toBe(next.id);
});

describe('a read that fails', () => {
  it('finds the Active case without its key', async () => {
    const {store, id} = await recording(1);
    store.unreadableKeys.add('active');
    expect((await launch(store)).shown.activeId).toBe(id);
  });

  it('is not taken for an empty store, and a new case can be recorded', async () => {
    const {store, id, entries} = await recording(5);
    const before = new Map(store.rows);
    store.failReads = true;
    const app = await launch(store);
    expect(app.shown.faults.cases).toBe(true);
    const next = sampleCase();
    await app.saveWithRetry(addCase(next, [sampleEntry('shock', 1, {caseId: next.id})]));
    await app.saveWithRetry(editSettings({soundOn: false}));
    before.delete('active');
    before.forEach((value, key) => expect(store.rows.get(key)).toBe(value));

    store.failReads = false;
    await app.open();
    await app.openCase(id);
    expect(app.shown.activeId).toBe(next.id);
    expect(app.shown.records[id]).toMatchObject({entries, details: {status: 'closed'}});
  });

  it('for one page doubles nothing when a file brings its entries back', async () => {
    const {store, id, entries} = await recording(150);
    store.unreadableKeys.add(`entries:${id}`);
    const app = await launch(store);
    expect(app.shown.records[id].entries).toEqual(entries.slice(100));
    await app.saveOnce(editCase(id, () => ({entries})));
    expect(ids((await relaunch(store)).shown.records[id].entries)).toEqual(ids(entries));
  });
});

it('holds whatever it showed as saved, and never half a merge, under any run of faults', async () => {
  const step = fc.constantFrom('tap', 'tap', 'tap', 'merge', 'wait', 'wait', 'fail', 'mend', 'slow', 'read again');
  await fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 30, size: 'max'}), async (steps) => {
      const {store, app, id, entries, make, log} = await recording(95);
      const merges = [];
      const actions = {
        tap: () => log(),
        merge() {
          const merged = Array.from({length: 110}, (_, index) => make(index));
          merges.push(merged);
          app.saveOnce(editCase(id, () => ({entries: merged}))).catch(() => {});
        },
        wait: () => pass(700),
        fail: () => (store.failWrites = true),
        mend: () => (store.failWrites = false),
        slow: () => (store.delayMs = 1200 - store.delayMs),
        'read again': () => {
          app.open();
        },
      };
      const storedIds = () =>
        [...store.rows].filter(([key]) => key.startsWith('entries:')).flatMap(([, page]) => ids(JSON.parse(page)));
      for (const name of steps) {
        await actions[name]();
        await pass();
        const stored = new Set(storedIds());
        const unsaved = unsavedEntryIds(app.saved, app.shown);
        expect(ids(app.shown.records[id].entries).filter((each) => !unsaved.has(each) && !stored.has(each))).toEqual(
          [],
        );
        merges.forEach((merged) => expect([0, 110]).toContain(ids(merged).filter((each) => stored.has(each)).length));
      }
      store.failWrites = false;
      await pass(60000);
      const tapped = new Set(ids(entries));
      expect(storedIds().filter((each) => tapped.has(each))).toEqual([...tapped]);
    }),
    {seed: 7, numRuns: 40},
  );
});
