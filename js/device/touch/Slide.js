/** A finger that travels further than this, in points, was swiping and not tapping. */
export const MAX_SLIDE = 40;
