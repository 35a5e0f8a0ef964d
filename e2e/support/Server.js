const fs = require('node:fs');
const path = require('node:path');
const {buildHandler, listen} = require('../../bin/StaticServer');
const {distDir} = require('../../web/Paths');

/**
 * Serves a build under `base` on a free loopback port, as the serve command does. Resolves to its `url`, the paths of
 * the `requests` that it has had, and `stop()`.
 */
async function startServer({dir = distDir, base = '/'} = {}) {
  if (!fs.existsSync(path.join(dir, 'index.html'))) {
    throw new Error(`There is no build in ${dir}. Run "npm run build:web" first.`);
  }
  const serveBuild = buildHandler(dir);
  const requests = [];
  const {server, origin} = await listen((request, response) => {
    requests.push(request.url);
    if (request.url.startsWith(base)) {
      request.url = request.url.slice(base.length - 1);
      serveBuild(request, response);
    } else {
      response.writeHead(404).end();
    }
  }, 0);
  const stop = () =>
    new Promise((resolve) => {
      server.close(() => resolve());
      server.closeAllConnections();
    });
  return {url: origin + base, requests, stop};
}

module.exports = {startServer};
