import {toIso} from '../../record/Instants';
import {dayOf, nextDayAfter, showDay} from '../../time/Display';
import {marks, marksIn} from '../common/EntryMarks';
import {namesIn} from '../common/Naming';

/**
 * The list's rows: `{key, entry, name, marks}` for each entry, and `{key, kind, band}` where the day is not the one
 * before it.
 */
export function timelineRows({record, ordered, unsavedIds, deviceName}) {
  const {startedAt} = record.details;
  const marksOf = marksIn(record, ordered);
  const nameOf = namesIn(ordered);
  const beginsOnStartDay = ordered.length > 0 && dayOf(ordered[0].at) === dayOf(startedAt);
  let dayEnds = beginsOnStartDay ? toIso(nextDayAfter(startedAt)) : '';
  const rows = [];
  for (const entry of ordered) {
    if (entry.at >= dayEnds) {
      rows.push({key: entry.at, kind: 'band', band: showDay(entry.at)});
      dayEnds = toIso(nextDayAfter(entry.at));
    }
    const own = [
      unsavedIds.has(entry.id) && marks.notSaved,
      ...marksOf(entry),
      !entry.here && entry.source !== deviceName && {text: entry.source},
    ];
    rows.push({key: entry.id, entry, name: nameOf(entry), marks: own.filter(Boolean)});
  }
  return rows;
}
