import {filterCases, monthsOf} from '../record/CaseFilter';

// The tests run in Europe/London, which is an hour ahead of UTC in April.
const april = Date.parse('2026-03-31T23:00:00Z');
const march = Date.parse('2026-03-01T00:00:00Z');

const cases = [
  {id: 'April drill', startedAt: '2026-03-31T23:00:00.000Z', training: true},
  {id: 'March real', startedAt: '2026-03-31T22:59:59.999Z', training: false},
  {id: 'March drill', startedAt: '2026-03-01T00:00:00.000Z', training: true},
  {id: 'unreadable', unreadable: true},
];

it.each([
  ['all', null, ['April drill', 'March real', 'March drill', 'unreadable']],
  ['real', null, ['March real']],
  ['training', march, ['March drill']],
  ['all', april, ['April drill']],
])('lists %s cases of the local month %d', (kind, month, ids) =>
  expect(filterCases(cases, {kind, month}).map(({id}) => id)).toEqual(ids),
);

it('counts the cases of each month', () =>
  expect(monthsOf(cases)).toEqual([
    {month: april, count: 1},
    {month: march, count: 2},
  ]));
