const path = require('node:path');

/** The checkout. */
const rootDir = path.resolve(__dirname, '..');

/** Where the browser build is written, and where the browser tests find it. DIST_DIR moves it. */
const distDir = path.resolve(rootDir, process.env.DIST_DIR || 'dist');

module.exports = {distDir, rootDir};
