import {finished, idleTimer, paused, restarted, secondsLeft, started, withDuration, zeroOf} from '../record/Countdown';
import {after, newId, START} from './support/Samples';

const idle = idleTimer(newId());
const running = restarted(idle, START);

it('starts at two minutes and shows each second for a whole second', () => {
  expect([0, 0.999, 1, 119.001, 120, 500].map((s) => secondsLeft(running, after(s)))).toEqual([120, 120, 119, 1, 0, 0]);
  expect(zeroOf(running)).toBe(after(120));
});

it('never shows more than its duration on a clock set back', () => {
  expect(secondsLeft(running, after(-3600))).toBe(120);
});

it('holds while paused and ends later by the pause', () => {
  const held = paused(running, after(30.937));
  expect(secondsLeft(held, after(1000))).toBe(90);
  expect(zeroOf(started(held, after(1000)))).toBe(after(1000) + 89063);
});

it('is left alone by Start while running, and runs in full from done', () => {
  expect(started(running, after(50))).toBe(running);
  expect(zeroOf(started(finished(running), after(500)))).toBe(after(620));
});

it('takes a new duration without starting or stopping', () => {
  expect(withDuration(idle, 240, START)).toMatchObject({status: 'idle', remainingS: 240});
  expect(zeroOf(withDuration(running, 240, after(10)))).toBe(after(250));
});
