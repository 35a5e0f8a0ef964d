import {counted} from './Counting';

export const cases = {
  title: 'Cases',
  newCase: 'New case',
  nextDrill: 'Next drill',
  importJson: 'Import JSON',
  importShort: 'Import',
  settings: 'Settings',
  empty: 'No cases yet',
  noneRead: 'The stored cases could not be read',
  emptyHint: 'Start a case when an arrest or a drill begins, or import one from another device.',
  events: (count) => counted(count, 'event'),
  unreadable: 'Case with unreadable details',
  unreadableHint: 'Tap to open what can be read',
  cannotOpen: 'This case could not be read. It has not been changed.',
  deleteCase: (name) => `Delete the case ${name}`,
  endings: {rosc: 'ROSC', termination: 'Terminated'},
  noEnding: 'No ending recorded',
  notExported: 'Not exported',
  changedSinceExport: 'Changed since export',
  label: 'Label (optional)',
  labelHint: 'A place or a drill’s name. It is part of the export.',
  trainingHint: 'Marks a drill, so that it is not taken for a real case.',
  start: 'Start',
  end: 'End',
  begin: 'Start case',
  details: 'Case details',
  editDetails: 'Edit case details',
};

export const caseFilter = {
  kind: 'Kind of case',
  kinds: {all: 'All', real: 'Real', training: 'Training'},
  month: 'Month',
  anyMonth: 'Any month',
  chooseMonth: (month) => `${month}. Choose a month`,
  count: (count) => counted(count, 'case'),
  none: 'No case is of this kind and month.',
  showAll: 'Show all cases',
};

export const deleteCase = {
  title: 'Delete this case?',
  active: 'It is Active, and still being recorded.',
  neverExported: 'It has changes that were never exported.',
  unchanged: 'It has not changed since it was imported or last exported.',
  changedSince: (time) => `A file was last handed over on ${time}. Later changes were never exported.`,
  unchangedSince: (time) => `A file was last handed over on ${time}, and the case has not changed since.`,
  onlyCopy: 'This may be the only copy. Deleting it cannot be undone.',
  failed: 'The case could not be deleted, and is still here. Try again.',
};

export const ending = {
  title: 'End this case?',
  now: (time) => `It will end at ${time}.`,
  earlier: (time) => `No event was logged since it was reopened, so it keeps its earlier end: ${time}.`,
  lastEntry: (time) => `No event was logged for over 30 minutes, so it will end where the recording stopped: ${time}.`,
  duration: (span) => `That makes a duration of ${span}.`,
  unlogged: (text) => `The note “${text}” was typed under Phrases, but has not been logged.`,
  afterwards: 'Its timer stops. You can still correct it, or reopen it, from the Timeline.',
  confirm: 'End case',
  at: (time) => `End at ${time}`,
  nowInstead: 'End now',
  closeFirstTitle: 'Close the current case first?',
  stillActive: (name) => `${name} is still Active, and only one case can be. It closes when the other starts.`,
  closeAndGoOn: 'Close it and go on',
};
