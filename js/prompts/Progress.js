import {create} from 'zustand';

/** The words for the long piece of work that is under way, or null. */
export const useProgress = create(() => null);

const painted = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Runs `work` and resolves with its result. If it is `large`, a spinner and `text` are on screen before it begins. */
export async function withProgress(text, large, work) {
  if (!large) {
    return work();
  }
  useProgress.setState(text);
  try {
    await painted();
    return await work();
  } finally {
    useProgress.setState(null);
  }
}
