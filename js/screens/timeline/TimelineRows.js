import {toIso} from '../../record/Instants';
import {findRepeats, wasAddedLater} from '../../record/Marks';
import {dayOf, nextDayAfter, showDay} from '../../time/Display';
import {cautionsIn, marks} from '../common/EntryMarks';

/** The list's rows: `{key, entry, marks}` for each entry, and `{key, band}` where the day is not the one before it. */
export function timelineRows({details, ordered, flaggedIds, unsavedIds, deviceName}) {
  const repeats = findRepeats(ordered);
  const cautionsFor = cautionsIn(details, flaggedIds);
  const beginsOnStartDay = ordered.length > 0 && dayOf(ordered[0].at) === dayOf(details.startedAt);
  let dayEnds = beginsOnStartDay ? toIso(nextDayAfter(details.startedAt)) : '';
  const rows = [];
  for (const entry of ordered) {
    if (entry.at >= dayEnds) {
      rows.push({key: entry.at, band: showDay(entry.at)});
      dayEnds = toIso(nextDayAfter(entry.at));
    }
    const own = [
      unsavedIds.has(entry.id) && marks.notSaved,
      ...cautionsFor(entry),
      repeats.has(entry.id) && marks.repeat,
      entry.editedAt && marks.edited,
      wasAddedLater(entry) && marks.addedLater,
      !entry.here && entry.source !== deviceName && {text: entry.source},
    ];
    rows.push({key: entry.id, entry, marks: own.filter(Boolean)});
  }
  return rows;
}
