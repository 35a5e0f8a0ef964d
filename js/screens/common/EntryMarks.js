import {entryTimeProblem} from '../../record/Cases';
import {toMs} from '../../record/Instants';
import {words} from '../../wording';

/** Turns `[applies, text, tone]` rows into the marks of an EntryLine. */
export const marksFrom = (rows) => rows.filter(([applies]) => applies).map(([, text, tone]) => ({text, tone}));

/** The rows for `marksFrom` that the Timeline and the merge preview share. */
export const cautionsFor = (entry, {details, flaggedIds, now}) => [
  [flaggedIds.has(entry.id), words.marks.duplicate, 'caution'],
  [entryTimeProblem(toMs(entry.at), details, now), words.marks.outOfRange, 'caution'],
];
