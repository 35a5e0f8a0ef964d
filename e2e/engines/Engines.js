import {Builder} from 'selenium-webdriver';
import {findFreePort} from 'selenium-webdriver/net/portprober';
import {DriverService} from 'selenium-webdriver/remote';

/** Each engine's WebDriver server, which must be on PATH, and its capabilities given a folder for downloads. */
export const engines = {
  WebKit: {server: 'WebKitWebDriver', capabilities: () => ({browserName: 'MiniBrowser'})},
  Firefox: {
    server: 'geckodriver',
    capabilities: (downloads) => ({
      browserName: 'firefox',
      'moz:firefoxOptions': {
        args: ['--width=1180', '--height=900'],
        prefs: {'browser.download.folderList': 2, 'browser.download.dir': downloads},
      },
    }),
  },
};

/** Starts an engine with its home, and so its profile and its downloads, in `home`. Resolves `{driver, stop}`. */
export async function startEngine({server, capabilities}, home) {
  const port = await findFreePort();
  const env = {...process.env, HOME: home, TZ: 'UTC'};
  const service = new DriverService(server, {loopback: true, port, args: [`--port=${port}`], env});
  try {
    const address = await service.start();
    const driver = await new Builder().usingServer(address).withCapabilities(capabilities(home)).build();
    return {driver, stop: () => driver.quit().finally(() => service.kill())};
  } catch (error) {
    await service.kill();
    throw new Error(`${server} did not start a browser. See docs/browsers.md.`, {cause: error});
  }
}
