/**
 * Settles as `promise` does, or resolves `fallback` if it is still pending after `ms`. A later rejection is dropped.
 */
export function settleWithin(promise, ms, fallback) {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(resolve, ms, fallback);
    promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
