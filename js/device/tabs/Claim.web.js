// Which tab is the writer, kept in localStorage because that alone can be read synchronously before a write.
const key = 'resus-log:writer';

/** The last claim as `{tab, left}`, where `left` says that its tab has closed. `{}` when there is none to read. */
export function readClaim() {
  try {
    return JSON.parse(localStorage.getItem(key)) ?? {};
  } catch {
    return {};
  }
}

/** Stores a claim. A browser that refuses to must still record, so a refusal is not an error. */
export function writeClaim(claim) {
  try {
    localStorage.setItem(key, JSON.stringify(claim));
  } catch {
    // The stored claim stays as it was.
  }
}
