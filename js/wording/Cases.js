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
  deleteTitle: 'Delete this case?',
  deleteBody: (name, unexported) =>
    `${name}\n\n${unexported ? 'It has changes that were never exported. ' : ''}Deleting it cannot be undone.`,
  deleteFailed: 'The case could not be deleted. Try again.',
  label: 'Label (optional)',
  labelHint: 'A place or a drill’s name. It is part of the export.',
  trainingHint: 'Marks a drill, so that it is not taken for a real case.',
  start: 'Start',
  end: 'End',
  begin: 'Start case',
  details: 'Case details',
  editDetails: 'Edit case details',
};

export const ending = {
  title: 'End this case?',
  now: ({time, length}) => `It will end at ${time}, and last ${length}.`,
  earlier: ({time, length}) =>
    `No event was logged since it was reopened, so it keeps its earlier end: ${time}, after ${length}.`,
  lastEntry: ({time, length}) =>
    `Its last entry is over 30 minutes old, so it will end at that entry: ${time}, after ${length}.`,
  unlogged: (text) => `The note “${text}” was typed under Phrases, but has not been logged.`,
  afterwards: 'Its timer stops. You can still correct it, or reopen it, from the Timeline.',
  confirm: 'End case',
  at: (time) => `End at ${time}`,
  nowInstead: 'End now',
  closeFirstTitle: 'Close the current case first?',
  stillActive: (name) => `${name} is still Active, and only one case can be. It closes when the other starts.`,
  closeAndGoOn: 'Close it and go on',
};
