import {inChunksOf} from '../record/Chunks';
import {indexKeys} from './KeyIndex';

// Older Android versions bind at most 999 keys to one statement.
const BATCH = 800;

// A damaged value is never written over. Later values go to a replacement slot: its key with this mark added.
const REPLACEMENT_MARK = '~';

function parse(text, isSound) {
  try {
    const value = JSON.parse(text);
    return isSound(value) ? {value} : {fault: 'damaged'};
  } catch {
    return {fault: 'damaged'};
  }
}

/** JSON values over an async-storage driver. A value that could not be read is told from an absent one, and kept. */
export function createRows(driver) {
  let stored = indexKeys([]);
  const damaged = new Set();

  function slotOf(key, {forWriting = false} = {}) {
    let slot = key;
    while (stored.has(slot + REPLACEMENT_MARK) || (forWriting && damaged.has(slot))) {
      slot += REPLACEMENT_MARK;
    }
    return slot;
  }

  /** One row that cannot be read fails its whole batch, so a failed batch is asked for again row by row. */
  const fetchBatch = (slots) =>
    driver.getMany(slots).catch(async () => {
      const alone = await Promise.all(slots.map((slot) => driver.getMany([slot]).catch(() => ({}))));
      return Object.assign({}, ...alone);
    });

  return {
    /** Learns which keys exist. Comes before any read. */
    async scan() {
      stored = indexKeys(await driver.getAllKeys());
    },

    has: (key) => stored.has(slotOf(key)),

    /** Whether a key that was stored is gone. One that cannot be read is not. */
    async hasVanished(key) {
      const slot = slotOf(key);
      return stored.has(slot) && (await driver.getMany([slot]).catch(() => ({})))[slot] === null;
    },

    hasCases: () => stored.hasCases(),

    caseIds: () => stored.caseIds(),

    keysOfCase: (caseId) => stored.keysOfCase(caseId),

    /** Takes `[key, isSound]` pairs. Gives for each `{value}`, `{}` if absent, or `{fault: 'unread' | 'damaged'}`. */
    async read(wanted) {
      const slots = wanted.map(([key]) => slotOf(key));
      const batches = inChunksOf(
        BATCH,
        slots.filter((slot) => stored.has(slot)),
      );
      const texts = Object.assign({}, ...(await Promise.all(batches.map(fetchBatch))));
      return slots.map((slot, index) => {
        if (!stored.has(slot)) {
          return {};
        }
        const row = (texts[slot] ?? null) === null ? {fault: 'unread'} : parse(texts[slot], wanted[index][1]);
        if (row.fault === 'damaged') {
          damaged.add(slot);
        }
        return row;
      });
    },

    /** Writes `[key, value]` pairs, all or none. */
    async write(pairs) {
      const texts = pairs.map(([key, value]) => [slotOf(key, {forWriting: true}), JSON.stringify(value)]);
      if (texts.length > 0) {
        await driver.setMany(Object.fromEntries(texts));
      }
      texts.forEach(([slot]) => stored.add(slot));
    },

    async removeCase(caseId) {
      for (const batch of inChunksOf(BATCH, stored.keysOfCase(caseId))) {
        await driver.removeMany(batch);
        batch.forEach((slot) => [stored, damaged].forEach((set) => set.delete(slot)));
      }
    },
  };
}
