import {pass} from './Clock';

/** The middle of a control, in the window. */
export async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** A touch screen for one page, with several fingers by number. `at` is when the screen sensed it, in ms. */
export async function touchScreen(page) {
  const session = await page.context().newCDPSession(page);
  const held = new Map();
  const send = (type, touchPoints, at) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints, ...(at && {timestamp: at / 1000})});

  const place = (type, point, {id = 0, at} = {}) => {
    held.set(id, {...point, id});
    return send(type, [...held.values()], at);
  };
  const down = (point, options) => place('touchStart', point, options);
  const move = (point, options) => place('touchMove', point, options);

  function up({id = 0, at} = {}) {
    const lifted = held.get(id);
    held.delete(id);
    return send('touchEnd', [lifted], at);
  }

  /** Touches a point, slides by `{x, y}` and lifts. */
  async function drag(from, {x = 0, y = 0}) {
    const steps = 12;
    await down(from);
    for (let step = 1; step <= steps; step++) {
      await move({x: from.x + (x * step) / steps, y: from.y + (y * step) / steps});
    }
    await up();
  }

  /** Taps a point, whatever is there. */
  const tapAt = (point) => Promise.all([down(point), up()]);

  /** Taps a point as soon after the last tap as a controlled clock says. */
  async function tapAgainAt(point) {
    await page.evaluate(() => (window.nextTouchFollowsAtOnce = true));
    await tapAt(point);
  }

  /** Taps the middle of a control twice, 200 ms apart. `shown` waits for what the first tap puts there. */
  async function doubleTap(locator, shown = () => {}) {
    await locator.scrollIntoViewIfNeeded();
    const point = await centreOf(locator);
    await tapAt(point);
    await shown();
    await pass(page, 0.2);
    await tapAgainAt(point);
  }

  return {down, move, up, drag, tapAt, tapAgainAt, doubleTap};
}
