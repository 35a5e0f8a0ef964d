import {editCase} from '../storage/Changes';
import {repository} from './Records';

/** Says whether a long pause (a gap's `pauseKey`) was real. It stays on this device, and is no change to export. */
export const confirmPause = (caseId, pauseKey, wasReal) =>
  repository().saveWithRetry(
    editCase(caseId, ({details: {confirmedPauses = []}}) => {
      const others = confirmedPauses.filter((key) => key !== pauseKey);
      return {details: {confirmedPauses: wasReal ? [...others, pauseKey] : others}};
    }),
  );
