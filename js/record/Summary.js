import {SECOND} from '../catalog/Limits';
import {wholeSecondOf} from '../time/Seconds';
import {countAfterEnd, eventBeforeStart} from './CaseEnds';
import {endOf} from './Cases';
import {findRepeats} from './Marks';
import {isConfirmed, withheldFor} from './measures/Gaps';
import {areClose, momentsOf} from './measures/Moments';
import {endingEntry, findPhases, isEpisode} from './measures/Phases';
import {assessRecord} from './merge/Caution';
import {sumOf} from './merge/Lists';
import {countedTypes} from './merge/Pairs';

// Two of these are seldom given so close together.
const suspectWithinMs = {shock: 2 * SECOND, adrenaline: 10 * SECOND, amiodarone: 10 * SECOND};

/** Takes entries in timeline order. Returns a gap for each shock or dose that seems to repeat a tap. */
export const repeatsIn = (ordered) =>
  countedTypes.flatMap((type) => {
    const some = ordered.filter((entry) => entry.type === type);
    const repeats = findRepeats(some, suspectWithinMs[type]);
    return some
      .filter(({id}) => repeats.has(id))
      .map(({id, at}) => ({kind: 'repeat', type, at: wholeSecondOf(at), confirmKey: id, fix: {entryId: id}}));
  });

function gapsInRecord(record, ordered) {
  const {details, faults} = record;
  const {caution, unaccounted} = assessRecord(record);
  const early = eventBeforeStart(details, ordered);
  const afterEnd = countAfterEnd(details, ordered);
  return [
    faults?.entries > 0 && {kind: 'unreadable'},
    details.rebuilt && {kind: 'rebuilt', fix: {details: true}},
    caution && {kind: 'caution', caution},
    !caution && unaccounted.length > 0 && {kind: 'unsettledClocks', fix: {clocks: true}},
    early && {kind: 'beforeStart', type: early.type, at: wholeSecondOf(early.at), fix: {details: true}},
    afterEnd > 0 && {kind: 'afterEnd', at: wholeSecondOf(details.endedAt), count: afterEnd, fix: {details: true}},
    ...repeatsIn(ordered),
  ].filter(Boolean);
}

const leavesInDoubt = (type) => (gap) =>
  gap.kind === 'unreadable' ||
  (['repeat', 'twoRoscs'].includes(gap.kind) && gap.type === type) ||
  gap.caution?.reason === 'clocks' ||
  Boolean(gap.caution?.types.includes(type));

/**
 * Takes a stored record, its entries in timeline order and the present in ms. Every instant that it returns is a whole
 * second in ms, so that spans add up as they are shown. Returns:
 * - `start`, `end`, and the `phases` (see `findPhases`) from the start to the end or the last event;
 * - `events(type)`: the moments of a type; `ending`: the entry that the case ended with, or null;
 * - `roscs`: the moments of ROSC, in which a double tap is one;
 * - `doubts(type)`: whether a merge, a repeated tap or an unreadable entry leaves the count of a type in doubt;
 * - the `gaps` that bear on the whole story, confirmed or not, and `arrestTime`, or null if they spoil it.
 */
export const summarise = (record, ordered, now) => summariserOf(record, ordered)(now);

/** As `summarise`, for a summary that ticks: goes through the entries once, and returns a function of the present. */
export function summariserOf(record, ordered) {
  const {details} = record;
  const start = wholeSecondOf(details.startedAt);
  const moments = momentsOf(ordered);
  const story = findPhases(moments, start);
  const byType = {};
  moments.forEach((moment) => (byType[moment.type] ??= []).push(moment));
  const openers = new Set(story.phases.map(({opener}) => opener));
  const roscs = (byType.rosc ?? []).filter((rosc, n, all) => openers.has(rosc) || !areClose(all[n - 1].at, rosc.at));
  const secondRoscs = roscs
    .filter((rosc) => !openers.has(rosc))
    .map(({type, at, entry}) => ({kind: 'twoRoscs', type, at, fix: {entryId: entry.id}}));
  const lasting = [...gapsInRecord(record, ordered), ...story.gaps, ...secondRoscs];

  return (now) => {
    const end = wholeSecondOf(endOf(details, now));
    const last = {...story.phases.at(-1), to: Math.max(end, moments.at(-1)?.at ?? end)};
    const phases = [...story.phases.slice(0, -1), last];
    const gaps = [...lasting];
    if (details.status === 'closed' && isEpisode(last)) {
      const afterLastEvent = (last.moments.at(-1)?.at ?? last.to) + SECOND;
      gaps.push({kind: 'noEnding', at: last.to, fix: {at: Math.min(last.to, afterLastEvent)}});
    }
    const inArrest = sumOf(phases.filter(isEpisode), ({from, to}) => to - from);
    return {
      start,
      end,
      phases,
      events: (type) => [...(byType[type] ?? [])],
      ending: endingEntry(phases),
      roscs,
      doubts: (type) => gaps.filter(leavesInDoubt(type)).some((gap) => !isConfirmed(gap, details)),
      gaps,
      arrestTime: withheldFor(gaps).has('arrestTime') ? null : inArrest,
    };
  };
}
