import {START} from './Clock';
import {expect} from './Fixtures';
import {control, tap} from './ShortCase';
import {beginCase, enter, expectMessage, launch, log, restartTimer} from './Steps';
import {applyMerge, fileOf, importAndOpen, importFile, mergeFile, readJson, reference} from './Transfers';

/** Each tour opens a fresh app and calls `look(name)` on every screen, sheet and dialog along its way. */
export const tours = {
  async 'the case list and Settings'(page, look) {
    const visit = await beginTour(page, look);
    await visit('empty case list', 'new-case');
    await importFile(page, reference('refused/plain-text.json'));
    await visit('refused file', 'dismiss-message');
    await tap(page, 'dismiss-message', 'open-settings', 'add-preset');
    await visit('Settings', 'message');
    await tap(page, 'edit-phrases');
    await visit('phrase editor', 'drag-phrase');
    await tap(page, 'phrase-row');
    await visit('phrase form', 'phrase-save');
    await tap(page, 'go-back', 'go-back', 'go-back', 'new-case');
    await visit('New case', 'new-case-save');
    await tap(page, 'go-back');
    await importFile(page, reference('vf-midnight.json'));
    await visit('case list', 'case-row');
    await tap(page, 'delete-case');
    await visit('delete question', 'confirm');
  },

  async 'the Live panel and its sheets'(page, look) {
    const visit = await beginTour(page, look);
    await beginCase(page, {label: 'Ward 4 drill', training: true});
    await visit('new Live panel', 'elapsed');
    await restartTimer(page);
    await log(page, 'rhythm_check');
    await control(page, 'ticker-row').getByText('Add rhythm').tap();
    await visit('details and a correction', 'correction');
    await log(page, 'adrenaline', 'rosc');
    await visit('ROSC question', 'confirm');
    await tap(page, 'open-phrases');
    await visit('Phrases', 'phrase');
    await tap(page, 'type-note', 'note-save');
    await visit('typed note', 'message');
    await tap(page, 'go-back', 'open-timer');
    await visit('Timer', 'timer-start');
    await tap(page, 'go-back', 'end-case');
    await visit('End case question', 'confirm');
  },

  async 'the Timeline and its sheets'(page, look) {
    const visit = await beginTour(page, look);
    await importAndOpen(page, reference('vf-midnight.json'));
    await visit('Timeline', 'timeline-row');
    await tap(page, 'timeline-row');
    await enter(page, 'time-input', '25:00:00');
    await tap(page, 'entry-save');
    await expectMessage(page, 'hh:mm:ss');
    await visit('entry editor', 'entry-save');
    await tap(page, 'go-back', 'confirm', 'add-entry', 'choose-shock');
    await visit('Add entry', 'energy-input');
    await tap(page, 'go-back', 'confirm', 'edit-case');
    await visit('case details', 'case-save');
  },

  async 'the Report'(page, look) {
    const visit = await beginTour(page, look);
    const record = await readJson(reference('vf-midnight.json'));
    await importAndOpen(page, fileOf({...record, entries: record.entries.slice(0, -1)}));
    await tap(page, 'open-report');
    await visit('Report with a gap', 'record-gap');
  },

  async 'the merge preview'(page, look) {
    const visit = await beginTour(page, look);
    await importAndOpen(page, reference('copy-a.json'));
    await mergeFile(page, reference('copy-b.json'));
    await visit('conflicts', 'conflict-row');
    await applyMerge(page);
    await visit('possible duplicates', 'delete-copies');
    await tap(page, 'check-counts');
    await visit('Check counts', 'pair-row');
    await tap(page, 'go-back', 'go-back');
    await importFile(page, reference('pea-tablet.json'));
    await control(page, 'case-row').filter({hasText: 'PEA'}).tap();
    await mergeFile(page, reference('pea-phone.json'));
    await visit('other case question', 'confirm');
    await tap(page, 'confirm');
    await visit('clock question', 'clock-move');
    await tap(page, 'clock-move', 'clock-by-hand', 'shared-adrenaline');
    await visit('clocks by hand', 'clock-amount');
  },
};

async function beginTour(page, look) {
  await page.clock.install({time: START});
  await launch(page);
  return async (name, id) => {
    await expect(control(page, id).first()).toBeVisible();
    await look(name);
  };
}
