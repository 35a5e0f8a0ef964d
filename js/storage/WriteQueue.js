import {timings} from '../catalog/Limits';

/**
 * Orders every change to one immutable value. A change is a pure function from the value to the next one, and
 * `persist(before, after)` stores the difference. Changes that arrive during a write go out together in the next.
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
  const onIdle = [];
  const reloads = [];

  const latest = () => waiting.at(-1)?.value ?? saved;

  function report() {
    troubled &&= waiting.some((job) => !job.once);
    onChange({saved, shown: troubled ? latest() : saved, troubled});
    if (troubled) {
      waiting.filter((job) => !job.once).forEach((job) => job.resolve());
    }
  }

  function reportTrouble() {
    troubled = true;
    report();
  }

  function replay() {
    let value = saved;
    for (const job of waiting) {
      value = job.value = job.once ? value : job.change(value);
    }
  }

  function absorb(read) {
    saved = read(saved);
    replay();
    report();
  }

  async function writeBatch(batch) {
    const before = saved;
    const after = batch[0].once ? batch[0].change(before) : batch.at(-1).value;
    await persist(before, after);
    const rebased = saved !== before;
    saved = rebased ? batch.reduce((value, job) => job.change(value), saved) : after;
    waiting = waiting.slice(batch.length);
    if (rebased || batch[0].once) {
      replay();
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
    busy = true;
    const failure = await writeBatch(batch).then(
      () => null,
      (error) => ({error}),
    );
    busy = false;
    if (failure) {
      waiting.filter((job) => job.once).forEach((job) => job.reject(failure.error));
      waiting = waiting.filter((job) => !job.once);
      retry = setTimeout(drain, batch[0].once ? 0 : timings.retryWriteMs);
      if (!batch[0].once) {
        reportTrouble();
      }
      return;
    }
    batch.forEach((job) => clearTimeout(job.slow));
    // The next write starts before the screen is told, so that it does not wait for a repaint.
    drain();
    report();
    batch.forEach((job) => job.resolve());
  }

  const enqueue = (job) =>
    new Promise((resolve, reject) => {
      waiting.push({...job, resolve, reject});
      drain();
      if (troubled) {
        report();
      }
    });

  return {
    /** The value with every waiting change applied. */
    latest,

    /** Queues a change and retries it until it is stored. Resolves once it is shown, saved or not. */
    keep: (change) => enqueue({change, value: change(latest()), slow: setTimeout(reportTrouble, timings.slowWriteMs)}),

    /**
     * Applies a change to what is stored at its turn, in a write of its own. If that fails it rejects,
     * and is dropped.
     */
    attempt: (change) => enqueue({change, value: latest(), once: true}),

    /** Takes in something that was read from storage. Waiting changes are applied again on top of it. */
    absorb,

    /** Like `absorb`, for a read that no write may overlap. `read` resolves with the change and never rejects. */
    reload: (read) =>
      new Promise((resolve) => {
        reloads.push(() => read().then(absorb).then(resolve));
        drain();
      }),

    /** Resolves when nothing is waiting. */
    idle: () => new Promise((resolve) => (waiting.length === 0 ? resolve() : onIdle.push(resolve))),
  };
}
