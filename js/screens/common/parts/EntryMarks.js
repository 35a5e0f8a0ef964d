import {present} from '../../../device/clock';
import {wasAddedLater} from '../../../record/AddedLater';
import {entryTimeLimits, entryTimeProblem} from '../../../record/Cases';
import {findRepeats} from '../../../record/Marks';
import {assessRecord} from '../../../record/merge/Caution';
import {isOnlyMoved} from '../../../record/merge/Stamps';
import {words} from '../../../wording';

/** The marks that an EntryLine can show, each as a Tag takes it. */
export const marks = {
  notSaved: {text: words.marks.notSaved, tone: 'alarm'},
  duplicate: {text: words.marks.duplicate, tone: 'caution'},
  outOfRange: {text: words.marks.outOfRange, tone: 'caution'},
  repeat: {text: words.marks.repeat, tone: 'caution'},
  edited: {text: words.marks.edited},
  moved: {text: words.marks.moved},
  addedLater: {text: words.marks.addedLater},
  deleted: {text: words.marks.deleted},
};

/** Returns a function from an entry of a case to the marks that the Timeline and the merge preview share. */
export function cautionsIn(details, flaggedIds) {
  const limits = entryTimeLimits(details, present());
  return ({id, at}) => [flaggedIds.has(id) && marks.duplicate, entryTimeProblem(at, limits) && marks.outOfRange];
}

/** Takes a stored record and its entries in timeline order. Returns a function from one of them to its marks. */
export function marksIn(record, ordered) {
  const repeats = findRepeats(ordered);
  const cautionsFor = cautionsIn(record.details, assessRecord(record).flaggedIds);
  return (entry) =>
    [
      ...cautionsFor(entry),
      repeats.has(entry.id) && marks.repeat,
      entry.editedAt && (isOnlyMoved(entry) ? marks.moved : marks.edited),
      wasAddedLater(entry) && marks.addedLater,
    ].filter(Boolean);
}
