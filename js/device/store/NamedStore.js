import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** The app's key-value store: SQLite on a device and IndexedDB in a browser, both with atomic batches. */
export const namedStore = () => createAsyncStorage('cardiac-arrest-record');
