import {CHIME_RATE, chimeSamples} from './Chime';

const GESTURES = ['click', 'touchend', 'keydown'];
// Opening the audio device is slow, so it follows the tap's own work. Safari honours a gesture for one second.
const AFTER_TAP_MS = 200;
const TOO_LATE_MS = 1000;

let context;

async function openAudio() {
  if (navigator.audioSession) {
    // Otherwise the silent switch of an iPad or iPhone mutes Web Audio.
    navigator.audioSession.type = 'playback';
  }
  context ??= new AudioContext();
  await context.resume();
}

function unlock() {
  GESTURES.forEach((gesture) => window.removeEventListener(gesture, unlock, true));
  setTimeout(() => openAudio().catch(() => {}), AFTER_TAP_MS);
}

/** Has the tap in progress, or else the next one, unlock audio. Does nothing once it is unlocked. */
export function prepareTone() {
  if (context?.state === 'running') {
    return;
  }
  if (navigator.userActivation?.isActive) {
    unlock();
  }
  GESTURES.forEach((gesture) => window.addEventListener(gesture, unlock, {capture: true, passive: true}));
}

async function play() {
  const askedAt = Date.now();
  await openAudio();
  // While audio is locked the line above waits for a tap, and a tone then would mark the wrong moment.
  if (Date.now() - askedAt <= TOO_LATE_MS) {
    const samples = chimeSamples();
    const buffer = context.createBuffer(1, samples.length, CHIME_RATE);
    buffer.getChannelData(0).set(samples);
    const source = Object.assign(context.createBufferSource(), {buffer});
    source.connect(context.destination);
    source.start();
  }
}

/** Plays the timer's tone once, if audio is unlocked. Never throws. */
export function playTone() {
  play().catch(() => {});
}
