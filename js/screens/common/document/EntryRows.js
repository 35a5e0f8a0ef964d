import {firstLogged} from '../../../record/History';
import {toIso, toMs} from '../../../record/Instants';
import {dayOf, nextDayAfter, showDate, showDay} from '../../../time/Dates';
import {showElapsed} from '../../../time/Display';
import {words} from '../../../wording';
import {marksIn} from '../parts/EntryMarks';
import {namesIn} from '../parts/Naming';
import {detailIn, quoted} from './Facts';

/** What a corrected entry said at first, as far as this device knows, or ''. */
function earlierVersionOf(record, entry, clock) {
  const first = firstLogged(record, entry);
  if (!first) {
    return '';
  }
  const time = dayOf(first.at) === dayOf(entry.at) ? clock(first.at) : `${clock(first.at)}, ${showDay(first.at)}`;
  const said = words.report.at([words.events[first.type], detailIn(first)].filter(Boolean).join(', '), time);
  return first.editedAt ? words.report.earlierVersion(said) : words.report.firstLogged(said);
}

/** The entries as rows: `{key, entry}`, and `{key, kind, day}` before the first of each day. */
export function rowsOf(entries) {
  const rows = [];
  let dayEnds = '';
  for (const entry of entries) {
    if (entry.at >= dayEnds) {
      rows.push({key: entry.at, kind: 'day', day: showDate(entry.at)});
      dayEnds = toIso(nextDayAfter(entry.at));
    }
    rows.push({key: entry.id, entry});
  }
  return rows;
}

/**
 * Returns a function from a row to what it says, which a screen needs only for the rows in view: `{day}`, or
 * `{clock, elapsed, name, detail, remarks}`. A note has no name.
 */
export function rowDescriber(record, entries, {start, clock, namesSources}) {
  const [marksOf, nameOf] = [marksIn(record, entries), namesIn(entries)];
  return ({day, entry}) => {
    if (day) {
      return {day};
    }
    const at = toMs(entry.at);
    const remarks = [
      namesSources && quoted(entry.source),
      ...marksOf(entry).map(({text}) => text),
      earlierVersionOf(record, entry, clock),
    ];
    return {
      clock: clock(at),
      elapsed: showElapsed(start, at),
      name: entry.type === 'note' ? '' : nameOf(entry),
      detail: detailIn(entry),
      remarks: remarks.filter(Boolean).join('; '),
    };
  };
}
