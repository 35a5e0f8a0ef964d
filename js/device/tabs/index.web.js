import {pause} from '../Pause';
import {readClaim, writeClaim} from './Claim.web';
import {announce, answer, ask, isOpen, thisTab} from './Peers.web';

const finishWritesMs = 2000;
const takeOverMs = finishWritesMs + 500;
const watchMs = 1000;

let listeners;
let role = 'starting';
// The tab that the stored claim named once this one had claimed: itself, unless the browser refused the write.
let claimedAs;
let watchTimer;

function otherHolder() {
  const {tab, left} = readClaim();
  return left || tab === thisTab ? undefined : tab;
}

async function isVacant() {
  const holder = otherHolder();
  return !holder || (!(await isOpen(holder)) && otherHolder() === holder);
}

function claim(left) {
  writeClaim({tab: thisTab, left});
  claimedAs = readClaim().tab;
}

function becomeWriter() {
  if (role !== 'writer') {
    clearTimeout(watchTimer);
    claim();
    role = 'writer';
    listeners.onGranted();
  }
}

// Only a tab in view claims by itself, and only on a second look, so that a writer that reloads keeps its place.
function watchForVacancy(wasVacant) {
  clearTimeout(watchTimer);
  watchTimer = setTimeout(async () => {
    const vacant = !document.hidden && (await isVacant());
    if (vacant && wasVacant) {
      becomeWriter();
    } else if (role === 'waiting') {
      watchForVacancy(vacant);
    }
  }, watchMs);
}

function standAside() {
  if (role !== 'waiting') {
    role = 'waiting';
    watchForVacancy(false);
    listeners.onRefused();
  }
}

function noticeLoss() {
  if (role === 'writer' && !isWriter()) {
    standAside();
  }
}

function markLeft(left) {
  if (isWriter()) {
    claim(left);
  }
  noticeLoss();
}

async function yieldToAsker() {
  if (isWriter()) {
    await Promise.race([Promise.allSettled([listeners.beforeYield()]), pause(finishWritesMs)]);
    standAside();
  }
  return listeners.onYielded();
}

/**
 * Called once, at launch. `onGranted()` runs each time this tab becomes the only writer (before this returns, when no
 * other tab has a claim); what was read before then is stale. `onRefused()` runs when another tab is or becomes the
 * writer. `beforeYield()` is awaited, for two seconds at most, before this tab gives way to a take-over. Then
 * the other tab's `takeOver` resolves with the flag that `onYielded()` returns.
 */
export function claimWriter({onGranted, onRefused, beforeYield, onYielded}) {
  listeners = {onGranted, onRefused, beforeYield, onYielded};
  announce();
  answer('yield', yieldToAsker);
  window.addEventListener('storage', noticeLoss);
  document.addEventListener('visibilitychange', noticeLoss);
  document.addEventListener('resume', noticeLoss);
  window.addEventListener('pagehide', () => markLeft(true));
  window.addEventListener('pageshow', () => markLeft(false));
  if (otherHolder()) {
    isVacant().then((vacant) => (vacant ? becomeWriter() : standAside()));
  } else {
    becomeWriter();
  }
}

/** Makes this tab the writer, once the present one has finished its writes or has failed to answer. */
export async function takeOver() {
  const holder = otherHolder();
  const reply = holder && (await ask(holder, 'yield', takeOverMs));
  becomeWriter();
  return Boolean(reply);
}

/**
 * Whether this tab may write now. It reads the stored claim, so it is right in a tab that slept through a take-over.
 */
export function isWriter() {
  if (role !== 'writer') {
    return false;
  }
  const {tab} = readClaim();
  if (!tab && claimedAs) {
    // Clearing the site's data takes the claim too.
    claim();
    return true;
  }
  return tab === claimedAs;
}
