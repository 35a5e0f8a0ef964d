import {rhythmOf} from '../record/Rhythms';

test.each([
  ['rhythm_check', 'VF', 'VF'],
  ['rhythm_check', ' pulseless vt', 'Pulseless VT'],
  ['note', 'vf CONFIRMED', 'VF'],
  ['note', 'Organised rhythm seen', 'Organised rhythm'],
  ['rhythm_check', null, null],
  ['rhythm_check', 'Not VF', null],
  ['note', 'VF', null],
  ['shock', 'VF confirmed', null],
])('a %s that reads %j finds %j', (type, text, rhythm) => {
  expect(rhythmOf({type, text})).toBe(rhythm);
});
