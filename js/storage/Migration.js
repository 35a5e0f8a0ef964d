import {inChunksOf} from '../record/Chunks';
import {isOutdated} from './CaseRow';
import {caseKey} from './Keys';
import {loadRecords} from './Loading';

// Loading a case migrates it in memory, so nothing waits for this. The stored rows are migrated for the case list's
// sake, which reads no entries. Each row has its own version, so a kill at any point leaves a mix that opens.

const CASES_A_WRITE = 25;

const letOthersWrite = () => new Promise((resolve) => setTimeout(resolve, 5));

async function migrateSome({rows, queue, mayWrite}, caseIds) {
  const {activeId, records: open} = queue.latest();
  const unopened = caseIds.filter((caseId) => !(caseId in open));
  const whole = (await loadRecords(rows, unopened, activeId))
    .filter((record) => record && !record.details.rebuilt && record.faults.entries === 0)
    .map(({details}) => details);
  if (mayWrite()) {
    // What is not written now is written at the next launch.
    await rows.write(whole.map((details) => [caseKey(details.id), details])).catch(() => {});
  }
  const byId = new Map(whole.map((details) => [details.id, details]));
  return (saved) => ({...saved, listing: saved.listing && saved.listing.map((line) => byId.get(line.id) ?? line)});
}

/** Rewrites the row of each listed case that an earlier version stored, a few at a time and between other writes. */
export async function migrate(storage, listing) {
  const outdated = listing.filter((line) => !line.unreadable && isOutdated(line)).map(({id}) => id);
  for (const caseIds of inChunksOf(CASES_A_WRITE, outdated)) {
    await letOthersWrite();
    await storage.queue.reload(() => migrateSome(storage, caseIds));
  }
}
