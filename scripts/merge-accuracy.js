// Prints the accuracy table of docs/merging-rules.md. Usage: npm run accuracy -- [arrests a row] [seed] [shape]
require('@babel/register');
const {measureAccuracy, shapes} = require('../js/__tests__/support/MergeAccuracy');
const {teams} = require('../js/__tests__/support/Recorders');

const [runs = 2000, seed = 'manual', ...wanted] = process.argv.slice(2);

for (const shape of wanted.length > 0 ? wanted : Object.keys(shapes)) {
  const rowOf = (team) => [team, measureAccuracy({shape, team, runs: Number(runs), seed})];
  console.log(`${shape}: % of ${runs} arrests a row, seed "${seed}"`);
  console.table(Object.fromEntries(Object.keys(teams).map(rowOf)));
}
