import {entries, listed} from './Counting';

export const common = {
  banner: 'Recording and teaching aid. It does not replace clinical judgement.',
  training: 'Training',
  active: 'Active',
  closed: 'Closed',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  save: 'Save',
  delete: 'Delete',
  back: 'Back',
  cases: 'Cases',
  live: 'Live panel',
  on: 'On',
  off: 'Off',
  menu: 'Menu',
  joules: (value) => `${value} J`,
  discardTitle: 'Discard what you typed?',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const events = {
  cpr_start: 'CPR start',
  cpr_pause: 'CPR pause',
  rhythm_check: 'Rhythm check',
  shock: 'Shock',
  adrenaline: 'Adrenaline',
  amiodarone: 'Amiodarone',
  airway: 'Airway',
  access: 'IV/IO access',
  rosc: 'ROSC',
  rearrest: 'Re-arrest',
  termination: 'Termination',
  note: 'Note',
  timer_end: 'Timer ended',
};

export const marks = {
  notSaved: 'Not saved',
  repeat: 'Repeat?',
  edited: 'Edited',
  addedLater: 'Added later',
  duplicate: 'Possible duplicate',
  outOfRange: 'Time out of range',
  deleted: 'Deleted',
};

/** The rule that a typed value broke, by the `rule` of a problem. */
export const rules = {
  energy: ({min, max}) => `An energy is a whole number from ${min} to ${max} J.`,
  seconds: ({min, max}) => `Enter a whole number of seconds from ${min} to ${max}.`,
  presetCount: ({min, max}) => `The list holds from ${min} to ${max} presets.`,
  presetRepeated: ({value}) => `${value} J is already a preset. Each may stand only once.`,
  empty: () => 'This cannot be empty.',
  tooLong: ({max, length}) => `The limit is ${max} characters, and this has ${length}.`,
  notATime: () => 'Enter a time as hh:mm:ss, such as 09:05:07 or 9:05:07 pm.',
  notADate: () => 'Choose a real date.',
  skippedTime: () => 'That time does not exist on that day, because the clocks went forward.',
  future: () => 'That time is in the future. It cannot be later than now.',
  longBeforeStart: () => 'An entry cannot be more than 1 hour before the start of the case.',
  startTooEarly: () => 'A case cannot start more than 24 hours ago.',
  startAfterEnd: () => 'The start cannot be later than the end.',
  endBeforeStart: () => 'The end cannot be earlier than the start.',
  noEvent: () => 'Choose what happened.',
};

export const timeEntry = {
  time: 'Time',
  date: 'Date',
  dateOf: (day) => `Date (${day})`,
  now: 'Now',
  step: (seconds) =>
    `${seconds < 0 ? '−' : '+'}${Math.abs(seconds % 60 ? seconds : seconds / 60)} ${seconds % 60 ? 's' : 'min'}`,
};

export const storage = {
  writeFailed: 'Not saved yet. Keep recording; the app is retrying.',
  allSaved: 'Everything is saved.',
  unsaved: (count) => `${count ? entries(count) : 'Changes'} not saved. Retrying; keep the app open.`,
  unread: (parts) => `Could not read ${listed(parts)}.`,
  parts: {
    cases: 'the stored cases',
    settings: 'the settings (defaults in use)',
    phrases: 'the phrases (defaults in use)',
    details: 'this case’s details (check them in its Timeline)',
    timer: 'the timer',
    entries: (count) => `up to ${entries(count)} of this case`,
  },
  tryAgain: 'Try again',
  slow: 'The stored records are slow to open.',
  goOn: 'Record without them',
};

export const shell = {
  name: 'Cardiac Arrest Record',
  otherTabTitle: 'Open in another tab',
  otherTab: 'Only one tab can record at a time, so that neither writes over the other.',
  takeOver: 'Use this tab',
  crashTitle: 'This screen stopped working',
  crash: 'What you recorded is safe.',
  toLive: 'Back to the Live panel',
  toCases: 'Back to the cases',
};
