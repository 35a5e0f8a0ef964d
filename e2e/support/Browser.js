const {findChromium} = require('../../scripts/setup/Chromium');

// A made-up name that the test browser resolves to loopback. Unlike loopback's own names, it is not a secure origin.
const plainHttpHost = 'ward.test';

/** The address of a loopback server as an insecure origin, where service workers, Web Locks and more are absent. */
const overPlainHttp = (url) => url.replace('127.0.0.1', plainHttpHost);

/** Playwright's options for launching this machine's Chromium. */
const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--no-proxy-server', `--host-resolver-rules=MAP ${plainHttpHost} 127.0.0.1`],
};

module.exports = {launchOptions, overPlainHttp};
