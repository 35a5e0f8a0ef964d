import {deleteCopies} from '../record/merge/Duplicates';
import {planMerge} from '../record/merge/PlanMerge';
import {settleMerge} from '../record/merge/SettleMerge';
import {newId} from './Ids';
import {recordChange, repository} from './Records';

/** Plans merging a file's entries into a stored record, with the user's decisions so far. */
export function planFor({details, entries}, incoming, decisions) {
  const stored = {caseId: details.id, createdOn: details.createdOn, clockMoves: details.clockMoves, entries};
  return planMerge({stored, incoming, decisions});
}

/**
 * Merges in one write, all or nothing, planned against what is stored when its turn comes.
 * `preview` is `{record, plan}` as the user saw them, and serves if the record is still that one. `describeMove` words
 * the note that records a clock move.
 */
export function applyMerge({preview, incoming, decisions, describeMove}) {
  const {deviceName} = repository().latest().settings;
  let settled = null;
  const merge = (record) => {
    const plan = () => (record === preview.record ? preview.plan : planFor(record, incoming, decisions));
    settled ??= settleMerge(plan(), {now: Date.now(), newId, deviceName, describeMove});
    const {entries, clockMoves} = settled;
    const remembersMore = JSON.stringify(clockMoves) !== JSON.stringify(record.details.clockMoves ?? []);
    return entries.length > 0 || remembersMore ? {entries, details: {clockMoves}} : null;
  };
  return repository().attempt(recordChange(preview.record.details.id, merge));
}

/** Deletes one copy of each pair of possible duplicates. */
export function deleteCaseCopies(caseId) {
  const now = Date.now();
  return repository().keep(recordChange(caseId, ({entries}) => ({entries: deleteCopies(entries, now)})));
}
