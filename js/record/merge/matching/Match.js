import {SECOND} from '../../../catalog/Limits';

// The gap at which two taps are as likely as not to be of one event, when both come 1 to 8 s after it.
const EVEN_GAP_MS = 7 * SECOND;

// An entry is tried against this many on each side, which keeps a machine-made burst from taking quadratic time.
const REACH = 8;

// Added to a limit, this takes in the times that equal it.
const TINY_MS = 0.001;

const toleranceS = {cpr_start: 20, cpr_pause: 20, rhythm_check: 20, note: 20, shock: 30, timer_end: 3};

/** How far apart, in ms, two recorders' entries of a type can be and still pair. */
export const toleranceOf = (type) => (toleranceS[type] ?? 60) * SECOND;

/** Entries can pair only if they are of one kind: their type, and for notes their words. */
export const kindOf = ({type, text}) => (type === 'note' ? `note ${text?.trim().toLowerCase()}` : type);

/** How well two times fit one event: 1 if they are equal, falling towards 0. */
export function fitOf(gapMs) {
  const squared = (gapMs / EVEN_GAP_MS) ** 2;
  return 1 / (1 + squared * squared);
}

/** Takes ascending times. Returns how many are before `ms`, going on from a count that is known not to be too high. */
function countBefore(times, ms, known = 0) {
  let count = known;
  while (count < times.length && times[count] < ms) {
    count += 1;
  }
  return count;
}

/** Takes ascending times. Returns those from one time to another, both included. */
export const timesWithin = (times, from, to) => times.slice(countBefore(times, from), countBefore(times, to + TINY_MS));

const fitUpTo = (pair) => pair?.fit ?? 0;

/**
 * Pairs two ascending lists of times one to one and in order, for the best total fit, after adding `moveMs` to the
 * second. Returns the last pair, or null. A pair is `{a, b, gapMs, fit, count, before}`: its place in each list, the
 * first time less the second, the total fit and number of pairs up to it, and the pair before it.
 */
export function matchTimes(first, second, toleranceMs, moveMs = 0) {
  // At `n`, the best chain of pairs that uses only the first `n` of `second`. Places past its end share its last value.
  const chains = [null];
  let [from, level, to] = [0, -1, 0];
  for (let a = 0; a < first.length; a += 1) {
    const ms = first[a] - moveMs;
    from = countBefore(second, ms - toleranceMs, from);
    to = countBefore(second, ms + toleranceMs + TINY_MS, to);
    level = Math.min(countBefore(second, ms, level + 1), to);
    const start = Math.max(from, level - REACH);
    const end = Math.min(to, level + REACH);
    while (chains.length <= end) {
      chains.push(chains[chains.length - 1]);
    }
    let before = chains[start];
    let best = null;
    for (let b = start; b < end; b += 1) {
      const gapMs = ms - second[b];
      const fit = fitUpTo(before) + fitOf(gapMs);
      if (fit > fitUpTo(best)) {
        best = {a, b, gapMs, fit, count: (before?.count ?? 0) + 1, before};
      }
      before = chains[b + 1];
      chains[b + 1] = best.fit > fitUpTo(before) ? best : before;
    }
  }
  return chains.at(-1);
}

/** The pairs of a `matchTimes` result, last first. */
export function pairsOf(last) {
  const pairs = [];
  for (let pair = last; pair; pair = pair.before) {
    pairs.push(pair);
  }
  return pairs;
}
