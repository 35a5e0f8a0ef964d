import {MINUTE, SECOND, timings} from '../../catalog/Limits';
import {candidateMoves, isCycleType, SAME_MOVE_MS, tryMove} from './ClockCandidates';
import {sumOf} from './Lists';
import {countPairs, sharedKinds, timesByKind} from './Pairing';

/** The fewest entries that must pair before a move is offered. */
export const FEWEST_PAIRS = 3;

// A lead is a difference of scores in units of the score's own noise, its square root.
const CLEAR_LEAD = 0.6;
const OVERWHELMING_LEAD = 2.5;
const FEWEST_MOMENTS = 5;
const MOMENT_MS = 30 * SECOND;
const LEAST_SHARE_PAIRED = 0.4;
const UNDER_A_CYCLE_MS = 90 * SECOND;
const LANDMARKS = {usual: 0.8, againstHandover: 1.7};
const HANDOVER_GAP_MS = {least: -3 * MINUTE, most: 10 * MINUTE};

// What a pair of this type proves beyond the CPR cycle. Drugs and phrases can keep step with the cycle.
const landmarkWorth = {
  access: 1,
  airway: 1,
  rosc: 1,
  rearrest: 1,
  termination: 1,
  adrenaline: 0.4,
  amiodarone: 0.3,
  note: 0.6,
};

/** Takes one source's entries. Returns them prepared for `findClockOffset`. */
export function toTrack(entries) {
  const live = timesByKind(entries.filter((entry) => !entry.deleted));
  const kinds = Array.from(live.values());
  const inOrder = (some) => some.flatMap(({times}) => times).sort((a, b) => a - b);
  return {
    live,
    withDeleted: entries.some((entry) => entry.deleted) ? timesByKind(entries) : live,
    times: inOrder(kinds),
    cycleTimes: inOrder(kinds.filter(({type}) => isCycleType(type))),
  };
}

const last = (times) => times[times.length - 1];

// Where both were recording, a true offset pairs much of what the quieter of the two logged.
function sharePaired({moveMs, pairs}, kinds, moving, fixed) {
  const from = Math.max(moving.times[0] + moveMs, fixed.times[0]) - SAME_MOVE_MS;
  const to = Math.min(last(moving.times) + moveMs, last(fixed.times)) + SAME_MOVE_MS;
  const within = (times, byMs) => sumOf(times, (ms) => Number(ms + byMs >= from && ms + byMs <= to));
  return pairs.length / sumOf(kinds, (kind) => Math.min(within(kind.moving, moveMs), within(kind.fixed, 0)));
}

// Each kind counts once, for the move if it pairs and against it if both logged it and it does not.
function landmarks({pairs}, kinds, fixed) {
  const pairedAt = new Map(pairs.map(({kind, at}) => [kind, at]));
  return sumOf(kinds, (kind) => {
    const worth = landmarkWorth[kind.type] ?? 0;
    const at = pairedAt.get(kind);
    if (kind.type !== 'note') {
      return at === undefined ? -worth / 2 : worth;
    }
    const once = kind.moving.length === 1 && kind.fixed.length === 1;
    return at !== undefined && once && !isNear(fixed.cycleTimes, at) ? worth : 0;
  });
}

function isNear(times, at) {
  let [low, high] = [0, times.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = times[middle] < at - MOMENT_MS / 2 ? [middle + 1, high] : [low, middle];
  }
  return times[low] <= at + MOMENT_MS / 2;
}

// The taps around one rhythm check pair or fail together, so they are one piece of evidence.
function momentCount({pairs}) {
  let count = 0;
  let start = -Infinity;
  for (const at of pairs.map((pair) => pair.at).sort((a, b) => a - b)) {
    if (at - start > MOMENT_MS) {
      count += 1;
      start = at;
    }
  }
  return count;
}

function looksLikeHandover(a, b) {
  const gapMs = Math.max(a.times[0], b.times[0]) - Math.min(last(a.times), last(b.times));
  return gapMs >= HANDOVER_GAP_MS.least && gapMs <= HANDOVER_GAP_MS.most;
}

// Any two stretches of CPR pair cycle for cycle, so a move needs some proof that these are the same stretch.
function isMoreThanCycles(best, lead, kinds, moving, fixed) {
  const [worth, moments] = [landmarks(best, kinds, fixed), momentCount(best)];
  if (Math.abs(best.moveMs) < UNDER_A_CYCLE_MS) {
    return worth > 0 || moments > 1;
  }
  return (
    worth >= (looksLikeHandover(moving, fixed) ? LANDMARKS.againstHandover : LANDMARKS.usual) ||
    (lead >= OVERWHELMING_LEAD && moments >= FEWEST_MOMENTS)
  );
}

/**
 * Takes two sources' tracks. Returns `{moveMs, paired}`: the whole seconds, in ms, to add to the first one's times
 * (0 if the clocks agree) and how many entries then pair. Returns null when in doubt.
 */
export function findClockOffset(moving, fixed) {
  const kinds = sharedKinds(moving.live, fixed.live);
  // Deleted entries count here: once the copies are deleted, they are all that shows the clocks to agree.
  const everKinds = sharedKinds(moving.withDeleted, fixed.withDeleted);
  const unmoved = tryMove(everKinds, 0);
  const [best, ...others] = kinds.length > 0 ? candidateMoves(kinds) : [];
  const leadOver = (rival) => (best.score - (rival?.score ?? 0)) / Math.sqrt(best.score);
  if (!best || Math.abs(best.moveMs) <= timings.duplicateMs || leadOver(unmoved) < CLEAR_LEAD) {
    const paired = countPairs(everKinds, 0);
    return paired >= FEWEST_PAIRS ? {moveMs: 0, paired} : null;
  }
  const paired = countPairs(kinds, best.moveMs);
  const lead = leadOver(others.find(({moveMs}) => Math.abs(moveMs - best.moveMs) > SAME_MOVE_MS));
  const convincing =
    paired >= FEWEST_PAIRS &&
    lead >= CLEAR_LEAD &&
    Math.abs(best.moveMs) <= timings.clockOffsetMaxMs + timings.duplicateMs &&
    sharePaired(best, kinds, moving, fixed) >= LEAST_SHARE_PAIRED &&
    isMoreThanCycles(best, lead, kinds, moving, fixed);
  return convincing ? {moveMs: best.moveMs, paired} : null;
}
