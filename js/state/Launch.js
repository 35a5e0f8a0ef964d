import {create} from 'zustand';
import {startingSettings} from '../catalog/Defaults';
import {limits} from '../catalog/Limits';
import {hardwareName} from '../device/name';
import {randomBytes} from '../device/random';
import {openStore} from '../device/store';
import {claimWriter, isWriter, takeOver} from '../device/tabs';
import {seedPhrases} from '../record/Phrases';
import {forgetErasure} from '../storage/Changes';
import {newId} from './Ids';
import {connectRepository, repository} from './Records';
import {hasStrandedChanges, leaveUnsavedChanges, takeOverLeftChanges, watchUnsavedChanges} from './Rescue';

/** 'opening', 'open', or 'elsewhere' while another browser tab holds the records. */
export const useLaunchStage = create(() => 'opening');

/** Whether the tab that this one took over from has changes that it could neither save nor pass on. */
export const useStrandedElsewhere = create(() => false);

// No 0, 1, I or O, which are misread.
const alphabet = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Every iPad calls itself "iPad", and two equal sources would hide possible duplicates. */
async function startingDeviceName() {
  const suffix = Array.from(randomBytes(4), (byte) => alphabet[byte % alphabet.length]).join('');
  const name = Array.from(await hardwareName()).slice(0, limits.deviceNameLength - suffix.length - 1);
  return `${name.join('').trim()} ${suffix}`;
}

/** Reads the stored records again, after a failed read. */
export async function readAgain() {
  await repository().open();
  await takeOverLeftChanges();
}

export const dismissErasure = () => repository().saveWithRetry(forgetErasure);

/** Makes this tab the one that records. */
export async function recordHere() {
  useStrandedElsewhere.setState(await takeOver());
}

/** Shows the app without waiting for storage to answer. */
export const stopWaiting = () => useLaunchStage.setState((stage) => (stage === 'opening' ? 'open' : stage));

export async function launch() {
  useLaunchStage.setState('opening');
  const starting = {
    settings: {...startingSettings, deviceName: await startingDeviceName()},
    phrases: seedPhrases(newId),
  };
  const driver = openStore({onPossibleErasure: () => repository().checkForErasure()});
  connectRepository({driver, starting, mayWrite: isWriter});
  watchUnsavedChanges();
  claimWriter({
    async onGranted() {
      useLaunchStage.setState('opening');
      await readAgain();
      stopWaiting();
    },
    onRefused() {
      leaveUnsavedChanges();
      repository().standAside();
      useStrandedElsewhere.setState(false);
      useLaunchStage.setState('elsewhere');
    },
    beforeYield: () => repository().idle(),
    onYielded: hasStrandedChanges,
  });
}
