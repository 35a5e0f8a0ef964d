// A native app has no second tab to leave changes to. See index.web.js for the contract.

export const keepAside = () => false;
export function leaveForOthers() {}
export const leftByOthers = () => [];
export function onLeftByOthers() {}
