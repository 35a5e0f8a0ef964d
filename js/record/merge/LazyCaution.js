import {hasSeveralRecorders} from './Recorders';

/** A stored record's caution. The merge rules load only once a case has a second recorder, so most launches go without them. */
export const cautionIfMerged = (record) =>
  record && hasSeveralRecorders(record.entries) ? require('./Caution').assessRecord(record).caution : null;
