const fs = require('node:fs');
const path = require('node:path');
const {sources} = require('webpack');
const {rootDir} = require('./Paths');

const copiedFiles = {
  'manifest.webmanifest': 'web/manifest.webmanifest',
  'icon-180.png': 'assets/icon-180.png',
  'icon-192.png': 'assets/icon-192.png',
  'icon-512.png': 'assets/icon-512.png',
  'licences/Roboto.txt': 'node_modules/@expo-google-fonts/roboto/LICENSE_FONT',
  'licences/Icons.txt': 'web/IconLicence.txt',
};

/** A webpack plugin that adds the files which go into the build as they are, under fixed names. */
function copyFiles(compiler) {
  compiler.hooks.thisCompilation.tap('copyFiles', (compilation) => {
    compilation.hooks.additionalAssets.tap('copyFiles', () => {
      for (const [name, file] of Object.entries(copiedFiles)) {
        compilation.emitAsset(name, new sources.RawSource(fs.readFileSync(path.join(rootDir, file))));
      }
    });
  });
}

module.exports = {copyFiles};
