// An announcement waits, since in the frame of a new entry it would make the browser lay out the whole page.
const AFTER_REPAINT_MS = 100;

// A live region must be in the page before it changes. Each announcement is a new child, so a repeat is spoken too.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
Object.assign(region.style, {position: 'fixed', width: '1px', height: '1px', top: 0, contain: 'strict', opacity: 0});
document.body.append(region);

/** Has a screen reader say something, if one is running. */
export function announce(text) {
  setTimeout(() => region.replaceChildren(text), AFTER_REPAINT_MS);
}

/** A browser speaks an element with the alert role by itself. */
export function useSpokenAlert() {}
