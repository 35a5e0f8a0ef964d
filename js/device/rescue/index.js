// A native app has no second tab to leave changes to. See index.web.js for the contract.

export const storeUnsavedCopy = () => false;
export function releaseUnsavedCopy() {}
export const copiesLeftByOthers = () => [];
export function onCopyLeftByOthers() {}
