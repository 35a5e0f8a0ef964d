import {SECOND} from '../catalog/Limits';
import {wholeSecondOf} from '../time/Display';
import {countAfterEnd} from './CaseEnds';
import {endOf} from './Cases';
import {withheldFor} from './measures/Gaps';
import {momentsOf} from './measures/Moments';
import {endingEntry, findPhases, isEpisode} from './measures/Phases';
import {cautionOf} from './merge/Caution';
import {sumOf} from './merge/Lists';

function gapsInRecord({details, faults}, ordered, caution, end) {
  const afterEnd = countAfterEnd(details, ordered);
  return [
    faults?.entries > 0 && {kind: 'unreadable'},
    details.rebuilt && {kind: 'rebuilt', fix: {details: true}},
    caution && {kind: 'caution', caution},
    afterEnd > 0 && {kind: 'afterEnd', at: end, count: afterEnd, fix: {details: true}},
  ].filter(Boolean);
}

/**
 * Takes a stored record, its entries in timeline order and the present in ms. Every instant that it returns is a whole
 * second in ms, so that spans add up as they are shown. Returns:
 * - `start`, `end`, and the `phases` (see `findPhases`) from the start to the end or the last event;
 * - `events(type)`: the moments of a type; `ending`: the entry that the case ended with, or null;
 * - `doubts(type)`: whether a merge or an unreadable entry leaves the count of a type in doubt;
 * - the `gaps` that bear on the whole story, and `arrestTime`, or null if they spoil it.
 */
export function summarise(record, ordered, now) {
  const {details} = record;
  const [start, end] = [details.startedAt, endOf(details, now)].map(wholeSecondOf);
  const moments = momentsOf(ordered);
  const {phases, gaps: phaseGaps} = findPhases(moments, start);
  const last = Object.assign(phases.at(-1), {to: Math.max(end, moments.at(-1)?.at ?? end)});
  const caution = cautionOf(record);
  const gaps = [...gapsInRecord(record, ordered, caution, end), ...phaseGaps];
  if (details.status === 'closed' && isEpisode(last)) {
    const afterLastEvent = (last.moments.at(-1)?.at ?? last.to) + SECOND;
    gaps.push({kind: 'noEnding', at: last.to, fix: {at: Math.min(last.to, afterLastEvent)}});
  }
  const inArrest = sumOf(phases.filter(isEpisode), ({from, to}) => to - from);
  return {
    start,
    end,
    phases,
    events: (type) => moments.filter((moment) => moment.type === type),
    ending: endingEntry(phases),
    doubts: (type) => Boolean(record.faults?.entries > 0 || caution?.types.includes(type)),
    gaps,
    arrestTime: withheldFor(gaps).has('arrestTime') ? null : inArrest,
  };
}
