import {entries} from './Counting';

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
  exportedNamesakes:
    'The counts are not final, and two devices have one name, so a third device may not say so. Check the counts here and export again.',
  exportedDamaged: 'The export lacks the entries that could not be read.',
};
