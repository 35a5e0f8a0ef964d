import {inChunksOf} from '../record/Chunks';
import {isLoggedHere} from '../record/Entries';
import {changedCaseIds, rowsToWrite, sharedRows} from './Differences';
import {ACTIVE, PHRASES, SETTINGS, timerKey} from './Keys';
import {loadListed, loadListing, loadRecords, loadShared} from './Loading';
import {migrate} from './Migration';
import {createRows} from './Rows';
import {createWriteQueue} from './WriteQueue';

const CASES_A_READ = 100;

const only = (records, isWanted) => Object.fromEntries(Object.entries(records).filter(([id]) => isWanted(id)));

/**
 * Everything that the app stores, over an async-storage `driver`. `starting` has the settings and phrases of a first
 * launch. Nothing is written while `mayWrite()` is false. Changes.js has the data's shape and the changes that can be
 * saved; WriteQueue.js describes the calls that save them, and `onChange`.
 */
export function createRepository({driver, starting, onChange, mayWrite = () => true}) {
  const rows = createRows(driver);
  // Keys that could not be read. Their values may be sound, so changes to them stay in memory and are not written.
  const unread = new Set([SETTINGS, PHRASES]);
  // Shared keys and ids of open cases that storage does not have. They go out whole with the next write.
  const absent = new Set();
  // Open cases that another tab may have changed since they were read. Writing one could undo that tab's work.
  const stale = new Set();
  let readings = 0;

  async function write(before, after) {
    const held = {...before, records: absent.size > 0 ? only(before.records, (id) => !absent.has(id)) : before.records};
    const pairs = [...sharedRows(after).filter(([key]) => absent.has(key)), ...rowsToWrite(held, after)];
    await rows.write(pairs.filter(([key]) => !unread.has(key)));
    absent.clear();
  }

  async function persist(before, after) {
    if (!mayWrite()) {
      throw new Error('Another tab is writing');
    }
    const caseIds = changedCaseIds(before, after);
    if (caseIds.some((caseId) => stale.has(caseId))) {
      queue.reload(readAllOrReportFault);
      throw new Error('The case must be read again first');
    }
    const deletedId = caseIds.find((caseId) => !after.records[caseId]);
    if (!deletedId) {
      return write(before, after);
    }
    // A full disk allows a removal but no write, so the deletion stands even if the write after it fails.
    await rows.removeCase(deletedId);
    await write(before, after).catch(() => absent.add(ACTIVE));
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

  /** After storage was emptied under the app, all that is in memory is written again, and the rest is lost. */
  function afterErasure(knownIds) {
    const {records} = queue.latest();
    const lostCases = knownIds.filter((caseId) => !(caseId in records)).length;
    [ACTIVE, SETTINGS, PHRASES, ...Object.keys(records)].forEach((key) => absent.add(key));
    [unread, stale].forEach((keys) => keys.clear());
    return (saved) => ({...saved, listing: null, faults: {erased: {lostCases}}});
  }

  async function readAll() {
    const [knownIds, hadSettings] = [rows.caseIds(), rows.has(SETTINGS)];
    readings += 1;
    await rows.scan();
    if (hadSettings && !rows.has(SETTINGS)) {
      return afterErasure(knownIds);
    }
    const {activeId, found} = await loadShared(rows);
    const {[SETTINGS]: settings, [PHRASES]: phrases} = found;
    const caseIds = [...new Set([activeId, ...Object.keys(queue.latest().records)])].filter(Boolean);
    const loaded = await Promise.all(caseIds.map((caseId) => readRecord(caseId, activeId)));
    const fresh = Object.fromEntries(loaded.filter(Boolean).map((record) => [record.details.id, record]));

    caseIds.filter((caseId) => fresh[caseId] || !isStored(caseId)).forEach((caseId) => stale.delete(caseId));
    [SETTINGS, PHRASES].forEach((key) => noteFault(key, found[key].fault));
    Object.keys(found).forEach((key) => (rows.has(key) ? absent.delete(key) : absent.add(key)));
    return (saved) => {
      // A case that was open and cannot be read now stays open, so that its unsaved entries are not dropped.
      const kept = only(saved.records, (caseId) => saved.records[caseId] && (isStored(caseId) || absent.has(caseId)));
      const records = {...kept, ...fresh};
      const current = records[activeId ?? (absent.has(saved.activeId) ? saved.activeId : null)];
      // Without its settings, the device goes on under the name that it has been recording with.
      const deviceName = current?.entries.findLast(isLoggedHere)?.source ?? saved.settings.deviceName;
      return {
        settings: settings.value ? {...starting.settings, ...settings.value} : {...saved.settings, deviceName},
        phrases: phrases.value ?? saved.phrases,
        activeId: current?.details.status === 'active' ? current.details.id : null,
        records,
        listing: rows.hasCases() ? null : [],
        faults: {
          settings: settings.fault,
          phrases: phrases.fault,
          cases: isStored(activeId) && !current,
          erased: saved.faults.erased,
        },
      };
    };
  }

  const readAllOrReportFault = () =>
    readAll().catch(() => (saved) => ({...saved, faults: {...saved.faults, cases: true}}));

  async function open() {
    await queue.reload(readAllOrReportFault);
    if (absent.size > 0) {
      queue.saveWithRetry((data) => data);
    }
  }

  return {
    latest: queue.latest,
    saveWithRetry: queue.saveWithRetry,
    saveOnce: queue.saveOnce,
    discardWaiting: queue.discardWaiting,
    idle: queue.idle,

    /** Reads the settings, the phrases and the Active case afresh. What cannot be read is named in `faults`. */
    open,

    /** Looks whether storage has been emptied, and if so writes the open cases again and sets `faults.erased`. */
    async checkForErasure() {
      if (mayWrite() && (await rows.hasVanished(SETTINGS))) {
        await open();
      }
    },

    /** Notes that another tab is writing: nothing read so far is written back until `open` has read it again. */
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
        queue.applyRead((saved) => ({...saved, records: {[caseId]: record, ...saved.records}}));
      }
    },

    /**
     * Takes lines of the `listing`. Calls `visit` with each case's latest record, or null, and keeps none of them. One
     * that is not open lacks its timer.
     */
    async visitCases(lines, visit) {
      for (const some of inChunksOf(CASES_A_READ, lines)) {
        const stored = await loadListed(rows, some, queue.latest().activeId);
        const opened = queue.latest().records;
        some.forEach(({id}, index) => visit(id in opened ? opened[id] : stored[index]));
      }
    },

    /** Whether storage holds anything of a case, readable or not. Rejects if it cannot tell. */
    holds: async (caseId) => (await driver.getAllKeys()).some((key) => key.includes(caseId)),

    /** Fills `listing` (see `loadListing`). A case in `records` may be newer than its line there. */
    async listCases(pause) {
      while (!queue.latest().listing) {
        const reading = readings;
        const listing = await loadListing(rows, pause);
        if (reading === readings && !queue.latest().listing) {
          queue.applyRead((saved) => ({...saved, listing}));
          migrate({rows, queue, mayWrite}, listing);
        }
      }
    },
  };
}
