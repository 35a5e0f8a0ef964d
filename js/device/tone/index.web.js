import {onGestures} from '../Gestures.web';
import {CHIME_RATE, chimeSamples} from './Chime';

// Opening the audio device is slow, so it follows the tap's own work. Safari honours a gesture for one second.
const AFTER_TAP_MS = 200;
const TOO_LATE_MS = 1000;

let context;
let hiddenSinceOpened = false;
let reopening;
let holders = 0;

document.addEventListener('visibilitychange', () => (hiddenSinceOpened ||= document.hidden));

async function openAudio() {
  if (navigator.audioSession) {
    // Otherwise the silent switch of an iPad or iPhone mutes Web Audio.
    navigator.audioSession.type = 'playback';
  }
  context ??= new AudioContext();
  await context.resume();
}

function closeAudio() {
  clearTimeout(reopening);
  context?.close().catch(() => {});
  [context, reopening, hiddenSinceOpened] = [undefined, undefined, false];
}

// After a lock, a call or another app, Safari's context can refuse to resume, or claim to run and stay silent.
function reopenIfInDoubt() {
  if (hiddenSinceOpened || context?.state !== 'running') {
    reopening ??= setTimeout(() => {
      closeAudio();
      openAudio().catch(() => {});
    }, AFTER_TAP_MS);
  }
}

/**
 * Has the tap in progress, and any later one that finds audio locked, unlock it. Returns a function that gives the
 * audio back to other apps.
 */
export function prepareTone() {
  if (navigator.userActivation?.isActive) {
    reopenIfInDoubt();
  }
  holders++;
  const stopListening = onGestures(reopenIfInDoubt);
  return () => {
    if (--holders === 0) {
      stopListening();
      closeAudio();
    }
  };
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
