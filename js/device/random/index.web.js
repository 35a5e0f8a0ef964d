/** `count` bytes from the system's random source, on plain http too. */
export const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));
