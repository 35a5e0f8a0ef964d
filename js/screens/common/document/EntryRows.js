import {firstLogged} from '../../../record/History';
import {toMs} from '../../../record/Instants';
import {dayOf, nextDayAfter, showDate, showDay, showElapsed} from '../../../time/Display';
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

/**
 * The entries as rows: `{key, clock, elapsed, name, detail, remarks}`, and `{key, kind, day}` before the first of each day.
 * A note has no name.
 */
export function describeEntries(record, entries, {start, clock, namesSources}) {
  const [marksOf, nameOf] = [marksIn(record, entries), namesIn(entries)];
  const rows = [];
  let dayEnds = -Infinity;
  for (const entry of entries) {
    const at = toMs(entry.at);
    if (at >= dayEnds) {
      rows.push({key: entry.at, kind: 'day', day: showDate(at)});
      dayEnds = nextDayAfter(at);
    }
    const remarks = [
      namesSources && quoted(entry.source),
      ...marksOf(entry).map(({text}) => text),
      earlierVersionOf(record, entry, clock),
    ];
    rows.push({
      key: entry.id,
      clock: clock(at),
      elapsed: showElapsed(start, at),
      name: entry.type === 'note' ? '' : nameOf(entry),
      detail: detailIn(entry),
      remarks: remarks.filter(Boolean).join('; '),
    });
  }
  return rows;
}
