import {eventTypes} from '../catalog/EventTypes';
import {limits} from '../catalog/Limits';
import {caseFields, caseStatuses} from '../record/CaseFields';
import {entryFields} from '../record/EntryFields';
import {canonicalTime} from '../record/file/IsoTimes';

// Whether a stored value is sound. The app wrote it, so unlike a file it has one spelling, and it is used as it was
// parsed. A key that is not named here is kept as it is.

const isText = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const matching = (pattern) => (value) => isText(value) && pattern.test(value);
const oneOf = (options) => (value) => options.includes(value);
const between = (min, max) => (value) => typeof value === 'number' && value >= min && value <= max;
const whole =
  ({min, max}) =>
  (value) =>
    Number.isInteger(value) && value >= min && value <= max;
const orNull = (isSound) => (value) => value === null || isSound(value);
const orAbsent = (isSound) => (value) => value === undefined || isSound(value);
const listOf = (isSound) => (value) => Array.isArray(value) && value.every(isSound);

function having(checks) {
  const keys = Object.keys(checks);
  return (value) => isObject(value) && keys.every((key) => checks[key](value[key]));
}

const mapValues = (object, change) => Object.fromEntries(Object.entries(object).map(([key, v]) => [key, change(v)]));

const kinds = {
  id: matching(/^[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12}$/),
  instant: matching(canonicalTime),
  flag: (value) => typeof value === 'boolean',
  energy: whole(limits.energyJ),
  version: Number.isInteger,
  eventType: oneOf(Object.keys(eventTypes)),
  caseStatus: oneOf(caseStatuses),
  note: isText,
  label: isText,
  deviceName: isText,
};

const checksOf = (fields) =>
  mapValues(fields, ({kind, isOptional}) => (isOptional ? orNull(kinds[kind]) : kinds[kind]));
const someOf = (checks) => having(mapValues(checks, orAbsent));

export const isActiveRow = orNull(kinds.id);

export const isCaseRow = having({
  ...checksOf(caseFields),
  eventCount: orAbsent(Number.isInteger),
  pageSums: orAbsent(listOf(orNull(Number.isInteger))),
  handedOverAt: orAbsent(orNull(kinds.instant)),
  reopened: orAbsent(orNull(having({at: kinds.instant, endedAt: orNull(kinds.instant)}))),
});

/** Its entries are checked one by one, so that a bad one hides no other. */
export const isPageRow = (page) => Array.isArray(page) && (page.length === 0 || page.some((entry) => entry?.caseId));

export const isEntry = having(checksOf(entryFields));

const isFieldsOf = (fields) => orNull(someOf(checksOf(fields)));
const isChangeOf = (fields) => having({before: isFieldsOf(fields), after: isFieldsOf(fields)});
const isHeading = having({cause: isText, changeCount: Number.isInteger, details: orNull(isChangeOf(caseFields))});
const isEntryChange = isChangeOf(entryFields);

export const isHistoryRow = listOf(
  (line) => Number.isInteger(line?.step) && (isHeading(line) || (kinds.id(line.id) && isEntryChange(line))),
);

const isTimer = having({
  caseId: kinds.id,
  durationS: whole(limits.timerS),
  startedAt: orNull(kinds.instant),
  remainingS: between(0, limits.timerS.max),
  status: oneOf(['idle', 'running', 'paused', 'done']),
});

export const isTimerRow = (timer) =>
  isTimer(timer) && (timer.startedAt !== null || timer.status === 'idle' || timer.status === 'paused');

const hasSettings = someOf({
  energyPresetsJ: (presets) => listOf(kinds.energy)(presets) && whole(limits.presetCount)(presets.length),
  adrenalineIntervalS: whole(limits.adrenalineIntervalS),
  soundOn: kinds.flag,
  logTimerEnd: kinds.flag,
  clock24h: kinds.flag,
});

/** Any setting but the device's name, which has no default, may be missing. */
export const isSettingsRow = (settings) => hasSettings(settings) && isText(settings.deviceName);

export const isPhrasesRow = listOf(having({id: kinds.id, group: isText, text: isText, order: Number.isFinite}));
