/** Samples a second. */
export const CHIME_RATE = 22050;

/** The bundled file that `npm run assets` writes from these samples, without its extension. */
export const CHIME_NAME = 'timer_tone';

const LENGTH_S = 1.1;
const PEAK = 0.9;
// Two struck, fading notes a fourth apart, like a wooden bar. Monitors sound bursts of three or more held pulses,
// and a charging defibrillator a rising or steady whine.
const strikes = [
  {atS: 0, hertz: 1174.66},
  {atS: 0.22, hertz: 880},
];

function struck(seconds, hertz) {
  if (seconds < 0) {
    return 0;
  }
  const angle = 2 * Math.PI * hertz * seconds;
  const attack = Math.min(1, seconds / 0.004);
  return attack * (Math.sin(angle) * Math.exp(-5 * seconds) + 0.3 * Math.sin(4 * angle) * Math.exp(-24 * seconds));
}

/** The timer's tone as mono samples from -1 to 1. */
export function chimeSamples() {
  const samples = Float32Array.from({length: Math.round(LENGTH_S * CHIME_RATE)}, (_, index) => {
    const seconds = index / CHIME_RATE;
    const fade = Math.min(1, (LENGTH_S - seconds) / 0.1);
    return fade * strikes.reduce((sum, {atS, hertz}) => sum + struck(seconds - atS, hertz), 0);
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * PEAK) / loudest);
}
