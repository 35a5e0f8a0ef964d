import {recorderOf, THIS_DEVICE} from './Recorders';

/** A stored record's caution. The merge rules load only once a case has another device's entries, so most launches go without them. */
export const cautionIfMerged = (record) =>
  record?.entries.some((entry) => recorderOf(entry) !== THIS_DEVICE)
    ? require('./Caution').assessRecord(record).caution
    : null;
