/** Takes `{statement: holds}` and returns the statements that do not hold. */
const broken = (rules) => Object.keys(rules).filter((statement) => !rules[statement]);

/** The fonts that the app names, each by its file name on Android and its PostScript name on iOS. */
const textFonts = ['Roboto-Regular', 'Roboto-Medium'];

/** The name under the icon. */
const APP_NAME = 'Cardiac Arrest Record';

module.exports = {APP_NAME, broken, textFonts};
