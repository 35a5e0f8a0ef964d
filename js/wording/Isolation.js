const rightToLeft = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const directionMarks = /[\u200e\u200f\u202a-\u202e]/;
const isolateMarks = /[\u2066-\u2069]/g;

/** A user's text, fenced so that its direction cannot reorder the sentence that it stands in. For showing only. */
export function isolated(text) {
  const unfenced = text.replace(isolateMarks, '');
  return rightToLeft.test(unfenced) || directionMarks.test(unfenced) ? `\u2068${unfenced}\u2069` : unfenced;
}
