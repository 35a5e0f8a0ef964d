// Safari's restrictions on an iPad's home screen, as WebKit's source and bug reports describe them, put on Chromium.
// They show that the app copes with such a browser, not that an iPad behaves so.

function becomeIpad() {
  const ipad = {hidden: false, touched: false, lockPolicy: 'afterTouch', locks: new Set(), contexts: [], tones: 0};
  window.ipad = Object.assign(ipad, {sheetAnswer: 'shared', offers: []});
  const define = (target, name, get) => Object.defineProperty(target, name, {get});
  const refuse = (name) => Promise.reject(new DOMException(name, name));
  window.addEventListener('pointerup', () => (ipad.touched = true), true);
  define(document, 'hidden', () => ipad.hidden);
  define(document, 'visibilityState', () => (ipad.hidden ? 'hidden' : 'visible'));
  define(Notification, 'permission', () => 'granted');

  async function request() {
    if (!ipad.touched || ipad.hidden || ipad.lockPolicy === 'never') {
      return refuse('NotAllowedError');
    }
    const lock = Object.assign(new EventTarget(), {released: false});
    lock.release = async () => {
      lock.released = true;
      ipad.locks.delete(lock);
      lock.dispatchEvent(new Event('release'));
    };
    ipad.locks.add(lock);
    return lock;
  }
  define(navigator, 'wakeLock', () => ({request}));

  async function share({files}) {
    ipad.offers.push(await Promise.all(files.map(async (file) => ({name: file.name, text: await file.text()}))));
    return ipad.sheetAnswer === 'shared' ? undefined : refuse(ipad.sheetAnswer);
  }
  Object.assign(navigator, {standalone: true, canShare: () => true, share});

  window.AudioContext = class extends AudioContext {
    constructor() {
      super();
      ipad.contexts.push(this);
    }

    createBufferSource() {
      ipad.tones += this.isSilenced ? 0 : 1;
      return super.createBufferSource();
    }
  };

  // Audio that was open during a lock still claims to be running.
  ipad.setLocked = (locked) => {
    ipad.hidden = locked;
    ipad.locks.forEach((lock) => lock.release());
    ipad.contexts.forEach((context) => (context.isSilenced = true));
    document.dispatchEvent(new Event('visibilitychange'));
  };
}

/** Makes the page an iPad's home-screen app from its next launch on. Returns the ways to work and watch that iPad. */
export async function runOnIpad(page) {
  await page.addInitScript(becomeIpad);
  return {
    /** `sheetAnswer` is 'shared' or the name of the sheet's error. `lockPolicy` is 'afterTouch' or 'never'. */
    set: (choices) =>
      page.evaluate((values) => {
        Object.assign(window.ipad, values);
      }, choices),
    lockAndUnlock: () => page.evaluate(() => [true, false].forEach(window.ipad.setLocked)),
    offers: () => page.evaluate(() => window.ipad.offers),
    wakeLocks: () => page.evaluate(() => window.ipad.locks.size),
    tonesHeard: () => page.evaluate(() => window.ipad.tones),
    openAudio: () => page.evaluate(() => window.ipad.contexts.filter(({state}) => state !== 'closed').length),
  };
}
