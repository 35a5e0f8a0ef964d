import {withOneActive} from '../record/Cases';
import {stampOf} from '../record/Entries';
import {addCase, editCase} from './Changes';
import {changedCaseIds, unsavedEntryIds} from './Differences';

// Changes that storage refused, as plain JSON that another tab or a later launch can take over. Taking the same ones
// over twice, or after they were stored after all, changes nothing.

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** What `shown` has and `saved` lacks. Each part but the entries is a `[saved, shown]` pair. */
export function describeUnsaved(saved, shown) {
  const ids = unsavedEntryIds(saved, shown);
  const cases = changedCaseIds(saved, shown).map((caseId) => {
    const versions = [saved.records[caseId], shown.records[caseId]];
    return {
      id: caseId,
      details: versions.map((record) => record?.details ?? null),
      timer: versions.map((record) => record?.timer ?? null),
      entries: shown.records[caseId].entries.filter(({id}) => ids.has(id)),
    };
  });
  const pairOf = (part) => (saved[part] === shown[part] ? null : [saved[part], shown[part]]);
  return {cases, settings: pairOf('settings'), phrases: pairOf('phrases')};
}

/** Applies a `[before, after]` pair to the current value, unless that has been changed in another way since. */
const replayed = (current, pair) => (pair && same(current, pair[0]) && !same(current, pair[1]) ? pair[1] : current);

const replayedByKey = (current, [before, after]) =>
  Object.fromEntries(Object.keys(after).map((key) => [key, replayed(current[key], [before[key], after[key]])]));

const completes = (entry, held) => ['energyJ', 'text'].some((field) => held[field] === null && entry[field] !== null);

const supersedes = (entry, held) =>
  !held || stampOf(entry) > stampOf(held) || (stampOf(entry) === stampOf(held) && completes(entry, held));

function editsFor(record, {details: [before, after], timer, entries}) {
  const held = new Map(record.entries.map((entry) => [entry.id, entry]));
  const newer = entries.filter((entry) => supersedes(entry, held.get(entry.id)));
  const isLater = after.updatedAt > record.details.updatedAt;
  return {
    details: {
      ...replayedByKey(record.details, [before ?? (isLater ? record.details : after), after]),
      ...(newer.length > 0 && {unexported: true}),
    },
    timer: replayed(record.timer, [timer[0] ?? record.timer, timer[1]]),
    entries: newer,
    cause: newer.length > 0 ? 'rescue' : undefined,
    at: after.updatedAt,
  };
}

function withCase(data, unsaved) {
  const [before, after] = unsaved.details;
  const active = data.records[data.activeId]?.details;
  const details = active?.updatedAt > after.updatedAt ? withOneActive(after, active.id) : after;
  const holding = data.records[unsaved.id] ? data : addCase(details)(data);
  return editCase(unsaved.id, (record) => editsFor(record, {...unsaved, details: [before, details]}))(holding);
}

/** The change that takes over what `describeUnsaved` gave. Each of its cases that storage holds must be open. */
export const takeOverUnsaved =
  ({cases, settings, phrases}) =>
  (data) => ({
    ...cases.reduce(withCase, data),
    settings: settings ? {...data.settings, ...replayedByKey(data.settings, settings)} : data.settings,
    phrases: replayed(data.phrases, phrases),
  });
