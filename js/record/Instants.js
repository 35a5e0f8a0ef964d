// Records hold instants as canonical ISO text (UTC, with milliseconds), which sorts as time does.
// Rules take the present as milliseconds since 1970.

export const toIso = (ms) => new Date(ms).toISOString();
export const toMs = (iso) => Date.parse(iso);

/** Orders two strings by code unit, the same on every device. */
export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
