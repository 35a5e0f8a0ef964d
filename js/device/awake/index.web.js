/** Keeps the screen on until the returned function is called, where the browser allows it. Never throws. */
export function keepAwake() {
  let lock;
  const drop = () => lock?.then((held) => held?.release()).catch(() => {});
  // A browser drops the lock whenever the tab is hidden.
  const take = () => {
    if (!document.hidden) {
      drop();
      lock = navigator.wakeLock?.request('screen').catch(() => {});
    }
  };
  take();
  document.addEventListener('visibilitychange', take);
  return () => {
    document.removeEventListener('visibilitychange', take);
    drop();
  };
}
