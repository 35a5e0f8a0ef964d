import {MINUTE, SECOND, timings} from '../../catalog/Limits';
import {forEachPair} from './Pairing';

// The search looks past the largest move on offer, or an offset just beyond it would be offered one cycle short.
const REACH_S = (timings.clockOffsetMaxMs + 10 * MINUTE) / SECOND;
const VOTERS_PER_KIND = 100;
const CANDIDATES = 12;
// Two people's taps for one event lie up to this far apart.
const SCATTER_S = 4;

/** Moves closer than this, in ms, are one and the same answer. */
export const SAME_MOVE_MS = 2 * SCATTER_S * SECOND;

// Events that come round with every CPR cycle say less about the offset than those that happen once or twice.
const cycleTypes = ['cpr_start', 'cpr_pause', 'rhythm_check', 'shock'];

/** Takes an entry type. Returns whether it comes round with every CPR cycle. */
export const isCycleType = (type) => cycleTypes.includes(type);

const weightOf = ({type, moving, fixed}) =>
  isCycleType(type) ? 1 : 1 + 3 / Math.sqrt(Math.max(moving.length, fixed.length));

// Each two entries of a kind vote for the move, in whole seconds, that would bring them together.
// A long record is sampled evenly, which keeps the work linear.
function votesFor(kinds) {
  const votes = new Float64Array(2 * REACH_S + 1);
  for (const kind of kinds) {
    const sign = kind.moving.length <= kind.fixed.length ? 1 : -1;
    const [voters, others] = sign > 0 ? [kind.moving, kind.fixed] : [kind.fixed, kind.moving];
    const stride = Math.ceil(voters.length / VOTERS_PER_KIND);
    const weight = weightOf(kind) * stride;
    for (let voter = 0; voter < voters.length; voter += stride) {
      for (let other = 0; other < others.length; other += 1) {
        const moveS = Math.round((sign * (others[other] - voters[voter])) / SECOND);
        if (Math.abs(moveS) <= REACH_S) {
          votes[moveS + REACH_S] += weight;
        }
      }
    }
  }
  return votes;
}

function peaksOf(votes) {
  const heights = new Float64Array(votes.length);
  for (let bin = SCATTER_S; bin < votes.length - SCATTER_S; bin += 1) {
    for (let step = -SCATTER_S; votes[bin] > 0 && step <= SCATTER_S; step += 1) {
      heights[bin + step] += votes[bin] * (SCATTER_S + 1 - Math.abs(step));
    }
  }
  const peaks = [];
  for (let bin = 1; bin < heights.length - 1; bin += 1) {
    if (heights[bin] > heights[bin - 1] && heights[bin] >= heights[bin + 1]) {
      peaks.push(bin);
    }
  }
  return peaks.sort((a, b) => heights[b] - heights[a] || a - b).map((bin) => (bin - REACH_S) * SECOND);
}

function centred(kinds, moveMs) {
  let count = 0;
  let totalMs = 0;
  forEachPair(kinds, moveMs, SCATTER_S * SECOND, (kind, at, gapMs) => {
    count += 1;
    totalMs += gapMs;
  });
  return moveMs + Math.round(totalMs / Math.max(count, 1) / SECOND) * SECOND;
}

/** Takes shared kinds and a move in ms. Returns `{moveMs, score, pairs}`; close pairs of rare kinds score most. */
export function tryMove(kinds, moveMs) {
  const pairs = [];
  let score = 0;
  forEachPair(kinds, moveMs, SCATTER_S * SECOND, (kind, at, gapMs) => {
    pairs.push({kind, at});
    score += weightOf(kind) * (1 - (gapMs / ((SCATTER_S + 2) * SECOND)) ** 2);
  });
  return {moveMs, score, pairs};
}

/** Takes shared kinds. Returns the likeliest moves as `tryMove` gives them, the best first. */
export const candidateMoves = (kinds) =>
  peaksOf(votesFor(kinds))
    .slice(0, CANDIDATES)
    .map((moveMs) => tryMove(kinds, centred(kinds, moveMs)))
    .sort((a, b) => b.score - a.score);
