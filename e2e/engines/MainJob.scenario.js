import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from '@playwright/test';
import {makeEntry} from '../support/MadeRecords';
import {startServer} from '../support/Server';
import {engines, startEngine} from './Engines';
import {stepsIn} from './Steps';

const clockOf = (instant) => new Date(instant).toISOString().slice(11, 19);

async function runMainJob(driver, server, home) {
  const {chooseFile, click, clickNth, enter, expectTexts} = stepsIn(driver);
  const downloads = () => fs.readdirSync(home).filter((name) => name.startsWith('resus-log'));
  const seen = new Set();

  async function exportRecord() {
    await click('export-json');
    let record;
    await expect(() => {
      const name = downloads().find((candidate) => !seen.has(candidate) && candidate.endsWith('.json'));
      record = JSON.parse(fs.readFileSync(path.join(home, name), 'utf8'));
      seen.add(name);
    }, 'a whole file is downloaded').toPass();
    return record;
  }

  await test.step('record', async () => {
    await driver.get(server.url);
    await click('new-case', 'new-case-save', 'open-timer');
    await enter('timer-custom', '10');
    await click('timer-start', 'log-cpr_start', 'log-shock', 'energy-200', 'log-adrenaline');
    await expectTexts('count-adrenaline', /^1$/);
  });

  await test.step('reload, and let the timer end', async () => {
    await driver.navigate().refresh();
    await expectTexts('count-shock', /^1$/);
    await expectTexts('count-adrenaline', /^1$/);
    await expectTexts('countdown', /Done/);
  });

  await test.step('hand over to a second tab and back', async () => {
    const first = await driver.getWindowHandle();
    await driver.switchTo().newWindow('tab');
    await driver.get(server.url);
    await click('take-over', 'log-adrenaline');
    await expectTexts('count-adrenaline', /^2$/);
    await driver.switchTo().window(first);
    await click('take-over');
    await expectTexts('count-adrenaline', /^2$/);
  });

  await test.step('start with the server stopped', async () => {
    await driver.executeScript(() => navigator.serviceWorker.ready.then(() => {}));
    await server.stop();
    await driver.get(`${server.url}?from=home-screen`);
    await click('log-rosc', 'end-case', 'confirm');
  });

  const before = await test.step('export', exportRecord);
  const [dose, rosc] = ['adrenaline', 'rosc'].map((wanted) => before.entries.find(({type}) => type === wanted));
  const correctedTime = clockOf(Date.parse(before.case.startedAt) + 1000);

  await test.step('correct a time', async () => {
    await clickNth('timeline-row', before.entries.indexOf(dose));
    await enter('time-input', correctedTime);
    await click('entry-save');
  });

  await test.step('merge', async () => {
    const file = path.join(home, 'other-tablet.json');
    const airway = makeEntry(before.case.id, {type: 'airway', at: Date.parse(rosc.at) - 1});
    fs.writeFileSync(file, JSON.stringify({...before, entries: [rosc, airway]}));
    await chooseFile('merge-file', file);
    await expectTexts('merge-new', /^\D*1(?!\d)/);
    await click('merge-apply');
  });

  const {entries} = await test.step('export again', exportRecord);
  expect(entries.filter(({type}) => type !== 'timer_end')).toMatchObject([
    {id: dose.id, at: expect.stringContaining(correctedTime), editedAt: expect.any(String)},
    {type: 'cpr_start'},
    {type: 'shock', energyJ: 200},
    {type: 'adrenaline'},
    {type: 'airway', source: 'Other tablet'},
    rosc,
  ]);
  expect(entries.filter(({type}) => type === 'timer_end')).toHaveLength(1);
}

for (const [name, engine] of Object.entries(engines)) {
  test(`a case is recorded, corrected, merged and exported in ${name}`, async () => {
    const home = test.info().outputPath('home');
    fs.mkdirSync(home);
    const {driver, stop} = await startEngine(engine, home);
    const server = await startServer();
    try {
      await runMainJob(driver, server, home);
    } finally {
      await Promise.all([stop(), server.stop()]);
    }
  });
}
