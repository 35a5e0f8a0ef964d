// A recorder is a device, not a name. Its id is THIS_DEVICE, or else its name, or else a number if that name was taken
// by another device. Only the number is stored, as the entry's local `recorder`.
import {isLoggedHere} from '../Entries';
import {groupBy, listsBy} from './Lists';

export const THIS_DEVICE = true;

export const recorderOf = (entry) => (isLoggedHere(entry) ? THIS_DEVICE : (entry.recorder ?? entry.source));

export const isFromElsewhere = (entry) => recorderOf(entry) !== THIS_DEVICE;

/** Whether two of some entries' recorders have one name, which a file cannot show. */
export const hasNamesakes = (entries) =>
  listsBy(entries, ({source}) => source).some((named) => groupBy(named, recorderOf).size > 1);

const latest = (entries, field) => entries.reduce((last, entry) => (entry[field] > last ? entry[field] : last), '');
const allAfter = (entries, others, field) => {
  const last = latest(others, field);
  return entries.every((entry) => entry[field] > last);
};

// An export holds all that its device has logged, unless it is one part of several. Entries that it lacks, from
// the same stretch of time as its own, therefore show a second device.
function continues(own, fresh, {fileIds, isSameCase, isPart}) {
  const missing = own.filter(({id}) => !fileIds.has(id));
  return missing.length === 0
    ? isSameCase || allAfter(fresh, own, 'createdAt')
    : isSameCase && (isPart || allAfter(fresh, missing, 'at') || allAfter(missing, fresh, 'at'));
}

/**
 * Takes stored entries, a file's `{case, entries, part}`, its new entries and `caseOf(recorder)`, the id of the case
 * that a stored recorder came from. Returns a Map from each name among the new entries to their recorder.
 */
export function identifyRecorders(stored, file, newEntries, caseOf) {
  const fileIds = new Set(file.entries.map(({id}) => id));
  const known = groupBy(stored, recorderOf);
  known.delete(THIS_DEVICE);
  const byName = groupBy(known, ([, own]) => own[0].source);
  let number = Array.from(known.keys()).reduce((most, id) => (Number.isInteger(id) ? Math.max(most, id) : most), 0);
  const arrivals = groupBy(newEntries, ({source}) => source);
  return new Map(
    Array.from(arrivals, ([name, fresh]) => {
      const isTheirs = ([id, own]) =>
        continues(own, fresh, {fileIds, isSameCase: caseOf(id) === file.case.id, isPart: Boolean(file.part)});
      const namesakes = (byName.get(name) ?? []).filter(isTheirs);
      const [id] = namesakes.findLast(([, own]) => fileIds.has(own[0].id)) ?? namesakes[0] ?? [];
      return [name, id ?? (known.has(name) ? (number += 1) : name)];
    }),
  );
}
