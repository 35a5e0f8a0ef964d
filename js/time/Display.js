import {SECOND, spanBetween} from './Seconds';

const twoDigits = (number) => String(number).padStart(2, '0');

/** A length of time in ms as mm:ss, or h:mm:ss from an hour on. Hours do not wrap, and a negative one has a minus. */
export function showSpan(ms) {
  const seconds = Math.floor(Math.abs(ms) / SECOND);
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return `${ms <= -SECOND ? '-' : ''}${hours ? `${hours}:` : ''}${rest}`;
}

/** Whole seconds as m:ss, the way presets are spoken. */
export const showPreset = (seconds) => `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;

// These take instants as ms or ISO text, and show them in the device's zone.

/** The time since a case's start, with a sign (+02:15, -00:30) so that it cannot be read as a clock time. */
export function showElapsed(start, instant) {
  const span = spanBetween(start, instant);
  return `${span < 0 ? '' : '+'}${showSpan(span)}`;
}

export function showClock(instant, clock24h) {
  const date = new Date(instant);
  const hour = date.getHours();
  const rest = `${twoDigits(date.getMinutes())}:${twoDigits(date.getSeconds())}`;
  return clock24h ? `${twoDigits(hour)}:${rest}` : `${hour % 12 || 12}:${rest} ${hour < 12 ? 'am' : 'pm'}`;
}

// moment runs when a date is first shown, which keeps it out of the Live panel's launch.
const momentAt = (instant) => require('moment')(new Date(instant));
const show = (instant, pattern) => momentAt(instant).format(pattern);

export const showExactClock = (instant, clock24h) => show(instant, clock24h ? 'HH:mm:ss.SSS' : 'h:mm:ss.SSS a');

export const showDay = (instant) => show(instant, 'ddd D MMMM');

export const showDate = (instant) => show(instant, 'ddd D MMMM YYYY');

export const showMonth = (instant) => show(instant, 'MMMM YYYY');

export const showMinute = (instant, clock24h) => show(instant, clock24h ? 'HH:mm' : 'h:mm a');

/** The zone's offset at an instant: UTC, UTC+01:00. */
export const showZone = (instant) => `UTC${show(instant, 'Z').replace('+00:00', '')}`;

export const showDateAndTime = (instant, clock24h) => `${showDate(instant)}, ${showMinute(instant, clock24h)}`;

export const showDayAndClock = (instant, clock24h) => `${showDay(instant)}, ${showClock(instant, clock24h)}`;

/** A clock time, with its day if that is not the day of `other`. */
export const showClockBeside = (other, instant, clock24h) =>
  (dayOf(instant) === dayOf(other) ? showClock : showDayAndClock)(instant, clock24h);

/** The local day as YYYY-MM-DD. */
export const dayOf = (instant) => show(instant, 'YYYY-MM-DD');

/** The first instant (ms) of the local day after this one. */
export const nextDayAfter = (instant) => momentAt(instant).startOf('day').add(1, 'day').valueOf();
