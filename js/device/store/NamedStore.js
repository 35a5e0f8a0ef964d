import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const STORE_NAME = 'cardiac-arrest-record';

/** The app's key-value store: SQLite on a device and IndexedDB in a browser, both with atomic batches. */
export const namedStore = (name = STORE_NAME) => createAsyncStorage(name);
