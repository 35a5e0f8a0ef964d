import {isLoggedHere} from '../../record/Entries';
import {toIso} from '../../record/Instants';
import {withinRepeatOf} from '../../record/Marks';
import {dayOf, nextDayAfter, showDay} from '../../time/Dates';
import {marks, marksIn} from '../common/parts/EntryMarks';
import {namesIn} from '../common/parts/Naming';

/** The list's rows: `{key, entry}` for each entry, and `{key, band}` where the day is not the one before it. */
export function timelineRows(startedAt, ordered) {
  const beginsOnStartDay = ordered.length > 0 && dayOf(ordered[0].at) === dayOf(startedAt);
  let dayEnds = beginsOnStartDay ? toIso(nextDayAfter(startedAt)) : '';
  const rows = [];
  for (const entry of ordered) {
    if (entry.at >= dayEnds) {
      rows.push({key: entry.at, band: showDay(entry.at)});
      dayEnds = toIso(nextDayAfter(entry.at));
    }
    rows.push({key: entry.id, entry});
  }
  return rows;
}

/** Returns a function from an entry to its `{name, marks}`, which only the rows that are drawn need. */
export function describeEntries({record, ordered, unsavedIds, deviceName}) {
  const marksOf = (entry) => marksIn(record, withinRepeatOf(ordered, entry))(entry);
  const nameOf = namesIn(ordered);
  return (entry) => ({
    name: nameOf(entry),
    marks: [
      unsavedIds.has(entry.id) && marks.notSaved,
      ...marksOf(entry),
      !isLoggedHere(entry) && entry.source !== deviceName && {text: entry.source},
    ].filter(Boolean),
  });
}
