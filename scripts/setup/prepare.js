// npm runs this after an install in the checkout, before `npm pack`, and when installing from a git address.
const fs = require('node:fs');
const path = require('node:path');
const {name} = require('../../package.json');
const {rootDir} = require('../../web/Paths');
const {installAndBuild} = require('./Build');

// Installing globally from git, npm builds in a temporary clone and by mistake links that clone in the package's place.
// The package would be unpacked through the link and deleted with the clone, so the link becomes a folder again.
// bundleDependencies in package.json makes npm wait for this before it unpacks the dependencies there.
function unlinkTemporaryClone() {
  const {npm_config_global: isGlobal, npm_config_global_prefix: prefix} = process.env;
  if (isGlobal === 'true' && path.basename(rootDir).startsWith('git-clone')) {
    const place = path.join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
    if (fs.existsSync(place) && fs.realpathSync(place) === rootDir) {
      fs.unlinkSync(place);
      fs.mkdirSync(place);
    }
  }
}

unlinkTemporaryClone();
installAndBuild();
