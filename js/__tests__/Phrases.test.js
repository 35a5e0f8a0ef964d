import {limits} from '../catalog/Limits';
import {
  putPhrase,
  removePhrase,
  seedPhrases,
  shiftPhrase,
  stepGroup,
  stepPhrase,
  withGroupRenamed,
} from '../record/Phrases';
import {newId} from './support/Samples';

const list = ['A:1', 'A:2', 'B:3'].map((name, order) => ({id: name[2], group: name[0], text: name[2], order}));

function show(phrases) {
  expect(phrases.map(({order}) => order)).toEqual(phrases.map((_, index) => index));
  return phrases.map(({group, text}) => `${group}:${text}`).join(' ');
}

it('starts with the phrases that the spec names, all within the limit', () => {
  const texts = seedPhrases(newId).map(({text}) => text);
  expect(texts).toEqual(expect.arrayContaining(['VF confirmed', 'Pulse check: no pulse', 'Compressor change']));
  expect(texts.filter((text) => text.length > limits.phraseLength)).toEqual([]);
});

it('adds to the end of a group, renames in place and regroups', () => {
  expect(show(putPhrase(list, {id: '4', group: 'A', text: '4'}))).toBe('A:1 A:2 A:4 B:3');
  expect(show(putPhrase(list, {id: '4', group: 'C', text: '4'}))).toBe('A:1 A:2 B:3 C:4');
  expect(show(putPhrase(list, {id: '1', group: 'A', text: 'x'}))).toBe('A:x A:2 B:3');
  expect(show(putPhrase(list, {id: '1', group: 'B', text: '1'}))).toBe('A:2 B:3 B:1');
  expect(show(removePhrase(list, '2'))).toBe('A:1 B:3');
});

it.each([
  ['1', 1, 'A:2 A:1 B:3'],
  ['1', -1, 'A:1 A:2 B:3'],
  ['2', 1, 'A:1 B:2 B:3'],
  ['3', -1, 'A:1 A:2 A:3'],
  ['3', -99, 'A:3 A:1 A:2'],
  ['1', 99, 'A:2 B:3 B:1'],
])('moves phrase %s by %d rows', (id, steps, after) => expect(show(shiftPhrase(list, id, steps))).toBe(after));

it('changes nothing for an unknown phrase or group', () => {
  expect(shiftPhrase(list, '9', -1)).toBe(list);
  expect(stepPhrase(list, '9', -1)).toBe(list);
  expect(stepGroup(list, 'Z', 1)).toBe(list);
});

it('matches groups in any letter case', () => {
  expect(show(putPhrase(list, {id: '4', group: 'a', text: '4'}))).toBe('A:1 A:2 A:4 B:3');
  expect(show(putPhrase(list, {id: '1', group: 'a', text: 'x'}))).toBe('A:x A:2 B:3');
});

it('renames a group in place, or into another', () => {
  expect(show(withGroupRenamed(list, 'A', 'a'))).toBe('a:1 a:2 B:3');
  expect(show(withGroupRenamed(list, 'B', 'a'))).toBe('A:1 A:2 A:3');
});

it('moves a group as far as either end', () => {
  expect(show(stepGroup(list, 'A', 1))).toBe('B:3 A:1 A:2');
  expect([stepGroup(list, 'A', -1), stepGroup(list, 'B', 1)]).toEqual([list, list]);
});

it('never loses a group to an arrow', () => {
  expect(show(stepPhrase(list, '3', -1))).toBe('B:3 A:1 A:2');
  expect(show(stepPhrase(list, '2', 1))).toBe('A:1 B:2 B:3');
});
