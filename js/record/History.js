import {differencesBetween} from './EntryFields';
import {toIso, toMs} from './Instants';
import {isOnlyMoved} from './merge/Stamps';

// A record's history is pages of lines. A change writes one heading, `{step, at, cause, details, note, changeCount}`,
// then one line `{step, id, before, after}` for each entry that it touched. `before` and `after` have only the fields
// that changed. `before` is null for an entry that was added, and `after` for one that was taken out, whose `before` is
// the whole entry. A page that could not be read is null.

const changedKeys = (a, b) => Object.keys({...a, ...b}).filter((key) => a[key] !== b[key]);
const picked = (from, keys) => Object.fromEntries(keys.map((key) => [key, from[key]]));

/** `{before, after}` with the fields in which two objects differ, or null if there is none. */
export function changeBetween(earlier, later) {
  const keys = changedKeys(earlier, later);
  return keys.length > 0 ? {before: picked(earlier, keys), after: picked(later, keys)} : null;
}

/** Takes an entry or a case's details, and a change that was made to it. Returns it with that change taken back. */
export const takenBack = (changed, {before, after}) => ({
  ...changed,
  ...picked(before, Object.keys({...before, ...after})),
});

function changeOfEntry(earlier, later) {
  if (!earlier) {
    return later && {before: null, after: {editedAt: later.editedAt}};
  }
  return later ? changeBetween(earlier, later) : {before: earlier, after: null};
}

/**
 * The lines of one step, from its heading and an `[earlier, later]` pair for each entry, where either may be absent.
 */
export function linesOfStep(heading, versions) {
  const changes = versions.flatMap(([earlier, later]) => {
    const change = changeOfEntry(earlier, later);
    return change ? {step: heading.step, id: (later ?? earlier).id, ...change} : [];
  });
  return changes.length > 0 || heading.details ? [{...heading, changeCount: changes.length}, ...changes] : [];
}

function oncePerHistory(work) {
  const results = new WeakMap();
  return ({history}) => {
    if (!results.has(history)) {
      results.set(history, work([].concat(...history.filter(Boolean))));
    }
    return results.get(history);
  };
}

/**
 * A record's changes, oldest first, each `{step, at, cause, details, note, changes: [{id, before, after}]}`. `details`
 * is `{before, after}` or null. A step that cannot be read whole is left out.
 */
export const stepsOf = oncePerHistory((lines) => {
  const steps = new Map();
  for (const line of lines) {
    if (line.cause) {
      steps.set(line.step, {...line, changes: []});
    } else {
      steps.get(line.step)?.changes.push(line);
    }
  }
  return [...steps.values()].filter(({changes, changeCount}) => changes.length === changeCount);
});

const firstFieldsOf = oncePerHistory((lines) => {
  const firstFields = new Map();
  for (const {id, before, after} of lines) {
    if (before && after) {
      firstFields.set(id, {...before, ...firstFields.get(id)});
    } else {
      firstFields.delete(id);
    }
  }
  return firstFields;
});

// An entry that was moved as it arrived was never stored at its own time.
const asOnItsOwnClock = (entry) =>
  isOnlyMoved(entry) ? {...entry, at: toIso(toMs(entry.at) - entry.movedMs), editedAt: null} : entry;

/**
 * The earliest version of an entry that this device has held, or null if that says the same, deletion aside. If its
 * `editedAt` is set, it had been changed already: on another device, or before the history was kept.
 */
export function firstLogged(record, entry) {
  const first = {...asOnItsOwnClock({...entry, ...firstFieldsOf(record).get(entry.id)}), deleted: entry.deleted};
  return differencesBetween(first, entry).length > 0 ? first : null;
}
