import {pass} from './support/Launches';
import {createMemoryStore} from './support/MemoryStore';
import {START} from './support/Samples';

jest.mock('../device/tone', () => ({playTone() {}}));
jest.mock('../device/random', () => ({randomBytes: (count) => require('node:crypto').randomBytes(count)}));

const {beginPress} = require('../device/touch/Presses');
const {runActiveCase} = require('../state/ActiveCase');
const {startCase} = require('../state/CaseActions');
const {logEvent} = require('../state/EntryActions');
const {useOffers} = require('../state/Offers');
const {activeRecord, connectRepository, repository, useRecords} = require('../state/Records');
const {betweenTaps} = require('../state/Repaints');
const {restartTimer, useAlarmCount} = require('../state/TimerActions');

const finger = () => ({x: 0, y: 0, stamp: Date.now()});
const shockTile = {onTap: (at) => logEvent('shock', at), onTouch: () => () => {}};
const touchShock = () => beginPress(shockTile, finger(), {left: 0, top: 0, right: 90, bottom: 90}, Date.now());
const shownShocks = () => activeRecord(useRecords.getState()).counts.numbers.shock ?? 0;

let store;
let stop;

beforeEach(async () => {
  jest.useFakeTimers({now: START});
  store = createMemoryStore();
  connectRepository({driver: store, starting: {settings: {deviceName: 'Tablet'}, phrases: []}});
  await repository().open();
  await startCase({startedAt: START});
  stop = runActiveCase();
  store.delayMs = 40;
});

afterEach(async () => {
  stop();
  await jest.runAllTimersAsync();
});

test('a clock’s tick during a press is repainted after the tap’s result', async () => {
  const repaint = jest.fn(shownShocks);
  const press = touchShock();
  await pass(100);
  betweenTaps(repaint);
  await pass(20);
  press.lift(finger());
  await pass(39);
  expect(repaint).not.toHaveBeenCalled();
  await pass(1);
  expect(repaint).toHaveReturnedWith(1);
});

test('a finger that stays down holds a tick back for 0.2 s at most', async () => {
  const repaint = jest.fn();
  const press = touchShock();
  betweenTaps(repaint);
  await pass(200);
  press.cancel();
  expect(repaint).toHaveBeenCalledTimes(1);
});

test('a shock’s energies are not offered before it is stored, whenever deadlines are looked at', async () => {
  await pass(490);
  touchShock().lift(finger());
  await pass(39);
  expect([shownShocks(), useOffers.getState().slot.kind]).toEqual([0, 'rest']);
  await pass(1);
  expect([shownShocks(), useOffers.getState().slot.kind]).toEqual([1, 'choices']);
});

test('the timer’s alarm waits for no finger on a tile', async () => {
  const alarms = useAlarmCount.getState();
  restartTimer(START);
  await pass(119990);
  const press = touchShock();
  await pass(10);
  press.cancel();
  expect(useAlarmCount.getState()).toBe(alarms + 1);
});
