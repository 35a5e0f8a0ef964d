import {create} from 'zustand';
import {timings} from '../catalog/Limits';

const atRest = {strip: null, resting: false, asksToStopTimer: false, undoable: {}};

/**
 * What the Live panel shows for a while and never stores. `strip` is `{entryId, isEdit, openedAt}` while the energy
 * strip is open, and its place is `resting` just after. `undoable` has the ids whose row offers Undo or Restore.
 */
export const usePanel = create(() => atRest);

let stripTimeout = null;
const undoTimeouts = new Map();

export function closeStrip() {
  clearTimeout(stripTimeout);
  const {strip, asksToStopTimer} = usePanel.getState();
  // A question that has waited for the strip's place waits a moment more, so that a late tap on an
  // energy is not its answer.
  const resting = Boolean(strip) && asksToStopTimer;
  if (resting) {
    stripTimeout = setTimeout(closeStrip, timings.lateTapMs);
  }
  usePanel.setState({strip: null, resting});
}

export function openStrip(entryId, {isEdit}) {
  clearTimeout(stripTimeout);
  stripTimeout = setTimeout(closeStrip, timings.energyStripMs);
  usePanel.setState({strip: {entryId, isEdit, openedAt: Date.now()}});
}

export const askToStopTimer = (asksToStopTimer) => usePanel.setState({asksToStopTimer});

function withdrawUndo(entryId) {
  undoTimeouts.delete(entryId);
  const undoable = {...usePanel.getState().undoable};
  delete undoable[entryId];
  usePanel.setState({undoable});
}

/** Offers Undo or Restore on an entry's ticker row for a while. */
export function offerUndo(entryId, forMs = timings.undoMs) {
  clearTimeout(undoTimeouts.get(entryId));
  undoTimeouts.set(
    entryId,
    setTimeout(() => withdrawUndo(entryId), forMs),
  );
  usePanel.setState(({undoable}) => ({undoable: {...undoable, [entryId]: true}}));
}

export function resetPanel() {
  [stripTimeout, ...undoTimeouts.values()].forEach((timeout) => clearTimeout(timeout));
  undoTimeouts.clear();
  usePanel.setState(atRest);
}
