// A device reduced to what merging needs: one stored case, a name and a clock. Files pass between devices as exports.
import {reviseEntry} from '../../record/Entries';
import {writeRecordFiles} from '../../record/file/WriteRecordFiles';
import {compareText, toIso} from '../../record/Instants';
import {assessRecord} from '../../record/merge/Caution';
import {compareRecords} from '../../record/merge/Comparison';
import {planMerge} from '../../record/merge/PlanMerge';
import {settleMerge} from '../../record/merge/SettleMerge';
import {undoMerge} from '../../record/merge/UndoMerge';
import {addCase, editCase} from '../../storage/Changes';
import {fixtureRecord, readText} from './RecordFiles';
import {seededRandom} from './SeededRandom';

/** Takes a plan. Returns the decisions that give one answer to every move that it offers. */
export const answering = (plan, answer = 'move') => ({
  moves: new Map(plan.clocks.filter(({offer}) => offer).map(({id}) => [id, answer])),
});

/** Takes a plan. Returns the moves that it offers, as `{name, moveMs, count, reason, evidence}`. */
export const offersOf = (plan) => plan.clocks.filter(({offer}) => offer).map(({name, offer}) => ({name, ...offer}));

/** Takes a device. Returns its exported entries in the order of their ids, without what may rightly differ. */
export const comparable = (device) =>
  device
    .export()
    .entries.map((entry) => ({...entry, caseId: null}))
    .sort((a, b) => compareText(a.id, b.id));

const dataOf = (outcome) => outcome.value ?? outcome;

export class MergingDevice {
  /** `logged` says that the entries were logged on this device, not imported. */
  constructor(name, file, {logged = true, clock = () => Date.parse(file.case.startedAt) + 3600000} = {}) {
    Object.assign(this, {name, clock, newId: seededRandom(name + file.case.id).id, caseId: file.case.id});
    const entries = logged ? file.entries.map((entry) => ({...entry, here: true})) : file.entries;
    const details = logged ? file.case : {...file.case, detailsAsOf: file.case.updatedAt};
    this.data = dataOf(addCase(details, entries)({records: {}, activeId: null}));
  }

  get record() {
    return this.data.records[this.caseId];
  }

  get entries() {
    return this.record.entries;
  }

  get details() {
    return this.record.details;
  }

  get caution() {
    return assessRecord(this.record).caution;
  }

  find(id) {
    return this.entries.find((entry) => entry.id === id);
  }

  count(type) {
    return this.entries.filter((entry) => entry.type === type && !entry.deleted).length;
  }

  store(edit) {
    const at = toIso(this.clock());
    const details = {...edit.details, ...((edit.cause || edit.added) && {updatedAt: at})};
    this.data = dataOf(editCase(this.caseId, () => ({...edit, at, details}))(this.data));
    return edit;
  }

  log(entry) {
    this.store({added: [{...entry, caseId: this.caseId, here: true}]});
  }

  revise(id, changes) {
    this.store({cause: 'edit', entries: [reviseEntry(this.find(id), changes, this.clock())]});
  }

  correct(details) {
    this.store({cause: 'edit', details});
  }

  export() {
    return readText(writeRecordFiles({case: this.details, entries: this.entries}, this.clock())[0].text).record;
  }

  plan(file, decisions = {}) {
    return planMerge(compareRecords(this.record, file, decisions.versions), decisions);
  }

  /** Merges a file, or with null settles the record alone. Returns the edit that was stored. */
  merge(file, {keepsOne = false, confirms, ...decisions} = {}) {
    const describeMove = ({name, moveMs, count}) => `${count} from ${name} moved ${moveMs} ms`;
    const context = {keepsOne, confirms, now: this.clock(), newId: this.newId, deviceName: this.name, describeMove};
    return this.store(settleMerge(this.plan(file, decisions), context));
  }

  mergeMoving(file, decisions) {
    return this.merge(file, {...answering(this.plan(file, decisions)), ...decisions});
  }

  /** Merges as a user does who follows the main buttons. */
  mergeByMainButtons(file) {
    return this.mergeMoving(file, {keepsOne: true});
  }

  deleteCopies() {
    return this.merge(null, {keepsOne: true});
  }

  undoMerge() {
    return this.store(undoMerge(this.record, {mayReopen: true}));
  }
}

/** A device that logged a reference record, or with `{logged: false}` imported it. */
export function deviceWith(name, options) {
  const file = fixtureRecord(`${name}.json`);
  return new MergingDevice(file.case.createdOn, file, options);
}

/** A file of some entries, with the case of the first PEA reference record and any changes to it. */
export const fileWith = (entries, details) => ({case: {...fixtureRecord('pea-tablet.json').case, ...details}, entries});

/** A device that imported some entries. */
export const holding = (entries, details) => new MergingDevice('Here', fileWith(entries, details), {logged: false});

export const expectSameEntries = (a, b) => expect(comparable(a)).toEqual(comparable(b));
