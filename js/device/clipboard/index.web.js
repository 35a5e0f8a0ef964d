/** Puts plain text on the clipboard; call it within a tap. Rejects if it is not there. */
export async function copyText(text) {
  await navigator.clipboard.writeText(text);
}
