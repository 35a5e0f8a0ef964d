import {counted} from './Counting';

export const timeline = {
  title: 'Timeline',
  empty: 'No entries yet. Add one, or merge a file from another device.',
  addEntry: 'Add entry',
  addShort: 'Add',
  mergeFile: 'Merge file',
  mergeShort: 'Merge',
  exportJson: 'Export JSON',
  exportShort: 'Export',
  reopen: 'Reopen case',
  reopenShort: 'Reopen',
  liveShort: 'Live',
  afterEnd: (count) => `${counted(count, 'event')} after the end of this case`,
  afterEndBody: 'The counts include such events, but the duration and the bar stop at the end.',
  correctEnd: 'Correct the end',
};

export const entryEditor = {
  event: 'What happened',
  energy: 'Energy (J)',
  noEnergy: 'None',
  phrasesOf: (group) => `Phrases: ${group}`,
  detail: 'Detail',
  note: 'Note',
  optionalNote: 'Note (optional)',
  guessedTime: 'This time is only a guess. Set it to when the event happened.',
  firstLogged: 'First logged: ',
  earlier: 'Earlier: ',
  madeOn: (source, time) => `Made on ${source}, ${time}`,
  refused: (cause) => `Nothing was saved. ${cause}`,
  deleteTitle: 'Delete this entry?',
  deleteBody: 'It leaves the Timeline and the counts. An export still carries it, marked as deleted.',
};

/** The question about a corrected time that is allowed, but surprising. */
export const doubts = {
  title: 'Is this time right?',
  startAfterFirst: (span) => `The case would start ${span} after its first entry.`,
  endBeforeLast: (span) => `The case would end ${span} before its last event.`,
  veryLong: (span) => `The case would last ${span}. Check the dates.`,
  longAfterEnd: (span) => `This entry would be ${span} after the end of the case. Check the date.`,
  saveAnyway: 'Save anyway',
};
