import {eventTypes} from '../../../catalog/EventTypes';
import {colours} from '../../../theme/Colours';
import {words} from '../../../wording';
import {widthOf} from './TextRoom';

const MOST_ROWS = 3;

/** Half the width of a mark's shape. */
export const MARK = 6;

// Each lane has a shape of its own, so that none needs its colour. They are paths from the mark's centre.
const shapes = {
  dot: 'm-3 0a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z',
  bolt: 'm-3 -7h7l-3 5h4l-7 10v-7h-2z',
  diamond: 'm0 -5l5 5l-5 5l-5 -5z',
  square: 'm-4 -4h8v8h-8z',
  triangle: 'm0 -6l6 11h-12z',
};

function lanesOf({rhythms, events, gaps}) {
  const {lanes: names, rhythms: shortNames} = words.chart;
  const drug = (type, shape) => ({
    name: words.events[type],
    shape,
    colour: colours[eventTypes[type].tint],
    marks: events(type).map(({at}, index) => ({at, label: String(index + 1)})),
  });
  return [
    {
      name: names.rhythm,
      shape: shapes.dot,
      colour: colours.text,
      marks: rhythms.map(({name, at}) => ({at, label: shortNames[name] ?? name})),
    },
    {
      name: names.shock,
      shape: shapes.bolt,
      colour: colours.brown,
      marks: events('shock').map(({entry, at}) => ({at, label: String(entry.energyJ ?? '?')})),
    },
    drug('adrenaline', shapes.diamond),
    drug('amiodarone', shapes.square),
    {name: names.gap, shape: shapes.triangle, colour: colours.red, marks: gaps.map(({at}) => ({at, label: ''}))},
  ];
}

/** Puts each mark in the first row that has room for its label. Returns null if they need too many rows. */
function inRows(marks, textSize) {
  const rowEnds = [];
  const placed = [];
  for (const mark of marks) {
    const free = rowEnds.findIndex((end) => end <= mark.x - MARK);
    const row = free < 0 ? rowEnds.length : free;
    if (row === MOST_ROWS) {
      return null;
    }
    rowEnds[row] = mark.x + MARK + widthOf(mark.label, textSize);
    placed.push({...mark, row});
  }
  return placed;
}

const labelledAtChanges = (marks) =>
  marks.map((mark, index) => (mark.label === marks[index - 1]?.label ? {...mark, label: ''} : mark));

const unlabelled = (marks) => [...new Set(marks.map(({x}) => Math.round(x)))].map((x) => ({x, row: 0, label: ''}));

/**
 * The chart's lanes that have marks between two instants, each `{name, shape, colour, rows, marks: [{x, row, label}]}`.
 * A crowded lane has labels only where they change, or else its marks alone.
 */
export const placeLanes = (course, {from, to, xOf, textSize}) =>
  lanesOf(course).flatMap((lane) => {
    const shown = lane.marks.filter(({at}) => at >= from && at <= to).map(({at, label}) => ({x: xOf(at), label}));
    const marks = inRows(shown, textSize) ?? inRows(labelledAtChanges(shown), textSize) ?? unlabelled(shown);
    return marks.length > 0 ? {...lane, marks, rows: Math.max(...marks.map(({row}) => row)) + 1} : [];
  });
