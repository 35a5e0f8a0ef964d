const OPEN = '\u2068';
const CLOSE = '\u2069';
const rightToLeft = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const directionMarks = /[\u200f\u202a-\u202e\u2066-\u2069]/;
const isolateMarks = /[\u2066-\u2069]/g;
// A new paragraph ends any fence.
const paragraphs = /[^\n\r\u0085\u2029]+/g;

/** Pairs off a text's own fences, so that none of them can close or use up the one around it. */
function balanced(text) {
  let depth = 0;
  const kept = text.replace(isolateMarks, (mark) => {
    if (mark === CLOSE && depth === 0) {
      return '';
    }
    depth += mark === CLOSE ? -1 : 1;
    return mark;
  });
  return kept + CLOSE.repeat(depth);
}

const fenced = (line) => (rightToLeft.test(line) || directionMarks.test(line) ? OPEN + balanced(line) + CLOSE : line);

/** A user's text, fenced so that its direction cannot reorder the sentence that it stands in. */
export const isolated = (text) => text.replace(paragraphs, fenced);
