// Fits the weights of js/record/merge/matching/Score.js to generated arrests, and prints them.
require('@babel/register');
const {shapes} = require('../js/__tests__/support/MergeAccuracy');
const {MergingDevice} = require('../js/__tests__/support/MergingDevice');
const {recordOf, teams} = require('../js/__tests__/support/Recorders');
const {seededRandom} = require('../js/__tests__/support/SeededRandom');
const {sumOf} = require('../js/record/merge/Lists');
const {readingsOf, SAME_OFFSET_MS} = require('../js/record/merge/matching/Offset');
const {scoreOf, weights} = require('../js/record/merge/matching/Score');

const SHAPES = ['cycled', 'cycled', 'ragged', 'stacked'];
const TEAMS = ['two', 'farApart', 'farApart', 'handover', 'overlap', 'few'];
const [EXAMPLES, STEPS, RATE, SHRINKAGE] = [12000, 250, 0.3, 0.0001];

// Beyond the accuracy table: some clocks agree, and some recorders are now and then distracted.
const varied = (random, recorder) => ({
  ...recorder,
  ...(random.chance(0.1) && {aheadS: 0}),
  ...(random.chance(0.3) && {lateS: () => random.between(1, random.chance(0.2) ? 25 : 8)}),
});

// The right reading is the true move. A handover is right too if it was one, or if the true move is no candidate.
function exampleOf(number) {
  const random = seededRandom(`fitting ${number}`);
  const [events, team] = [shapes[random.pick(SHAPES)](random), random.pick(TEAMS)];
  const [ours, theirs] = teams[team](random, events).map((one) => recordOf(random, events, varied(random, one)));
  const {clocks} = new MergingDevice(ours.case.createdOn, ours).plan(theirs).comparison;
  const readings = clocks.length === 2 ? readingsOf(clocks[0].telling, clocks[1].telling) : [];
  const found = readings.filter(({moveMs}) => Math.abs(moveMs + theirs.aheadS * 1000) <= SAME_OFFSET_MS);
  return {readings, right: team === 'handover' || found.length === 0 ? found.concat(readings.slice(-1)) : found};
}

// Adds `by` times the signs that the present weights expect among some readings.
function addExpected(slopes, readings, by) {
  const odds = readings.map(({signs}) => Math.exp(scoreOf(signs)));
  const total = sumOf(odds, Number);
  readings.forEach(({signs}, index) => {
    for (const sign in signs) {
      slopes[sign] += (by * signs[sign] * odds[index]) / total;
    }
  });
}

const bySign = (valueOf) => Object.fromEntries(Object.keys(weights).map((sign) => [sign, valueOf(sign)]));
const examples = Array.from({length: EXAMPLES}, (_, number) => exampleOf(number));
const squares = bySign(() => 1e-6);

// AdaGrad on the log likelihood of the right readings.
for (let step = 0; step < STEPS; step += 1) {
  const slopes = bySign((sign) => -SHRINKAGE * weights[sign]);
  for (const {readings, right} of examples) {
    addExpected(slopes, right, 1 / EXAMPLES);
    addExpected(slopes, readings, -1 / EXAMPLES);
  }
  for (const sign in weights) {
    squares[sign] += slopes[sign] ** 2;
    weights[sign] += (RATE * slopes[sign]) / Math.sqrt(squares[sign]);
  }
}
console.log(bySign((sign) => Number(weights[sign].toFixed(2))));
