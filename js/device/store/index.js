import {LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {namedStore} from './NamedStore';

/** Returns the app's store. On iOS it also marks the folder that holds it as left out of backups. */
export function openStore() {
  if (Platform.OS === 'ios') {
    // Excluding a folder from backups covers all below it. If that fails, recording goes on and the next launch tries
    // again.
    mkdir(`${LibraryDirectoryPath}/Application Support`, {NSURLIsExcludedFromBackupKey: true}).catch(() => {});
  }
  return namedStore();
}

/** Resolves true: the system never evicts a native app's store. */
export const requestPersistence = async () => true;
