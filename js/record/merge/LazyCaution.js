import {hasSeveralRecorders} from './Recorders';

/** As `cautionOf`, but the merge rules load only once a case has a second recorder, so most launches go without them. */
export const cautionIfMerged = (record) =>
  record && hasSeveralRecorders(record.entries) ? require('./Caution').cautionOf(record) : null;
