import fs from 'node:fs';
import path from 'node:path';
import {startingSettings} from '../catalog/Defaults';
import {readRecordFile} from '../record/file/ReadRecordFile';
import {editCase, editSettings} from '../storage/Changes';
import release from './fixtures/releases/1.0.0/storage.json';
import {launch, pass, recording, relaunch} from './support/Launches';
import {createMemoryStore} from './support/MemoryStore';
import {newId} from './support/Samples';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const WARD = 'd8341480-c4ea-49e8-8dcc-25c9c0094854';

/** The rows of release 1.0.0, with more copies of one Closed case. */
function oldStore(copies = 0) {
  const rows = Object.entries(release);
  const copied = Array.from({length: copies}, newId).flatMap((id) =>
    rows.filter(([key]) => key.includes(WARD)).map((row) => row.map((text) => text.replaceAll(WARD, id))),
  );
  return createMemoryStore(new Map([...rows, ...copied]));
}

async function listed(app) {
  await app.listCases();
  await pass(1000);
  return app.shown.listing;
}

async function expectWhole(store, original) {
  const app = await relaunch(store);
  const valuesOf = (prefix) =>
    [...original].filter(([key]) => key.startsWith(prefix)).map(([, text]) => JSON.parse(text));
  const cases = valuesOf('case:');
  await Promise.all(cases.map(({id}) => app.openCase(id)));
  expect(cases.map(({id}) => app.latest().records[id])).toMatchObject(
    cases.map((details) => ({
      details,
      entries: valuesOf(`entries:${details.id}`).flat(),
      history: valuesOf(`history:${details.id}`),
      timer: valuesOf(`timer:${details.id}`)[0],
      faults: {entries: 0, timer: null, history: false},
    })),
  );
}

const releases = path.join(__dirname, 'fixtures/releases');

describe.each(fs.readdirSync(releases))('what release %s left', (version) => {
  const bytesOf = (name) => fs.readFileSync(path.join(releases, version, name));

  it('opens whole with no write, and gives new settings their defaults', async () => {
    const rows = JSON.parse(bytesOf('storage.json'));
    const store = createMemoryStore(new Map(Object.entries(rows)));
    const app = await launch(store);
    await expectWhole(store, store.rows);
    expect(app.shown.settings).toEqual({...startingSettings, ...JSON.parse(rows.settings)});
    expect(app.shown.phrases).toEqual(JSON.parse(rows.phrases));
    expect(store.writes).toEqual([]);
  });

  it('has an export that is read as it was written', () => {
    const {case: details, entries} = JSON.parse(bytesOf('export.json'));
    expect(readRecordFile(bytesOf('export.json')).record).toMatchObject({case: details, entries});
  });
});

describe('the storage of release 1.0.0', () => {
  it('gains how each case ended, once, and only its case rows change', async () => {
    const store = oldStore();
    const listing = await listed(await launch(store));
    expect(listing.find(({id}) => id === WARD)).toMatchObject({storageVersion: 2, ending: 'rosc'});
    expect(store.writes.flat().map((key) => key.split(':')[0])).toEqual(['case', 'case']);
    expect(await listed(await launch(store))).toEqual(listing);
    expect(store.writes).toHaveLength(1);
  });

  it.each([0, 1, 2])('loses nothing to a kill after %d writes of the migration, and finishes later', async (count) => {
    const store = oldStore(60);
    const original = new Map(store.rows);
    const {setMany} = store;
    store.setMany = (rows) => (store.writes.length < count ? setMany(rows) : new Promise(() => {}));
    await listed(await launch(store));
    expect(store.writes).toHaveLength(count);

    store.setMany = setMany;
    await expectWhole(store, original);
    const closed = (await listed(await launch(store))).filter(({status}) => status === 'closed');
    expect(closed.map(({storageVersion}) => storageVersion)).toEqual(Array(62).fill(2));
    await expectWhole(store, original);
  });

  it('is listed with its endings on a full disk', async () => {
    const store = oldStore();
    store.failWrites = true;
    const app = await launch(store);
    expect((await listed(app)).find(({id}) => id === WARD).ending).toBe('rosc');
    expect(app.troubled).toBe(false);
  });

  it('keeps a correction that is made during the migration', async () => {
    const store = oldStore();
    const app = await launch(store);
    await app.listCases();
    await app.openCase(WARD);
    await app.saveWithRetry(editCase(WARD, () => ({details: {label: 'Ward 8'}})));
    await pass(1000);
    expect(JSON.parse(store.rows.get(`case:${WARD}`))).toMatchObject({label: 'Ward 8', ending: 'rosc'});
  });

  it('takes no ending from a case that is partly unread', async () => {
    const store = oldStore();
    store.unreadableKeys.add(`entries:${WARD}`);
    await listed(await launch(store));
    expect(store.rows.get(`case:${WARD}`)).toBe(release[`case:${WARD}`]);
  });
});

it('keeps keys that it does not know through a change to every row', async () => {
  const {store, id, entries} = await recording(1);
  const keys = ['settings', `case:${id}`, `timer:${id}`, `entries:${id}`];
  keys.forEach((key) => store.rows.set(key, store.rows.get(key).replace('{', '{"later":[1],')));
  const app = await launch(store);
  store.writes.length = 0;
  await app.saveWithRetry(editSettings({soundOn: false}));
  await app.saveWithRetry(
    editCase(id, ({timer}) => ({entries: [{...entries[0], text: 'new'}], timer: {...timer, remainingS: 1.5}})),
  );
  expect(store.writes.flat()).toEqual(keys);
  keys.forEach((key) => expect(store.rows.get(key)).toContain('"later":[1]'));
  expect((await relaunch(store)).shown.records[id].timer.remainingS).toBe(1.5);
});
