import moment from 'moment';
import {withPlainDigits} from './Digits';
import {showClock} from './Display';
import {SECOND, wholeSecondOf} from './Seconds';

const MINUTE = 60 * SECOND;
const DAY = 24 * 60 * MINUTE;

// A time this close to its limits is a slip to refuse, and does not mean the same time on another day.
const NEAR_MISS = 60 * MINUTE;

const separated = /^(\d{1,2})\s*[:.,h -]\s*(\d{2})(?:\s*[:.,m -]\s*(\d{2}))?$/;
const joined = /^(\d{1,2})(\d{2})(\d{2})?$/;
const halfOfDay = /\s*([ap])\.?\s*(?:m\.?)?$/;

/** The times of day (ms) that the text can mean: two for 9:05:07 on a 12-hour display, none for no time. */
function timesOfDay(text, clock24h) {
  const typed = withPlainDigits(text).toLowerCase();
  const half = halfOfDay.exec(typed)?.[1];
  const digits = typed.replace(halfOfDay, '');
  // Four digits are hh:mm, five are h:mm:ss.
  const match = separated.exec(digits) ?? joined.exec(digits);
  const [hour, minute, second] = [match?.[1], match?.[2], match?.[3] ?? 0].map(Number);
  if (!(hour < 24 && minute < 60 && second < 60)) {
    return [];
  }
  const [am, pm] = [hour % 12, (hour % 12) + 12];
  const onDial = hour >= 1 && hour <= 12;
  let hours = onDial && !clock24h ? [am, pm] : [hour];
  if (half) {
    hours = [half === 'a' ? am : pm].filter((meant) => onDial || meant === hour);
  }
  return hours.map((meant) => (meant * 60 + minute) * MINUTE + second * SECOND);
}

// A wall time is what the device's clock reads, counted as if it were UTC.
const offsetAt = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE;
const wallOf = (instant) => instant + offsetAt(instant);

/** The instants at which the clock reads a wall time: none as clocks go forward, two as they go back. */
const instantsOf = (wall) =>
  [wall - offsetAt(wall - DAY), wall - offsetAt(wall + DAY)].filter((instant) => wallOf(instant) === wall);

const midnightOf = (wall) => Math.floor(wall / DAY) * DAY;

/** Of some values, the one that is nearest to any of the points. */
function nearest(values, points) {
  const distance = (value) => points.reduce((least, point) => Math.min(least, Math.abs(value - point)), Infinity);
  return values.reduce((a, b) => (distance(b) < distance(a) ? b : a));
}

/**
 * Reads a typed time of day. Instants are in ms. The text that `shown` gives means that instant, whole. Any other means
 * the instant nearest to one of `around`, or to `shown` if there are none: within `limits` (`{first, last}`) where one
 * is, and on `day` (YYYY-MM-DD) if the user chose one. Returns `{value}` or `{problem}`.
 */
export function readTime({text, day = null, shown, around = [], limits = {}, clock24h}) {
  if (day === null && text === showClock(shown, clock24h)) {
    return {value: shown};
  }
  const times = timesOfDay(text, clock24h);
  if (times.length === 0) {
    return {problem: {rule: 'notATime'}};
  }
  const chosenMidnight = day === null ? null : moment.utc(day, 'YYYY-MM-DD', true).valueOf();
  if (Number.isNaN(chosenMidnight)) {
    return {problem: {rule: 'notADate'}};
  }
  const anchors = around.length > 0 ? around : [shown];
  const anchorWalls = anchors.map(wallOf).map((wall) => wall + (day === null ? 0 : chosenMidnight - midnightOf(wall)));
  const midnights = [...new Set(anchorWalls.map(midnightOf))].flatMap((midnight) =>
    day === null ? [midnight - DAY, midnight, midnight + DAY] : [midnight],
  );
  const walls = midnights.flatMap((midnight) => times.map((time) => midnight + time));
  const isRuledOut = (instant) => instant <= limits.first - NEAR_MISS || instant >= limits.last + NEAR_MISS;
  const likely = walls.filter((wall) => !isRuledOut(wall - offsetAt(wall)));
  const instants = instantsOf(nearest(likely.length > 0 ? likely : walls, anchorWalls));
  if (instants.length === 0) {
    return {problem: {rule: 'skippedTime'}};
  }
  const value = nearest(instants, anchors);
  return {value: wholeSecondOf(shown) === value ? shown : value};
}
