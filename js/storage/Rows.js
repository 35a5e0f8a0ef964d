import * as v from 'valibot';
import {inChunksOf} from '../record/Chunks';

// Older Android versions bind at most 999 keys to one statement.
const BATCH = 800;

// A damaged value stays where it is for good. Its key's later values go to the key with this mark added.
const SPARE = '~';

function parse(text, schema) {
  try {
    return {value: v.parse(schema, JSON.parse(text))};
  } catch {
    return {fault: 'damaged'};
  }
}

/** JSON values over an async-storage driver. A value that could not be read is told from an absent one, and kept. */
export function createRows(driver) {
  let stored = new Set();
  const damaged = new Set();

  function slotOf(key, {forWriting = false} = {}) {
    let slot = key;
    while (stored.has(slot + SPARE) || (forWriting && damaged.has(slot))) {
      slot += SPARE;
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
      stored = new Set(await driver.getAllKeys());
    },

    keys: () => [...stored],

    /** Takes `[key, schema]` pairs. Gives for each `{value}`, `{}` if absent, or `{fault: 'unread' | 'damaged'}`. */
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
      await driver.setMany(Object.fromEntries(texts));
      texts.forEach(([slot]) => stored.add(slot));
    },

    async remove(slots) {
      for (const batch of inChunksOf(BATCH, slots)) {
        await driver.removeMany(batch);
        batch.forEach((slot) => [stored, damaged].forEach((set) => set.delete(slot)));
      }
    },
  };
}
