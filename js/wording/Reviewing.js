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
  duplicates: (count) => counted(count, 'possible duplicate'),
  disagreeing: 'Copies whose energy or text differs are left for you to settle.',
  stillCounted: 'Two devices logged the same event moments apart. Both count until one is deleted.',
  deleteCopies: 'Delete copies',
  deleteCopiesTitle: (count) => `Delete ${counted(count, 'copy', 'copies')}?`,
  deleteCopiesBody:
    'One entry of each pair stays: the one with an energy or text, or else the one that was made first.',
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
