import {present} from '../device/clock';
import {stopped} from '../record/Countdown';
import {compareRecords} from '../record/merge/Comparison';
import {planMerge} from '../record/merge/PlanMerge';
import {settleMerge} from '../record/merge/SettleMerge';
import {undoMerge} from '../record/merge/UndoMerge';
import {newId} from './Ids';
import {recordChange, repository} from './Records';

/** Whether a case could be Active without closing another. */
export const mayBeActive = ({activeId}, caseId) => activeId === null || activeId === caseId;

// One write, all or nothing. A case that it closes or reopens has its timer stopped, as when the user does that.
const saveOnceIn = (caseId, edit) =>
  repository().saveOnce((data) =>
    recordChange(caseId, (record) => {
      const edits = edit(record, data);
      const {status = record.details.status} = edits?.details ?? {};
      return status === record.details.status ? edits : {...edits, timer: stopped(record.timer)};
    })(data),
  );

/**
 * Stores a plan that was made with `decisions`, planning again if the record has changed since. `options` are
 * `{keepsOne, confirms, describeMove}` (see `settleMerge`). Resolves with what changed.
 */
export function applyPlan(plan, decisions, options) {
  const {record: seen, file} = plan.comparison;
  const now = present();
  return saveOnceIn(seen.details.id, (record, {settings: {deviceName}}) => {
    const current = record === seen ? plan : planMerge(compareRecords(record, file, decisions.versions), decisions);
    return settleMerge(current, {...options, now, newId, deviceName});
  });
}

/** Keeps one of each pair of a record that needs no decision. Resolves with what changed. */
export const deleteCopies = (record) => applyPlan(planMerge(compareRecords(record, null)), {}, {keepsOne: true});

export const undoLatestMerge = (caseId) =>
  saveOnceIn(caseId, (record, data) => undoMerge(record, {mayReopen: mayBeActive(data, caseId)}));
