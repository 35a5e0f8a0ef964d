import {holdClock, pass} from './Clock';
import {expect} from './Fixtures';
import {control, startCase, tap} from './ShortCase';

/** The label of each event tile, by entry type, in the order of the specification. */
export const tiles = {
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
};

/** Opens the app and waits for its first screen. */
export async function launch(page, url = './') {
  await page.goto(url);
  await expect(control(page, 'aid-banner')).toBeVisible();
}

/** Opens the app with its clock held at `at`, or else at START. */
export async function launchHeld(page, at) {
  await holdClock(page, at);
  await launch(page);
}

/** Quits the app and opens it again, `awayS` seconds later by a controlled clock. */
export async function restart(page, awayS = 0) {
  await page.goto('about:blank');
  if (awayS > 0) {
    await pass(page, awayS);
  }
  await launch(page);
}

export const expectLivePanel = (page) => expect(control(page, 'log-shock')).toBeVisible();

/** Starts a case from the case list, with an optional label and Training flag, and waits for the Live panel. */
export async function beginCase(page, {label, training} = {}) {
  if (label) {
    await tap(page, 'new-case');
    await enter(page, 'new-case-label', label);
    await tap(page, ...(training ? ['new-case-training'] : []), 'new-case-save');
  } else {
    await startCase(page);
  }
  await expectLivePanel(page);
}

/** Opens a fresh app, with its clock held, on the Live panel of a new case. */
export async function launchIntoCase(page, at) {
  await launchHeld(page, at);
  await beginCase(page);
}

/** Replaces the text of a field. */
export const enter = (page, id, text) => control(page, id).fill(text);

/** The controls with this test id that show some text. */
export const showing = (page, id, text) => control(page, id).filter({hasText: text});

/** Taps the one control with this test id that shows some text. */
export const tapShowing = (page, id, text) => showing(page, id, text).tap();

/** Waits until there are as many of these controls as texts, each containing its own. */
export async function expectRows(page, id, texts) {
  await expect(control(page, id)).toHaveCount(texts.length);
  if (texts.length > 0) {
    await expect(control(page, id)).toContainText(texts);
  }
}

/** Waits until each control, by test id, holds that count as the first number in its text. */
export async function expectCounts(page, counts) {
  for (const [id, count] of Object.entries(counts)) {
    await expect(control(page, id), id).toHaveText(new RegExp(`^\\D*${count}(?!\\d)`), {useInnerText: true});
  }
}

/** Waits for a toast or inline error that says something. */
export const expectMessage = (page, text) => expect(showing(page, 'message', text)).toBeVisible();

/** Taps event tiles in turn, waiting for each to reach the ticker. */
export async function log(page, ...types) {
  for (const type of types) {
    await tap(page, `log-${type}`);
    await expect(control(page, 'ticker-row').first()).toContainText(tiles[type]);
  }
}

/** Logs events in turn, each `gapS` seconds after the last by a controlled clock. */
export async function logApart(page, gapS, ...types) {
  for (const type of types) {
    await pass(page, gapS);
    await log(page, type);
  }
}

/** Starts the timer from the header, and waits until it runs. */
export async function restartTimer(page) {
  await tap(page, 'timer-restart');
  await expectTimerRunning(page);
}

/** Starts or resumes the timer from its controls, after tapping the controls `ids` there. */
export async function startTimer(page, ...ids) {
  await tap(page, 'open-timer', ...ids, 'timer-start');
  await expectTimerRunning(page);
}

const expectTimerRunning = (page) => expect(control(page, 'timer-card')).not.toContainText(/Not started|Paused|Done/);

/** Ends the Active case and waits for its Timeline. */
export async function endCase(page) {
  await tap(page, 'end-case', 'confirm');
  await expect(control(page, 'reopen-case')).toBeVisible();
}

/** Opens Settings from the case list, runs `change`, and goes back. */
export async function inSettings(page, change) {
  await tap(page, 'open-settings');
  await change();
  await tap(page, 'go-back');
}

/** Adds energy presets in Settings. */
export async function addPresets(page, ...energies) {
  for (const joules of energies) {
    await enter(page, 'new-preset', String(joules));
    await tap(page, 'add-preset');
    await expect(showing(page, 'energy-preset', new RegExp(`(^|\\D)${joules} J`))).toBeVisible();
  }
}

/** Renames a phrase in the phrase editor. */
export async function renamePhrase(page, from, to) {
  await tapShowing(page, 'phrase-row', from);
  await enter(page, 'phrase-text', to);
  await tap(page, 'phrase-save');
  await expect(showing(page, 'phrase-row', to)).toBeVisible();
}

/** Opens the editor of the Timeline row that shows some text, types a time, and saves. */
export async function retime(page, rowText, time) {
  await tapShowing(page, 'timeline-row', rowText);
  await enter(page, 'time-input', time);
  await tap(page, 'entry-save');
}

/** Adds a past entry from the Timeline. */
export async function addPastEntry(page, type, time) {
  await tap(page, 'add-entry', `choose-${type}`);
  await enter(page, 'time-input', time);
  await tap(page, 'entry-save');
  await expect(showing(page, 'timeline-row', time)).toContainText(tiles[type]);
}
