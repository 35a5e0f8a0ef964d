import {expect} from './Fixtures';

const amber = 'rgb(255, 165, 0)';

/** Names a control's fill: 'amber', 'red', 'white', or else its CSS colour. */
export async function fillOf(locator) {
  const colour = await locator.evaluate((element) => getComputedStyle(element).backgroundColor);
  const [red, green, blue] = colour.match(/\d+/g).map(Number);
  if (red > 150 && green < 60 && blue < 60) {
    return 'red';
  }
  return {[amber]: 'amber', 'rgb(255, 255, 255)': 'white'}[colour] ?? colour;
}

export const expectFill = (locator, name) => expect.poll(() => fillOf(locator)).toBe(name);

/** Listens from the next launch on. Returns a function that waits until this launch has started that many tones. */
export async function listenForTones(page) {
  await page.addInitScript(() => {
    const {start} = AudioBufferSourceNode.prototype;
    window.tonesStarted = 0;
    AudioBufferSourceNode.prototype.start = function (...values) {
      window.tonesStarted += this.buffer.getChannelData(0).some((sample) => sample !== 0) ? 1 : 0;
      return start.apply(this, values);
    };
  });
  return (count) => expect.poll(() => page.evaluate(() => window.tonesStarted)).toBe(count);
}

/** Stands in for the screen wake lock. Returns a function that waits until the app holds that many. */
export async function watchWakeLocks(page) {
  await page.addInitScript(() => {
    window.wakeLocks = new Set();
    const request = async () => {
      const lock = Object.assign(new EventTarget(), {released: false});
      lock.release = async () => {
        lock.released = true;
        window.wakeLocks.delete(lock);
        lock.dispatchEvent(new Event('release'));
      };
      window.wakeLocks.add(lock);
      return lock;
    };
    Object.defineProperty(navigator, 'wakeLock', {value: {request}});
  });
  return (count) => expect.poll(() => page.evaluate(() => window.wakeLocks.size)).toBe(count);
}
