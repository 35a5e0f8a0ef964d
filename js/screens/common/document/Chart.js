import {HOUR, MINUTE, SECOND} from '../../../catalog/Limits';
import {isEpisode} from '../../../record/measures/Phases';
import {colours} from '../../../theme/Colours';
import {showDay, showMinute} from '../../../time/Dates';
import {showClock} from '../../../time/Display';
import {words} from '../../../wording';
import {MARK, placeLanes} from './ChartLanes';
import {markup} from './Markup';
import {widthOf} from './TextRoom';

const DAY = 24 * HOUR;
const NARROW = 560;
const steps = [
  ...[10, 30].map((count) => count * SECOND),
  ...[1, 2, 5, 10, 15, 30].map((count) => count * MINUTE),
  ...[1, 2, 3, 6, 12].map((count) => count * HOUR),
];

const rounded = (number) => Math.round(number * 10) / 10;

/** Round clock times between two instants, as `{at, label}`, no more than there is room for. */
function ticksFor({from, to, plotWidth, textSize, clock24h}) {
  const labelFor = (step) => (step < MINUTE ? showClock : step < DAY ? showMinute : showDay);
  const leastStep = (step) =>
    ((to - from) * (widthOf(labelFor(step)(from, clock24h), textSize) + textSize)) / plotWidth;
  const step = steps.find((each) => each >= leastStep(each)) ?? Math.ceil(leastStep(DAY) / DAY) * DAY;
  const zone = new Date(from).getTimezoneOffset() * MINUTE;
  const first = Math.ceil((from - zone) / step) * step + zone;
  return Array.from({length: Math.floor((to - first) / step) + 1}, (_, index) => {
    const at = first + index * step;
    return {at, label: labelFor(step)(at, clock24h)};
  });
}

/** Stretches of time as `{x, width}`. Those that the chart is too coarse to tell apart become one. */
function barsFor(stretches, xOf) {
  const bars = [];
  for (const {from, to} of stretches) {
    const last = bars.at(-1);
    if (last && xOf(from) - last.x - last.width < 0.2) {
      last.width = xOf(to) - last.x;
    } else {
      bars.push({x: xOf(from), width: xOf(to) - xOf(from)});
    }
  }
  return bars;
}

/**
 * Draws a case (see `measure`) on one time axis. Returns `{svg, height}`, where `svg` is markup with none of the users'
 * text. In a narrow chart each lane's name stands above it.
 */
export function drawChart({course, clock24h}, {width, textSize, fontFamily}) {
  const from = Math.min(course.start, course.phases[0].moments[0]?.at ?? course.start);
  const to = Math.max(course.phases.at(-1).to, from + 10 * SECOND);
  const narrow = width < NARROW;
  const left = narrow ? 1.5 * textSize : 7.5 * textSize;
  const plotWidth = width - left - 2.6 * textSize;
  const xOf = (at) => left + ((at - from) / (to - from)) * plotWidth;
  const row = Math.round(textSize * 1.55);

  const write = (text, x, y, fill, anchor = 'start') =>
    markup`<text x="${rounded(x)}" y="${rounded(y + textSize * 0.35)}" fill="${fill}" text-anchor="${anchor}">${text}</text>`;
  const stroke = (path, colour) => markup`<path d="${path}" stroke="${colour}" fill="none"/>`;
  const box = ({x, width: length}, y, tall, fill) =>
    markup`<rect x="${rounded(x)}" y="${y}" width="${rounded(length)}" height="${tall}" fill="${fill}"/>`;

  let bottom = 0;
  const names = [];
  /** Names the next lane and returns where its rows begin. */
  function addLane(name, rows) {
    names.push(write(name, 0, bottom + 2 + row / 2, colours.muted));
    const top = bottom + 2 + (narrow ? row : 0);
    bottom = top + rows * row + 2;
    return top;
  }

  const lanes = placeLanes(course, {from, to, xOf, textSize}).map(({name, shape, colour, rows, marks}) => {
    const top = addLane(name, rows);
    const yOf = (mark) => top + (mark.row + 0.5) * row;
    return [
      markup`<path d="${marks.map((mark) => `M${rounded(mark.x)} ${yOf(mark)}${shape}`)}" fill="${colour}"/>`,
      marks.map((mark) => mark.label && write(mark.label, mark.x + MARK + 1, yOf(mark), colour)),
      stroke(`M0 ${bottom + 0.5}H${width}`, colours.line),
    ];
  });
  const barsTop = addLane(words.chart.lanes.compressions, 1);
  const bars = barsFor(course.runs, xOf).map((bar) => box(bar, barsTop, row, colours.teal));

  const bands = course.phases
    .filter((phase) => !isEpisode(phase) && xOf(phase.to) - xOf(phase.from) >= 0.5)
    .map((phase) => {
      const place = {x: xOf(phase.from), width: xOf(phase.to) - xOf(phase.from)};
      const name = words.chart.bands[phase.kind];
      const label = [words.chart.lasting(name, words.report.length(phase.to - phase.from)), name].find(
        (text) => widthOf(text, textSize) <= place.width,
      );
      return [
        phase.kind === 'rosc' && box(place, 0, bottom, colours.paleGreen),
        stroke(`M${rounded(place.x)} 0V${bottom}`, phase.kind === 'rosc' ? colours.green : colours.text),
        label && write(label, place.x + place.width / 2, barsTop + row / 2, colours.text, 'middle'),
      ];
    });

  const ticks = ticksFor({from, to, plotWidth, textSize, clock24h}).map(({at, label}) => {
    const half = widthOf(label, textSize) / 2;
    const x = Math.min(Math.max(xOf(at), half), width - half);
    return [
      stroke(`M${rounded(xOf(at))} ${bottom}v5`, colours.muted),
      write(label, x, bottom + 4 + row / 2, colours.muted, 'middle'),
    ];
  });
  const axis = stroke(`M${left} ${bottom + 0.5}h${plotWidth}`, colours.muted);
  const height = bottom + 4 + row;
  const size = markup`width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  const type = markup`font-size="${textSize}" font-family="${fontFamily}"`;
  return {svg: markup`<svg ${size}><g ${type}>${[bands, names, lanes, bars, axis, ticks]}</g></svg>`, height};
}
