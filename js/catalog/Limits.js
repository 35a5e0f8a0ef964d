export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** Text limits count characters (code points), not UTF-16 units. */
export const limits = {
  labelLength: 40,
  noteLength: 200,
  phraseLength: 80,
  groupLength: 40,
  deviceNameLength: 40,
  energyJ: {min: 1, max: 400},
  presetCount: {min: 1, max: 8},
  timerS: {min: 10, max: 600},
  adrenalineIntervalS: {min: 60, max: 600},
  startBackMs: 24 * HOUR,
  entryBeforeStartMs: HOUR,
  fileBytes: 5 * 1024 * 1024,
  fileEntries: 5000,
};

export const timings = {
  energyStripMs: 5 * SECOND,
  detailStripMs: 15 * SECOND,
  lateTapMs: 1.5 * SECOND,
  undoMs: 10 * SECOND,
  repeatMs: SECOND,
  nearIntervalMs: 30 * SECOND,
  aheadMs: 3 * SECOND,
  duplicateMs: 3 * SECOND,
  clockOffsetMaxMs: 2 * HOUR,
  staleAlarmMs: 5 * SECOND,
  repaintWaitMs: 100,
  slowWriteMs: SECOND,
  retryWriteMs: SECOND,
};
