import moment from 'moment';

const MINUTE = 60 * 1000;
const DAY = 24 * 60 * MINUTE;

const separated = /^(\d{1,2})\s*[:.,h -]\s*(\d{2})(?:\s*[:.,m -]\s*(\d{2}))?$/;
const joined = /^(\d{1,2})(\d{2})(\d{2})?$/;
const halfOfDay = /\s*([ap])\.?\s*(?:m\.?)?$/;

/** The times of day (ms) that the text can mean: two for 9:05:07 on a 12-hour display, none for no time. */
function timesOfDay(text, clock24h) {
  const typed = text.normalize('NFKC').trim().toLowerCase();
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
  return hours.map((meant) => (meant * 60 + minute) * MINUTE + second * 1000);
}

// A wall time is what the device's clock reads, counted as if it were UTC.
const offsetAt = (instant) => moment(instant).utcOffset() * MINUTE;
const wallOf = (instant) => instant + offsetAt(instant);

/** The instants at which the clock reads a wall time: none as clocks go forward, two as they go back. */
const instantsOf = (wall) =>
  [wall - offsetAt(wall - DAY), wall - offsetAt(wall + DAY)].filter((instant) => wallOf(instant) === wall);

const nearest = (values, to) => values.reduce((a, b) => (Math.abs(b - to) < Math.abs(a - to) ? b : a));

/**
 * Reads a typed time of day as the instant nearest to `near` (ms), on `day` (YYYY-MM-DD) if the user chose one.
 * Returns `{value}` in ms, or `{problem}`. Where it reads the same as `near`, that instant comes back whole.
 */
export function readTime({text, day = null, near, clock24h}) {
  const times = timesOfDay(text, clock24h);
  if (times.length === 0) {
    return {problem: {rule: 'notATime'}};
  }
  const nearWall = wallOf(near);
  const nearMidnight = moment.utc(nearWall).startOf('day').valueOf();
  const midnight = day === null ? nearMidnight : moment.utc(day, 'YYYY-MM-DD', true).valueOf();
  if (Number.isNaN(midnight)) {
    return {problem: {rule: 'notADate'}};
  }
  const midnights = day === null ? [midnight - DAY, midnight, midnight + DAY] : [midnight];
  const walls = midnights.flatMap((start) => times.map((time) => start + time));
  const instants = instantsOf(nearest(walls, midnight + nearWall - nearMidnight));
  if (instants.length === 0) {
    return {problem: {rule: 'skippedTime'}};
  }
  const value = nearest(instants, near);
  return {value: Math.floor(near / 1000) * 1000 === value ? near : value};
}
