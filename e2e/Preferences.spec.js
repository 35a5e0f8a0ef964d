import {PNG} from 'pngjs';
import {expect, test} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {beginCase, enter, launch, launchHeld, launchIntoCase, showing} from './support/Steps';
import {applyMerge, fileOf, importAndOpen, mergeFile, readJson, reference} from './support/Transfers';

test.describe('with forced colours', () => {
  test.use({forcedColors: 'active', colorScheme: 'dark'});

  /** The colour that is painted at a fraction of a control's width and height. */
  async function colourIn(locator, across, down) {
    const {x, y, width, height} = await locator.boundingBox();
    const clip = {x: x + across * width, y: y + down * height, width: 1, height: 1};
    return PNG.sync.read(await locator.page().screenshot({clip})).data.toString('hex', 0, 3);
  }

  test('a chosen tile, a switch, a sheet’s edge and the phase bar still show', async ({page}) => {
    await launchHeld(page);
    await tap(page, 'open-settings');
    const tile = (checked) => page.getByRole('radio', {checked}).first();
    expect(await colourIn(tile(true), 0.1, 0.5)).not.toBe(await colourIn(tile(false), 0.1, 0.5));

    const track = control(page, 'sound-on').locator('> :last-child');
    const ends = async () => [await colourIn(track, 0.2, 0.5), await colourIn(track, 0.8, 0.5)];
    const on = await ends();
    await tap(page, 'sound-on');
    await expect(control(page, 'sound-on')).not.toBeChecked();
    const off = await ends();
    expect([on[0] !== on[1], off[0] !== off[1], on[0] !== off[0]]).toEqual([true, true, true]);

    await tap(page, 'go-back');
    await importAndOpen(page, reference('vf-midnight.json'));
    const bar = control(page, 'phase-bar');
    expect(await colourIn(bar, 0.05, 0.9), 'arrest and ROSC').not.toBe(await colourIn(bar, 0.45, 0.9));

    await tap(page, 'add-entry');
    const sheet = page.getByRole('dialog');
    expect(await colourIn(sheet, 0.01, 0.5)).not.toBe(await colourIn(sheet, -0.01, 0.5));
  });
});

test('Escape leaves a note’s sheet open while an input method is composing', async ({page, context}) => {
  await launchIntoCase(page);
  await tap(page, 'open-phrases', 'type-note');
  const note = control(page, 'note-input');
  await expect(note).toBeFocused();
  const session = await context.newCDPSession(page);
  await session.send('Input.imeSetComposition', {text: 'しんぱく', selectionStart: 4, selectionEnd: 4});
  await page.keyboard.press('Escape');
  await session.send('Input.insertText', {text: '心拍'});
  // Safari reports the key only after the composition has ended, with the input method's own code.
  await session.send('Input.dispatchKeyEvent', {type: 'rawKeyDown', key: 'Escape', windowsVirtualKeyCode: 229});
  await page.keyboard.type('!');
  await expect(note).toHaveValue('心拍!');
  await page.keyboard.press('Escape');
  await expect(note).toBeHidden();
});

test.describe('right-to-left text with a direction override', () => {
  // It has no Latin letter or digit, so any of those on the screen is the app's own.
  const [name, otherName] = ['\u202eניתן', '\u2069\u202eטלפון'];

  // Runs in the page.
  function reorderedSentences() {
    const found = new Set();
    const last = new Map();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      let block = node.parentElement;
      while (getComputedStyle(block).display === 'inline' && block.tagName !== 'text') {
        block = block.parentElement;
      }
      for (const {index} of node.data.matchAll(/[a-z\d]/gi)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        const [before, place] = [last.get(block), range.getBoundingClientRect()];
        if (before && Math.abs(place.bottom - before.bottom) < 6 && place.left < before.left) {
          found.add(block.textContent);
        }
        last.set(block, place);
      }
    }
    return [...found];
  }

  async function expectInOrder(page, id) {
    await expect(control(page, id).first()).toBeVisible();
    expect.soft(await page.evaluate(reorderedSentences), `beside ${id}`).toEqual([]);
  }

  async function renamed(file, source) {
    const record = await readJson(reference(file));
    const entries = record.entries.map((entry) => ({...entry, source, text: entry.text && source}));
    return fileOf({...record, case: {...record.case, label: source, createdOn: source}, entries});
  }

  test('reorders no sentence while recording @phone', async ({page}) => {
    await launchHeld(page);
    await beginCase(page, {label: name, training: true});
    await tap(page, 'open-phrases', 'type-note');
    await enter(page, 'note-input', name.repeat(8));
    await tap(page, 'note-save');
    await showing(page, 'ticker-row', name).first().getByRole('button').first().tap();
    await expectInOrder(page, 'correction');
    await tap(page, 'open-phrases', 'type-note');
    await enter(page, 'note-input', `${name}\n${name}`);
    await tap(page, 'go-back', 'end-case');
    await expectInOrder(page, 'confirm');
    await tap(page, 'cancel', 'open-cases', 'new-case');
    await expectInOrder(page, 'confirm');
  });

  test('reorders no sentence while merging and reviewing', async ({page}) => {
    await launch(page);
    await importAndOpen(page, await renamed('pea-tablet.json', name));
    await mergeFile(page, await renamed('pea-phone.json', otherName));
    await expectInOrder(page, 'confirm');
    await tap(page, 'confirm');
    await expectInOrder(page, 'clock-move');
    await tap(page, 'clock-move', 'clock-by-hand');
    await expectInOrder(page, 'clock-amount');
    await applyMerge(page);
    await expectInOrder(page, 'timeline-row');
    await tap(page, 'timeline-row');
    await expectInOrder(page, 'entry-save');
    await tap(page, 'go-back', 'open-report');
    await expectInOrder(page, 'report');
    await tap(page, 'go-back', 'go-back', 'delete-case');
    await expectInOrder(page, 'confirm');
  });
});
