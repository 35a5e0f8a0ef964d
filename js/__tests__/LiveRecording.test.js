import fc from 'fast-check';
import {tileRows} from '../catalog/EventTypes';
import {createMemoryStore} from './support/MemoryStore';
import {START} from './support/Samples';

jest.mock('../device/tone', () => ({playTone() {}}));
jest.mock('../device/random', () => ({randomBytes: (count) => require('node:crypto').randomBytes(count)}));

const {AppState} = require('react-native');
const {present} = require('../device/clock');
const {beginPress} = require('../device/touch/Presses');
const {lastLogged} = require('../record/LastLogged');
const {runActiveCase} = require('../state/ActiveCase');
const {startCase} = require('../state/CaseActions');
const {chooseDetail, logEvent, setUndone} = require('../state/EntryActions');
const {useOffers} = require('../state/Offers');
const {activeRecord, connectRepository, repository, useRecords} = require('../state/Records');
const {holdTimerEnd, restartTimer} = require('../state/TimerActions');

const CYCLE_MS = 120000;
const types = tileRows.flat();
const starting = {settings: {deviceName: 'Tablet', logTimerEnd: true, energyPresetsJ: [200]}, phrases: []};

const pressMs = fc.oneof({weight: 5, arbitrary: fc.integer({min: 0, max: 900})}, fc.integer({min: 2900, max: 3100}));
const step = fc.oneof(
  {weight: 5, arbitrary: fc.record({kind: fc.constant('tile'), type: fc.constantFrom(...types), pressMs})},
  fc.record({kind: fc.constant('strayTouch'), type: fc.constantFrom(...types)}),
  fc.record({kind: fc.constant('restart'), pressMs}),
  fc.record({kind: fc.constantFrom('undo', 'choose')}),
  {
    weight: 3,
    arbitrary: fc.record({kind: fc.constant('wait'), ms: fc.constantFrom(50, 399, 1600, 5000, 9900, 119500)}),
  },
  fc.record({kind: fc.constant('setClock'), byMs: fc.constantFrom(-3600000, -600000, -5000, 5000, 600000)}),
);

const record = () => activeRecord(useRecords.getState());
const undoRows = () => {
  const offers = useOffers.getState();
  return lastLogged(record().entries, offers).map((entry) => entry.id in offers.undoUntil && entry);
};

/** Plays steps on the app's own state, and keeps beside it what a person who knows the true time meant. */
async function play(steps) {
  jest.useFakeTimers({now: START});
  AppState.currentState = 'active';
  connectRepository({driver: createMemoryStore(), starting});
  await repository().open();
  await startCase({startedAt: START});
  const stop = runActiveCase(() => 'The clock was changed');

  const meant = {taps: [], ends: [], clockChanges: 0};
  let [now, zero, lastTap] = [START, Infinity, null];
  const controls = new Map();

  async function wait(ms) {
    const before = undoRows();
    await jest.advanceTimersByTimeAsync(ms);
    now += ms;
    undoRows().forEach((entry, row) => entry && before.includes(entry) && expect(before[row]).toBe(entry));
  }

  /**
   * Each control has a place of its own, unless the touch is put `where` another was. Returns its time if it is a tap.
   */
  async function press(name, onTap, {pressMs: forMs = 0, where = name, whileHeld = () => () => {}} = {}) {
    controls.set(name, controls.get(name) ?? {action: name, x: 100 * controls.size});
    const control = Object.assign(controls.get(name), {onTap, onTouch: whileHeld});
    const {x} = controls.get(where);
    const finger = () => ({x: x + 10, y: 10, stamp: now});
    const at = now;
    const aimed = !(lastTap?.where === where && lastTap.name !== name && now - lastTap.at < 400) && forMs <= 3000;
    const touch = beginPress(control, finger(), {left: x, top: 0, right: x + 90, bottom: 90}, present());
    await wait(forMs);
    touch?.lift(finger());
    await jest.advanceTimersByTimeAsync(0);
    lastTap = aimed ? {name, where, at: now} : lastTap;
    return aimed ? at : null;
  }

  async function tile({type, ...how}) {
    const at = await press(type, (touchedAt) => logEvent(type, touchedAt), how);
    meant.taps.push(...(at === null ? [] : [{type, at, deleted: false}]));
  }

  const acts = {
    tile,
    strayTouch: ({type}) => tile({type, where: lastTap?.where}),
    wait: ({ms}) => wait(ms),
    async restart(how) {
      // Nearer to 3 s the end and the release can fall in either order.
      const forMs = how.pressMs > 900 ? 3100 : how.pressMs;
      const at = await press('restart', restartTimer, {pressMs: forMs, whileHeld: holdTimerEnd});
      if (at !== null) {
        meant.ends.push(...(zero <= at ? [zero] : []));
        zero = at + CYCLE_MS;
      }
    },
    async undo() {
      const entry = undoRows().find((row) => row && types.includes(row.type));
      if (entry && (await press(`undo ${entry.deleted}`, () => setUndone(entry, !entry.deleted))) !== null) {
        const tapped = record().entries.filter(({type}) => types.includes(type));
        meant.taps[tapped.findIndex(({id}) => id === entry.id)].deleted = !entry.deleted;
      }
    },
    async choose() {
      const {slot} = useOffers.getState();
      if (slot.kind === 'choices') {
        await press('choice', () => chooseDetail(slot, slot.type === 'shock' ? {energyJ: 200} : {text: 'Detail'}));
      }
    },
    async setClock({byMs}) {
      jest.setSystemTime(Date.now() + byMs);
      meant.clockChanges += 1;
      await wait(500);
    },
  };
  for (const each of steps) {
    await acts[each.kind](each);
  }
  await wait(CYCLE_MS + 20000);
  meant.ends.push(...(zero < now ? [zero] : []));
  const outcome = {entries: record().entries, offers: useOffers.getState(), drift: present() - now};
  stop();
  jest.useRealTimers();
  return {meant, ...outcome};
}

it('logs every aimed tap at its true time and nothing else, and one end for each run of the timer', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 10, maxLength: 40}), async (steps) => {
      const {meant, entries, offers, drift} = await play(steps);
      const ofTypes = (...wanted) => entries.filter(({type}) => wanted.includes(type));
      expect(ofTypes(...types).map(({type, at, deleted}) => ({type, at: Date.parse(at), deleted}))).toEqual(meant.taps);
      expect(ofTypes('timer_end').map(({at}) => Date.parse(at))).toEqual(meant.ends);
      expect(ofTypes('note')).toHaveLength(meant.clockChanges);
      expect(drift).toBe(0);
      expect([offers.undoUntil, offers.held, offers.slot.until]).toEqual([{}, [], undefined]);
    }),
    {seed: 20270106, numRuns: 150},
  ));
