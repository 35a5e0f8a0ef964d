const afterFirstPaintMs = 300;

// A page with no service worker in front of it would lose the screens that it has not opened yet as soon as its
// server stopped or was updated. Loading their scripts only defines their modules; none of them runs.
function loadLaterScripts() {
  const addresses = document.querySelector('meta[name="later-scripts"]').content.match(/\S+/g) ?? [];
  for (const src of addresses) {
    const script = Object.assign(document.createElement('script'), {src, fetchPriority: 'low'});
    // webpack would wait for ever on a failed tag of the same address.
    script.addEventListener('error', () => script.remove());
    document.head.append(script);
  }
}

function keepApp() {
  if (!navigator.serviceWorker?.controller) {
    loadLaterScripts();
  }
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
