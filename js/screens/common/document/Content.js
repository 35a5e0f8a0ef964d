import {inTimelineOrder} from '../../../record/Entries';
import {spoiledBy} from '../../../record/measures/Gaps';
import {measure} from '../../../record/measures/Measures';
import {showDate, showDateAndTime, showZone} from '../../../time/Dates';
import {showClock} from '../../../time/Display';
import {words} from '../../../wording';
import {rowDescriber, rowsOf} from './EntryRows';
import {quoted} from './Facts';
import {describeHandover} from './Handover';
import {describeMeasures} from './MeasureTiles';

const text = words.report;
const MOST_DEVICES = 6;

function describeSpan({start, end}, {active, clock}) {
  const [from, to] = [start, end].map((at) => `${showDate(at)}, ${clock(at)}`);
  const began = showZone(start) === showZone(end) ? from : text.inZone(from, showZone(start));
  const ended = text.inZone(showDate(start) === showDate(end) ? clock(end) : to, showZone(end));
  return (active ? text.spanSoFar : text.span)(began, ended);
}

function describeGaps({gaps, confirmed}, {clock}) {
  const inWords = ({at, until, type, count}) => ({
    at: at && clock(at),
    until: until && clock(until),
    lasted: until && text.length(until - at),
    event: words.events[type],
    count,
  });
  const sentenceFor = (gap) =>
    gap.caution
      ? `${words.caution.title(gap.caution)}. ${words.caution.why(gap.caution)}`
      : words.gaps.kinds[gap.kind](inWords(gap));
  const effectOf = (gap) =>
    spoiledBy(gap).length > 0 ? words.gaps.withholds(spoiledBy(gap).map((name) => words.measures.names[name])) : '';
  return {
    gaps: gaps.map((gap) => ({...gap, sentence: sentenceFor(gap), effect: effectOf(gap)})),
    confirmed: confirmed.map((gap) => ({...gap, sentence: words.gaps.confirmed[gap.kind](inWords(gap)), effect: ''})),
  };
}

/**
 * All that the report says, for the screen, the paper and the copied text to lay out. Takes a stored record and the
 * present in ms. `course` is what the chart is drawn from.
 */
export function describeCase(record, now, clock24h) {
  const {label, training, status, createdOn} = record.details;
  const ordered = inTimelineOrder(record.entries);
  const course = measure(record, ordered, now);
  const listed = ordered.filter(({type}) => type !== 'timer_end');
  const sourcesOf = (entries) => [...new Set(entries.map(({source}) => source))];
  const sources = sourcesOf(listed);
  // A device that only merged the files leaves a note, and recorded nothing.
  const recorders = [sourcesOf(listed.filter(({type}) => type !== 'note')), sources, [createdOn]].find(
    ({length}) => length,
  );
  const view = {
    active: status === 'active',
    start: course.start,
    clock: (at) => showClock(at, clock24h),
    namesSources: sources.length > 1,
  };
  const checks = course.gaps.length > 0 ? text.gapCount(course.gaps.length) : text.noGap;
  const footnotes = [
    listed.length === 0 && text.noEntries,
    listed.length < ordered.length && text.timerEnds(ordered.length - listed.length),
  ];
  return {
    heading: text.heading,
    banner: words.common.banner,
    training: training ? text.training : '',
    label: label ? quoted(label) : '',
    span: describeSpan(course, view),
    origin: `${text.recordedOn(recorders.slice(0, MOST_DEVICES).map(quoted), recorders.length - MOST_DEVICES)} ${checks}`,
    identity: [showDateAndTime(course.start, clock24h), training && words.common.training].filter(Boolean),
    ...describeGaps(course, view),
    handover: describeHandover(course, view),
    course,
    clock24h,
    measures: describeMeasures(course, view),
    rows: rowsOf(listed),
    describeRow: rowDescriber(record, listed, view),
    footnote: footnotes.filter(Boolean).join(' '),
  };
}
