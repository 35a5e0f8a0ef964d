// The app sits on a history entry of its own, so that Back lands on the entry beneath it without leaving the page.
const handlers = [];

const isOnGuard = () => history.state?.backGuard === true;

function raiseGuard() {
  if (handlers.length > 0 && !isOnGuard()) {
    history.pushState({backGuard: true}, '');
  }
}

function onTraverse() {
  if (handlers.length === 0 || isOnGuard()) {
    return;
  }
  if (handlers.findLast((handler) => handler())) {
    // Not a new entry: Chrome's Back button skips a page that adds one without a touch in between.
    history.forward();
  } else {
    history.back();
  }
}

window.addEventListener('popstate', onTraverse);
// Back with no earlier page, or a return to this one, leaves the guard down until the next touch or key.
window.addEventListener('pointerup', raiseGuard, true);
window.addEventListener('keyup', raiseGuard, true);

/**
 * Offers each Back press to `handler`, newest first, which returns true if it dealt with it. Returns
 * an unsubscribe.
 */
export function interceptBack(handler) {
  const entry = () => handler();
  handlers.push(entry);
  raiseGuard();
  return () => {
    if (handlers.includes(entry)) {
      handlers.splice(handlers.indexOf(entry), 1);
    }
  };
}

/** Has the browser ask before the page is closed or reloaded, while `shouldAsk()` is true. Returns an unsubscribe. */
export function guardLeaving(shouldAsk) {
  const onLeave = (event) => {
    if (shouldAsk()) {
      event.preventDefault();
      // Chrome before 119 asks only when this is set.
      event.returnValue = true;
    }
  };
  window.addEventListener('beforeunload', onLeave);
  return () => window.removeEventListener('beforeunload', onLeave);
}
