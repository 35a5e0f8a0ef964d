export const SECOND = 1000;

// These take instants as ms or ISO text.

/** An instant (ms) as a clock shows it, without its part of a second. */
export const wholeSecondOf = (instant) => Math.floor(new Date(instant).getTime() / SECOND) * SECOND;

/** The time (ms) from one instant to another, worked from the whole seconds shown, so that spans add up. */
export const spanBetween = (from, to) => wholeSecondOf(to) - wholeSecondOf(from);
