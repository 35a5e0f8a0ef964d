import {StyleSheet} from 'react-native-web';
import {seededRandom} from '../js/__tests__/support/SeededRandom';
import {cssOf, properties} from '../js/device/plain/Css.web';
import {expect, test} from './support/Fixtures';

const keywords = {
  alignItems: 'center',
  alignSelf: 'flex-end',
  boxShadow: '1px 2px 4px 0 rgba(0, 0, 0, 0.3)',
  contain: 'strict',
  contentVisibility: 'hidden',
  cursor: 'pointer',
  flexDirection: 'row-reverse',
  flexWrap: 'wrap',
  fontFamily: 'Roboto-Medium, sans-serif',
  justifyContent: 'space-between',
  overflow: 'hidden',
  pointerEvents: 'none',
  position: 'relative',
  textAlign: 'right',
  textDecorationLine: 'line-through',
  touchAction: 'pan-y',
  userSelect: 'none',
  visibility: 'hidden',
};

/** About half of the properties, in any order. */
function someStyle(random) {
  const valueOf = (name) => (/color$/i.test(name) ? `#${random.whole(100, 999)}` : random.whole(0, 40));
  // react-native-web, unlike React Native, gives a row's or column's gap no precedence over `gap`.
  const leftOut = random.pick([/^gap/, /Gap/]);
  const names = properties.map(() => random.pick(properties)).filter((name) => !leftOut.test(name));
  return Object.fromEntries(names.map((name) => [name, keywords[name] ?? valueOf(name)]));
}

test('a plain element comes out styled as react-native-web would style it', async ({page}) => {
  const random = seededRandom('plain styles');
  const styles = Array.from({length: 60}, () => someStyle(random));
  const pairs = styles.map((style) => {
    const [classes] = StyleSheet(StyleSheet.create({style: {...style}}).style);
    return `<section hidden><div style="${cssOf(style)}"></div><div class="${classes}"></div></section>`;
  });
  await page.setContent(`<style>div {border: 0 solid} ${StyleSheet.getSheet().textContent}</style>${pairs.join('')}`);
  const differences = await page.locator('section').evaluateAll((sections) =>
    sections.map((section) => {
      const [plain, original] = Array.from(section.children, (element) => getComputedStyle(element));
      return [...original].filter((name) => plain.getPropertyValue(name) !== original.getPropertyValue(name));
    }),
  );
  expect(differences).toEqual(styles.map(() => []));
});
