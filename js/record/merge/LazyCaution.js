import {isFromElsewhere} from './Recorders';

/** A stored record's caution. The merge rules load only for a merged case, so most launches skip them. */
export const cautionIfMerged = (record) =>
  record?.entries.some(isFromElsewhere) ? require('./Caution').assessRecord(record).caution : null;
