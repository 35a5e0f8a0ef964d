import {showElapsed, showSpan} from '../../../time/Display';
import {words} from '../../../wording';
import {BETWEEN_ITEMS} from './Facts';

const {measures: text, report} = words;

const testIDs = {
  firstCpr: 'measure-first-cpr',
  firstShock: 'measure-first-shock',
  firstAdrenaline: 'measure-first-adrenaline',
  arrestTime: 'measure-arrest-time',
  fraction: 'measure-fraction',
  longestPause: 'measure-longest-pause',
  shockPauses: 'measure-shock-pauses',
  doseIntervals: 'measure-dose-intervals',
};

const MOST_IN_TILE = 2;

function showSeveral(spans, show) {
  const lengths = spans.map(({ms}) => ms);
  if (lengths.length <= MOST_IN_TILE) {
    return lengths.map(show).join(BETWEEN_ITEMS);
  }
  lengths.sort((a, b) => a - b);
  return lengths[0] === lengths.at(-1) ? show(lengths[0]) : text.range(show(lengths[0]), show(lengths.at(-1)));
}

const sinceStart = (ms) => showElapsed(0, ms);

const showValue = {
  firstCpr: sinceStart,
  firstShock: sinceStart,
  firstAdrenaline: sinceStart,
  arrestTime: report.length,
  fraction: (share) => `${Math.round(100 * share)}%`,
  longestPause: ({ms}) => report.length(ms),
  shockPauses: (pauses) => showSeveral(pauses, (ms) => `${ms / 1000} s`),
  doseIntervals: (intervals) => showSeveral(intervals, showSpan),
};

/**
 * From `measure`'s result: a tile `{testID, name, value, absent, definition}` for each measure, and the facts that
 * spell out those with several values.
 */
export function describeMeasures({measures, withheld, events}, {clock}) {
  const tiles = Object.entries(measures).map(([name, value]) => ({
    testID: testIDs[name],
    name: text.names[name],
    value: value !== null ? showValue[name](value) : withheld.has(name) ? text.withheld : report.none,
    absent: value === null,
    definition: text.definitions[name],
  }));
  const shockNumbers = new Map(events('shock').map(({entry}, index) => [entry, index + 1]));
  const {longestPause, shockPauses, doseIntervals} = measures;
  const items = {
    longestPause: longestPause && [report.at(report.length(longestPause.ms), clock(longestPause.at))],
    shockPauses: shockPauses?.map(({entry, ms}) => text.ofShock(shockNumbers.get(entry), report.length(ms))),
    doseIntervals:
      doseIntervals?.length > MOST_IN_TILE &&
      doseIntervals.map(({at, ms}) => text.toDose(report.length(ms), clock(at))),
  };
  const facts = Object.keys(items)
    .filter((name) => items[name])
    .map((name) => ({name: text.names[name], items: items[name]}));
  return {tiles, facts, method: text.method};
}
