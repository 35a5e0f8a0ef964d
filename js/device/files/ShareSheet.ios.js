import {Share} from 'react-native';

/** Offers the files, and resolves false if dismissed. `Share` takes one URL, so several parts go as their folder. */
export async function openShareSheet({uris, folderUri}) {
  const {action} = await Share.share({url: uris.length === 1 ? uris[0] : folderUri});
  return action !== Share.dismissedAction;
}
