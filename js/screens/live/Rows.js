import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {lastLogged, tickerRows} from '../../record/LastLogged';
import {useOffers} from '../../state/Offers';
import {useActive, useRecords} from '../../state/Records';
import {words} from '../../wording';
import {isolated} from '../../wording/Isolation';

/** The ticker's rows, newest first: `{entry, number, repeat, startedAt, unsaved}`. */
export function useRows() {
  const entries = useActive((record) => record.entries);
  const startedAt = useActive((record) => record.details.startedAt);
  const unsavedIds = useRecords((data) => data.unsavedIds);
  const latest = useOffers(useShallow((offers) => lastLogged(entries, offers)));
  return useMemo(
    () => tickerRows(latest, entries).map((row) => ({...row, startedAt, unsaved: unsavedIds.has(row.entry.id)})),
    [latest, entries, startedAt, unsavedIds],
  );
}

/** One entry's row, while the ticker has it. */
export const useRow = (entryId) => useRows().find(({entry}) => entry.id === entryId);

/** The id of the entry that is being corrected from the ticker, if one is. */
export const useCorrectedId = () => useOffers(({slot}) => slot.corrects && slot.entryId);

export function nameRow({entry, number}) {
  if (number) {
    return words.live.shock(number);
  }
  return (entry.type === 'note' && entry.text && isolated(entry.text)) || words.events[entry.type];
}
