import {standingEnd} from '../record/Counters';
import {endingOf} from '../record/measures/Phases';
import {cautionIfMerged} from '../record/merge/LazyCaution';
import {sumOfIds} from './Losses';

/** The version of a case's stored rows. Release 1.0.0 wrote none, and is version 1. */
export const STORAGE_VERSION = 2;

export const isOutdated = ({storageVersion = 1}) => storageVersion < STORAGE_VERSION;

/**
 * Returns the record with the parts of its case row that follow from its entries brought up to date, so that the case
 * list need not read those. `earlier` is the record before the change.
 */
export function summarised(record, earlier = record) {
  const {pages, entries, counts, details} = record;
  const sumOfPage = (page, index) => {
    const known = earlier.details.pageSums?.[index] ?? null;
    return page && (page !== earlier.pages[index] || known === null) ? sumOfIds(page) : known;
  };
  const summary = {
    storageVersion: STORAGE_VERSION,
    eventCount: counts.events,
    // The full rule sorts the entries, which no tap should wait for.
    ending: details.status === 'closed' ? endingOf(entries) : (standingEnd(counts)?.type ?? null),
    cautioned: details.status === 'closed' && cautionIfMerged(record) !== null,
    pageSums: pages.map(sumOfPage),
  };
  return {...record, details: {...details, ...summary}};
}
