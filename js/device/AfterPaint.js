/** Calls `work` just after the next frame has been drawn. Returns a function that calls it off. */
export function afterPaint(work) {
  let timeout = null;
  const frame = requestAnimationFrame(() => (timeout = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timeout);
  };
}
