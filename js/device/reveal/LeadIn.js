/** How much of what stands above a revealed view comes into view with it, in points: enough for a labelled field. */
export const LEAD_IN = 80;
