import {stringify} from 'csv-stringify/browser/esm/sync';
import {SECOND} from '../../../catalog/Limits';
import {inTimelineOrder} from '../../../record/Entries';
import {measure} from '../../../record/measures/Measures';
import {dayOf, showZone} from '../../../time/Dates';
import {showClock} from '../../../time/Display';
import {words} from '../../../wording';

const {table: text} = words;
const {names} = words.measures;

const seconds = (ms) => (ms === null || ms === undefined ? null : ms / SECOND);

// A spreadsheet could take a list with commas, spaces or slashes for one number or a date.
const secondsOfEach = (spans) => spans?.map(({ms}) => seconds(ms)).join(' | ');

/** A count that is in doubt is empty, like a withheld measure. */
const countOf = (type) => (course) => (course.doubts(type) ? null : course.events(type).length);

// Some spreadsheets split a line at semicolons or tabs whatever its quotes, or trim a cell before they read it.
const withoutInnerFormulas = (label) => label.trim().replace(/([;\t\r\n][\s"]*)(?=[-=+@])/g, "$1'");

const columns = [
  [text.start, ({start}) => `${dayOf(start)} ${showClock(start, true)}`],
  [text.zone, ({start}) => showZone(start)],
  [text.label, (course, {label}) => label && withoutInnerFormulas(label)],
  [text.training, (course, {training}) => (training ? text.yes : text.no)],
  [text.firstRhythm, ({rhythms}) => rhythms[0]?.name],
  ...['firstCpr', 'firstShock', 'firstAdrenaline', 'arrestTime'].map((name) => [
    text.inSeconds(names[name]),
    ({measures}) => seconds(measures[name]),
  ]),
  [text.inPercent(names.fraction), ({measures: {fraction}}) => fraction && Math.round(100 * fraction)],
  [text.inSeconds(names.longestPause), ({measures}) => seconds(measures.longestPause?.ms)],
  [text.inSeconds(names.shockPauses), ({measures}) => secondsOfEach(measures.shockPauses)],
  [text.inSeconds(names.doseIntervals), ({measures}) => secondsOfEach(measures.doseIntervals)],
  [text.shocks, countOf('shock')],
  [text.doses, countOf('adrenaline')],
  [text.amiodarone, countOf('amiodarone')],
  [text.roscs, ({doubts, roscs}) => (doubts('rosc') ? null : roscs.length)],
  [text.ending, ({ending}, {status}) => (status === 'active' ? words.common.active : words.events[ending?.type])],
  [text.gaps, ({gaps}) => gaps.length],
];

/** Takes a stored record and the present in ms. Returns its cells. */
export function tableRowOf(record, now) {
  const course = measure(record, inTimelineOrder(record.entries), now);
  return columns.map(([, cellOf]) => cellOf(course, record.details));
}

/** Takes rows of cells. Returns CSV, with the byte-order mark that Excel needs to read UTF-8. */
export function writeTable(rows) {
  const options = {bom: true, escape_formulas: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/};
  return stringify([columns.map(([name]) => name), ...rows], options);
}
