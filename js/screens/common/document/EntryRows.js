import {toMs} from '../../../record/Instants';
import {nextDayAfter, showDate, showElapsed} from '../../../time/Display';
import {marksIn} from '../EntryMarks';
import {namesIn} from '../Naming';
import {detailIn, quoted} from './Facts';

/**
 * The entries as rows: `{key, clock, elapsed, name, detail, remarks}`, and `{key, day}` before the first of each day.
 * A note has no name.
 */
export function describeEntries(record, entries, {start, clock, namesSources}) {
  const [marksOf, nameOf] = [marksIn(record, entries), namesIn(entries)];
  const rows = [];
  let dayEnds = -Infinity;
  for (const entry of entries) {
    const at = toMs(entry.at);
    if (at >= dayEnds) {
      rows.push({key: entry.at, day: showDate(at)});
      dayEnds = nextDayAfter(at);
    }
    const remarks = [namesSources && quoted(entry.source), ...marksOf(entry).map(({text}) => text)];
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
