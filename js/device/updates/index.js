/** A native app is whole once installed, and is updated by installing it again. */
export function startOffline() {}
