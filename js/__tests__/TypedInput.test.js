import {limits} from '../catalog/Limits';
import {readAddedPreset, readEnergy, readSeconds, readText, withoutPreset} from '../record/TypedInput';
import {words} from '../wording';

const outcome = ({value, problem}) => (problem ? words.rules[problem.rule](problem) : value);

it.each([
  ['1', 1],
  [' 400 ', 400],
  ['200 J', 200],
  ['２００', 200],
  ['٢٠٠', 200],
  ['۳۶۰', 360],
  ['১৫৯', 159],
])('reads the energy %j', (text, joules) => {
  expect(outcome(readEnergy(text))).toBe(joules);
});

it.each(['0', '401', '150.5', '150,5', '-5', '1e2', '0x10', ''])('refuses the energy %j with the rule', (text) => {
  expect(outcome(readEnergy(text))).toBe('An energy is a whole number from 1 to 400 J.');
});

it.each([
  ['10', 10],
  ['600 s', 600],
  ['2:30', 150],
  ['0:10', 10],
])('reads the duration %j', (text, seconds) => {
  expect(outcome(readSeconds(text, limits.timerS))).toBe(seconds);
});

it.each(['0', '9', '601', '10:01', '2:75', '2.5', ''])('refuses the duration %j with the range', (text) => {
  expect(outcome(readSeconds(text, limits.timerS))).toBe('Enter a whole number of seconds from 10 to 600.');
});

it('counts characters, not UTF-16 units', () => {
  expect(outcome(readText('𠮷'.repeat(40), 40))).toBe('𠮷'.repeat(40));
  expect(outcome(readText('𠮷'.repeat(41), 40))).toBe('The limit is 40 characters, and this has 41.');
  expect(outcome(readText('  ', 40))).toBeNull();
  expect(outcome(readText('  ', 40, {required: true}))).toBe('This cannot be empty.');
});

it('keeps from one to eight different presets, in order', () => {
  expect(outcome(readAddedPreset('50', [120, 200]))).toEqual([50, 120, 200]);
  expect(outcome(readAddedPreset('200', [120, 200]))).toMatch('already a preset');
  expect(outcome(readAddedPreset('9', [1, 2, 3, 4, 5, 6, 7, 8]))).toMatch('from 1 to 8');
  expect(outcome(withoutPreset([120, 200], 120))).toEqual([200]);
  expect(outcome(withoutPreset([200], 200))).toMatch('from 1 to 8');
});
