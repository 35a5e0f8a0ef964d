import {counted, entries, listed} from './Counting';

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
  duplicates: (count) => counted(count, 'possible duplicate'),
  disagreeing: 'Copies whose energy or text differs are left for you to settle.',
  stillCounted: 'Two devices logged the same event moments apart. Both count until one is deleted.',
  deleteCopies: 'Delete copies',
  deleteCopiesTitle: (count) => `Delete ${counted(count, 'copy', 'copies')}?`,
  deleteCopiesBody:
    'One entry of each pair stays: the one with an energy or text, or else the one that was made first.',
};

export const summary = {
  title: 'Summary',
  firstShock: 'First shock',
  shocks: 'Shocks',
  doses: 'Adrenaline doses',
  rosc: 'ROSC',
  total: 'Total duration',
  none: 'Not recorded',
  at: (times) => `at ${listed(times)}`,
  more: (count) => `and ${count} more`,
  phases: {arrest: 'Arrest', rosc: 'ROSC', rearrest: 'Re-arrest', terminated: 'Terminated'},
};

export const entryEditor = {
  event: 'What happened',
  energy: 'Energy (J)',
  noEnergy: 'None',
  note: 'Note',
  optionalNote: 'Note (optional)',
  madeOn: (source, time) => `Made on ${source}, ${time}`,
  refused: 'Nothing was saved.',
  deleteTitle: 'Delete this entry?',
  deleteBody: 'It leaves the Timeline and the counts. An export still carries it, marked as deleted.',
};

export const files = {
  reading: 'Reading the file…',
  comparing: 'Comparing the records…',
  saving: 'Saving…',
  exporting: 'Writing the file…',
  unopenable: 'The file could not be opened.',
  unchanged: (cause) => `${cause} Nothing was changed.`,
  notStored: 'This device could not store it. Its storage may be full.',
  unreadableTwin: 'This device holds that case but cannot read it. Delete it here first to import the file.',
  imported: (count) => `Imported a case with ${entries(count)}.`,
  importedClosed: 'Another case is Active, so the imported case came in Closed at its last entry.',
  exportFailed: 'The file could not be written. Try again.',
  exportedInParts: (count) =>
    `This case is too large for one file, so it went out in ${count} parts. Import each of them.`,
  exportedDamaged: 'The export lacks the entries that could not be read.',
};
