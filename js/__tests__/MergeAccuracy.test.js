// A quick sample of the table in docs/merging-rules.md, which `npm run accuracy` prints in full.
import {sumOf} from '../record/merge/Lists';
import {measureAccuracy} from './support/MergeAccuracy';
import {teams} from './support/Recorders';

let rows;
beforeAll(() => {
  const rowOf = (team) => [team, measureAccuracy({shape: 'cycled', team, runs: 80, seed: 'sample'})];
  rows = Object.fromEntries(Object.keys(teams).map(rowOf));
});

test.each([
  ['two', 95, 10],
  ['oneName', 92, 15],
  ['three', 92, 15],
  ['farApart', 90, 15],
  ['swapping', 92, 15],
  ['relayed', 92, 15],
  ['handover', 99.5, 100],
])('%s: at least %d%% are right, and at most %d%% cautioned', (team, right, cautioned) => {
  expect(rows[team].right).toBeGreaterThanOrEqual(right);
  expect(rows[team].cautioned).toBeLessThanOrEqual(cautioned);
});

// One row of the sample is too small to show half a percent.
test.each(['silentlyWrong', 'tooLow'])('over all rows, at most 0.5%% are %s', (outcome) => {
  const all = Object.values(rows);
  expect(sumOf(all, (row) => row[outcome]) / all.length).toBeLessThanOrEqual(0.5);
});
