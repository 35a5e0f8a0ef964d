/** The settings of a first launch. The device name is added then. */
export const startingSettings = {
  energyPresetsJ: [120, 150, 200, 360],
  adrenalineIntervalS: 180,
  soundOn: true,
  logTimerEnd: true,
  clock24h: true,
  startWithCpr: false,
};

export const cycleS = 120;
export const intervalPresetsS = [180, 240, 300];
export const quickPhraseCount = 6;
export const tickerLength = 5;
