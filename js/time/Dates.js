import moment from 'moment';
import {showClock} from './Display';

// These take instants as ms or ISO text, and show them in the device's zone.

const momentAt = (instant) => moment(new Date(instant));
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
