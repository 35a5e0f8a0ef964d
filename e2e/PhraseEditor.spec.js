import {startingPhrases} from '../js/catalog/StartingPhrases';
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

const [firstGroup, secondGroup] = startingPhrases;
const [first, second, third, fourth] = firstGroup.phrases;

const storedTexts = async (page) => (await storedRows(page)).phrases.map(({text}) => text);

/** Waits until the list is stored with these first, then checks that they lead the quick phrases after a restart. */
async function expectFirstPhrases(page, texts) {
  await expect.poll(async () => (await storedTexts(page)).slice(0, texts.length)).toEqual(texts);
  await restart(page);
  await expect(control(page, 'quick-phrase')).toHaveCount(6);
  expect((await control(page, 'quick-phrase').allTextContents()).slice(0, texts.length)).toEqual(texts);
}

const storedGroups = async (page) => [...new Set((await storedRows(page)).phrases.map(({group}) => group))];

async function addPhrase(page, text, group) {
  await tap(page, 'add-phrase');
  await enter(page, 'phrase-text', text);
  await enter(page, 'phrase-group', group);
  await tap(page, 'phrase-save');
}

async function deletePhrase(page, text) {
  await control(page, 'phrase-row').getByText(text, {exact: true}).tap();
  await tap(page, 'phrase-delete', 'confirm');
}

test.beforeEach(async ({page}) => {
  await launch(page);
  await beginCase(page);
  await tapShowing(page, 'quick-phrase', first);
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
  await expectRows(page, 'ticker-row', ['Perfusionist called', first]);
});

test('renaming and deleting change the list, and past notes keep their text', async ({page}) => {
  await renamePhrase(page, first, 'Coarse VF');
  await deletePhrase(page, second);
  await expectFirstPhrases(page, ['Coarse VF', third, fourth]);
  await expectRows(page, 'ticker-row', [first]);
});

test('a phrase is dragged to a new place @phone', async ({page}) => {
  const handles = control(page, 'drag-phrase');
  const [from, to] = [await centreOf(handles.nth(0)), await centreOf(handles.nth(2))];
  await (await touchScreen(page)).drag(from, {y: to.y - from.y});
  await expectFirstPhrases(page, [second, third, first, fourth]);
});

test('the arrows reorder by touch and by keyboard, keeping the focus', async ({page}) => {
  await page.getByRole('button', {name: `Move up ${fourth}`}).tap();
  await page.getByRole('button', {name: `Move down ${first}`}).focus();
  await page.keyboard.press('Enter');
  await expect(control(page, 'phrase-row').nth(1)).toContainText(first);
  await page.keyboard.press('Enter');
  await expectFirstPhrases(page, [second, fourth, first, third]);
});

test('a new phrase joins its group in any letter case, and is scrolled into view @phone', async ({page}) => {
  const {group} = startingPhrases.at(-1);
  await addPhrase(page, 'Coroner informed', group.toUpperCase());
  await expect(showing(page, 'phrase-row', 'Coroner informed')).toBeInViewport({ratio: 0.9});
  expect((await storedRows(page)).phrases.at(-1)).toMatchObject({text: 'Coroner informed', group});
});

test('a group is renamed, and moved with its phrases @phone', async ({page}) => {
  await tapShowing(page, 'group-row', firstGroup.group);
  await enter(page, 'group-name', ' ');
  await tap(page, 'group-save');
  await expectMessage(page, 'cannot be empty');
  await enter(page, 'group-name', 'Ward 7');
  await tap(page, 'group-save', 'group-down');
  await expect.poll(async () => (await storedGroups(page)).slice(0, 2)).toEqual([secondGroup.group, 'Ward 7']);
  await expectFirstPhrases(page, secondGroup.phrases.slice(0, 4));
});

test('an arrow on a group’s only phrase moves the group, and keeps it in view', async ({page}) => {
  await addPhrase(page, 'Perfusionist called', 'Theatre');
  for (const place of [-2, -3, -4, -5]) {
    await page.getByRole('button', {name: 'Move up Perfusionist called'}).tap();
    await expect.poll(async () => (await storedGroups(page)).at(place)).toBe('Theatre');
    await expect(showing(page, 'group-row', 'Theatre')).toBeInViewport();
  }
});

test('an emptied list stays empty after a restart', async ({page}) => {
  test.slow();
  for (const text of await storedTexts(page)) {
    await deletePhrase(page, text);
  }
  await expect.poll(() => storedTexts(page)).toEqual([]);
  await restart(page);
  await expect(showing(page, 'ticker-row', first)).toBeVisible();
  await expect(control(page, 'quick-phrase')).toHaveCount(0);
  await tap(page, 'open-phrases');
  await expect(page.getByText('The list is empty')).toBeVisible();
});
