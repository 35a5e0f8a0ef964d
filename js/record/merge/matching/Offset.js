import {SECOND, timings} from '../../../catalog/Limits';
import {highest, sumOf} from '../Lists';
import {matchTimes, pairsOf, timesWithin, toleranceOf} from './Match';
import {roleOf, scoreOf, signsOfHandover, signsOfOneStory, weights} from './Score';

/** Two offsets this close are the same one, since taps scatter as much. */
export const SAME_OFFSET_MS = 10 * SECOND;

const FURTHEST_MS = timings.clockOffsetMaxMs + SAME_OFFSET_MS;
const BIN_MS = 5 * SECOND;
const MOST_CANDIDATES = 10;
const MOST_SAMPLED = 40;
const FEWEST_PAIRS = 3;
const BEYOND_LUCK = 1.2;
const SURE = 0.985;
const MOST_ENTRIES = 0.6;

const sharedKinds = (first, second) =>
  Array.from(first.kinds)
    .filter(([kind]) => second.kinds.has(kind))
    .map(([kind, {type, times}]) => ({type, ours: times, theirs: second.kinds.get(kind).times}));

// No real arrest has more of one kind, and a longer record shows its offset as well in a sample.
const sampleOf = (times) => times.filter((_, index) => index % Math.ceil(times.length / MOST_SAMPLED) === 0);

// Every two entries of a kind vote for the move that would bring them together.
function mostVotedMoves(kinds) {
  const votes = new Map();
  for (const {type, ours, theirs} of kinds) {
    const weight = weights[`${roleOf(type, Math.max(ours.length, theirs.length))}Pairs`];
    for (const ourMs of ours) {
      for (const ms of timesWithin(theirs, ourMs - FURTHEST_MS, ourMs + FURTHEST_MS)) {
        const bin = Math.round((ourMs - ms) / BIN_MS);
        votes.set(bin, (votes.get(bin) ?? 0) + weight);
      }
    }
  }
  const around = (bin) => 2 * votes.get(bin) + (votes.get(bin - 1) ?? 0) + (votes.get(bin + 1) ?? 0);
  return Array.from(votes.keys(), (bin) => [bin * BIN_MS, around(bin)])
    .sort((a, b) => b[1] - a[1])
    .map(([moveMs]) => moveMs);
}

function closePairs(kinds, moveMs) {
  const pairs = kinds.flatMap(({type, ours, theirs}) => pairsOf(matchTimes(ours, theirs, toleranceOf(type), moveMs)));
  return pairs.filter(({gapMs}) => Math.abs(gapMs) <= SAME_OFFSET_MS);
}

// The move that leaves the pairs' gaps even about zero, in whole seconds.
function centred(kinds, moveMs) {
  const pairs = closePairs(kinds, moveMs);
  return SECOND * Math.round((moveMs + sumOf(pairs, ({gapMs}) => gapMs) / (pairs.length || 1)) / SECOND);
}

// The moves of the second telling that are worth scoring. The first is no move, or one too small to tell from none.
function candidateMoves(first, second) {
  const kinds = sharedKinds(first, second).map((kind) => ({...kind, ours: sampleOf(kind.ours)}));
  const moves = [];
  const isNew = (moveMs) => moves.every((other) => Math.abs(other - moveMs) > SAME_OFFSET_MS);
  for (const rough of [0, ...mostVotedMoves(kinds)]) {
    if (moves.length <= MOST_CANDIDATES && isNew(rough)) {
      moves.push(centred(kinds, centred(kinds, rough)));
    }
  }
  return moves.filter(
    (moveMs, index) => moves.findIndex((other) => Math.abs(other - moveMs) <= SAME_OFFSET_MS) === index,
  );
}

/** How many entries of two tellings pair closely once `moveMs` is added to the second. */
export const countPairs = (first, second, moveMs) => closePairs(sharedKinds(first, second), moveMs).length;

/** The ways to read two tellings: `{moveMs, signs}` for one story at each candidate move, and last a handover's. */
export const readingsOf = (first, second) => [
  ...candidateMoves(first, second).map((moveMs) => ({moveMs, signs: signsOfOneStory(first, second, moveMs)})),
  {moveMs: undefined, signs: signsOfHandover(first, second)},
];

/**
 * Compares two tellings. Returns `{moveMs, score, clear, likelyInStep}`: the likeliest move of the second onto the
 * first's clock, whether it stands clear of every other move and of a handover, and whether most entries pair
 * best with no move.
 */
export function compareClocks(first, second) {
  const readings = readingsOf(first, second).map(({moveMs, signs}) => ({moveMs, score: scoreOf(signs)}));
  const moves = readings.slice(0, -1);
  const best = highest(moves, ({score}) => score);
  const chance = 1 / sumOf(readings, ({score}) => Math.exp(score - best.score));
  const paired = countPairs(first, second, best.moveMs);
  // Entries that are dense enough pair at any move, and one of those scores best by luck.
  const worst = highest(moves, ({score}) => -score);
  const pairedByLuck = worst === best ? 0 : countPairs(first, second, worst.moveMs);
  return {
    ...best,
    clear: chance >= SURE && paired >= Math.max(FEWEST_PAIRS, BEYOND_LUCK * pairedByLuck),
    likelyInStep: best === moves[0] && paired >= MOST_ENTRIES * Math.max(first.size, second.size),
  };
}
