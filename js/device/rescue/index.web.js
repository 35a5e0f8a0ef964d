// A second place for one value a tab, in localStorage, which often works while IndexedDB does not.
const prefix = 'resus-log:unsaved:';

const newKey = () => prefix + crypto.getRandomValues(new Uint32Array(2)).join('-');

let ownKey = newKey();

function unlessRefused(work, otherwise) {
  try {
    return work();
  } catch {
    return otherwise;
  }
}

/** Keeps a JSON value in place of this tab's last, or with null removes it. Returns whether the browser did so. */
export const keepAside = (value) =>
  unlessRefused(() => {
    if (value === null) {
      localStorage.removeItem(ownKey);
    } else {
      localStorage.setItem(ownKey, JSON.stringify(value));
    }
    return true;
  }, false);

/** Makes the value that was kept aside count as another's from now on. */
export function leaveForOthers() {
  ownKey = newKey();
}

function leftUnder(key) {
  const text = localStorage.getItem(key);
  return {value: JSON.parse(text), forget: () => localStorage.getItem(key) === text && localStorage.removeItem(key)};
}

/** What other tabs and earlier launches have kept aside, as `[{value, forget()}]`. */
export const leftByOthers = () =>
  unlessRefused(() => Object.keys(localStorage), [])
    .filter((key) => key.startsWith(prefix) && key !== ownKey)
    .flatMap((key) => unlessRefused(() => leftUnder(key), []));

/** Calls `listener` whenever another tab keeps something aside. */
export function onLeftByOthers(listener) {
  window.addEventListener('storage', ({key, newValue}) => key?.startsWith(prefix) && newValue && listener());
}
