const TABLET_SHORT_SIDE = 600;

/** Resolves "Computer", "Tablet" or "Phone": a browser does not tell the device's name. */
export async function hardwareName() {
  if (!window.matchMedia('(pointer: coarse)').matches) {
    return 'Computer';
  }
  return Math.min(window.screen.width, window.screen.height) >= TABLET_SHORT_SIDE ? 'Tablet' : 'Phone';
}
