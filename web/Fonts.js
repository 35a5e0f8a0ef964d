/** The font families that the app names, and the file of each. */
const textFonts = {
  'Roboto-Regular': require.resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'),
  'Roboto-Medium': require.resolve('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'),
};

/**
 * The parts that each text font is cut into, as CSS unicode ranges. A browser fetches a part when it
 * has to draw it.
 */
const scriptRanges = {
  latin: 'U+20-7E,U+A0-FF,U+2013-2014,U+2018-201E,U+2022,U+2026,U+202F,U+2082,U+2212',
  'latin-extended': 'U+100-36F,U+1E00-1EFF,U+2020-2021,U+2030-2081,U+2083-2211,U+2213-22FF',
  greek: 'U+370-3FF,U+1F00-1FFF',
  cyrillic: 'U+400-52F',
};

module.exports = {scriptRanges, textFonts};
