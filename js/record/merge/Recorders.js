/** Whether a case's entries come from more than one recorder. Quick enough to ask after every tap. */
export function hasSeveralRecorders(entries) {
  const [first] = entries;
  return entries.some((entry) => entry.source !== first.source);
}
