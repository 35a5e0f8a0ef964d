import {MINUTE} from '../../catalog/Limits';
import {toIso} from '../Instants';

// Years 0000 and 9999 are left out, so that editing or moving a time cannot take it past four digits.
const year = '(?!0000|9999)\\d{4}';
const leapYear = '(?!0000)(?:\\d\\d(?:0[48]|[2468][048]|[13579][26])|(?:[02468][048]|[13579][26])00)';
const monthAndDay = '(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)';

/** Matches a real instant in the spelling that records hold: UTC, with milliseconds. */
export const canonicalTime = new RegExp(
  `^(?:${year}-${monthAndDay}|${leapYear}-02-29)T(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\.\\d{3}Z$`,
);

const anyTime =
  /^(\d{4})-?(\d\d)-?(\d\d)[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)? ?(Z|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)?$/i;

/** Takes an ISO 8601 date and time. Returns `{iso}` in the canonical spelling, or `{reason}` if it names no instant. */
export function readIsoTime(text) {
  if (canonicalTime.test(text)) {
    return {iso: text};
  }
  const parts = anyTime.exec(text.trim());
  if (!parts) {
    return {reason: 'notTime'};
  }
  const [, yyyy, mm, dd, hours, minutes, seconds = '00', fraction = '', zone, sign, zoneH = 0, zoneMin = 0] = parts;
  const onTheWall = `${yyyy}-${mm}-${dd}T${hours}:${minutes}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
  if (!canonicalTime.test(onTheWall)) {
    return {reason: 'noSuchTime'};
  }
  if (!zone) {
    return {reason: 'noZone'};
  }
  const aheadMs = (sign === '-' ? -1 : 1) * (Number(zoneH) * 60 + Number(zoneMin)) * MINUTE;
  const iso = toIso(Date.parse(onTheWall) - aheadMs);
  return canonicalTime.test(iso) ? {iso} : {reason: 'noSuchTime'};
}
