import {wholeSecondOf} from '../../time/Seconds';
import {highest, sumOf} from '../merge/Lists';
import {rhythmOf} from '../Rhythms';
import {summarise} from '../Summary';
import {findCompressions} from './Compressions';
import {isConfirmed, withheldFor} from './Gaps';
import {isEpisode} from './Phases';

const lengthOf = ({from, to}) => to - from;
const unlessEmpty = (list) => (list.length > 0 ? list : null);

function doseIntervalsIn({moments}) {
  const doses = moments.filter(({type}) => type === 'adrenaline');
  return doses.slice(1).map(({at}, index) => ({at, ms: at - doses[index].at}));
}

const shocksIn = (pause) =>
  pause.held.filter(({type}) => type === 'shock').map(({entry, at}) => ({entry, at, ms: lengthOf(pause)}));

/** The values, before any is withheld. Null is a measure of something that was not recorded. */
function valuesOf({start, events, arrestTime}, episodes, runs, pauses) {
  const first = (type) => (events(type).length > 0 ? events(type)[0].at - start : null);
  const longest = highest(
    pauses.filter(({next}) => next),
    lengthOf,
  );
  const [compressing, pausing] = [sumOf(runs, lengthOf), sumOf(pauses, lengthOf)];
  return {
    firstCpr: first('cpr_start'),
    firstShock: first('shock'),
    firstAdrenaline: first('adrenaline'),
    arrestTime,
    fraction: compressing + pausing > 0 ? compressing / (compressing + pausing) : null,
    longestPause: longest ? {at: longest.from, ms: lengthOf(longest)} : null,
    shockPauses: unlessEmpty(pauses.flatMap(shocksIn)),
    doseIntervals: unlessEmpty(episodes.flatMap(doseIntervalsIn)),
  };
}

/**
 * Takes what `summarise` takes, and returns what it returns with:
 * - `episodes`, the `runs` of CPR and the `rhythms` found, each `{name, at}`;
 * - the `gaps` in time order, and those that the user has `confirmed`. Under a merge's caution none is given that asks
 *   for a new entry, since a second copy of an event looks just like a missed one;
 * - `measures` by name, with times in ms, and the Set of those `withheld`, which are null.
 */
export function measure(record, ordered, now) {
  const {details} = record;
  const summary = summarise(record, ordered, now);
  const episodes = summary.phases.filter(isEpisode);
  const goesOn = (episode) => details.status === 'active' && episode === summary.phases.at(-1);
  const found = episodes.map((episode) => findCompressions(episode, goesOn(episode) ? summary.end : undefined));
  const [runs, pauses, cprGaps] = ['runs', 'pauses', 'gaps'].map((part) => found.flatMap((each) => each[part]));
  const all = [...summary.gaps, ...cprGaps].sort((a, b) => (a.at ?? 0) - (b.at ?? 0));
  const gaps = all.filter((gap) => !isConfirmed(gap, details));
  const withheld = withheldFor(gaps);
  const values = Object.entries(valuesOf(summary, episodes, runs, pauses));
  return {
    ...summary,
    episodes,
    runs,
    rhythms: ordered.filter(rhythmOf).map((entry) => ({name: rhythmOf(entry), at: wholeSecondOf(entry.at)})),
    gaps: gaps.some(({caution}) => caution) ? gaps.filter(({fix}) => !fix || fix.details || fix.entryId) : gaps,
    confirmed: all.filter((gap) => isConfirmed(gap, details)),
    measures: Object.fromEntries(values.map(([name, value]) => [name, withheld.has(name) ? null : value])),
    withheld,
  };
}
