// Each tab's copy of its unsaved changes. It is in localStorage, which often works while IndexedDB does not.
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

/** Stores a JSON value as this tab's copy, or with null removes that. Returns whether the browser did so. */
export const storeUnsavedCopy = (value) =>
  unlessRefused(() => {
    if (value === null) {
      localStorage.removeItem(ownKey);
    } else {
      localStorage.setItem(ownKey, JSON.stringify(value));
    }
    return true;
  }, false);

/** Leaves the stored copy for any tab to take over, this one included. */
export function releaseUnsavedCopy() {
  ownKey = newKey();
}

function leftUnder(key) {
  const text = localStorage.getItem(key);
  return {value: JSON.parse(text), forget: () => localStorage.getItem(key) === text && localStorage.removeItem(key)};
}

/** The copies of other tabs and earlier launches, as `[{value, forget()}]`. */
export const copiesLeftByOthers = () =>
  unlessRefused(() => Object.keys(localStorage), [])
    .filter((key) => key.startsWith(prefix) && key !== ownKey)
    .flatMap((key) => unlessRefused(() => leftUnder(key), []));

export function onCopyLeftByOthers(listener) {
  window.addEventListener('storage', ({key, newValue}) => key?.startsWith(prefix) && newValue && listener());
}
