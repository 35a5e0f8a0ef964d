import {tiles} from './Steps';
import {control} from './ShortCase';

/** The box of each event tile, in the order of `tiles`. */
export const tileBoxes = (page) =>
  Promise.all(Object.keys(tiles).map((type) => control(page, `log-${type}`).boundingBox()));

/** The types of the event tiles whose middle a finger would not reach. */
export const coveredTiles = (page) =>
  page.evaluate(
    (types) =>
      types.filter((type) => {
        const tile = document.querySelector(`[data-testid="log-${type}"]`);
        const {x, y, width, height} = tile.getBoundingClientRect();
        return !tile.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      }),
    Object.keys(tiles),
  );

/** How many parts of the page have more content than they show, and scroll. */
export const countScrollers = (page) =>
  page.evaluate(
    () =>
      [...document.querySelectorAll('*')].filter(
        (element) =>
          (element === document.scrollingElement || /auto|scroll/.test(getComputedStyle(element).overflow)) &&
          (element.scrollHeight > element.clientHeight + 1 || element.scrollWidth > element.clientWidth + 1),
      ).length,
  );

/** Lists, for the screen or sheet in front, each target under 48, text under 14, and thing that is cut or overlaps. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const SLACK = 1.5;
    const TARGETS = '[role=button], [role=radio], [role=switch], input, textarea';
    // Toasts float over the screen on purpose.
    const APART = '[inert], [aria-live], [aria-hidden=true], [role=status], [role=alert]:has([aria-label=Dismiss])';
    const inFront = (element) => element.checkVisibility() && !element.closest(APART);
    const root = [...document.querySelectorAll('[role=dialog]')].findLast(inFront) ?? document.body;
    const nameOf = (element) =>
      `"${(element.ariaLabel || element.textContent || element.value).slice(0, 30)}" in ${element.closest('[data-testid]')?.dataset.testid ?? 'the page'}`;
    const boxOf = (element) => element.getBoundingClientRect();
    const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
    const isWithin = (inner, outer, sidewaysOnly) =>
      inner.left >= outer.left - SLACK &&
      inner.right <= outer.right + SLACK &&
      (sidewaysOnly || (inner.top >= outer.top - SLACK && inner.bottom <= outer.bottom + SLACK));
    const shared = (a, b) => ({
      left: Math.max(a.left, b.left),
      right: Math.min(a.right, b.right),
      top: Math.max(a.top, b.top),
      bottom: Math.min(a.bottom, b.bottom),
    });

    const targets = [...root.querySelectorAll(TARGETS)].filter(inFront);
    const texts = [...root.querySelectorAll('[dir=auto]:not(input, textarea)')].filter(
      (element) => inFront(element) && /[\p{L}\p{N}]/u.test(element.textContent),
    );
    const faults = [];

    for (const target of targets) {
      const {width, height} = boxOf(target);
      if (Math.min(width, height) < 47.9) {
        faults.push(`${nameOf(target)} is ${Math.round(width)} by ${Math.round(height)}`);
      }
    }
    for (const text of texts) {
      if (parseFloat(getComputedStyle(text).fontSize) < 14) {
        faults.push(`${nameOf(text)} is in small type`);
      }
      const halfLine = parseFloat(getComputedStyle(text).fontSize) / 2;
      if (text.scrollWidth > text.clientWidth + SLACK || text.scrollHeight > text.clientHeight + halfLine) {
        faults.push(`${nameOf(text)} is cut short`);
      }
    }

    // The box of a run of text inside another covers all the lines that it touches.
    const blocks = texts.filter((text) => getComputedStyle(text).display !== 'inline');
    const placed = [...targets, ...blocks].map((element) => {
      let seen = boxOf(element);
      let scrolled = false;
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        const {overflow, backgroundColor} = getComputedStyle(outer);
        const bounds = overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
        scrolled ||= scrolls(outer);
        if (bounds && !isWithin(boxOf(element), boxOf(outer), scrolled)) {
          faults.push(`${nameOf(element)} leaves its box`);
          break;
        }
        seen = scrolls(outer) ? shared(seen, boxOf(outer)) : seen;
      }
      return {element, seen};
    });
    placed.forEach((a, index) => {
      for (const b of placed.slice(index + 1)) {
        const {left, right, top, bottom} = shared(a.seen, b.seen);
        if (right - left > SLACK && bottom - top > SLACK && !a.element.contains(b.element)) {
          faults.push(`${nameOf(a.element)} overlaps ${nameOf(b.element)}`);
        }
      }
    });
    return faults;
  });
