import {stepsOf} from '../History';
import {eventsByKind, singlesOf} from './Events';
import {memoryOf} from './Memory';
import {unlessParted} from './Pairs';
import {isDeletedCopy, nudged} from './Stamps';

// These follow from a merge: to leave them would leave, say, an entry deleted as the copy of one that has gone.
const followUps = ['move', 'copy deletion'];

/** The steps of a record's history that still stand: none that was undone, and no undoing. */
export function standingSteps(record) {
  const steps = stepsOf(record);
  const undone = new Set(
    steps.flatMap(({cause, step, note}) => (cause === 'undo merge' ? [step, ...note.undoes] : [])),
  );
  return steps.filter(({step}) => !undone.has(step));
}

/** The step of a record's latest merge, or undefined if there is none or it was undone. */
export function undoableMerge(record) {
  const latest = stepsOf(record).findLast(({cause}) => cause === 'merge' || cause === 'undo merge');
  return latest?.cause === 'merge' ? latest : undefined;
}

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

// Puts back each field that is still as the change left it. The fields of a set go back together or not at all.
function putBack(current, {before, after}, sets) {
  const stands = (field) => !(field in after || field in before) || isSame(current[field], after[field]);
  const goesBack = (field) => (sets.find((set) => set.includes(field)) ?? [field]).every(stands);
  const fields = Object.keys({...before, ...after}).filter(goesBack);
  return {...current, ...Object.fromEntries(fields.map((field) => [field, before[field]]))};
}

function entryBefore(entry, change) {
  if (change.before === null) {
    return entry.editedAt === change.after.editedAt ? null : entry;
  }
  return putBack(entry, change, [['at', 'movedMs']]);
}

// A pair that the user worked on since must still count as they left it. Takes the user's steps, the ids that the merge
// brought and each entry as undoing would leave it, by id. Returns the entries that are to be deleted or live after
// all.
function keepingEventsSingle({entries, details}, usersSteps, broughtIds, undone) {
  const changes = usersSteps.flatMap((step) => step.changes).filter(({before}) => before);
  const pairedAt = new Map(
    changes
      .filter(({before}) => before.at)
      .map(({id, before}) => [id, before.at])
      .reverse(),
  );
  const deletedIds = new Set(changes.filter(({before}) => before.deleted === false).map(({id}) => id));
  const isLiveAfter = ({id}) => undone.get(id)?.deleted === false;
  if (deletedIds.size === 0 && !entries.some((entry) => broughtIds.has(entry.id) && isLiveAfter(entry))) {
    return [];
  }
  const asPaired = entries.map((entry) => ({...entry, at: pairedAt.get(entry.id) ?? entry.at}));
  const events = eventsByKind(singlesOf(asPaired), () => 'settled', unlessParted(memoryOf(details).parted)).flat();
  return events.flatMap((event) => {
    const [brought, own] = [true, false].map((is) => event.entries.filter(({id}) => broughtIds.has(id) === is));
    if (brought.some((entry) => isLiveAfter(entry) || deletedIds.has(entry.id))) {
      return own.filter(isDeletedCopy).map(({id}) => nudged(undone.get(id), {deleted: true}));
    }
    const isLost = brought.some(({deleted}) => !deleted) && !own.some(isLiveAfter);
    const back = own.find(({id}) => isLost && deletedIds.has(id) && undone.get(id));
    return back ? nudged(undone.get(back.id), {deleted: false}) : [];
  });
}

/**
 * Takes a record, and whether its case may become Active again. Returns the edit that takes out what the latest merge
 * brought and puts back what it changed, or null if there is none to undo. What was logged or corrected since stays,
 * and the `result` is how many entries from the file do.
 */
export function undoMerge(record, {mayReopen}) {
  const merge = undoableMerge(record);
  if (!merge) {
    return null;
  }
  const since = stepsOf(record).filter(({step}) => step >= merge.step);
  const steps = since.filter(({step, cause}) => step === merge.step || followUps.includes(cause));
  const current = new Map(record.entries.map((entry) => [entry.id, entry]));
  let {details} = record;
  for (const step of [...steps].reverse()) {
    for (const change of step.changes.filter(({id}) => current.get(id))) {
      current.set(change.id, entryBefore(current.get(change.id), change));
    }
    details = step.details ? putBack(details, step.details, [['status', 'endedAt', 'reopened']]) : details;
  }
  const broughtIds = new Set(merge.changes.filter(({before}) => before === null).map(({id}) => id));
  const usersSteps = since.filter((step) => !steps.includes(step));
  keepingEventsSingle(record, usersSteps, broughtIds, current).forEach((entry) => current.set(entry.id, entry));
  const staying = Array.from(broughtIds, (id) => current.get(id)).filter(Boolean);
  const {origins, links} = memoryOf(record.details);
  const {status, endedAt, reopened} = record.details;
  return {
    cause: 'undo merge',
    note: {undoes: steps.map(({step}) => step)},
    entries: record.entries.flatMap((entry) => (current.get(entry.id) === entry ? [] : (current.get(entry.id) ?? []))),
    removed: [...current.keys()].filter((id) => !current.get(id)),
    result: staying.filter(({deleted}) => !deleted).length,
    details: {
      ...details,
      ...(details.status === 'active' && !mayReopen && {status, endedAt, reopened}),
      merging: staying.length > 0 ? {...merge.note.memoryBefore, origins, links} : merge.note.memoryBefore,
    },
  };
}
