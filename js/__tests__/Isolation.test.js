import {isolated} from '../wording/Isolation';

const marks = {'<': '\u2068', '>': '\u2069', '!': '\u202e'};
const marked = (text) => text.replace(/[<>!]/g, (sign) => marks[sign]);

test.each([
  ['left-to-right text is left alone', '1 mg, 心拍再開', '1 mg, 心拍再開'],
  ['right-to-left text is fenced', 'ניתן 1 mg', '<ניתן 1 mg>'],
  ['so is an override', '!Tablet', '<!Tablet>'],
  ['a text cannot close its fence', '>!Tablet', '<!Tablet>'],
  ['nor leave it open', '<<Tablet', '<<<Tablet>>>'],
  ['nor step over it with a new line', 'one\n!two', 'one\n<!two>'],
  ['a name that is fenced inside it stays so', 'from <!Tablet> moved', '<from <!Tablet> moved>'],
])('%s', (_, text, shown) => {
  expect(isolated(marked(text))).toBe(marked(shown));
});
