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
