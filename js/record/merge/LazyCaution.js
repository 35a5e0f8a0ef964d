import {isFromElsewhere} from './Recorders';

/** A stored record's caution. The merge rules load only once a case has another device's entries, so most launches go without them. */
export const cautionIfMerged = (record) =>
  record?.entries.some(isFromElsewhere) ? require('./Caution').assessRecord(record).caution : null;
