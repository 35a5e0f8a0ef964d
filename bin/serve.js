#!/usr/bin/env node
const fs = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');
const open = require('open');
const {version} = require('../package.json');
const {distDir} = require('../web/Paths');
const {buildHandler, listen} = require('./StaticServer');

const defaultPort = '7222';

const usage = `Usage: cardiac-arrest-record [options]

Serves Cardiac Arrest Record to this computer only.

  -p, --port <number>  The port to serve on (default ${defaultPort})
  -o, --open           Open the app in the default browser
  -v, --version        Show the version
  -h, --help           Show this help

The browser keeps records by address, so each port has its own cases.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: {
        port: {type: 'string', short: 'p', default: defaultPort},
        open: {type: 'boolean', short: 'o'},
        version: {type: 'boolean', short: 'v'},
        help: {type: 'boolean', short: 'h'},
      },
    }).values;
  } catch (error) {
    return fail(`${error.message}\n\n${usage}`);
  }
}

function whyNotServed(error, port) {
  return error.code === 'EADDRINUSE'
    ? `Port ${port} is already in use. If Cardiac Arrest Record is running there, open http://127.0.0.1:${port}/.\n` +
        'Otherwise stop that program, or choose another port with --port. Cases recorded on one port do not show on another.'
    : `Could not serve on port ${port}: ${error.message}`;
}

async function serve(options) {
  const port = Number(options.port);
  if (!/^\d+$/.test(options.port) || port > 65535) {
    fail(`The port must be a whole number up to 65535, not "${options.port}".`);
  }
  if (!fs.existsSync(path.join(distDir, 'index.html'))) {
    fail(`There is no build in ${distDir}. Run "npm run build:web" first.`);
  }
  const {origin} = await listen(buildHandler(distDir), port).catch((error) => fail(whyNotServed(error, port)));
  console.log(`Cardiac Arrest Record is at ${origin}/\nPress Ctrl+C to stop.`);
  if (options.open) {
    const sayUnopened = () => console.log('No browser could be opened. Open that address yourself.');
    open(`${origin}/`).then((opener) => opener.on('error', sayUnopened), sayUnopened);
  }
}

const options = readOptions();
if (options.help) {
  console.log(usage);
} else if (options.version) {
  console.log(version);
} else {
  serve(options);
}
