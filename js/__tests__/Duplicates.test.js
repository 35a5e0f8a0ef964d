import {deleteCopies, findDuplicates} from '../record/merge/Duplicates';
import {START} from './support/GeneratedArrests';
import {numberedId, tapped} from './support/RecordFiles';

const ids = (...numbers) => numbers.map(numberedId);
const deletedIds = (entries) => deleteCopies(entries, START).map(({id}) => id);

test.each([
  ['3 s apart', tapped(2, 'B', 'shock', 13), 1],
  ['just over 3 s apart', tapped(2, 'B', 'shock', 13.001), 0],
  ['of one source', tapped(2, 'A', 'shock', 11), 0],
  ['of two types', tapped(2, 'B', 'airway', 11), 0],
  ['of which one is deleted', tapped(2, 'B', 'shock', 11, {deleted: true}), 0],
])('two entries %s', (_, other, count) => {
  const found = findDuplicates([tapped(1, 'A', 'shock', 10), other]);
  expect([found.count, found.flaggedIds.size]).toEqual([count, 2 * count]);
});

test('the copy with a detail survives, then the earlier, then the lower id', () => {
  expect(deletedIds([tapped(1, 'A', 'shock', 10), tapped(2, 'B', 'shock', 11, {energyJ: 200})])).toEqual(ids(1));
  expect(deletedIds([tapped(1, 'A', 'shock', 11), tapped(2, 'B', 'shock', 10)])).toEqual(ids(1));
  expect(deletedIds([tapped(2, 'A', 'shock', 10), tapped(1, 'B', 'shock', 10)])).toEqual(ids(2));
});

test.each([
  [{energyJ: 150}, {energyJ: 200}],
  [{text: 'Left arm'}, {text: 'Right arm'}],
  [{energyJ: 150}, {text: 'Pads moved'}],
])('a pair with %j and %j is flagged and left to the user', (a, b) => {
  const found = findDuplicates([tapped(1, 'A', 'shock', 10, a), tapped(2, 'B', 'shock', 11, b)]);
  expect(found).toMatchObject({count: 1, countByType: {shock: 1}, copies: []});
});

test('phrases logged in opposite order pair by their words', () => {
  const note = (number, source, s, text) => tapped(number, source, 'note', s, {text});
  const entries = [note(1, 'A', 0, 'VF'), note(2, 'B', 1, 'Swap'), note(3, 'A', 2, 'Swap'), note(4, 'B', 3, 'VF')];
  expect(deletedIds(entries).sort()).toEqual(ids(3, 4));
});

test('an event on three devices keeps one entry', () => {
  const entries = [tapped(1, 'A', 'rosc', 10), tapped(2, 'B', 'rosc', 11), tapped(3, 'C', 'rosc', 12)];
  expect(findDuplicates(entries).count).toBe(2);
  expect(deletedIds(entries)).toEqual(ids(2, 3));
});

test('two taps on one device are not both taken for copies of one on another', () => {
  const entries = [tapped(1, 'A', 'shock', 10), tapped(2, 'B', 'shock', 11), tapped(3, 'B', 'shock', 12)];
  expect(findDuplicates(entries).flaggedIds.size).toBe(3);
  expect(deletedIds(entries)).toEqual(ids(2));
});
