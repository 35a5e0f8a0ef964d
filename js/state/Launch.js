import {create} from 'zustand';
import {startingSettings} from '../catalog/Defaults';
import {limits} from '../catalog/Limits';
import {hardwareName} from '../device/name';
import {randomBytes} from '../device/random';
import {openStore} from '../device/store';
import {claimWriter, isWriter} from '../device/tabs';
import {seedPhrases} from '../record/Phrases';
import {resumeUndoOffers} from './EntryActions';
import {newId} from './Ids';
import {resetPanel} from './Panel';
import {activeRecord, connectRepository, repository} from './Records';

/** 'opening', 'open', or 'elsewhere' while another browser tab holds the records. */
export const useLaunchStage = create(() => 'opening');

// No 0, 1, I or O, which are misread.
const alphabet = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Every iPad calls itself "iPad", and two equal sources would hide possible duplicates. */
async function startingDeviceName() {
  const suffix = Array.from(randomBytes(4), (byte) => alphabet[byte % alphabet.length]).join('');
  const name = Array.from(await hardwareName()).slice(0, limits.deviceNameLength - suffix.length - 1);
  return `${name.join('').trim()} ${suffix}`;
}

/** Reads the stored records again, after a failed read. */
export const readAgain = () => repository().open();

/** Shows the app without waiting for storage to answer. */
export const stopWaiting = () => useLaunchStage.setState((stage) => (stage === 'opening' ? 'open' : stage));

export async function launch() {
  useLaunchStage.setState('opening');
  const starting = {
    settings: {...startingSettings, deviceName: await startingDeviceName()},
    phrases: seedPhrases(newId),
  };
  connectRepository({driver: openStore(), starting, mayWrite: isWriter});
  claimWriter({
    async onGranted() {
      useLaunchStage.setState('opening');
      await repository().open();
      resetPanel();
      resumeUndoOffers(activeRecord(repository().latest())?.entries ?? []);
      stopWaiting();
    },
    onRefused() {
      repository().standAside();
      useLaunchStage.setState('elsewhere');
    },
    beforeYield: () => repository().idle(),
  });
}
