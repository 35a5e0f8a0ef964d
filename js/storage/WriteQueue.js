import {timings} from '../catalog/Limits';

class Outcome {
  constructor(value, result) {
    Object.assign(this, {value, result});
  }
}

/** What a change returns in place of the next value, to give `saveOnce` a result to resolve with. */
export const withResult = (value, result) => (result === undefined ? value : new Outcome(value, result));

function apply(change, value) {
  const next = change(value);
  return next instanceof Outcome ? next : {value: next};
}

/**
 * Orders every change to one immutable value. A change is a pure function from the value to the next one, and
 * `persist(before, after)` stores the difference. Changes that arrive during a write go out together in the next. A
 * change that throws is dropped, and its promise rejects.
 *
 * `onChange({saved, shown, troubled})` reports what storage holds and what the screen should show. They are the same
 * unless a write has failed or is slow: then `shown` has the waiting changes too.
 */
export function createWriteQueue({initial, persist, onChange}) {
  let saved = initial;
  let waiting = [];
  let busy = false;
  let troubled = false;
  let retry = null;
  let readDuringWrite = [];
  const onIdle = [];
  const reloads = [];

  const latest = () => waiting.at(-1)?.value ?? saved;

  function report() {
    troubled &&= waiting.some((job) => !job.once);
    if (troubled) {
      waiting.filter((job) => !job.once).forEach((job) => job.resolve());
    }
    try {
      onChange({saved, shown: troubled ? latest() : saved, troubled});
    } catch (error) {
      console.error(error);
    }
  }

  function reportTrouble() {
    troubled = true;
    report();
  }

  function drop(jobs, error) {
    waiting = waiting.filter((job) => !jobs.includes(job));
    jobs.forEach((job) => clearTimeout(job.slow));
    jobs.forEach((job) => job.reject(error));
  }

  function replay() {
    let value = saved;
    for (const job of waiting) {
      try {
        value = job.value = job.once ? value : apply(job.change, value).value;
      } catch (error) {
        drop([job], error);
      }
    }
  }

  function applyRead(read) {
    saved = read(saved);
    readDuringWrite.push(read);
    replay();
    report();
  }

  async function writeBatch(batch) {
    const [first] = batch;
    const {value, result} = first.once ? apply(first.change, saved) : batch.at(-1);
    readDuringWrite = [];
    await persist(saved, value);
    saved = readDuringWrite.reduce((sofar, read) => read(sofar), value);
    const written = new Set(batch);
    waiting = waiting.filter((job) => !written.has(job));
    if (first.once || readDuringWrite.length > 0) {
      replay();
    }
    return result;
  }

  function recover(batch, error) {
    const [{once}] = batch;
    // A change that is tried only once does not wait behind a write that is failing.
    drop(once ? batch : waiting.filter((job) => job.once), error);
    retry = setTimeout(drain, once ? 0 : timings.retryWriteMs);
    if (!once) {
      reportTrouble();
    }
  }

  async function drain() {
    if (busy) {
      return;
    }
    clearTimeout(retry);
    if (reloads.length > 0) {
      busy = true;
      await reloads.shift()();
      busy = false;
      return drain();
    }
    if (waiting.length === 0) {
      onIdle.splice(0).forEach((resolve) => resolve());
      return;
    }
    const firstOnce = waiting.findIndex((job) => job.once);
    const batch = waiting.slice(0, firstOnce < 0 ? waiting.length : Math.max(firstOnce, 1));
    let result;
    busy = true;
    try {
      result = await writeBatch(batch);
    } catch (error) {
      busy = false;
      return recover(batch, error);
    }
    busy = false;
    batch.forEach((job) => clearTimeout(job.slow));
    // The next write starts before the screen is told, so that it does not wait for a repaint.
    drain();
    report();
    batch.forEach((job) => job.resolve(result));
  }

  const enqueue = (makeJob) =>
    new Promise((resolve, reject) => {
      waiting.push({...makeJob(), resolve, reject});
      drain();
      if (troubled) {
        report();
      }
    });

  return {
    /** The value with every waiting change applied. */
    latest,

    /** Queues a change and retries it until it is stored. Resolves once it is shown, saved or not. */
    saveWithRetry: (change) =>
      enqueue(() => ({
        change,
        value: apply(change, latest()).value,
        slow: setTimeout(reportTrouble, timings.slowWriteMs),
      })),

    /**
     * Applies a change once, to what is stored at its turn, in a write of its own. Resolves with the change's result
     * (see `withResult`). If the write fails it rejects, and is dropped.
     */
    saveOnce: (change) => enqueue(() => ({change, value: latest(), once: true})),

    /** Gives up the waiting changes, which someone else has taken over. */
    discardWaiting() {
      const kept = waiting.filter((job) => !job.once);
      waiting = waiting.filter((job) => job.once);
      kept.forEach((job) => job.resolve(clearTimeout(job.slow)));
      replay();
      report();
    },

    /** Takes in something that was read from storage. Waiting changes are applied again on top of it. */
    applyRead,

    /** Like `applyRead`, for a read that no write may overlap. `read` resolves with the change. */
    reload: (read) =>
      new Promise((resolve, reject) => {
        reloads.push(() => read().then(applyRead).then(resolve, reject));
        drain();
      }),

    /** Resolves when nothing is waiting. */
    idle: () => new Promise((resolve) => (waiting.length === 0 ? resolve() : onIdle.push(resolve))),
  };
}
