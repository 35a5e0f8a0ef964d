import {SECOND} from '../../../catalog/Limits';

// The gap at which two taps are as likely as not to be of one event, when both come 1 to 8 s after it.
const EVEN_GAP_MS = 7 * SECOND;

// An entry is tried against this many on each side, which keeps a machine-made burst from taking quadratic time.
const REACH = 8;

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

/** Takes ascending times. Returns how many are before `ms`. */
function countBefore(times, ms) {
  let [low, high] = [0, times.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (times[middle] < ms) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Takes ascending times in whole ms. Returns those from one time to another, both included. */
export const timesWithin = (times, from, to) => times.slice(countBefore(times, from), countBefore(times, to + 1));

/**
 * Pairs two ascending lists of times one to one and in order, for the best total fit, after adding `moveMs` to the
 * second. Returns the last pair, or null. A pair is `{a, b, gapMs, fit, count, before}`: its place in each list, the first
 * time less the second, the total fit and number of pairs up to it, and the pair before it.
 */
export function matchTimes(first, second, toleranceMs, moveMs = 0) {
  // The best chain of pairs that uses nothing beyond each place of `second`. Places past its end share its last value.
  const chains = [];
  const chainUpTo = (b) => chains[Math.min(b, chains.length - 1)] ?? null;
  let [from, level, to] = [0, -1, 0];
  first.forEach((time, a) => {
    const ms = time - moveMs;
    while (second[from] < ms - toleranceMs) {
      from += 1;
    }
    while (second[to] <= ms + toleranceMs) {
      to += 1;
    }
    do {
      level += 1;
    } while (second[level] < ms);
    level = Math.min(level, to);
    const [start, end] = [Math.max(from, level - REACH), Math.min(to, level + REACH)];
    while (chains.length < end) {
      chains.push(chainUpTo(chains.length));
    }
    let before = chainUpTo(start - 1);
    let best = null;
    for (let b = start; b < end; b += 1) {
      const gapMs = ms - second[b];
      const fit = (before?.fit ?? 0) + fitOf(gapMs);
      const without = chains[b];
      if (fit > (best?.fit ?? 0)) {
        best = {a, b, gapMs, fit, count: (before?.count ?? 0) + 1, before};
      }
      chains[b] = best.fit > (without?.fit ?? 0) ? best : without;
      before = without;
    }
  });
  return chains.at(-1) ?? null;
}

/** The pairs of a `matchTimes` result, last first. */
export function pairsOf(last) {
  const pairs = [];
  for (let pair = last; pair; pair = pair.before) {
    pairs.push(pair);
  }
  return pairs;
}
