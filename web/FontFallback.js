const {textFonts} = require('./Fonts');

/**
 * A Babel plugin that turns 'Roboto-Regular' into 'Roboto-Regular, sans-serif'. React Native takes a single family, and
 * a browser given only that draws the scripts that Roboto lacks in a serif face.
 */
module.exports = () => ({
  visitor: {
    StringLiteral({node}) {
      if (Object.hasOwn(textFonts, node.value)) {
        node.value += ', sans-serif';
      }
    },
  },
});
