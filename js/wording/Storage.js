import {counted, entries, listed} from './Counting';

export const storage = {
  writeFailed: 'Not saved yet. Keep recording; the app is retrying.',
  allSaved: 'The waiting changes are saved.',
  unsaved: (count) => `${count ? entries(count) : 'Changes'} not saved. Retrying; keep the app open.`,
  unread: (parts) => `Could not read ${listed(parts)}.`,
  parts: {
    cases: 'the stored cases',
    settings: 'the settings (defaults in use)',
    phrases: 'the phrases (defaults in use)',
    details: 'this case’s details (check them in its Timeline)',
    timer: 'the timer',
    history: 'some earlier versions of this case’s entries',
    entries: (count) => `${count > 1 ? 'up to ' : ''}${entries(count)} of this case`,
  },
  erased: (lostCases) =>
    `The browser erased the stored records. ${
      lostCases > 0
        ? `${counted(lostCases, 'case is', 'cases are')} lost; import ${lostCases === 1 ? 'its file' : 'their files'}. `
        : ''
    }What was open is stored again.`,
  strandedElsewhere: 'The other tab has changes that are not saved. Go back to it.',
  mayEvict:
    'This browser may erase the records by itself. Export each case that you need, and install the app from the browser’s menu so that it keeps them.',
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
  strandedHere: (count) => `${count ? entries(count) : 'Changes'} not saved. Use this tab again to keep them.`,
  takeOver: 'Use this tab',
  crashTitle: 'This screen stopped working',
  crash: 'What you recorded is saved.',
  crashUnsaved: 'Some changes are not saved yet. The app is retrying; keep it open.',
  arriving: 'This part of the app has not loaded yet. Check the connection.',
  partCrashed: 'Part of the app failed. Recording goes on.',
  toLive: 'Back to the Live panel',
  toCases: 'Back to the cases',
};
