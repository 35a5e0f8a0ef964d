import {editCase} from '../storage/Changes';
import {repository} from './Records';

/** Says whether what looks like a gap was real. It stays on this device, and is no change to export. */
export const confirmGap = (caseId, confirmKey, wasReal) =>
  repository().saveWithRetry(
    editCase(caseId, ({details: {confirmedGaps = []}}) => {
      const others = confirmedGaps.filter((key) => key !== confirmKey);
      return {details: {confirmedGaps: wasReal ? [...others, confirmKey] : others}};
    }),
  );
