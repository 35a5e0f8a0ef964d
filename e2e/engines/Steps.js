import {setTimeout as pause} from 'node:timers/promises';
import {expect} from '@playwright/test';
import {By, Key} from 'selenium-webdriver';
import {DOUBLE_TAP_MS} from '../../js/device/touch/Presses';

// Runs in the page. Screens beneath the one in view stay there, hidden or inert.
const findControls = (id) =>
  [...document.querySelectorAll(`[data-testid="${id}"]`)].filter(
    (element) => element.checkVisibility({visibilityProperty: true}) && !element.closest('[inert]'),
  );

/** What a person does with the app in a WebDriver session, by test id. Each step waits for its control. */
export function stepsIn(driver) {
  const controls = (id) => driver.executeScript(findControls, id);
  const textOf = async (element) => (await element.getText()).replace(/\s+/g, ' ');

  async function control(id, index = 0) {
    await expect.poll(async () => (await controls(id)).length, `${id} is shown`).toBeGreaterThan(index);
    return (await controls(id))[index];
  }

  async function clickNth(id, index) {
    // Sooner, a click where the last one was would be the second half of a double tap.
    await pause(DOUBLE_TAP_MS);
    await (await control(id, index)).click();
  }

  async function click(...ids) {
    for (const id of ids) {
      await clickNth(id, 0);
    }
  }

  async function enter(id, text) {
    await click(id);
    const field = await control(id);
    await field.sendKeys(Key.chord(Key.CONTROL, 'a'));
    await field.sendKeys(text);
  }

  /** Clicks a control that opens the file chooser. WebDriver cannot work that dialog, so it is kept shut. */
  async function chooseFile(id, file) {
    await driver.executeScript(() =>
      document.addEventListener('click', (event) => event.target.type === 'file' && event.preventDefault()),
    );
    await click(id);
    await driver.findElement(By.css('input[type=file]')).sendKeys(file);
  }

  /** Waits until there are as many of these controls as patterns, each with a text that matches its own. */
  const expectTexts = (id, ...patterns) =>
    expect(async () =>
      expect(await Promise.all((await controls(id)).map(textOf)), id).toEqual(patterns.map(expect.stringMatching)),
    ).toPass();

  return {chooseFile, click, clickNth, enter, expectTexts};
}
