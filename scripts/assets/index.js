// Draws the icons and writes the timer's tone into assets/. Follow it with `npm run prebuild:native`.
require('@babel/register');
const fs = require('node:fs');
const path = require('node:path');
const {CHIME_NAME, CHIME_RATE, chimeSamples} = require('../../js/device/tone/Chime');
const {drawIcon} = require('./Icon');
const {encodeWave} = require('./Wave');

const folder = path.join(__dirname, '../../assets');

// A launcher's mask spares the middle 80% of a web icon, and 61% of an Android adaptive one.
const files = {
  'icon.png': drawIcon({size: 1024, span: 0.72}),
  'icon-512.png': drawIcon({size: 512, span: 0.72}),
  'icon-192.png': drawIcon({size: 192, span: 0.72}),
  'icon-180.png': drawIcon({size: 180, span: 0.72}),
  'icon-adaptive.png': drawIcon({size: 1024, span: 0.5, transparent: true}),
  'icon-notification.png': drawIcon({size: 96, span: 0.96, transparent: true}),
  [`${CHIME_NAME}.wav`]: encodeWave(chimeSamples(), CHIME_RATE),
};

fs.mkdirSync(folder, {recursive: true});
for (const [name, bytes] of Object.entries(files)) {
  fs.writeFileSync(path.join(folder, name), bytes);
  console.log(`assets/${name}`);
}
