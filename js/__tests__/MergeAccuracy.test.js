// The table in docs/merging-rules.md. `MERGE_RUNS=2000 npx jest MergeAccuracy` prints it.
import {cycledArrest, stackedArrest} from './support/GeneratedArrests';
import {measureAccuracy} from './support/MergeAccuracy';

const runs = Number(process.env.MERGE_RUNS ?? 100);

// The least percentage right, and the most that is wrong with no caution and cautioned.
const targets = [
  ['two', 95, 0.5, 10],
  ['oneName', 92, 0.5, 15],
  ['three', 92, 0.5, 15],
  ['farApart', 90, 0.5, 15],
  ['handover', 99.5, 0.5, 100],
  ['overlap', 0, 1, 100],
  ['few', 0, 1, 100],
];

describe.each(Object.entries({cycledArrest, stackedArrest}))('%s', (shape, arrest) => {
  test.each(targets)(
    '%s',
    (team, right, silentlyWrong, cautioned) => {
      const measured = measureAccuracy({arrest, team, runs});
      if (process.env.MERGE_RUNS) {
        process.stdout.write(`${shape} ${team} ${JSON.stringify(measured)}\n`);
      }
      expect(measured.right).toBeGreaterThanOrEqual(right);
      expect(measured.silentlyWrong).toBeLessThanOrEqual(silentlyWrong);
      expect(measured.tooLow).toBeLessThanOrEqual(0.5);
      expect(measured.cautioned).toBeLessThanOrEqual(cautioned);
    },
    600000,
  );
});
