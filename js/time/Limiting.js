/** Takes an instant (ms) and limits `{first, last, tooEarly}`. Returns the name of the rule that it breaks, or null. */
export function brokenLimit(instant, {first, last, tooEarly}) {
  if (instant > last) {
    return 'future';
  }
  return instant < first ? tooEarly : null;
}
