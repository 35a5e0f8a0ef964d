const {createHash} = require('node:crypto');
const fs = require('node:fs');
const subsetFont = require('subset-font');
const glyphs = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const {scriptRanges, textFonts} = require('./Fonts');

const iconFont = require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const keepFeatures = ['ccmp', 'kern', 'locl', 'mark', 'mkmk'];

function charactersIn(ranges) {
  return ranges.split(',').flatMap((range) => {
    const [first, last = first] = range.match(/[\dA-F]+/g).map((hex) => parseInt(hex, 16));
    return Array.from({length: last - first + 1}, (_, offset) => first + offset);
  });
}

async function emitSubset(loader, name, file, codePoints) {
  const options = {targetFormat: 'woff2', noHinting: true, keepFeatures};
  const subset = await subsetFont(fs.readFileSync(file), String.fromCodePoint(...codePoints), options);
  const url = `static/${name}.${createHash('sha256').update(subset).digest('hex').slice(0, 8)}.woff2`;
  loader.emitFile(url, subset, undefined, {immutable: true});
  return url;
}

async function textFace(loader, family, script) {
  const range = scriptRanges[script];
  const url = await emitSubset(loader, `${family}-${script}`, textFonts[family], charactersIn(range));
  const css = `@font-face{font-family:${family};src:url(${url});font-display:swap;unicode-range:${range}}`;
  return {url, css, preload: script === 'latin'};
}

async function iconFace(loader, names) {
  const unknown = names.filter((name) => !glyphs[name]);
  if (unknown.length > 0) {
    throw new Error(`The icon font has no glyph named ${unknown.join(', ')}.`);
  }
  const codePoints = names.map((name) => glyphs[name]);
  const url = await emitSubset(loader, 'Icons', iconFont, codePoints);
  const rules = names.map((name) => `[data-icon=${name}]::before{content:"\\${glyphs[name].toString(16)}"}`);
  return {url, css: `@font-face{font-family:Icons;src:url(${url});font-display:block}${rules.join('')}`, preload: true};
}

/** A webpack loader for the icon catalog. It emits the subset fonts, and gives the page's tags for them as a string. */
module.exports = async function () {
  const {iconNames} = await this.importModule(this.resourcePath);
  const faces = await Promise.all([
    ...Object.keys(textFonts).flatMap((family) =>
      Object.keys(scriptRanges).map((script) => textFace(this, family, script)),
    ),
    iconFace(this, [...new Set(iconNames)]),
  ]);
  const links = faces
    .filter((face) => face.preload)
    .map((face) => `<link rel="preload" href="${face.url}" as="font" type="font/woff2" crossorigin>`);
  const tags = `${links.join('')}<style>${faces.map((face) => face.css).join('')}</style>`;
  return `module.exports = ${JSON.stringify(tags)};`;
};
