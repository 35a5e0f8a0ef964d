import {centreOf, touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {
  beginCase,
  enter,
  expectMessage,
  expectRows,
  launch,
  renamePhrase,
  restart,
  showing,
  tapShowing,
} from './support/Steps';
import {storedRows} from './support/StoredRows';

const [vf, vt, pea, asystole] = ['VF confirmed', 'Pulseless VT confirmed', 'PEA confirmed', 'Asystole confirmed'];

const storedTexts = async (page) => (await storedRows(page)).phrases.map(({text}) => text);

/** Waits until the list is stored with these first, then checks that they lead the quick phrases after a restart. */
async function expectFirstPhrases(page, texts) {
  await expect.poll(async () => (await storedTexts(page)).slice(0, texts.length)).toEqual(texts);
  await restart(page);
  await expect(control(page, 'quick-phrase')).toHaveCount(6);
  expect((await control(page, 'quick-phrase').allTextContents()).slice(0, texts.length)).toEqual(texts);
}

async function deletePhrase(page, text) {
  await control(page, 'phrase-row').getByText(text, {exact: true}).tap();
  await tap(page, 'phrase-delete', 'confirm');
}

test.beforeEach(async ({page}) => {
  await launch(page);
  await beginCase(page);
  await tapShowing(page, 'quick-phrase', vf);
  await tap(page, 'open-phrases', 'edit-phrases');
});

test('a phrase is added in a new group and logged, after an empty and an overlong one are refused @phone', async ({
  page,
}) => {
  await tap(page, 'add-phrase', 'phrase-save');
  await expectMessage(page, 'cannot be empty');
  await enter(page, 'phrase-text', 'x'.repeat(81));
  await tap(page, 'phrase-save');
  await expectMessage(page, '80 characters');
  await expect(control(page, 'phrase-text')).toHaveValue('x'.repeat(81));
  await enter(page, 'phrase-text', 'Perfusionist called');
  await enter(page, 'phrase-group', 'Theatre');
  await tap(page, 'phrase-save', 'go-back');
  await expect(page.getByRole('dialog').getByRole('heading', {name: 'Theatre'})).toBeAttached();
  await tapShowing(page, 'phrase', 'Perfusionist called');
  await expectRows(page, 'ticker-row', ['Perfusionist called', vf]);
});

test('renaming and deleting change the list, and past notes keep their text', async ({page}) => {
  await renamePhrase(page, vf, 'Coarse VF');
  await deletePhrase(page, vt);
  await expectFirstPhrases(page, ['Coarse VF', pea, asystole]);
  await expectRows(page, 'ticker-row', [vf]);
});

test('a phrase is dragged to a new place @phone', async ({page}) => {
  const handles = control(page, 'drag-phrase');
  const [from, to] = [await centreOf(handles.nth(0)), await centreOf(handles.nth(2))];
  await (await touchScreen(page)).drag(from, {y: to.y - from.y});
  await expectFirstPhrases(page, [vt, pea, vf, asystole]);
});

test('the arrows reorder by touch and by keyboard, keeping the focus', async ({page}) => {
  await page.getByRole('button', {name: `Move up ${asystole}`}).tap();
  await page.getByRole('button', {name: `Move down ${vf}`}).focus();
  await page.keyboard.press('Enter');
  await expect(control(page, 'phrase-row').nth(1)).toContainText(vf);
  await page.keyboard.press('Enter');
  await expectFirstPhrases(page, [vt, asystole, vf, pea]);
});

test('an emptied list stays empty after a restart', async ({page}) => {
  test.slow();
  for (const text of await storedTexts(page)) {
    await deletePhrase(page, text);
  }
  await expect.poll(() => storedTexts(page)).toEqual([]);
  await restart(page);
  await expect(showing(page, 'ticker-row', vf)).toBeVisible();
  await expect(control(page, 'quick-phrase')).toHaveCount(0);
  await tap(page, 'open-phrases');
  await expect(page.getByText('The list is empty')).toBeVisible();
});
