// A repository over an in-memory store. These need Jest's fake timers.
import {startingSettings} from '../../catalog/Defaults';
import {seedPhrases} from '../../record/Phrases';
import {addCase, editCase} from '../../storage/Changes';
import {createRepository} from '../../storage/Repository';
import {createMemoryStore} from './MemoryStore';
import {newId, sampleCase, sampleEntry} from './Samples';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const ids = (entries) => entries.map((entry) => entry.id);

/** Launches on a store. `app.shown` is what the screen would show. */
export async function launch(store, options) {
  const starting = {settings: {...startingSettings, deviceName: newId()}, phrases: seedPhrases(newId)};
  const app = createRepository({driver: store, starting, onChange: (state) => Object.assign(app, state), ...options});
  await app.open();
  await pass();
  return app;
}

/** Launches on a copy of what a store holds, as after the app was killed. */
export const relaunch = (store) => launch(createMemoryStore(new Map(store.rows)));

/** Launches, and starts a case with some notes. `log()` adds one more, as a tap does. */
export async function recording(entryCount = 0, fields = {}) {
  const store = createMemoryStore();
  const app = await launch(store);
  const details = sampleCase();
  const {id} = details;
  const make = (index) => sampleEntry('note', index, {caseId: id, text: `note ${index}`, ...fields});
  const entries = Array.from({length: entryCount}, (_, index) => make(index));
  await app.saveWithRetry(addCase(details, entries));
  const log = (on = app) => {
    const entry = make(entries.length);
    entries.push(entry);
    on.saveWithRetry(editCase(id, () => ({added: [entry]})));
    return entry;
  };
  return {store, app, id, entries, make, log};
}
