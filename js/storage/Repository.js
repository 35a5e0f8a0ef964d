import {inChunksOf} from '../record/Chunks';
import {changedCaseIds, rowsToWrite, sharedRows} from './Differences';
import {ACTIVE, PHRASES, SETTINGS, timerKey} from './Keys';
import {loadListing, loadRecords, searchActiveId} from './Loading';
import {createRows} from './Rows';
import {isActiveRow, isPhrasesRow, isSettingsRow} from './RowShapes';
import {createWriteQueue} from './WriteQueue';

const CASES_AT_ONCE = 100;

/**
 * Everything that the app stores, over an async-storage `driver`. `starting` has the settings and phrases of a first
 * launch. Nothing is written while `mayWrite()` is false. Changes.js has the data's shape and the changes that `keep`
 * and `attempt` take; WriteQueue.js says what those two and `onChange` do.
 */
export function createRepository({driver, starting, onChange, mayWrite = () => true}) {
  const rows = createRows(driver);
  // Keys whose value may be sound but has not been seen. Changes to them last only until the app closes.
  const unread = new Set([SETTINGS, PHRASES]);
  // Shared keys that storage does not have yet. They go out with the next write.
  let absent = new Set();

  // Open cases that another tab may have changed since they were read. Writing one could undo that tab's work.
  const stale = new Set();

  async function persist(before, after) {
    if (!mayWrite()) {
      throw new Error('Another tab is writing');
    }
    const caseIds = changedCaseIds(before, after);
    if (caseIds.some((caseId) => stale.has(caseId))) {
      queue.reload(readAllOrNothing);
      throw new Error('The case must be read again first');
    }
    const pairs = [...sharedRows(after).filter(([key]) => absent.has(key)), ...rowsToWrite(before, after)];
    await rows.write(pairs.filter(([key]) => !unread.has(key)));
    absent.clear();
    for (const caseId of caseIds.filter((id) => !after.records[id])) {
      await rows.removeCase(caseId);
    }
  }

  const unopened = {...starting, activeId: null, records: {}, listing: null, faults: {cases: true}};
  const queue = createWriteQueue({initial: unopened, persist, onChange});

  const isStored = (caseId) => rows.keysOfCase(caseId).length > 0;
  const noteFault = (key, fault) => (fault === 'unread' ? unread.add(key) : unread.delete(key));

  async function readRecord(caseId, activeId) {
    const [record] = await loadRecords(rows, [caseId], activeId);
    noteFault(timerKey(caseId), record?.faults.timer);
    return record;
  }

  async function readAll() {
    await rows.scan();
    const shared = [
      [ACTIVE, isActiveRow],
      [SETTINGS, isSettingsRow],
      [PHRASES, isPhrasesRow],
    ];
    const found = await rows.read(shared);
    const [active, settings, phrases] = found;
    const activeId = active.value === undefined ? await searchActiveId(rows) : active.value;

    const caseIds = [...new Set([activeId, ...Object.keys(queue.latest().records)])].filter(Boolean);
    const loaded = await Promise.all(caseIds.map((caseId) => readRecord(caseId, activeId)));
    const fresh = Object.fromEntries(loaded.filter(Boolean).map((record) => [record.details.id, record]));

    caseIds.filter((caseId) => fresh[caseId] || !isStored(caseId)).forEach((caseId) => stale.delete(caseId));
    noteFault(SETTINGS, settings.fault);
    noteFault(PHRASES, phrases.fault);
    absent = new Set(
      shared.filter((_, index) => !found[index].fault && !('value' in found[index])).map(([key]) => key),
    );
    return (saved) => {
      // A case that was open and cannot be read now stays open, so that its unsaved entries are not dropped.
      const kept = Object.entries(saved.records).filter(([caseId, record]) => record && isStored(caseId));
      const records = {...Object.fromEntries(kept), ...fresh};
      // Without its settings, the device goes on under the name that it has been recording with.
      const deviceName = records[activeId]?.entries.findLast(({here}) => here)?.source ?? saved.settings.deviceName;
      return {
        settings: settings.value ? {...starting.settings, ...settings.value} : {...saved.settings, deviceName},
        phrases: phrases.value ?? saved.phrases,
        activeId: records[activeId]?.details.status === 'active' ? activeId : null,
        records,
        listing: null,
        faults: {settings: settings.fault, phrases: phrases.fault, cases: Boolean(activeId && !records[activeId])},
      };
    };
  }

  const readAllOrNothing = () => readAll().catch(() => (saved) => ({...saved, faults: {...saved.faults, cases: true}}));

  return {
    latest: queue.latest,
    keep: queue.keep,
    attempt: queue.attempt,
    idle: queue.idle,

    /** Reads the settings, the phrases and the Active case afresh. What cannot be read is named in `faults`. */
    async open() {
      await queue.reload(readAllOrNothing);
      if (absent.size > 0) {
        queue.keep((data) => data);
      }
    },

    /**
     * Notes that another tab is writing, so that nothing read so far is written back until `open` has
     * read it again.
     */
    standAside() {
      Object.keys(queue.latest().records).forEach((caseId) => stale.add(caseId));
      [SETTINGS, PHRASES].forEach((key) => unread.add(key));
      absent.clear();
    },

    /** Brings a case into `records`, unless it is there or cannot be read. */
    async openCase(caseId) {
      const {records, activeId} = queue.latest();
      const record = caseId in records ? null : await readRecord(caseId, activeId);
      if (record) {
        queue.absorb((saved) => ({...saved, records: {[caseId]: record, ...saved.records}}));
      }
    },

    /** Resolves with each case's latest record, or null, and keeps none of them. */
    async readCases(caseIds, onProgress) {
      const records = [];
      for (const some of inChunksOf(CASES_AT_ONCE, caseIds)) {
        const stored = await loadRecords(rows, some, queue.latest().activeId);
        const open = queue.latest().records;
        records.push(...some.map((caseId, index) => (caseId in open ? open[caseId] : stored[index])));
        onProgress?.(records.length);
      }
      return records;
    },

    /** Whether storage holds anything of a case, readable or not. Rejects if it cannot tell. */
    holds: async (caseId) => (await driver.getAllKeys()).some((key) => key.includes(caseId)),

    /** Fills `listing` (see `loadListing`). A case in `records` may be newer than its line there. */
    async listCases(pause) {
      if (!queue.latest().listing) {
        const listing = await loadListing(rows, pause);
        queue.absorb((saved) => (saved.listing ? saved : {...saved, listing}));
      }
    },
  };
}
