const {once} = require('node:events');
const http = require('node:http');
const sirv = require('sirv');

const loopback = '127.0.0.1';

/**
 * A request handler for the build in `dir`. Files in static/ are named by their content; the rest are
 * checked each time.
 */
function buildHandler(dir) {
  return sirv(dir, {
    // Reads the folder at each request, so that a new build is served without a restart.
    dev: true,
    etag: true,
    setHeaders(response, pathname) {
      response.setHeader('Cache-Control', pathname.startsWith('/static/') ? 'max-age=31536000, immutable' : 'no-cache');
      response.setHeader('Content-Security-Policy', "frame-ancestors 'none'");
      response.setHeader('X-Content-Type-Options', 'nosniff');
    },
  });
}

/** Serves `handler` to this computer only, on `port` (0 for any free one). Resolves to `{server, origin}`. */
async function listen(handler, port) {
  const server = http.createServer(handler).listen(port, loopback);
  await once(server, 'listening');
  return {server, origin: `http://${loopback}:${server.address().port}`};
}

module.exports = {buildHandler, listen};
