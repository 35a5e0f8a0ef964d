// How the open tabs find and talk to each other. All of it but Web Locks exists on plain http too.
const pingWaitMs = 500;
const channel = new BroadcastChannel('resus-log:tabs');
const lockName = (tab) => `resus-log:tab:${tab}`;

/** This page load's id. */
export const thisTab = crypto.getRandomValues(new Uint32Array(4)).join('-');

/** Replies to each `question` put to this tab with what `respond` resolves with. */
export function answer(question, respond) {
  channel.addEventListener('message', async ({data}) => {
    if (data.to === thisTab && data.question === question) {
      const value = await respond();
      channel.postMessage({to: data.from, from: thisTab, reply: question, value});
    }
  });
}

/** Puts a question to another tab. Resolves with its reply, or with undefined if none came within `waitMs`. */
export function ask(tab, question, waitMs) {
  return new Promise((resolve) => {
    const finish = (value) => {
      clearTimeout(timer);
      channel.removeEventListener('message', listen);
      resolve(value);
    };
    const listen = ({data}) =>
      data.to === thisTab && data.from === tab && data.reply === question && finish(data.value);
    const timer = setTimeout(finish, waitMs);
    channel.addEventListener('message', listen);
    channel.postMessage({to: tab, from: thisTab, question});
  });
}

/** Lets other tabs see that this one is open, until it closes or crashes. */
export function announce() {
  answer('ping', () => true);
  navigator.locks?.request(lockName(thisTab), () => new Promise(() => {})).catch(() => {});
}

/** Resolves to whether a tab is still open. A lock tells at once; without locks, silence counts as closed. */
export async function isOpen(tab) {
  try {
    const {held} = await navigator.locks.query();
    return held.some((lock) => lock.name === lockName(tab));
  } catch {
    return Boolean(await ask(tab, 'ping', pingWaitMs));
  }
}
