import {stepsOf} from '../History';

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

/**
 * Takes a record, and whether its case may become Active again. Returns the edit that takes out what the latest merge
 * brought and puts back what it changed, or null if there is none to undo. What was logged or corrected since stays.
 */
export function undoMerge(record, {mayReopen}) {
  const merge = undoableMerge(record);
  if (!merge) {
    return null;
  }
  const steps = stepsOf(record).filter(
    ({step, cause}) => step === merge.step || (step > merge.step && followUps.includes(cause)),
  );
  const current = new Map(record.entries.map((entry) => [entry.id, entry]));
  const touched = new Map();
  let {details} = record;
  for (const step of [...steps].reverse()) {
    for (const change of step.changes.filter(({id}) => current.get(id))) {
      const entry = entryBefore(current.get(change.id), change);
      [current, touched].forEach((entries) => entries.set(change.id, entry));
    }
    details = step.details ? putBack(details, step.details, [['status', 'endedAt', 'reopened']]) : details;
  }
  const {status, endedAt, reopened} = record.details;
  return {
    cause: 'undo merge',
    note: {undoes: steps.map(({step}) => step)},
    entries: [...touched.values()].filter(Boolean),
    removed: [...touched.keys()].filter((id) => !touched.get(id)),
    details: {
      ...details,
      ...(details.status === 'active' && !mayReopen && {status, endedAt, reopened}),
      merging: merge.note.memoryBefore,
    },
  };
}
