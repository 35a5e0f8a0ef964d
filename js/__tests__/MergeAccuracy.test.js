// A quick sample of the table in docs/merging-rules.md, which `npm run accuracy` prints in full.
import {measureAccuracy} from './support/MergeAccuracy';

// The least percentage right, and the most that is cautioned.
test.each([
  ['two', 95, 10],
  ['oneName', 92, 15],
  ['three', 92, 15],
  ['farApart', 90, 15],
  ['handover', 100, 100],
  ['overlap', 0, 100],
  ['few', 0, 100],
])('the counts of "%s" are right or cautioned, and never too low', (team, right, cautioned) => {
  const measured = measureAccuracy({shape: 'cycled', team, runs: 80, seed: 'sample'});
  expect(measured).toMatchObject({silentlyWrong: 0, tooLow: 0});
  expect(measured.right).toBeGreaterThanOrEqual(right);
  expect(measured.cautioned).toBeLessThanOrEqual(cautioned);
});
