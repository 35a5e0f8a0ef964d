// `npm test`: everything from a fresh clone to the unit tests and the browser tests on the production build.
const {installAndBuild} = require('./Build');
const {ensureChromium} = require('./Chromium');
const {npm} = require('./Run');

installAndBuild();
ensureChromium();
npm(['run', 'test:unit']);
npm(['run', 'test:browser']);
