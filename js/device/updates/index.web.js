const afterFirstPaintMs = 300;

function keepApp() {
  // Without a service worker the app still records; it only needs its server to start.
  navigator.serviceWorker?.register('service-worker.js').catch(() => {});
}

/**
 * Keeps the whole app for use with no network. Call it as the first screen mounts. A new version is fetched in the
 * background and waits until every page of the old one has closed, so nothing ever reloads.
 */
export function startOffline() {
  if (!__DEV__) {
    setTimeout(keepApp, afterFirstPaintMs);
  }
}
