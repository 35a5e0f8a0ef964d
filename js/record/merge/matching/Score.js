// How strongly two tellings suggest one story at an offset, or a handover. Each score is a sum of signs times their
// weights, in natural log odds. scripts/merge-weights.js fits the weights.
import {MINUTE, SECOND} from '../../../catalog/Limits';
import {fitOf, matchTimes, timesWithin, toleranceOf} from './Match';

export const weights = {
  cyclePairs: 0.18,
  shockPairs: 0.51,
  dosePairs: 1.69,
  landmarkPairs: 3.24,
  cycleAlone: -0.13,
  shockAlone: -0.15,
  doseAlone: -0.22,
  landmarkAlone: -0.43,
  nearMisses: -0.37,
  afterEnding: -2.78,
  bothOpen: 1.24,
  startsAgree: 2.92,
  endsAgree: 2.24,
  endsNear: 1.33,
  usualOffset: 4.24,

  unrelated: 3.47,
  couldFollow: 0.37,
  endToEnd: 2.51,
};

const EDGE_MS = 10 * SECOND;
const USUAL_OFFSET_MS = 5.5 * MINUTE;
const HANDOVER_GAP_MS = {least: -7 * MINUTE, most: 8 * MINUTE};

// A recorder who never logs a kind of event has a habit, which says little however often the other logs it.
const MOST_FROM_HABIT = 2;
const MOST_OF_A_LANDMARK = 2;
const rhythmic = {cpr_start: 'cycle', cpr_pause: 'cycle', rhythm_check: 'cycle', shock: 'shock', adrenaline: 'dose'};

/**
 * How a kind of event counts. Whatever keeps step with CPR also pairs after a move of whole cycles; a landmark does
 * not.
 */
export const roleOf = (type, timesLogged) =>
  rhythmic[type] ?? (timesLogged <= (type === 'note' ? 1 : MOST_OF_A_LANDMARK) ? 'landmark' : 'cycle');

// Times that are equal to the millisecond were copied or typed, and say nothing about the clocks.
const agreement = (a, b, moveMs, stretch = 1) =>
  a === null || b === null || a === b ? 0 : fitOf((a - b - moveMs) / stretch);

const goesOnAfter = (ending, lastSign) => Number(ending !== null && lastSign > ending + MINUTE);

/** The signs that two tellings are one story once `moveMs` is added to the second. */
export function signsOfOneStory(first, second, moveMs) {
  const signs = {
    afterEnding:
      goesOnAfter(first.ending, second.lastSign + moveMs) + goesOnAfter(second.ending, first.lastSign - moveMs),
    bothOpen: first.opens && second.opens ? agreement(first.first, second.first, moveMs) : 0,
    startsAgree: agreement(first.start, second.start, moveMs),
    endsAgree: agreement(first.end, second.end, moveMs),
    endsNear: agreement(first.end, second.end, moveMs, 12),
    usualOffset: Number(Math.abs(moveMs) <= USUAL_OFFSET_MS),
  };
  const add = (sign, amount) => (signs[sign] = (signs[sign] ?? 0) + amount);
  const from = Math.max(first.first, second.first + moveMs) - EDGE_MS;
  const to = Math.min(first.last, second.last + moveMs) + EDGE_MS;
  for (const [kind, {type}] of new Map([...first.kinds, ...second.kinds])) {
    const [ours, theirs] = [first, second].map(({kinds}) => kinds.get(kind)?.times ?? []);
    const role = roleOf(type, Math.max(ours.length, theirs.length));
    const whileBoth = timesWithin(ours, from, to).length + timesWithin(theirs, from - moveMs, to - moveMs).length;
    const {fit: paired = 0, count = 0} = matchTimes(ours, theirs, toleranceOf(type), moveMs) ?? {};
    const shared = ours.length > 0 && theirs.length > 0;
    add(`${role}Pairs`, paired);
    add('nearMisses', count - paired);
    add(`${role}Alone`, shared ? Math.max(0, whileBoth - 2 * paired) : Math.min(whileBoth, MOST_FROM_HABIT));
  }
  return signs;
}

/** The signs that two tellings share no stretch of the arrest, as when one recorder took over from the other. */
export function signsOfHandover(first, second) {
  const orders = [
    [first, second],
    [second, first],
  ].filter(([earlier]) => earlier.ending === null);
  const meets = ([earlier, later]) =>
    later.first - earlier.last >= HANDOVER_GAP_MS.least && later.first - earlier.last <= HANDOVER_GAP_MS.most;
  return {
    unrelated: 1,
    couldFollow: Number(orders.some(([, later]) => !later.opens)),
    endToEnd: Number(orders.some(meets)),
  };
}

export const scoreOf = (signs) =>
  Object.entries(signs).reduce((sum, [sign, amount]) => sum + amount * weights[sign], 0);
