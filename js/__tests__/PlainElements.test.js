import {attributesFor} from '../device/plain/Attributes.web';

jest.mock('react-native', () => require('react-native-web/dist/cjs'));

test('a plain element takes a role, ARIA and a test id', () => {
  const props = {role: 'group', 'aria-label': 'Energy', testID: 'strip', accessible: true};
  expect(attributesFor('box', props)).toMatchObject({role: 'group', 'aria-label': 'Energy', 'data-testid': 'strip'});
});

test.each(['onLayout', 'ref', 'pointerEvents', 'selectable'])('a plain element refuses %s', (name) => {
  expect(() => attributesFor('box', {[name]: true})).toThrow(`cannot honour "${name}"`);
});
