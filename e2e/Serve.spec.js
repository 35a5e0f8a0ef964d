import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {rootDir} from '../web/Paths';
import {expect, test} from './support/Fixtures';
import {control} from './support/ShortCase';

const command = path.join(rootDir, 'bin/serve.js');
const runToEnd = (args, env) =>
  spawnSync(process.execPath, [command, ...args], {encoding: 'utf8', env, timeout: 30_000});

test('the serve command serves the app on loopback', async ({page}) => {
  const server = spawn(process.execPath, [command, '--port', '0']);
  try {
    const [address] = String(await once(server.stdout, 'data')).match(/http:\/\/127\.0\.0\.1:\d+\//);
    const response = await page.goto(address);
    expect(response.headers()['cache-control']).toBe('no-cache');
    await expect(control(page, 'new-case').first()).toBeVisible();
  } finally {
    server.kill();
  }
});

test('it says when its port is taken, and does not move to another', ({baseURL}) => {
  const {port} = new URL(baseURL);
  expect(runToEnd(['--port', port])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Port ${port} is already in use`),
  });
});

test('it explains itself, a bad option and a missing build', () => {
  const failure = (words) => ({status: 1, stderr: expect.stringContaining(words)});
  expect(runToEnd(['--help'])).toMatchObject({status: 0, stdout: expect.stringContaining('default 7222')});
  expect(runToEnd(['--port', 'eighty'])).toMatchObject(failure('whole number'));
  expect(runToEnd(['--host'])).toMatchObject(failure('Usage:'));
  expect(runToEnd([], {...process.env, DIST_DIR: test.info().outputPath('absent')})).toMatchObject(failure('no build'));
});
