// A device reduced to what merging needs: one case, a name and a clock. Files pass between devices as real exports.
import {reviseEntry} from '../../record/Entries';
import {writeRecordFiles} from '../../record/file/WriteRecordFiles';
import {compareText} from '../../record/Instants';
import {deleteCopies} from '../../record/merge/Duplicates';
import {planMerge} from '../../record/merge/PlanMerge';
import {settleMerge} from '../../record/merge/SettleMerge';
import {START} from './GeneratedArrests';
import {readText} from './RecordFiles';
import {seededRandom} from './SeededRandom';

/** Takes a plan. Returns the decisions that accept every move that it offers. */
export const acceptingMoves = (plan) => ({
  moves: Object.fromEntries(plan.clockQuestions.map(({source, moveMs}) => [source, moveMs])),
});

/** Takes entries. Returns them in the order of their ids, without what a merge may rightly leave different. */
export const comparable = (entries) =>
  entries.map((entry) => ({...entry, caseId: null})).sort((a, b) => compareText(a.id, b.id));

export class MergingDevice {
  constructor(name, record, clock = () => START + 3600000) {
    this.name = name;
    this.case = record.case;
    this.entries = record.entries;
    this.clockMoves = [];
    this.clock = clock;
    this.newId = seededRandom(name).id;
  }

  find(id) {
    return this.entries.find((entry) => entry.id === id);
  }

  write(changed) {
    this.entries = [...new Map([...this.entries, ...changed].map((entry) => [entry.id, entry])).values()];
  }

  revise(id, changes) {
    this.write([reviseEntry(this.find(id), changes, this.clock())]);
  }

  deleteCopies() {
    this.write(deleteCopies(this.entries, this.clock()));
  }

  export() {
    return writeRecordFiles(this, this.clock()).flatMap(({text}) => readText(text).record.entries);
  }

  plan(incoming, decisions) {
    const {entries, clockMoves} = this;
    const stored = {caseId: this.case.id, createdOn: this.case.createdOn, entries, clockMoves};
    return planMerge({stored, incoming, decisions});
  }

  /** Merges and returns the entries written. */
  merge(incoming, decisions) {
    const {entries, clockMoves} = settleMerge(this.plan(incoming, decisions), {
      now: this.clock(),
      newId: this.newId,
      deviceName: this.name,
      describeMove: ({source, moveMs, count}) => `${count} from ${source} moved ${moveMs} ms`,
    });
    this.write(entries);
    this.clockMoves = clockMoves;
    return entries;
  }

  mergeAccepting(incoming) {
    return this.merge(incoming, acceptingMoves(this.plan(incoming)));
  }
}
