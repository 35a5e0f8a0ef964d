import {toMs} from '../../record/Instants';
import {findRepeats, wasAddedLater} from '../../record/Marks';
import {dayOf, nextDayAfter, showDay} from '../../time/Display';
import {words} from '../../wording';
import {cautionsFor, marksFrom} from '../common/EntryMarks';

/** The list's rows: `{key, entry, marks}` for each entry, and `{key, band}` where the day changes. */
export function timelineRows({details, ordered, flaggedIds, unsavedIds, deviceName}) {
  const repeats = findRepeats(ordered);
  const context = {details, flaggedIds, now: Date.now()};
  const rows = [];
  let dayEnds =
    ordered.length > 0 && dayOf(ordered[0].at) === dayOf(details.startedAt)
      ? nextDayAfter(details.startedAt)
      : -Infinity;
  for (const entry of ordered) {
    if (toMs(entry.at) >= dayEnds) {
      rows.push({key: entry.at, band: showDay(entry.at)});
      dayEnds = nextDayAfter(entry.at);
    }
    const marks = marksFrom([
      [unsavedIds.has(entry.id), words.marks.notSaved, 'alarm'],
      ...cautionsFor(entry, context),
      [repeats.has(entry.id), words.marks.repeat, 'caution'],
      [entry.editedAt, words.marks.edited],
      [wasAddedLater(entry), words.marks.addedLater],
      [!entry.here && entry.source !== deviceName, entry.source],
    ]);
    rows.push({key: entry.id, entry, marks});
  }
  return rows;
}
