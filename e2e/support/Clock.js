/** Where a controlled clock starts, unless a test says otherwise. It is later than every reference record. */
export const START = Date.parse('2026-04-15T10:00:00.000Z');

/** The ISO time that many seconds after START. */
export const isoAt = (seconds) => new Date(START + seconds * 1000).toISOString();

/** Stops the clock at an instant, so that time passes only through `pass`, however slow the machine is. */
export async function holdClock(page, at = START) {
  await page.clock.install({time: new Date(at).getTime() - 3600_000});
  await page.clock.pauseAt(at);
}

/** Moves a controlled clock on. Each timeout that falls due fires once. */
export const pass = (page, seconds) => page.clock.fastForward(Math.round(seconds * 1000));
