const rules = [];
global.document = {createElement() {}, head: {appendChild: () => ({sheet: {insertRule: (rule) => rules.push(rule)}})}};

const {attributesFor} = require('../device/plain/Attributes.web');

function cssFor(style) {
  const selector = attributesFor('box', {style}).className.replace('box ', '.');
  return rules.find((rule) => rule.startsWith(`${selector}{`)).slice(selector.length);
}

test('a plain element takes a role, ARIA and a test id', () => {
  const props = {role: 'group', 'aria-label': 'Energy', testID: 'strip', accessible: true};
  expect(attributesFor('box', props)).toMatchObject({role: 'group', 'aria-label': 'Energy', 'data-testid': 'strip'});
});

test.each(['onLayout', 'ref', 'pointerEvents', 'selectable'])('a plain element refuses %s', (name) => {
  expect(() => attributesFor('box', {[name]: true})).toThrow(`cannot honour "${name}"`);
});

test.each([{elevation: 2}, {transform: [{scale: 2}]}, {pointerEvents: 'box-none'}])('it refuses %j', (style) => {
  expect(() => attributesFor('box', {style})).toThrow(`cannot honour "${Object.keys(style)}:`);
});

test('in a nested list of styles the last value wins, and an undefined one unsets', () => {
  const [narrow, wide] = [{width: 1, opacity: 0}, {width: 2}];
  expect(cssFor([narrow, false, [null, [wide]]])).toBe('{width:2px;opacity:0}');
  expect(cssFor([wide, narrow])).toBe('{width:1px;opacity:0}');
  expect(cssFor([narrow, {width: undefined}])).toBe('{opacity:0}');
});

test("a column's gap wins over a later gap", () => {
  expect(cssFor([{columnGap: 1}, {gap: 2}])).toBe('{gap:2px;column-gap:1px}');
});

test('a look adds one rule, however often it is written anew', () => {
  const before = rules.length;
  [{gap: 7, top: 0}, [{top: 0}, {gap: 7}], {gap: 7, top: 0}].forEach(cssFor);
  expect(rules).toHaveLength(before + 1);
});
