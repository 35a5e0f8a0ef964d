import moment from 'moment';

const HOUR = 3600 * 1000;

/** A length of time in ms as mm:ss, or h:mm:ss from an hour on. Hours do not wrap, and a negative one has a minus. */
export function showSpan(ms) {
  const size = Math.abs(ms);
  const hours = Math.floor(size / HOUR);
  return `${ms <= -1000 ? '-' : ''}${hours ? `${hours}:` : ''}${moment.utc(size).format('mm:ss')}`;
}

/** Whole seconds as m:ss, the way presets are spoken. */
export const showPreset = (seconds) => moment.utc(seconds * 1000).format('m:ss');

// These take an instant as ms or ISO text, and show it in the device's zone.

const show = (instant, pattern) => moment(new Date(instant)).format(pattern);

export const showClock = (instant, clock24h) => show(instant, clock24h ? 'HH:mm:ss' : 'h:mm:ss a');

export const showExactClock = (instant, clock24h) => show(instant, clock24h ? 'HH:mm:ss.SSS' : 'h:mm:ss.SSS a');

export const showDay = (instant) => show(instant, 'ddd D MMMM');

export const showDate = (instant) => show(instant, 'ddd D MMMM YYYY');

export const showDateAndTime = (instant, clock24h) =>
  `${showDate(instant)}, ${show(instant, clock24h ? 'HH:mm' : 'h:mm a')}`;

/** The local day as YYYY-MM-DD. */
export const dayOf = (instant) => show(instant, 'YYYY-MM-DD');

/** The first instant (ms) of the local day after this one. */
export const nextDayAfter = (instant) => moment(new Date(instant)).startOf('day').add(1, 'day').valueOf();
