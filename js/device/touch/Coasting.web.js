// A browser gives a touch that stops a fling no click, but it does give it the pointer events that make a tap here.

/** Content that is coasting moves again within this. Older browsers do not say when it stops. */
const LONGEST_FRAME_MS = 100;

let motion = null;

const continues = ({timeStamp}) => timeStamp - motion?.stamp < LONGEST_FRAME_MS;
const listen = (type, listener) => window.addEventListener(type, listener, {capture: true, passive: true});

// Only motion that began under a finger counts, and not the app's own scrolling.
listen('touchmove', ({timeStamp}) => (motion = {stamp: timeStamp}));
listen('scroll', (event) => (motion = continues(event) ? {stamp: event.timeStamp, scroller: event.target} : null));
listen('scrollend', () => (motion = null));

/** Whether a pointer came down on content that was still moving after a drag. */
export const stopsFling = (down) => continues(down) && motion.scroller?.contains(down.target);
