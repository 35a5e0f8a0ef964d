import {stepsOf} from '../record/History';
import {PAGE_SIZE} from './Pages';

// What a record has lost to damage, less what a file has since brought back.

const plus = (a, b) => (a + b) % 2 ** 32;

/**
 * A checksum of ids in any order. A case's row has one a page, which tells when a merge has brought a lost page back.
 */
export const sumOfIds = (entries) => entries.map(({id}) => (id ? parseInt(id.slice(0, 8), 16) : 0)).reduce(plus, 0);

function countLostPages(record) {
  let lostSums = record.pages.flatMap((page, index) => (page ? [] : [record.details.pageSums?.[index] ?? NaN]));
  if (lostSums.length > 0) {
    const held = new Set(record.entries.map(({id}) => id));
    for (const {changes} of stepsOf(record)) {
      const brought = sumOfIds(changes.filter(({id, before}) => !before && held.has(id)));
      lostSums = lostSums.reduce(plus, 0) === brought ? [] : lostSums.filter((sum) => sum !== brought);
    }
  }
  return lostSums.length;
}

// The damage may be in the id itself.
const isCopyOf = (damaged) => (entry) =>
  entry.id === damaged?.id || ['at', 'type', 'createdAt', 'source'].every((field) => entry[field] === damaged?.[field]);

const countLostEntries = ({damaged, entries}) => damaged.filter((stored) => !entries.some(isCopyOf(stored))).length;

/** Returns the record with its `faults`: how many `entries` it lacks at most, and whether it lacks any `history`. */
export function withFaults(record) {
  const entries = countLostPages(record) * PAGE_SIZE + countLostEntries(record);
  return {...record, faults: {...record.faults, entries, history: record.history.includes(null)}};
}
