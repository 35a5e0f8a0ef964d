const {PNG} = require('pngjs');

const isPng = (bytes) => bytes.toString('latin1', 1, 4) === 'PNG';
const pixelsOf = (bytes) => PNG.sync.read(bytes).data;

// Versions of zlib compress one picture to different bytes.
const isSame = (one, other) =>
  one.equals(other) || (isPng(one) && isPng(other) && pixelsOf(one).equals(pixelsOf(other)));

/** The paths at which two Maps of files differ, counting those that only one has. */
const driftedFiles = (present, fresh) =>
  [...new Set([...present.keys(), ...fresh.keys()])]
    .filter((name) => !(present.has(name) && fresh.has(name) && isSame(present.get(name), fresh.get(name))))
    .sort();

module.exports = {driftedFiles};
