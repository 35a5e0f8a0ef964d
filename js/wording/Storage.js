import {entries, listed} from './Counting';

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
    history: 'some earlier versions of this case’s entries',
    entries: (count) => `up to ${entries(count)} of this case`,
  },
  tryAgain: 'Try again',
  slow: 'The stored records are slow to open.',
  goOn: 'Record without them',
};

export const fields = {
  names: {at: 'time', type: 'event', energyJ: 'energy', text: 'note', source: 'device', deleted: 'deletion'},
  noEnergy: 'no energy',
  noNote: 'no note',
  kept: 'Kept',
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
